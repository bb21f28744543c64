from dataclasses import asdict
from enum import StrEnum
from typing import cast
from uuid import UUID

import sqlalchemy as sa
from flask import Blueprint, render_template
from sqlalchemy.orm import contains_eager
from werkzeug import Response

from cedo.admin.audit import list_changes
from cedo.admin.catalogue import record_coupon_action, save_new_coupon
from cedo.admin.forms.coupons import CouponEditForm, CouponForm
from cedo.admin.forms.refusals import replace_value, report_refusal
from cedo.admin.models import AuditAction
from cedo.admin.notices import flash_success
from cedo.admin.paging import fetch_numbered_page, get_selected_tab, match_search
from cedo.admin.rendering import get_row, redirect_to, render_form
from cedo.coupons.coupons import lock_coupon, update_coupon
from cedo.coupons.errors import EditConflictError, StockChangedError
from cedo.coupons.models import Business, Coupon
from cedo.coupons.search import build_redeemable_condition

blueprint = Blueprint("coupons", __name__)


class CouponTab(StrEnum):
    ALL = "all"
    AVAILABLE = "available"
    UNAVAILABLE = "unavailable"


@blueprint.get("/coupons")
def list_coupons() -> str:
    tab = get_selected_tab(CouponTab)
    query = (
        sa.select(Coupon)
        .join(Business)
        .options(contains_eager(Coupon.business))
        .where(match_search(Coupon.title, Business.name))
        .order_by(Coupon.created_at.desc(), Coupon.id)
    )
    is_available = Business.active & build_redeemable_condition()
    if tab is not CouponTab.ALL:
        query = query.where(is_available if tab is CouponTab.AVAILABLE else ~is_available)
    return render_template("admin/coupons.html", page=fetch_numbered_page(query), tab=tab)


@blueprint.route("/businesses/<uuid:business_id>/coupons/new", methods=["GET", "POST"])
def create_coupon(business_id: UUID) -> Response:
    business = get_row(Business, business_id)
    form = CouponForm()
    if not form.validate_on_submit():
        return render_form("admin/coupon_form.html", form, business=business)
    coupon = save_new_coupon(business, form)
    flash_success(en="Coupon created.", it="Coupon creato.")
    return _redirect_to_business(coupon)


@blueprint.route("/coupons/<uuid:coupon_id>", methods=["GET", "POST"])
def edit_coupon(coupon_id: UUID) -> Response:
    coupon = get_row(Coupon, coupon_id)
    form = CouponEditForm(obj=coupon, displayed_stock=coupon.stock)
    context = {"coupon": coupon, "business": coupon.business}
    if not form.validate_on_submit():
        return render_form("admin/coupon_form.html", form, **context)

    coupon = lock_coupon(coupon_id)
    fields = form.build_coupon_fields()
    edited_values = asdict(fields)
    if fields.stock == form.displayed_stock.data:
        del edited_values["stock"]
        replace_value(form.stock, coupon.stock)
    changes = list_changes(coupon, edited_values)
    try:
        update_coupon(coupon, fields, cast(int, form.version.data), form.displayed_stock.data)
    except (EditConflictError, StockChangedError) as error:
        report_refusal(form, error)
        # The page lists the differences, so saving again overwrites them knowingly.
        replace_value(form.version, coupon.version)
        replace_value(form.displayed_stock, coupon.stock)
        return render_form("admin/coupon_form.html", form, conflicts=changes, **context)

    record_coupon_action(AuditAction.COUPON_EDITED, coupon, changes)
    flash_success(en="Changes saved.", it="Modifiche salvate.")
    return _redirect_to_business(coupon)


@blueprint.post("/coupons/<uuid:coupon_id>/deactivate")
def deactivate_coupon(coupon_id: UUID) -> Response:
    coupon = lock_coupon(coupon_id)
    coupon.active = False
    record_coupon_action(AuditAction.COUPON_DEACTIVATED, coupon)
    flash_success(en="Coupon deactivated.", it="Coupon disattivato.")
    return _redirect_to_business(coupon)


@blueprint.post("/coupons/<uuid:coupon_id>/activate")
def activate_coupon(coupon_id: UUID) -> Response:
    coupon = lock_coupon(coupon_id)
    coupon.active = True
    record_coupon_action(AuditAction.COUPON_ACTIVATED, coupon)
    flash_success(en="Coupon activated.", it="Coupon riattivato.")
    return _redirect_to_business(coupon)


def _redirect_to_business(coupon: Coupon) -> Response:
    return redirect_to("admin.businesses.show_business", business_id=coupon.business_id)
