"""An account that has used every feature, so that it has rows in every personal table."""

from dataclasses import dataclass
from uuid import UUID, uuid4

import pytest
from shapely import LineString

from cedo.abuse.models import AbuseFlag, FlagKind, FlagState
from cedo.admin.audit import record_action
from cedo.admin.models import AuditAction
from cedo.core.database import db
from cedo.credits.models import CreditReason
from cedo.credits.service import add_credit_entry
from cedo.geodata.streets import import_streets
from cedo.users.service import lock_users
from cedo.users.tokens import hash_token
from tests.support import payments
from tests.support.clients import Driver, IsolatedClient, read_json
from tests.support.coupons import add_coupon, post_redemption
from tests.support.fake_payment_gateway import CAPTURE_DECLINED_CARD
from tests.support.sign_in import request_code

POSITION = {"lat": 45.4771234, "lng": 9.2085678}
SEEKER_POSITION = {"lat": 45.4769876, "lng": 9.2081357}
PLATE = "ZZ987YX"
NICKNAME = "Multipla"
STREET = "Via Riservata"
PUSH_TOKEN = "device-token-of-full-account"
ADJUSTMENT_REASON = "Goodwill after a support call"


class InvitedDriver(Driver):
    """A driver who signed up through the API, with the invitation code of `inviter`."""

    def __init__(self, inviter, received_emails):
        app = inviter.application
        IsolatedClient.__init__(self, app, app.response_class)
        self.clock, self.email = inviter.clock, f"{uuid4().hex}@example.com"
        self.sign_in_code = request_code(self, received_emails, self.email)
        body = {"email": self.email, "code": self.sign_in_code, "inviteCode": inviter.invite_code}
        session = read_json(self.post("/auth/verify", json=body))
        self.id, self.invite_code = UUID(session["user"]["id"]), session["user"]["inviteCode"]
        self.token = session["token"]
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.token}"


@dataclass
class Catalogue:
    """The rows that all accounts share."""

    gateway: object
    zone: dict
    coupon_id: str


def create_catalogue(app):
    import_streets({STREET: LineString([(9.2, 45.477), (9.22, 45.477)])}, "Milano")
    return Catalogue(payments.install_gateway(app), payments.create_zone(), str(add_coupon().id))


@pytest.fixture
def catalogue(app):
    return create_catalogue(app)


@pytest.fixture
def account(app, received_emails, catalogue):
    return FullAccount(app, received_emails, catalogue)


class FullAccount:
    """At the end it has an ended stay with a failed payment, and two open stays.

    `paid_stay` has a payment that has run for 4 minutes, and a visible space. `hidden_stay` has
    no payment, and a space that is not yet visible.
    """

    def __init__(self, app, received_emails, catalogue):
        self.catalogue = catalogue
        self.inviter = Driver(app)
        self.driver = InvitedDriver(self.inviter, received_emails)
        self.invitee = InvitedDriver(self.driver, received_emails)
        self.socket = self.driver.connect_socket()
        self.driver.put("/me/push-token", json={"token": PUSH_TOKEN, "platform": "ios"})
        self.redemption = read_json(post_redemption(self.driver, catalogue.coupon_id))
        self._park_and_pay()
        self._seek_spaces()
        self._add_staff_records()
        self.pending_sign_in_code = request_code(self.driver, received_emails, self.driver.email)

    def list_private_values(self):
        """Return texts that only this account and the server know."""
        stays = [self.ended_stay, self.paid_stay, self.hidden_stay]
        records = [self.card, self.failed_payment, self.running_payment, self.redemption, *stays]
        return [
            str(self.driver.id),
            self.driver.email,
            self.driver.invite_code,
            hash_token(self.driver.token).hex(),
            self.redemption["code"],
            self.hidden_stay["spaceId"],
            *(record["id"] for record in records),
            *(stay["carId"] for stay in stays),
            *map(str, POSITION.values()),
            PLATE,
            NICKNAME,
            PUSH_TOKEN,
            ADJUSTMENT_REASON,
        ]

    def _park_car(self, minutes):
        car = self.driver.add_car(nickname=NICKNAME, plate=PLATE)
        return self.driver.park_car(minutes, carId=car["id"], **POSITION)

    def _park_and_pay(self):
        driver, zone = self.driver, self.catalogue.zone
        self.card = payments.add_card(driver)
        self.declined_card = payments.add_card(driver, CAPTURE_DECLINED_CARD)
        self.ended_stay = self._park_car(60)
        self.failed_payment = payments.start_payment(
            driver, self.ended_stay, zone, self.declined_card
        )
        driver.clock.advance(minutes=2)
        payments.stop_payment(driver, self.failed_payment)
        driver.end_stay(self.ended_stay)
        read_json(self.invitee.take_space(self.ended_stay["spaceId"]))

        self.paid_stay = self._park_car(20)
        self.running_payment = payments.start_payment(driver, self.paid_stay, zone, self.card)
        read_json(driver.extend_stay(self.paid_stay, 25))
        self.hidden_stay = self._park_car(240)
        driver.clock.advance(minutes=4)

    def _seek_spaces(self):
        self.taken_space_id = self.inviter.share_free_space()
        read_json(self.driver.take_space(self.taken_space_id, position=SEEKER_POSITION))
        self.free_space_id = self.inviter.share_free_space()
        read_json(self.driver.post(f"/spaces/{self.free_space_id}/report-occupied"))
        read_json(self.driver.put(f"/spaces/{self.free_space_id}/en-route"))

    def _add_staff_records(self):
        user_id, now = self.driver.id, self.driver.clock()
        user = lock_users(user_id)[user_id]
        add_credit_entry(user, 7, CreditReason.ADMIN, uuid4(), ADJUSTMENT_REASON)
        record_action(AuditAction.CREDITS_ADJUSTED, user_id=user_id, changes=[("amount", None, 7)])
        for subject_id, related_id in [(user_id, self.inviter.id), (self.inviter.id, user_id)]:
            flag = AbuseFlag(
                id=uuid4(),
                user_id=subject_id,
                related_user_id=related_id,
                kind=FlagKind.REPEATED_TAKER,
                state=FlagState.OPEN,
                suspicious_count=15,
                examined_count=16,
                event_times=[now],
                created_at=now,
            )
            db.session.add(flag)
        db.session.commit()
