"""The tests that every PaymentGateway must pass. See docs/payments.md."""

from uuid import uuid4

import pytest

from cedo.payments.gateway import GatewayDeclinedError


class GatewayContract:
    """A subclass provides these fixtures:

    - `gateway`: the implementation, on the provider's test environment;
    - `accepted_card` and `declined_card`: CardDetails of the provider's test cards;
    - `list_charges`: a function that returns the cents charged since the test began.
    """

    @pytest.fixture
    def card_id(self, gateway, accepted_card):
        card_id = uuid4()
        gateway.store_card(card_id, accepted_card)
        return card_id

    @pytest.fixture
    def authorization_id(self, gateway, card_id):
        authorization_id = uuid4()
        gateway.authorize_amount(authorization_id, card_id, 150)
        return authorization_id

    def test_a_repeated_store_returns_the_same_brand(self, gateway, accepted_card):
        card_id = uuid4()
        brand = gateway.store_card(card_id, accepted_card)

        assert brand
        assert gateway.store_card(card_id, accepted_card) == brand

    def test_a_bad_card_is_declined_by_its_first_authorization(self, gateway, declined_card):
        def store_and_authorize():
            card_id = uuid4()
            gateway.store_card(card_id, declined_card)
            gateway.authorize_amount(uuid4(), card_id, 150)

        with pytest.raises(GatewayDeclinedError):
            store_and_authorize()

    def test_an_authorization_charges_nothing(self, authorization_id, list_charges):
        assert list_charges() == []

    def test_a_capture_charges_less_than_the_hold(self, gateway, authorization_id, list_charges):
        gateway.capture_amount(authorization_id, 100)

        assert list_charges() == [100]

    def test_a_capture_of_a_few_cents_succeeds(self, gateway, authorization_id, list_charges):
        gateway.capture_amount(authorization_id, 3)

        assert list_charges() == [3]

    def test_a_capture_above_the_hold_is_declined(self, gateway, authorization_id):
        with pytest.raises(GatewayDeclinedError):
            gateway.capture_amount(authorization_id, 151)

    def test_repeated_calls_charge_once(self, gateway, card_id, authorization_id, list_charges):
        for _ in range(2):
            gateway.authorize_amount(authorization_id, card_id, 150)
            gateway.capture_amount(authorization_id, 100)

        assert list_charges() == [100]

    def test_a_released_authorization_cannot_be_captured(self, gateway, authorization_id):
        gateway.release_authorization(authorization_id)

        with pytest.raises(GatewayDeclinedError):
            gateway.capture_amount(authorization_id, 100)

    def test_releasing_one_authorization_leaves_another(
        self, gateway, card_id, authorization_id, list_charges
    ):
        second_id = uuid4()
        gateway.authorize_amount(second_id, card_id, 300)

        gateway.release_authorization(authorization_id)
        gateway.capture_amount(second_id, 300)

        assert list_charges() == [300]

    def test_a_release_does_not_undo_a_capture(self, gateway, authorization_id, list_charges):
        gateway.capture_amount(authorization_id, 100)

        gateway.release_authorization(authorization_id)

        assert list_charges() == [100]

    def test_a_removed_card_is_declined(self, gateway, card_id):
        gateway.remove_card(card_id)

        with pytest.raises(GatewayDeclinedError):
            gateway.authorize_amount(uuid4(), card_id, 150)

    def test_an_authorization_outlives_its_card(
        self, gateway, card_id, authorization_id, list_charges
    ):
        gateway.remove_card(card_id)

        gateway.capture_amount(authorization_id, 100)

        assert list_charges() == [100]

    def test_unknown_ids_are_ignored(self, gateway, authorization_id, list_charges):
        gateway.release_authorization(uuid4())
        gateway.remove_card(uuid4())

        gateway.capture_amount(authorization_id, 100)

        assert list_charges() == [100]
