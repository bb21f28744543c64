"""Editing the tariffs of one or several zones."""

import hashlib
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask import Blueprint, request
from werkzeug import Response

from cedo.admin.audit import record_action
from cedo.admin.formatting import format_amount, format_weekdays
from cedo.admin.forms.refusals import replace_value, report_refusal
from cedo.admin.forms.tariffs import TariffEditForm
from cedo.admin.models import AuditAction
from cedo.admin.notices import flash_success, flash_warning
from cedo.admin.rendering import redirect_to, render_form
from cedo.admin.views.cities import get_city, select_searched_zones
from cedo.core.database import db
from cedo.coupons.errors import EditConflictError
from cedo.payments.models import PaymentCity, PaymentZone
from cedo.payments.zones import TariffSettings, edit_tariffs

MAX_NAMED_ZONE_COUNT = 5

blueprint = Blueprint("tariffs", __name__)


@blueprint.route("/cities/<city_id>/tariffs", methods=["GET", "POST"])
def edit_zone_tariffs(city_id: str) -> Response:
    city = get_city(city_id)
    zones = _lock_selected_zones(city_id)
    if not zones:
        flash_warning(en="Select at least one zone.", it="Seleziona almeno una zona.")
        return redirect_to("admin.cities.show_city", city_id=city_id)

    common_values = _find_common_values(zones)
    mixed_names = [name for name in TariffSettings.model_fields if name not in common_values]
    fingerprint = _calculate_fingerprint(zones)
    form = TariffEditForm(
        data=_format_form_values(common_values), fingerprint=fingerprint, kept_names=mixed_names
    )
    if form.validate_on_submit():
        if form.fingerprint.data == fingerprint:
            _save_tariffs(city, zones, form.get_tariff_values(), common_values)
            return redirect_to("admin.cities.show_city", city_id=city_id)
        report_refusal(form, EditConflictError("fingerprint differs from the stored tariffs"))
        # The page lists the stored tariffs, so saving again overwrites them knowingly.
        replace_value(form.fingerprint, fingerprint)
    return render_form(
        "admin/tariff_form.html", form, city=city, zones=zones, mixed_names=mixed_names
    )


def _lock_selected_zones(city_id: str) -> Sequence[PaymentZone]:
    """Return the zones of the `zone` parameters or, with `all`, every zone of the search."""
    query = select_searched_zones(city_id)
    if "all" not in request.args:
        query = query.where(PaymentZone.id.in_(request.args.getlist("zone", type=UUID)))
    if request.method == "POST":
        # An import locks the city first too.
        db.session.get(PaymentCity, city_id, with_for_update=True)
    return db.session.scalars(query).all()


def _get_values(zone: PaymentZone) -> dict[str, Any]:
    return {name: getattr(zone, name) for name in TariffSettings.model_fields}


def _find_common_values(zones: Sequence[PaymentZone]) -> dict[str, Any]:
    return {
        name: value
        for name, value in _get_values(zones[0]).items()
        if all(getattr(zone, name) == value for zone in zones)
    }


def _format_form_values(values: dict[str, Any]) -> dict[str, Any]:
    cents = values.get("rate_per_hour_cents")
    return values | {
        "rate_per_hour_cents": format_amount(cents) if cents else "",
        "paid_hours": format_weekdays(values.get("paid_hours", "")),
    }


def _calculate_fingerprint(zones: Sequence[PaymentZone]) -> str:
    tariffs = sorted(f"{zone.id}{_get_values(zone)}" for zone in zones)
    return hashlib.sha256("".join(tariffs).encode()).hexdigest()


def _save_tariffs(
    city: PaymentCity,
    zones: Sequence[PaymentZone],
    new_values: dict[str, Any],
    old_common_values: dict[str, Any],
) -> None:
    for zone in zones:
        edit_tariffs([zone], TariffSettings(**_get_values(zone) | new_values))

    zone_names = [zone.name for zone in zones[:MAX_NAMED_ZONE_COUNT]]
    if len(zones) > MAX_NAMED_ZONE_COUNT:
        zone_names.append(f"+{len(zones) - MAX_NAMED_ZONE_COUNT}")
    changes = [
        (name, old_common_values.get(name), value)
        for name, value in _get_values(zones[0]).items()
        if name in new_values and (name, value) not in old_common_values.items()
    ]
    subject = f"{city.name} · {', '.join(zone_names)}"
    record_action(AuditAction.TARIFFS_EDITED, subject, changes=changes)
    flash_success(
        en="Tariff saved. Zones changed: {count}.",
        it="Tariffa salvata. Zone modificate: {count}.",
        count=len(zones),
    )
