from tests.support.clients import read_error


def test_invitation_credits_both_users(driver, request_code, verify_code):
    invitee = verify_code(request_code(), inviteCode=driver.invite_code).json["user"]

    assert (invitee["creditBalance"], driver.list_credits()) == (5, [("invite", 5)])


def test_invite_code_ignores_case_spaces_and_hyphens(driver, request_code, verify_code):
    typed_code = f" {driver.invite_code[:4]}-{driver.invite_code[4:]} ".lower()

    verify_code(request_code(), inviteCode=typed_code)

    assert driver.get_balance() == 5


def test_unknown_invite_code_is_refused(request_code, verify_code):
    response = verify_code(request_code(), inviteCode="00000000")

    assert read_error(response) == (400, "invite_code_unknown")


def test_refused_invite_code_keeps_the_sign_in_code(request_code, verify_code):
    code = request_code()
    verify_code(code, inviteCode="00000000")

    assert verify_code(code).status_code == 200


def test_own_invite_code_is_refused(driver, request_code, verify_code):
    response = verify_code(request_code(driver.email), driver.email, inviteCode=driver.invite_code)

    assert read_error(response) == (400, "invite_code_own")


def test_existing_account_cannot_use_an_invite_code(driver, seeker, request_code, verify_code):
    response = verify_code(request_code(seeker.email), seeker.email, inviteCode=driver.invite_code)

    assert read_error(response) == (400, "invite_code_existing_account")


def test_invite_code_is_accepted_20_times_a_day(driver, request_code, verify_code):
    for index in range(21):
        email = f"invitee-{index}@example.com"
        response = verify_code(request_code(email), email, inviteCode=driver.invite_code)

    assert (read_error(response), driver.get_balance()) == ((429, "invite_code_limit"), 100)
