from cedo.core.events import publish_user_event
from cedo.payments.models import PaymentSession


def publish_session_updated(session: PaymentSession) -> None:
    """Tell the user's devices to refetch the session and its stay."""
    payload = {"id": str(session.id), "stayId": str(session.stay_id)}
    publish_user_event("payment_session_updated", payload, session.user_id)
