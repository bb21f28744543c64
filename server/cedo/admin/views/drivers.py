"""A driver's credits and flags. Staff know a driver only by the invitation code."""

from collections import Counter
from datetime import date
from typing import cast
from uuid import UUID, uuid4

import sqlalchemy as sa
from flask import Blueprint, render_template
from sqlalchemy.orm import joinedload
from werkzeug import Response
from wtforms import HiddenField, IntegerField, validators
from wtforms.validators import DataRequired, InputRequired, Length, NumberRange, ValidationError

from cedo.abuse.models import AbuseFlag
from cedo.admin.audit import record_action
from cedo.admin.models import AuditAction
from cedo.admin.notices import flash_success
from cedo.admin.paging import fetch_numbered_page, get_search_text
from cedo.admin.rendering import get_row, redirect_to, render_form
from cedo.admin.totals import DAY
from cedo.core.clock import LOCAL_TIME_ZONE
from cedo.core.codes import normalize_code
from cedo.core.database import db
from cedo.core.web_forms import LineField, PageForm
from cedo.core.web_locale import translate_text
from cedo.credits.errors import InsufficientCreditsError
from cedo.credits.models import CreditEntry, CreditReason
from cedo.credits.service import add_credit_entry
from cedo.users.models import User
from cedo.users.service import lock_users, publish_account_changed

MAX_ADJUSTMENT_CREDITS = 10_000
MAX_REASON_LENGTH = 100
MAX_LISTED_FLAG_COUNT = 20
MIN_CHART_DAY_COUNT = 7

blueprint = Blueprint("drivers", __name__, url_prefix="/drivers")


class AdjustmentForm(PageForm):
    # The entry's ref_id, so that a form that is sent twice adjusts once.
    adjustment_id = HiddenField(default=lambda: str(uuid4()), validators=[validators.UUID()])
    amount = IntegerField(
        validators=[InputRequired(), NumberRange(-MAX_ADJUSTMENT_CREDITS, MAX_ADJUSTMENT_CREDITS)]
    )
    reason = LineField(validators=[DataRequired(), Length(max=MAX_REASON_LENGTH)])

    def validate_amount(self, field: IntegerField) -> None:
        if field.data == 0:
            raise ValidationError(
                translate_text(
                    en="Enter a number other than 0.", it="Inserisci un numero diverso da 0."
                )
            )


@blueprint.get("")
def list_drivers() -> str:
    """Find a driver by the exact invitation code, or list those who are suspended."""
    invite_code = normalize_code(get_search_text())
    condition = User.invite_code == invite_code if invite_code else User.redeeming_suspended
    query = sa.select(User).where(condition).order_by(User.invite_code)
    return render_template("admin/drivers.html", page=fetch_numbered_page(query))


@blueprint.route("/<uuid:user_id>", methods=["GET", "POST"])
def show_driver(user_id: UUID) -> Response:
    form = AdjustmentForm()
    if form.validate_on_submit() and _adjust_credits(_lock_driver(user_id), form):
        flash_success(en="Credits adjusted.", it="Crediti rettificati.")
        return redirect_to(".show_driver", user_id=user_id)

    flags = db.session.scalars(
        sa.select(AbuseFlag)
        .filter_by(user_id=user_id)
        .options(joinedload(AbuseFlag.related_user))
        .order_by(AbuseFlag.reviewed_at.desc().nulls_first(), AbuseFlag.created_at.desc())
        .limit(MAX_LISTED_FLAG_COUNT)
    ).all()
    entries = sa.select(CreditEntry).filter_by(user_id=user_id)
    return render_form(
        "admin/driver.html",
        form,
        driver=get_row(User, user_id),
        flags=flags,
        daily_counts_by_flag={flag: _count_events_by_day(flag) for flag in flags},
        page=fetch_numbered_page(entries.order_by(CreditEntry.created_at.desc(), CreditEntry.id)),
    )


@blueprint.post("/<uuid:user_id>/suspend")
def suspend_redeeming(user_id: UUID) -> Response:
    _set_suspension(user_id, True, AuditAction.REDEEMING_SUSPENDED)
    flash_success(en="Redeeming suspended.", it="Riscatti sospesi.")
    return redirect_to(".show_driver", user_id=user_id)


@blueprint.post("/<uuid:user_id>/restore")
def restore_redeeming(user_id: UUID) -> Response:
    _set_suspension(user_id, False, AuditAction.REDEEMING_RESTORED)
    flash_success(en="Redeeming restored.", it="Riscatti riattivati.")
    return redirect_to(".show_driver", user_id=user_id)


def _lock_driver(user_id: UUID) -> User:
    lock_users(user_id)
    return get_row(User, user_id)


def _set_suspension(user_id: UUID, is_suspended: bool, action: AuditAction) -> None:
    _lock_driver(user_id).redeeming_suspended = is_suspended
    publish_account_changed(user_id)
    record_action(action, user_id=user_id)


def _adjust_credits(driver: User, form: AdjustmentForm) -> bool:
    """Return whether the adjustment is in the ledger. If not, the form holds the reason."""
    ref_id = UUID(form.adjustment_id.data)
    entry = sa.select(CreditEntry.id).filter_by(
        user_id=driver.id, reason=CreditReason.ADMIN, ref_id=ref_id
    )
    if db.session.scalar(entry):
        return True

    amount = cast(int, form.amount.data)
    try:
        add_credit_entry(driver, amount, CreditReason.ADMIN, ref_id, form.reason.data)
    except InsufficientCreditsError:
        message = translate_text(
            en="The balance can’t go below zero. You can remove at most {balance}.",
            it="Il saldo non può scendere sotto zero. Puoi togliere al massimo {balance}.",
            balance=driver.credit_balance,
        )
        form.amount.errors = [message]
        return False
    # The reason is free text about a driver, so only the ledger holds it.
    record_action(
        AuditAction.CREDITS_ADJUSTED, user_id=driver.id, changes=[("amount", None, amount)]
    )
    return True


def _count_events_by_day(flag: AbuseFlag) -> dict[date, int]:
    counts = Counter(time.astimezone(LOCAL_TIME_ZONE).date() for time in flag.event_times)
    day_count = max((max(counts) - min(counts)).days + 1, MIN_CHART_DAY_COUNT)
    days = [max(counts) - age * DAY for age in reversed(range(day_count))]
    return {day: counts[day] for day in days}
