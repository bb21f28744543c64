"""Starting and extending the payment of a stay. The caller has locked the user."""

from uuid import UUID

from cedo.core.geometry import Position
from cedo.parking.cars import get_car
from cedo.parking.models import Stay, StayState
from cedo.parking.stays import get_stay
from cedo.payments import errors, sessions
from cedo.payments.cards import get_usable_card
from cedo.payments.models import PaymentSession, SessionState
from cedo.payments.schemas import ExtendSessionRequest, StartSessionRequest
from cedo.payments.zones import get_zone_at
from cedo.users.models import User


def start_payment(user: User, stay_id: UUID, request: StartSessionRequest) -> PaymentSession:
    stay = get_stay(user.id, stay_id)
    if repeated_session := sessions.find_repeated_session(stay.id, request.id):
        return repeated_session
    zone = get_zone_at(request.zone_id, _get_payable_position(stay))
    card = get_usable_card(user.id, request.card_id)
    plate = get_car(user.id, stay.car_id).plate

    session = sessions.authorize_session(
        request.id, card, zone, stay.id, plate, stay.planned_end_at
    )

    # Another request may have started a session or ended the stay during the gateway call.
    if repeated_session := sessions.find_repeated_session(stay.id, request.id):
        return repeated_session
    _get_payable_position(stay)
    if stay.payment is not None:
        # It is past `paid_until`, but the worker may not have recorded its stop yet.
        sessions.stop_session(stay.payment)
    sessions.save_session(session)
    stay.payment = session
    return session


def extend_payment(
    user: User, stay_id: UUID, session_id: UUID, request: ExtendSessionRequest
) -> PaymentSession:
    stay = get_stay(user.id, stay_id)
    session = sessions.get_session(user.id, session_id)
    if session.stay_id != stay.id:
        raise errors.SessionNotFoundError(f"session_id {session_id} is not of stay_id {stay_id}")
    sessions.extend_session(session, min(request.paid_until, stay.planned_end_at), request.card_id)
    return session


def _get_payable_position(stay: Stay) -> Position:
    """Return the stay's position, or raise if a session cannot start now."""
    if stay.state is not StayState.ACTIVE or stay.lat is None or stay.lng is None:
        raise errors.StayNotActiveError(f"stay_id {stay.id} must be active, got {stay.state}")
    if stay.payment is not None and stay.payment.state is SessionState.RUNNING:
        raise errors.SessionRunningError(f"stay_id {stay.id} has a running session")
    return Position(stay.lat, stay.lng)
