"""Sign-in by e-mail code, sign-out, and the guard of every other page."""

from flask import Blueprint, g, redirect, request, session
from flask_wtf.csrf import CSRFError, validate_csrf
from werkzeug import Response
from wtforms.validators import DataRequired, Length, ValidationError

from cedo.admin import staff
from cedo.admin.audit import record_action
from cedo.admin.forms.refusals import report_refusal
from cedo.admin.mail import mail_access_refusal
from cedo.admin.models import AuditAction
from cedo.admin.rendering import redirect_to, render_form
from cedo.auth import codes
from cedo.auth.errors import InvalidCodeError
from cedo.auth.models import Audience
from cedo.core.errors import ApiError
from cedo.core.web_forms import EmailAddressField, LineField, PageForm
from cedo.core.web_locale import get_page_locale
from cedo.geodata.reader import MAX_FILE_BYTES

# The largest upload, and room for its form's other fields.
MAX_STAFF_BODY_BYTES = MAX_FILE_BYTES + 1024 * 1024
MAX_RETURN_PATH_LENGTH = 500
PUBLIC_ENDPOINTS = {"admin.access.request_code", "admin.access.verify_code"}

blueprint = Blueprint("access", __name__)


class EmailForm(PageForm):
    email = EmailAddressField(validators=[DataRequired()])


class CodeForm(PageForm):
    code = LineField(validators=[DataRequired(), Length(max=20)])


def require_staff_session() -> Response | None:
    if request.endpoint in PUBLIC_ENDPOINTS:
        return None
    g.staff_member = staff.authenticate_session(session.get("token", ""))
    if g.staff_member is None:
        if request.method == "GET" and len(request.full_path) <= MAX_RETURN_PATH_LENGTH:
            session["return_path"] = request.full_path.removesuffix("?")
        return redirect_to("admin.access.request_code")

    request.max_content_length = MAX_STAFF_BODY_BYTES
    if request.method == "POST":
        # Here, and not only in the forms, so that it covers the actions that are one button.
        try:
            validate_csrf(request.form.get("csrf_token"))
        except ValidationError as error:
            raise CSRFError(str(error)) from error
    return None


@blueprint.route("/sign-in", methods=["GET", "POST"])
def request_code() -> Response:
    form = EmailForm(email=session.get("email"))
    if form.validate_on_submit():
        try:
            _mail_code(str(form.email.data))
        except ApiError as error:
            report_refusal(form, error)
        else:
            session["email"] = form.email.data
            return redirect_to(".verify_code")
    return render_form("admin/sign_in.html", form)


@blueprint.route("/sign-in/code", methods=["GET", "POST"])
def verify_code() -> Response:
    if "email" not in session:
        return redirect_to(".request_code")
    form = CodeForm()
    if form.validate_on_submit():
        try:
            return _sign_in(session["email"], str(form.code.data))
        except ApiError as error:
            report_refusal(form, error)
    return render_form("admin/sign_in_code.html", form, email=session["email"])


@blueprint.post("/sign-out")
def sign_out() -> Response:
    staff.end_session(session["token"])
    session.clear()
    return redirect_to(".request_code")


def _mail_code(email: str) -> None:
    codes.count_code_request(email, str(request.remote_addr))
    # An unknown address gets a mail too, so that neither timing nor an SMTP fault reveals staff.
    if staff.find_staff_member(email):
        codes.send_code(email, Audience.STAFF, get_page_locale())
    else:
        mail_access_refusal(email, get_page_locale())


def _sign_in(email: str, typed_code: str) -> Response:
    codes.consume_code(email, typed_code, Audience.STAFF, str(request.remote_addr))
    g.staff_member = staff.find_staff_member(email)
    if g.staff_member is None:
        raise InvalidCodeError("email was removed from the staff during the request")

    return_path = session.get("return_path")
    session.clear()
    session.permanent = True
    session["token"] = staff.start_session(g.staff_member)
    record_action(AuditAction.SIGNED_IN)
    return (
        redirect(return_path, 303) if return_path else redirect_to("admin.overview.show_overview")
    )
