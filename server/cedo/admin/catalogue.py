"""Changes to businesses and coupons that several pages make, each with its audit entry."""

from dataclasses import asdict

from cedo.admin.audit import Change, list_changes, record_action
from cedo.admin.forms.businesses import BusinessForm
from cedo.admin.forms.coupons import CouponForm
from cedo.admin.models import AuditAction
from cedo.admin.notices import flash_counter_url
from cedo.coupons.businesses import create_business
from cedo.coupons.counter import issue_counter_link
from cedo.coupons.coupons import create_coupon
from cedo.coupons.images import replace_image
from cedo.coupons.models import Business, Coupon


def save_new_business(form: BusinessForm) -> Business:
    business = create_business(form.build_business_fields())
    record_action(AuditAction.BUSINESS_CREATED, business.name, changes=save_image(business, form))
    return business


def save_image(business: Business, form: BusinessForm) -> list[Change]:
    if form.jpeg_content is None:
        return []
    replace_image(business, form.jpeg_content)
    return [("image", None, form.get_image_name())]


def save_new_coupon(business: Business, form: CouponForm) -> Coupon:
    fields = form.build_coupon_fields()
    coupon = create_coupon(business, fields)
    values = asdict(fields)
    del values["title"], values["terms"]
    record_coupon_action(AuditAction.COUPON_CREATED, coupon, list_changes(None, values))
    return coupon


def record_coupon_action(
    action: AuditAction, coupon: Coupon, changes: list[Change] | None = None
) -> None:
    record_action(action, f"{coupon.title} · {coupon.business.name}", changes=changes)


def save_new_counter_link(business: Business) -> str:
    counter_url = issue_counter_link(business)
    record_action(AuditAction.COUNTER_LINK_ISSUED, business.name)
    flash_counter_url(counter_url)
    return counter_url
