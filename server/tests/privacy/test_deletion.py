from datetime import UTC, datetime
from functools import partial

import pytest
import sqlalchemy as sa

from cedo.abuse.models import AbuseFlag
from cedo.core.database import db
from cedo.credits.models import CreditEntry
from cedo.payments.models import AnonymousPayment
from cedo.spaces.models import SharedSpace
from tests.support.clients import Driver, read_error, read_events, read_json, run_concurrently
from tests.support.database import record_statements
from tests.support.full_account import InvitedDriver
from tests.support.sign_in import request_code
from tests.support.storage_scan import dump_redis, dump_tables, find_values

START_OF_MARCH_IN_ROME = datetime(2027, 2, 28, 23, tzinfo=UTC)
RACE_COUNT = 5


def list_stored_values(account):
    entries = read_json(account.driver.get("/credit-entries"))["items"]
    return [
        *account.list_private_values(),
        *(entry["id"] for entry in entries),
        account.ended_stay["spaceId"],
        account.paid_stay["spaceId"],
        "45.4771",
    ]


def test_scan_finds_every_value_before_the_deletion(account):
    values = list_stored_values(account)

    assert find_values(values, dump_tables()) == values


def test_no_table_or_redis_key_holds_anything_of_a_deleted_account(account, run_tasks):
    values = list_stored_values(account)

    response = account.driver.delete("/me")
    run_tasks()

    assert response.status_code == 204
    assert find_values(values, [dump_tables(), dump_redis()]) == []


def test_acceptance_check_11_signing_in_again_gives_an_empty_account(
    account, client, received_emails
):
    email = account.driver.email
    account.driver.delete("/me")

    code = request_code(client, received_emails, email)
    token = read_json(client.post("/auth/verify", json={"email": email, "code": code}))["token"]
    export = read_json(client.get("/me/export", headers={"Authorization": f"Bearer {token}"}))

    assert {name for name, value in export.items() if value} == {
        "exportedAt",
        "account",
        "sessions",
    }
    assert export["account"]["creditBalance"] == 0


def test_repeated_deletion_is_unauthorized(driver):
    driver.delete("/me")

    assert read_error(driver.delete("/me")) == (401, "unauthorized")


def test_ledger_keeps_only_amount_reason_and_month(account):
    account.driver.delete("/me")

    entries = db.session.scalars(sa.select(CreditEntry).filter_by(user_id=None)).all()
    assert sorted((entry.reason, entry.amount) for entry in entries) == [
        ("admin", 7),
        ("invite", 5),
        ("invite", 5),
        ("redeem", -5),
        ("share", 1),
        ("taken_bonus", 2),
    ]
    assert {(entry.ref_id, entry.description, entry.created_at) for entry in entries} == {
        (None, None, START_OF_MARCH_IN_ROME)
    }


def test_inviter_keeps_the_entry_without_the_id_of_the_invitee(driver, received_emails, clock):
    InvitedDriver(driver, received_emails).delete("/me")

    entry = db.session.scalars(sa.select(CreditEntry).filter_by(user_id=driver.id)).one()
    assert (entry.amount, entry.ref_id, entry.created_at) == (5, None, clock())


def test_inviter_of_three_deleted_accounts_is_flagged(driver, received_emails, run_tasks):
    for _ in range(3):
        InvitedDriver(driver, received_emails).delete("/me")

    run_tasks()

    flag = db.session.scalars(sa.select(AbuseFlag)).one()
    assert (flag.user_id, flag.kind) == (driver.id, "deleted_invitees")


def test_other_users_keep_their_credits(account):
    account.driver.delete("/me")

    assert (account.inviter.get_balance(), account.invitee.get_balance()) == (9, 5)


def test_taken_space_keeps_nothing_of_its_taker(account):
    account.driver.delete("/me")

    space = db.session.get(SharedSpace, account.taken_space_id)
    assert (space.state, space.taken_by, space.taker_distance_meters) == ("taken", None, None)


def test_running_payment_is_charged_for_the_time_used(account, catalogue, run_tasks):
    account.driver.delete("/me")
    run_tasks()

    assert (catalogue.gateway.list_charges(), catalogue.gateway.list_holds()) == ([10], [])
    amounts = db.session.scalars(sa.select(AnonymousPayment.amount_cents))
    assert sorted(amounts) == [5, 10]


def test_cards_are_removed_from_the_gateway(account, catalogue, run_tasks):
    account.driver.delete("/me")
    run_tasks()

    assert catalogue.gateway.count_cards() == 0


def test_only_the_sockets_of_the_account_are_disconnected(driver, seeker):
    sockets = [driver.connect_socket(), driver.connect_socket(), seeker.connect_socket()]

    driver.delete("/me")

    assert [socket.is_connected() for socket in sockets] == [False, False, True]


def test_seekers_are_told_to_remove_only_the_visible_space(account, seeker):
    socket = seeker.connect_socket()

    account.driver.delete("/me")

    assert read_events(socket, "space_removed") == [{"id": account.paid_stay["spaceId"]}]


def test_deleted_seeker_leaves_the_en_route_count(account, seeker):
    socket = seeker.connect_socket()

    account.driver.delete("/me")

    counts = [
        (space["id"], space["enRouteCount"]) for space in read_events(socket, "space_updated")
    ]
    assert counts == [(account.free_space_id, 0)]


def test_statement_count_does_not_depend_on_the_history(driver, seeker):
    driver.share_free_space()
    for _ in range(5):
        seeker.share_free_space()

    with record_statements() as short_history_statements:
        driver.delete("/me")
    with record_statements() as long_history_statements:
        seeker.delete("/me")

    assert len(long_history_statements) == len(short_history_statements)


@pytest.mark.parametrize("race_index", range(RACE_COUNT))
def test_deletion_races_with_a_take_by_an_invitee(driver, received_emails, race_index):
    invitee = InvitedDriver(driver, received_emails)
    space_id = driver.share_free_space()

    deletion, take = run_concurrently(
        [partial(driver.delete, "/me"), partial(invitee.take_space, space_id)]
    )

    assert (deletion.status_code, take.status_code) in [(204, 200), (204, 404)]
    assert find_values([str(driver.id), space_id], dump_tables()) == []


@pytest.mark.parametrize("race_index", range(RACE_COUNT))
def test_users_who_took_each_others_spaces_are_deleted_concurrently(app, race_index):
    drivers = [Driver(app), Driver(app)]
    for sharer, taker in (drivers, reversed(drivers)):
        read_json(taker.take_space(sharer.share_free_space()))

    responses = run_concurrently([partial(driver.delete, "/me") for driver in drivers])

    assert [response.status_code for response in responses] == [204, 204]
