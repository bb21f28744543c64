import pytest

from cedo.payments.gateway import CardDetails
from tests.support.fake_payment_gateway import ACCEPTED_CARD, DECLINED_CARD
from tests.support.gateway_contract import GatewayContract


class TestFakeGateway(GatewayContract):
    @pytest.fixture
    def accepted_card(self):
        return CardDetails(ACCEPTED_CARD, "123", 8, 2029)

    @pytest.fixture
    def declined_card(self):
        return CardDetails(DECLINED_CARD, "123", 8, 2029)

    @pytest.fixture
    def list_charges(self, gateway):
        return gateway.list_charges
