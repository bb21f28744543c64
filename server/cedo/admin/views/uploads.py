"""Upload, preview and confirmation of a file of payment zones, car parks or restricted zones."""

import re
from datetime import timedelta
from typing import Any
from uuid import UUID

from flask import Blueprint, request
from werkzeug import Response
from werkzeug.utils import secure_filename

from cedo.admin.audit import record_action
from cedo.admin.formatting import format_label
from cedo.admin.forms.uploads import DataSetUploadForm, ReadOptionsForm, ZoneUploadForm
from cedo.admin.imports import import_upload
from cedo.admin.models import AuditAction, PendingUpload, UploadKind
from cedo.admin.notices import flash_success
from cedo.admin.rendering import get_row, redirect_to, render_form
from cedo.admin.shapes import draw_stored_rows
from cedo.core.clock import get_now
from cedo.core.database import db
from cedo.geodata.reader import MAX_FILE_BYTES, MAX_NAME_LENGTH, GeodataFileError

UPLOAD_LIFETIME = timedelta(hours=2)
# The reader's messages name the commands' options. The console has a field for each.
FIELD_NAME_BY_OPTION = {
    "--encoding": "encoding",
    "--crs": "crs",
    "--name-field": "name_field",
    "--code-field": "code_field",
    "--capacity-field": "capacity_field",
    "--type-field": "type_field",
    "--swap-axes": "swap_axes",
}

blueprint = Blueprint("uploads", __name__, url_prefix="/uploads")


@blueprint.route(
    "/<any('payment-zones', 'car-parks', 'restricted-zones'):kind>", methods=["GET", "POST"]
)
def upload_file(kind: str) -> Response:
    form_class = ZoneUploadForm if kind == UploadKind.PAYMENT_ZONES else DataSetUploadForm
    form = form_class(city=request.args.get("city"), source_name=request.args.get("source_name"))
    if not form.validate_on_submit():
        return render_form("admin/upload_form.html", form, kind=kind, max_bytes=MAX_FILE_BYTES)

    options: dict[str, Any] = (
        {"tariff": form.get_tariff_values()}
        if isinstance(form, ZoneUploadForm)
        else {"source_name": form.source_name.data}
    )
    upload = PendingUpload(
        kind=UploadKind(kind),
        city=form.city.data,
        file_name=secure_filename(form.file.data.filename)[-MAX_NAME_LENGTH:],
        # One byte over the limit is enough for the reader to refuse the file.
        content=form.file.data.read(MAX_FILE_BYTES + 1),
        options=options,
        expires_at=get_now() + UPLOAD_LIFETIME,
    )
    db.session.add(upload)
    db.session.flush()
    return redirect_to(".preview_upload", upload_id=upload.id)


@blueprint.route("/<uuid:upload_id>", methods=["GET", "POST"])
def preview_upload(upload_id: UUID) -> Response:
    upload = get_row(PendingUpload, upload_id)
    form = ReadOptionsForm(data=upload.options)
    if form.validate_on_submit():
        read_options = {field.name: field.data for field in form if field.name != "csrf_token"}
        upload.options = upload.options | read_options
        return redirect_to(".preview_upload", upload_id=upload_id)

    preview: dict[str, Any]
    try:
        summary = import_upload(upload)
        drawing = draw_stored_rows(upload.kind, summary.target_id)
        preview = {"summary": summary, "drawing": drawing}
    except GeodataFileError as error:
        preview = {"file_error": _describe_file_error(error)}
    db.session.rollback()
    return render_form("admin/upload_preview.html", form, upload=upload, **preview)


@blueprint.post("/<uuid:upload_id>/confirm")
def confirm_upload(upload_id: UUID) -> Response:
    upload = get_row(PendingUpload, upload_id, with_for_update=True)
    try:
        summary = import_upload(upload)
    except GeodataFileError:
        db.session.rollback()
        return redirect_to(".preview_upload", upload_id=upload_id)

    db.session.delete(upload)
    record_action(
        AuditAction.FILE_IMPORTED,
        f"{upload.city} · {upload.file_name}",
        changes=[(name, None, count) for name, count in summary.counts.items() if count],
    )
    flash_success(en="File imported.", it="File importato.")
    if upload.kind is UploadKind.PAYMENT_ZONES:
        return redirect_to("admin.cities.show_city", city_id=summary.target_id)
    return redirect_to("admin.map_data.show_data_set", source_id=summary.target_id)


@blueprint.post("/<uuid:upload_id>/discard")
def discard_upload(upload_id: UUID) -> Response:
    upload = get_row(PendingUpload, upload_id)
    db.session.delete(upload)
    return redirect_to(".upload_file", kind=upload.kind, city=upload.city)


def _describe_file_error(error: GeodataFileError) -> str:
    return re.sub(
        "|".join(FIELD_NAME_BY_OPTION),
        lambda match: f"“{format_label(FIELD_NAME_BY_OPTION[match[0]])}”",
        str(error),
    )
