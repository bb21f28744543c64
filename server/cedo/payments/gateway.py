from typing import Protocol


class PaymentGateway(Protocol):
    """Holds cards and moves money."""
