import pytest
import sqlalchemy as sa

from cedo.abuse.models import AbuseFlag
from cedo.core.database import db
from tests.support.clients import read_error
from tests.support.console import read_text
from tests.support.coupons import add_coupon, grant_credits, post_redemption


@pytest.fixture
def path(driver):
    grant_credits(driver, 10)
    return f"/admin/drivers/{driver.id}"


@pytest.fixture
def flag(driver, clock, run_tasks):
    for _ in range(10):
        driver.share_free_space()
    clock.advance(minutes=2)
    run_tasks()
    return db.session.scalar(sa.select(AbuseFlag))


def test_flag_shows_its_evidence_in_counts_and_times(staff, flag, path):
    text = read_text(staff.get(path))

    assert "10 of 10 shared stays lasted under 5 minutes" in text
    assert "Times of the last 10 1 Mar, 10:00" in text


@pytest.mark.parametrize("secret", ["45.47", "9.208", "AB123CD", "{email}"])
def test_driver_page_shows_no_position_plate_or_address(staff, driver, flag, path, secret):
    assert secret.format(email=driver.email) not in read_text(staff.get(path))


@pytest.mark.parametrize(("action", "state"), [("dismiss", "dismissed"), ("resolve", "resolved")])
def test_review_closes_the_flag(staff, flag, action, state):
    staff.post_action(f"/admin/flags/{flag.id}/{action}")

    assert flag.state == state


def test_second_review_changes_nothing(staff, flag):
    staff.post_action(f"/admin/flags/{flag.id}/resolve")

    staff.post_action(f"/admin/flags/{flag.id}/dismiss")

    assert flag.state == "resolved"


def test_adjustment_is_an_admin_entry_with_its_reason(staff, driver, clock, path):
    clock.advance(minutes=1)

    staff.submit_form(path, amount="-4", reason="Repeated stays")

    entry = driver.get("/credit-entries").json["items"][0]
    assert (entry["reason"], entry["amount"], entry["description"]) == (
        "admin",
        -4,
        "Repeated stays",
    )


def test_adjustment_below_zero_is_refused(staff, driver, path):
    response = staff.submit_form(path, amount="-11", reason="Repeated stays")

    assert "You can remove at most 10." in read_text(response)
    assert driver.get_balance() == 10


@pytest.mark.parametrize(("amount", "reason"), [("0", "Test"), ("5", " "), ("10001", "Test")])
def test_adjustment_needs_an_amount_and_a_reason(staff, path, amount, reason):
    assert staff.submit_form(path, amount=amount, reason=reason).status_code == 422


def test_adjustment_that_is_sent_twice_applies_once(staff, driver, path):
    data = staff.read_hidden_fields(path) | {"amount": "5", "reason": "Apology"}

    staff.post(path, data=data)
    staff.post(path, data=data)

    assert driver.get_balance() == 15


def test_suspended_driver_cannot_redeem(staff, driver, path):
    staff.post_action(f"{path}/suspend")

    assert read_error(post_redemption(driver, add_coupon().id)) == (403, "redeeming_suspended")


def test_restored_driver_can_redeem(staff, driver, path):
    staff.post_action(f"{path}/suspend")

    staff.post_action(f"{path}/restore")

    assert post_redemption(driver, add_coupon().id).json["state"] == "issued"


def test_driver_is_found_by_the_invitation_code(staff, driver, path):
    assert path in staff.get("/admin/drivers", query_string={"q": driver.invite_code.lower()}).text


def test_audit_log_keeps_nothing_of_a_deleted_driver(staff, driver, flag, path):
    staff.submit_form(path, amount="-4", reason=f"Complaint by {driver.email}")
    staff.post_action(f"{path}/suspend")
    staff.post_action(f"/admin/flags/{flag.id}/resolve")

    driver.delete("/me")

    log = " ".join(db.session.scalars(sa.text("SELECT audit_entries::text FROM audit_entries")))
    identifiers = [str(driver.id), driver.email, driver.invite_code]
    assert [identifier for identifier in identifiers if identifier in log] == []
    assert read_text(staff.get("/admin/audit-log")).count("A deleted account") == 3
