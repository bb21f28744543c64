from dataclasses import asdict
from enum import StrEnum
from typing import cast
from uuid import UUID

import sqlalchemy as sa
from flask import Blueprint, render_template, request
from werkzeug import Response

from cedo.admin.audit import list_changes, record_action
from cedo.admin.catalogue import save_image, save_new_business, save_new_counter_link
from cedo.admin.forms.businesses import BusinessEditForm, BusinessForm
from cedo.admin.forms.fields import format_position
from cedo.admin.forms.refusals import replace_value, report_refusal
from cedo.admin.mail import commit_and_mail_counter_link
from cedo.admin.models import AuditAction
from cedo.admin.notices import flash_mail_result, flash_success
from cedo.admin.paging import fetch_numbered_page, get_selected_tab, match_search
from cedo.admin.rendering import get_row, redirect_to, render_form
from cedo.core.database import db
from cedo.coupons import businesses
from cedo.coupons.counter import revoke_counter_link
from cedo.coupons.errors import EditConflictError
from cedo.coupons.images import remove_image
from cedo.coupons.models import Business, Coupon
from cedo.geodata.addresses import find_address

blueprint = Blueprint("businesses", __name__, url_prefix="/businesses")


class BusinessTab(StrEnum):
    ALL = "all"
    ACTIVE = "active"
    DEACTIVATED = "deactivated"


@blueprint.get("")
def list_businesses() -> str:
    tab = get_selected_tab(BusinessTab)
    query = (
        sa.select(Business)
        .where(match_search(Business.name, Business.address, Business.contact_email))
        .order_by(sa.func.lower(Business.name), Business.id)
    )
    if tab is not BusinessTab.ALL:
        query = query.where(Business.active == (tab is BusinessTab.ACTIVE))
    page = fetch_numbered_page(query)
    totals = db.session.execute(
        sa.select(
            Coupon.business_id,
            sa.func.count().label("coupon_count"),
            sa.func.sum(Coupon.redeemed_count).label("redeemed_count"),
        )
        .where(Coupon.business_id.in_([business.id for business in page]))
        .group_by(Coupon.business_id)
    )
    totals_by_id = {row.business_id: row for row in totals}
    return render_template("admin/businesses.html", page=page, tab=tab, totals_by_id=totals_by_id)


@blueprint.route("/new", methods=["GET", "POST"])
def create_business() -> Response:
    form = BusinessForm()
    if not form.validate_on_submit():
        return render_form("admin/business_form.html", form)
    business = save_new_business(form)
    flash_success(en="Business created.", it="Attività creata.")
    return redirect_to(".show_business", business_id=business.id)


@blueprint.get("/<uuid:business_id>")
def show_business(business_id: UUID) -> str:
    business = get_row(Business, business_id)
    coupons = sa.select(Coupon).filter_by(business_id=business_id)
    return render_template(
        "admin/business.html",
        business=business,
        nearest_address=find_address(business.position),
        page=fetch_numbered_page(coupons.order_by(Coupon.created_at.desc(), Coupon.id)),
    )


@blueprint.route("/<uuid:business_id>/edit", methods=["GET", "POST"])
def edit_business(business_id: UUID) -> Response:
    business = get_row(Business, business_id)
    form = BusinessEditForm(obj=business, coordinates=format_position(business.position))
    if not form.validate_on_submit():
        return render_form("admin/business_form.html", form, business=business)

    business = businesses.lock_business(business_id)
    fields = form.build_business_fields()
    changes = list_changes(business, asdict(fields))
    try:
        businesses.update_business(business, fields, cast(int, form.version.data))
    except EditConflictError as error:
        report_refusal(form, error)
        # The page lists the differences, so saving again overwrites them knowingly.
        replace_value(form.version, business.version)
        return render_form("admin/business_form.html", form, business=business, conflicts=changes)

    if form.remove_image.data:
        remove_image(business)
        changes.append(("image", True, False))
    changes += save_image(business, form)
    record_action(AuditAction.BUSINESS_EDITED, business.name, changes=changes)
    flash_success(en="Changes saved.", it="Modifiche salvate.")
    return redirect_to(".show_business", business_id=business_id)


@blueprint.post("/<uuid:business_id>/deactivate")
def deactivate_business(business_id: UUID) -> Response:
    business = businesses.lock_business(business_id)
    refunded_count = businesses.deactivate_business(business)
    record_action(
        AuditAction.BUSINESS_DEACTIVATED,
        business.name,
        changes=[("refunded_count", None, refunded_count)],
    )
    flash_success(
        en="Business deactivated. Unused codes refunded: {count}.",
        it="Attività disattivata. Codici non usati rimborsati: {count}.",
        count=refunded_count,
    )
    return redirect_to(".show_business", business_id=business_id)


@blueprint.post("/<uuid:business_id>/activate")
def activate_business(business_id: UUID) -> Response:
    business = businesses.lock_business(business_id)
    businesses.activate_business(business)
    record_action(AuditAction.BUSINESS_ACTIVATED, business.name)
    flash_success(en="Business activated.", it="Attività riattivata.")
    return redirect_to(".show_business", business_id=business_id)


@blueprint.post("/<uuid:business_id>/counter-link")
def issue_link(business_id: UUID) -> Response:
    business = businesses.lock_business(business_id)
    counter_url = save_new_counter_link(business)
    if "send_mail" in request.form:
        is_sent = commit_and_mail_counter_link(business, counter_url)
        flash_mail_result(is_sent, business.contact_email)
    return redirect_to(".show_business", business_id=business_id)


@blueprint.post("/<uuid:business_id>/counter-link/revoke")
def revoke_link(business_id: UUID) -> Response:
    business = businesses.lock_business(business_id)
    revoke_counter_link(business)
    record_action(AuditAction.COUNTER_LINK_REVOKED, business.name)
    flash_success(en="Counter link revoked.", it="Link per la cassa revocato.")
    return redirect_to(".show_business", business_id=business_id)
