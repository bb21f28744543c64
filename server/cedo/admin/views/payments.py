from enum import StrEnum

import sqlalchemy as sa
from flask import Blueprint, render_template

from cedo.admin.paging import fetch_numbered_page, get_selected_tab, match_search
from cedo.payments.models import ChargeState, PaymentSession

# Repeats the predicate of the partial index, which a generic plan cannot infer from a parameter.
IS_UNSETTLED = sa.text("charge_state IN ('pending', 'declined')")

blueprint = Blueprint("payments", __name__)


class PaymentTab(StrEnum):
    FAILED = "failed"
    UNCONFIRMED = "unconfirmed"


def select_unsettled_sessions(charge_state: ChargeState) -> sa.Select[PaymentSession]:
    return sa.select(PaymentSession).where(
        IS_UNSETTLED, PaymentSession.charge_state == charge_state
    )


@blueprint.get("/failed-payments")
def list_failed_payments() -> str:
    tab = get_selected_tab(PaymentTab)
    charge_state = ChargeState.DECLINED if tab is PaymentTab.FAILED else ChargeState.PENDING
    query = (
        select_unsettled_sessions(charge_state)
        .where(match_search(PaymentSession.city_name, PaymentSession.authorization_id))
        .order_by(PaymentSession.started_at.desc(), PaymentSession.id)
    )
    return render_template("admin/failed_payments.html", page=fetch_numbered_page(query), tab=tab)
