"""The console's blueprint: its sections, its session cookie and its template helpers."""

import sqlalchemy as sa
from flask import Response, g, make_response, render_template
from flask.blueprints import BlueprintSetupState
from flask_wtf.csrf import generate_csrf

from cedo.abuse.detectors import DETECTORS
from cedo.abuse.models import AbuseFlag, FlagState
from cedo.admin.formatting import TEMPLATE_FILTERS
from cedo.admin.paging import build_list_url, get_search_text
from cedo.admin.staff import SESSION_LIFETIME
from cedo.admin.views import (
    access,
    audit_log,
    businesses,
    cities,
    coupon_requests,
    coupons,
    drivers,
    flags,
    map_data,
    overview,
    payments,
    tariffs,
    uploads,
)
from cedo.core.database import db
from cedo.core.errors import ApiError
from cedo.core.web import create_page_blueprint, get_error_message
from cedo.coupons.images import MAX_UPLOAD_BYTES
from cedo.coupons.models import CouponRequest, CouponRequestState
from cedo.payments.gateway import find_payment_gateway
from cedo.payments.models import ChargeState

URL_PREFIX = "/admin"
SECTIONS = [
    access,
    overview,
    coupon_requests,
    businesses,
    coupons,
    cities,
    tariffs,
    payments,
    map_data,
    uploads,
    flags,
    drivers,
    audit_log,
]

blueprint = create_page_blueprint("admin", __name__, url_prefix=URL_PREFIX)
blueprint.before_request(access.require_staff_session)
for section in SECTIONS:
    blueprint.register_blueprint(section.blueprint)


@blueprint.record_once
def configure_session_cookie(state: BlueprintSetupState) -> None:
    public_url: str = state.app.extensions["settings"].public_url
    state.app.config.update(
        SESSION_COOKIE_NAME="cedo_console",
        SESSION_COOKIE_PATH=URL_PREFIX,
        SESSION_COOKIE_SECURE=not public_url.startswith("http://"),
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_REFRESH_EACH_REQUEST=False,
        PERMANENT_SESSION_LIFETIME=SESSION_LIFETIME,
        # A token lasts as long as its session, so a form that stays open loses nothing.
        WTF_CSRF_TIME_LIMIT=None,
    )


@blueprint.context_processor
def provide_template_values() -> dict[str, object]:
    return {
        "count_awaiting_action": count_awaiting_action,
        "find_payment_gateway": find_payment_gateway,
        "DETECTORS": DETECTORS,
        "MAX_IMAGE_BYTES": MAX_UPLOAD_BYTES,
    }


# Imported macros see only globals and filters.
for template_function in (build_list_url, get_search_text, generate_csrf):
    blueprint.add_app_template_global(template_function)
for filter_name, template_filter in TEMPLATE_FILTERS.items():
    blueprint.add_app_template_filter(template_filter, filter_name)


@blueprint.errorhandler(ApiError)
def render_refusal(error: ApiError) -> Response:
    """Show the refusal inside the console's navigation."""
    db.session.rollback()
    template_name = "admin/error.html" if g.get("staff_member") else "error.html"
    page = render_template(template_name, status=error.status, message=get_error_message(error))
    return make_response(page, error.status)


def count_awaiting_action() -> sa.RowMapping:
    queries = {
        "requests": sa.select(CouponRequest).filter_by(state=CouponRequestState.PENDING),
        "flags": sa.select(AbuseFlag).filter_by(state=FlagState.OPEN),
        "payments": payments.select_unsettled_sessions(ChargeState.DECLINED),
    }
    counts = [
        query.with_only_columns(sa.func.count(), maintain_column_froms=True).label(name)
        for name, query in queries.items()
    ]
    return db.session.execute(sa.select(*counts)).mappings().one()
