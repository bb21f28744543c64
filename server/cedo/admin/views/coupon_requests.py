from typing import cast
from uuid import UUID

import sqlalchemy as sa
from flask import Blueprint, render_template, request
from werkzeug import Response

from cedo.admin.audit import record_action
from cedo.admin.catalogue import save_new_business, save_new_counter_link, save_new_coupon
from cedo.admin.forms.businesses import DeclineForm
from cedo.admin.forms.coupons import AcceptanceForm, CouponForm
from cedo.admin.mail import commit_and_mail_acceptance, commit_and_mail_decline
from cedo.admin.models import AuditAction
from cedo.admin.notices import flash_mail_result, flash_success
from cedo.admin.paging import fetch_numbered_page, get_selected_tab, match_search
from cedo.admin.rendering import get_row, redirect_to, render_form
from cedo.core.database import db
from cedo.coupons import coupon_requests
from cedo.coupons.businesses import lock_business
from cedo.coupons.models import Business, CouponRequest, CouponRequestState

blueprint = Blueprint("requests", __name__, url_prefix="/requests")


@blueprint.get("")
def list_requests() -> str:
    tab = get_selected_tab(CouponRequestState)
    is_inbox = tab is CouponRequestState.PENDING
    searched_columns = [
        CouponRequest.business_name,
        CouponRequest.address,
        CouponRequest.contact_email,
        CouponRequest.offer_title,
    ]
    query = (
        sa.select(CouponRequest)
        .where(CouponRequest.state == tab, match_search(*searched_columns))
        .order_by(CouponRequest.created_at if is_inbox else CouponRequest.decided_at.desc())
        .order_by(CouponRequest.id)
    )
    return render_template("admin/requests.html", page=fetch_numbered_page(query), tab=tab)


@blueprint.route("/<uuid:request_id>", methods=["GET", "POST"])
def show_or_decline_request(request_id: UUID) -> Response:
    form = DeclineForm()
    if form.validate_on_submit():
        return _decline_request(request_id, form.reason.data or "")

    coupon_request = get_row(CouponRequest, request_id)
    existing_business = db.session.scalar(
        sa.select(Business)
        .filter_by(contact_email=coupon_request.contact_email, active=True)
        .limit(1)
    )
    return render_form(
        "admin/request.html",
        form,
        coupon_request=coupon_request,
        existing_business=existing_business,
    )


@blueprint.route("/<uuid:request_id>/accept", methods=["GET", "POST"])
def accept_request(request_id: UUID) -> Response:
    """Create the coupon, for a new business or for that of the `business_id` parameter."""
    coupon_request = coupon_requests.lock_pending_request(request_id)
    business_id = request.args.get("business_id", type=UUID)
    business = lock_business(business_id) if business_id else None
    form = (CouponForm if business else AcceptanceForm)(
        obj=coupon_request,
        name=coupon_request.business_name,
        title=coupon_request.offer_title,
        terms=coupon_request.offer_terms,
    )
    if not form.validate_on_submit():
        return render_form(
            "admin/request_acceptance.html", form, coupon_request=coupon_request, business=business
        )

    business = business or save_new_business(cast(AcceptanceForm, form))
    coupon = save_new_coupon(business, form)
    counter_url = None if business.counter_link_issued_at else save_new_counter_link(business)
    coupon_requests.accept_request(coupon_request, business)
    record_action(AuditAction.REQUEST_ACCEPTED, coupon_request.business_name)
    is_sent = commit_and_mail_acceptance(business, coupon.title, counter_url)
    flash_success(en="Request accepted.", it="Richiesta accettata.")
    flash_mail_result(is_sent, business.contact_email)
    return redirect_to("admin.businesses.show_business", business_id=business.id)


def _decline_request(request_id: UUID, reason: str) -> Response:
    coupon_request = coupon_requests.lock_pending_request(request_id)
    coupon_requests.decline_request(coupon_request)
    record_action(
        AuditAction.REQUEST_DECLINED,
        coupon_request.business_name,
        changes=[("reason", None, reason)] if reason else [],
    )
    is_sent = commit_and_mail_decline(coupon_request, reason)
    flash_success(en="Request declined.", it="Richiesta rifiutata.")
    flash_mail_result(is_sent, coupon_request.contact_email)
    return redirect_to(".list_requests")
