import sqlalchemy as sa
from flask import Blueprint, render_template
from werkzeug import Response

from cedo.admin.audit import record_action
from cedo.admin.forms.tariffs import PatronDayForm, format_patron_day, parse_patron_day
from cedo.admin.models import AuditAction, UploadKind
from cedo.admin.notices import flash_success
from cedo.admin.paging import fetch_numbered_page, match_search
from cedo.admin.rendering import get_row, redirect_to, render_form
from cedo.admin.shapes import draw_stored_rows
from cedo.core.database import db
from cedo.core.errors import NotFoundError
from cedo.payments.models import PaymentCity, PaymentZone

blueprint = Blueprint("cities", __name__, url_prefix="/cities")


def get_city(city_id: str) -> PaymentCity:
    # PostgreSQL refuses a NUL in a parameter.
    if not city_id.isalnum():
        raise NotFoundError("city_id must hold only letters and digits")
    return get_row(PaymentCity, city_id)


def select_searched_zones(city_id: str) -> sa.Select[PaymentZone]:
    return (
        sa.select(PaymentZone)
        .where(PaymentZone.city_id == city_id, match_search(PaymentZone.code, PaymentZone.name))
        # By length first, so that code 9 precedes code 10.
        .order_by(sa.func.length(PaymentZone.code), PaymentZone.code, PaymentZone.name)
    )


@blueprint.get("")
def list_cities() -> str:
    query = sa.select(PaymentCity).where(match_search(PaymentCity.name)).order_by(PaymentCity.id)
    page = fetch_numbered_page(query)
    totals = db.session.execute(
        sa.select(
            PaymentZone.city_id,
            sa.func.count().label("zone_count"),
            sa.func.min(PaymentZone.rate_per_hour_cents).label("min_rate_cents"),
            sa.func.max(PaymentZone.rate_per_hour_cents).label("max_rate_cents"),
        )
        .where(PaymentZone.city_id.in_([city.id for city in page]))
        .group_by(PaymentZone.city_id)
    )
    totals_by_id = {row.city_id: row for row in totals}
    return render_template("admin/cities.html", page=page, totals_by_id=totals_by_id)


@blueprint.route("/<city_id>", methods=["GET", "POST"])
def show_city(city_id: str) -> Response:
    city = get_city(city_id)
    old_text = format_patron_day(city.patron_day)
    form = PatronDayForm(patron_day=old_text)
    if form.validate_on_submit():
        city.patron_day = parse_patron_day(form.patron_day.data or "")
        change = ("patron_day", old_text or None, format_patron_day(city.patron_day) or None)
        record_action(AuditAction.CITY_EDITED, city.name, changes=[change])
        flash_success(en="Patron day saved.", it="Festa patronale salvata.")
        return redirect_to(".show_city", city_id=city_id)

    return render_form(
        "admin/city.html",
        form,
        city=city,
        drawing=draw_stored_rows(UploadKind.PAYMENT_ZONES, city_id),
        page=fetch_numbered_page(select_searched_zones(city_id)),
    )


@blueprint.post("/<city_id>/enable")
def enable_city(city_id: str) -> Response:
    city = get_city(city_id)
    city.enabled = True
    record_action(AuditAction.CITY_ENABLED, city.name)
    flash_success(en="{name} is turned on.", it="{name} è attiva.", name=city.name)
    return redirect_to(".show_city", city_id=city_id)


@blueprint.post("/<city_id>/disable")
def disable_city(city_id: str) -> Response:
    city = get_city(city_id)
    city.enabled = False
    record_action(AuditAction.CITY_DISABLED, city.name)
    flash_success(en="{name} is turned off.", it="{name} è disattivata.", name=city.name)
    return redirect_to(".show_city", city_id=city_id)
