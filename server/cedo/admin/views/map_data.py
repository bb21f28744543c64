"""The data sets of car parks and restricted zones."""

from uuid import UUID

import sqlalchemy as sa
from flask import Blueprint, render_template
from werkzeug import Response

from cedo.admin.audit import record_action
from cedo.admin.models import AuditAction, UploadKind
from cedo.admin.notices import flash_success
from cedo.admin.paging import fetch_numbered_page, match_search
from cedo.admin.rendering import get_row, redirect_to
from cedo.admin.shapes import draw_stored_rows
from cedo.core.database import db
from cedo.core.errors import NotFoundError
from cedo.geodata.models import CarPark, GeodataSource, RestrictedZone, SourceKind
from cedo.geodata.sources import remove_source

MODEL_BY_KIND: dict[SourceKind, type[CarPark | RestrictedZone]] = {
    SourceKind.CAR_PARKS: CarPark,
    SourceKind.RESTRICTED_ZONES: RestrictedZone,
}

blueprint = Blueprint("map_data", __name__, url_prefix="/map-data")


@blueprint.get("")
def list_data_sets() -> str:
    page = fetch_numbered_page(
        sa.select(GeodataSource)
        .where(GeodataSource.kind.in_(MODEL_BY_KIND))
        .where(match_search(GeodataSource.city, GeodataSource.name))
        .order_by(GeodataSource.city, GeodataSource.kind, GeodataSource.name)
    )
    row_counts = {
        source_id: row_count
        for model in MODEL_BY_KIND.values()
        for source_id, row_count in db.session.execute(
            sa.select(model.source_id, sa.func.count())
            .where(model.source_id.in_([source.id for source in page]))
            .group_by(model.source_id)
        )
    }
    return render_template("admin/data_sets.html", page=page, row_counts=row_counts)


@blueprint.get("/<uuid:source_id>")
def show_data_set(source_id: UUID) -> str:
    source = _get_data_set(source_id)
    model = MODEL_BY_KIND[source.kind]
    rows = sa.select(model).filter_by(source_id=source_id).where(match_search(model.name))
    return render_template(
        "admin/data_set.html",
        source=source,
        drawing=draw_stored_rows(UploadKind(source.kind), source_id),
        page=fetch_numbered_page(rows.order_by(model.name, model.id)),
    )


@blueprint.post("/<uuid:source_id>/remove")
def remove_data_set(source_id: UUID) -> Response:
    source = _get_data_set(source_id)
    record_action(AuditAction.DATA_SET_REMOVED, f"{source.city} · {source.name}")
    remove_source(source.kind, source.city, source.name)
    flash_success(en="Data set removed.", it="Dati rimossi.")
    return redirect_to(".list_data_sets")


def _get_data_set(source_id: UUID) -> GeodataSource:
    source = get_row(GeodataSource, source_id)
    if source.kind not in MODEL_BY_KIND:
        raise NotFoundError(f"source_id {source_id} has kind {source.kind}")
    return source
