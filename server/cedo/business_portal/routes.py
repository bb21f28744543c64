from uuid import UUID, uuid4

from flask import redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from cedo.business_portal.forms import CodeForm, CouponRequestForm
from cedo.core.errors import TooManyRequestsError
from cedo.core.web import create_page_blueprint, get_error_message
from cedo.core.web_forms import PageForm
from cedo.core.web_locale import get_page_locale
from cedo.coupons import counter
from cedo.coupons.coupon_requests import CouponRequestFields, submit_request

REQUEST_TEMPLATE = "business_portal/request_form.html"
COUNTER_TEMPLATE = "business_portal/counter.html"

blueprint = create_page_blueprint("business_portal", __name__)


@blueprint.get("/")
def show_home() -> str:
    return render_template("business_portal/home.html")


@blueprint.get("/business")
def show_request_form() -> str:
    return render_template(REQUEST_TEMPLATE, form=CouponRequestForm())


@blueprint.post("/business")
def submit_request_form() -> ResponseReturnValue:
    form = CouponRequestForm()
    if not form.validate():
        return render_template(REQUEST_TEMPLATE, form=form), 422
    try:
        fields = CouponRequestFields(**form.data, locale=get_page_locale())
        submit_request(fields, str(request.remote_addr))
    except TooManyRequestsError as error:
        return _render_rate_limited_form(REQUEST_TEMPLATE, form, error)
    return redirect(url_for(".show_request_confirmation"), 303)


@blueprint.get("/business/sent")
def show_request_confirmation() -> str:
    return render_template("business_portal/request_sent.html")


@blueprint.get("/counter/<token>")
def show_counter(token: str) -> str:
    business = counter.authenticate_counter(token)
    return render_template(COUNTER_TEMPLATE, form=CodeForm(), business=business)


@blueprint.post("/counter/<token>")
def submit_code(token: str) -> ResponseReturnValue:
    business = counter.authenticate_counter(token)
    form = CodeForm()
    if not form.validate():
        return render_template(COUNTER_TEMPLATE, form=form, business=business), 422

    code, use_id = form.code.data or "", request.form.get("use_id", type=UUID)
    try:
        if use_id is None:
            check = counter.check_code(business, code)
        else:
            check = counter.use_code(business, code, use_id)
    except TooManyRequestsError as error:
        return _render_rate_limited_form(COUNTER_TEMPLATE, form, error, business=business)
    # Status 200 for a wrong code too, so that the request commits the counted guess.
    return render_template(
        COUNTER_TEMPLATE, form=form, business=business, check=check, new_use_id=uuid4()
    )


def _render_rate_limited_form(
    template: str, form: PageForm, error: TooManyRequestsError, **context: object
) -> ResponseReturnValue:
    form.form_errors.append(get_error_message(error))
    return render_template(template, form=form, **context), error.status, error.headers
