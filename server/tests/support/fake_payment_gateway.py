"""A PaymentGateway that moves no money. Its state is in Redis, so processes can share it."""

from enum import StrEnum, auto
from typing import cast
from uuid import UUID

import redis

from cedo.payments.gateway import CardDetails, GatewayDeclinedError

ACCEPTED_CARD = "4242424242424242"
ACCEPTED_MASTERCARD = "5555555555554444"
DECLINED_CARD = "4000000000000002"
CAPTURE_DECLINED_CARD = "4000000000000341"
AUTHORIZATION_TIMEOUT_CARD = "4000000000000119"
CAPTURE_TIMEOUT_CARD = "4000000000000259"
TIMEOUT_AFTER_CHARGE_CARD = "4000000000003220"


class Behaviour(StrEnum):
    ACCEPT = auto()
    DECLINE_AUTHORIZATION = auto()
    DECLINE_CAPTURE = auto()
    TIME_OUT_AFTER_HOLD = auto()
    TIME_OUT_BEFORE_CHARGE = auto()
    TIME_OUT_AFTER_CHARGE = auto()


# Any other number is refused, so that nobody takes a real card for accepted.
BEHAVIOURS_BY_NUMBER = {
    ACCEPTED_CARD: Behaviour.ACCEPT,
    ACCEPTED_MASTERCARD: Behaviour.ACCEPT,
    DECLINED_CARD: Behaviour.DECLINE_AUTHORIZATION,
    CAPTURE_DECLINED_CARD: Behaviour.DECLINE_CAPTURE,
    AUTHORIZATION_TIMEOUT_CARD: Behaviour.TIME_OUT_AFTER_HOLD,
    CAPTURE_TIMEOUT_CARD: Behaviour.TIME_OUT_BEFORE_CHARGE,
    TIMEOUT_AFTER_CHARGE_CARD: Behaviour.TIME_OUT_AFTER_CHARGE,
}


class FakePaymentGateway:
    """Stores each card's behaviour, never its number. A capture times out at its first attempt."""

    def __init__(self, redis_url: str, redis_key_prefix: str) -> None:
        self.client = redis.Redis.from_url(redis_url, decode_responses=True)
        # Hashes by card id or authorization id.
        self.cards_key = f"{redis_key_prefix}:fake_gateway:cards"
        self.behaviours_key = f"{redis_key_prefix}:fake_gateway:authorization_behaviours"
        self.holds_key = f"{redis_key_prefix}:fake_gateway:holds"
        self.charges_key = f"{redis_key_prefix}:fake_gateway:charges"
        self.attempts_key = f"{redis_key_prefix}:fake_gateway:capture_attempts"

    def store_card(self, card_id: UUID, details: CardDetails) -> str:
        if details.number not in BEHAVIOURS_BY_NUMBER:
            raise GatewayDeclinedError("number is not a test card")
        self.client.hsetnx(self.cards_key, str(card_id), BEHAVIOURS_BY_NUMBER[details.number])
        return "Visa" if details.number.startswith("4") else "Mastercard"

    def remove_card(self, card_id: UUID) -> None:
        self.client.hdel(self.cards_key, str(card_id))

    def authorize_amount(self, authorization_id: UUID, card_id: UUID, amount_cents: int) -> None:
        behaviour = self._read_field(self.cards_key, card_id)
        if behaviour is None or behaviour == Behaviour.DECLINE_AUTHORIZATION:
            raise GatewayDeclinedError(f"card_id {card_id} is unknown or declined")
        if self.client.hsetnx(self.behaviours_key, str(authorization_id), behaviour):
            self.client.hset(self.holds_key, str(authorization_id), str(amount_cents))
        if behaviour == Behaviour.TIME_OUT_AFTER_HOLD:
            raise TimeoutError

    def capture_amount(self, authorization_id: UUID, amount_cents: int) -> None:
        # The hold is read first: a concurrent capture records its charge before it drops the hold.
        held_cents = int(self._read_field(self.holds_key, authorization_id) or 0)
        if self._read_field(self.charges_key, authorization_id):
            return
        behaviour = self._read_field(self.behaviours_key, authorization_id)
        if amount_cents > held_cents or behaviour == Behaviour.DECLINE_CAPTURE:
            raise GatewayDeclinedError(f"authorization_id {authorization_id} cannot be captured")

        is_first_attempt = self.client.hincrby(self.attempts_key, str(authorization_id)) == 1
        if is_first_attempt and behaviour == Behaviour.TIME_OUT_BEFORE_CHARGE:
            raise TimeoutError
        self.client.hsetnx(self.charges_key, str(authorization_id), str(amount_cents))
        self.release_authorization(authorization_id)
        if behaviour == Behaviour.TIME_OUT_AFTER_CHARGE:
            raise TimeoutError

    def release_authorization(self, authorization_id: UUID) -> None:
        self.client.hdel(self.holds_key, str(authorization_id))

    def count_cards(self) -> int:
        return self.client.hlen(self.cards_key)

    def list_holds(self) -> list[int]:
        return self._list_amounts(self.holds_key)

    def list_charges(self) -> list[int]:
        return self._list_amounts(self.charges_key)

    def _read_field(self, key: str, field_id: UUID) -> str | None:
        return cast(str | None, self.client.hget(key, str(field_id)))

    def _list_amounts(self, key: str) -> list[int]:
        return sorted(map(int, cast(list[str], self.client.hvals(key))))
