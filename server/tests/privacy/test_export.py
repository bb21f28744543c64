from tests.support.clients import read_error, read_json
from tests.support.coupons import add_coupon, redeem_coupon
from tests.support.database import record_statements
from tests.support.storage_scan import find_values


def test_export_holds_the_account(driver):
    assert read_json(driver.get("/me/export"))["account"] == {
        "id": str(driver.id),
        "email": driver.email,
        "inviteCode": driver.invite_code,
        "creditBalance": 0,
        "reminderLeadMin": 10,
        "locale": "en",
        "redeemingSuspended": False,
        "createdAt": "2027-03-01T09:00:00Z",
    }


def test_export_holds_exact_positions_and_addresses(account):
    stay = read_json(account.driver.get("/me/export"))["stays"][0]

    assert (stay["lat"], stay["lng"]) == (45.4771234, 9.2085678)
    assert stay["address"] == "Via Riservata, Milano"


def test_export_holds_the_distance_of_a_take(account):
    assert read_json(account.driver.get("/me/export"))["takenSpaces"] == [
        {
            "id": account.taken_space_id,
            "lat": 45.477,
            "lng": 9.2085,
            "street": "Via Riservata",
            "takenAt": "2027-03-01T09:06:00Z",
            "takerDistanceMeters": 28,
        }
    ]


def test_export_holds_the_times_of_a_deleted_stay(driver):
    driver.delete(f"/stays/{driver.park_car()['id']}")

    (stay,) = read_json(driver.get("/me/export"))["stays"]

    assert (stay["lat"], stay["deletedAt"]) == (None, "2027-03-01T09:00:00Z")


def test_export_identifies_no_related_user(account):
    exports = [read_json(user.get("/me/export")) for user in (account.inviter, account.invitee)]

    assert find_values(account.list_private_values(), exports) == []


def test_statement_count_does_not_depend_on_the_history(driver, seeker):
    for user in [driver, *[seeker] * 5]:
        user.share_free_space()
        redeem_coupon(user, add_coupon())

    with record_statements() as short_history_statements:
        read_json(driver.get("/me/export"))
    with record_statements() as long_history_statements:
        read_json(seeker.get("/me/export"))

    assert len(long_history_statements) == len(short_history_statements)


def test_eleventh_export_in_an_hour_is_refused(driver):
    for _ in range(10):
        read_json(driver.get("/me/export"))

    assert read_error(driver.get("/me/export")) == (429, "too_many_requests")
