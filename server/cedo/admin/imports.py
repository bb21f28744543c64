"""The import of a pending upload. A preview runs the same import and rolls it back."""

from dataclasses import dataclass
from uuid import UUID

from cedo.admin.models import PendingUpload, UploadKind
from cedo.geodata import sources
from cedo.geodata.car_parks import import_car_parks
from cedo.geodata.models import SourceKind
from cedo.geodata.reader import InputFile, ReadOptions
from cedo.geodata.restricted_zones import import_restricted_zones
from cedo.payments.zone_import import import_zones, read_zones
from cedo.payments.zones import TariffSettings


@dataclass(frozen=True)
class ImportSummary:
    # The id of the payment city or of the data set.
    target_id: str | UUID
    counts: dict[str, int]
    # The column that each attribute was read from.
    field_names: dict[str, str | None]


def import_upload(upload: PendingUpload) -> ImportSummary:
    """Write the upload's rows without committing, or raise GeodataFileError."""
    options = {name: value for name, value in upload.options.items() if value}
    read_options = ReadOptions(
        options.get("encoding", "utf-8"),
        options.get("crs"),
        options.get("name_field"),
        options.get("swap_axes", False),
    )
    input_file = InputFile(upload.content, upload.file_name, read_options)
    attribute_field = options.get("attribute_field")
    if upload.kind is UploadKind.PAYMENT_ZONES:
        tariff = TariffSettings(**options["tariff"])
        return _import_payment_zones(input_file, upload.city, attribute_field, tariff)

    source_name = options.get("source_name", upload.file_name)
    if upload.kind is UploadKind.CAR_PARKS:
        result = import_car_parks(
            input_file, upload.city, source_name=source_name, capacity_field=attribute_field
        )
    else:
        excluded_types = [text.strip() for text in options.get("excluded_types", "").split(",")]
        result = import_restricted_zones(
            input_file,
            upload.city,
            source_name=source_name,
            type_field=attribute_field,
            excluded_types=[zone_type for zone_type in excluded_types if zone_type],
        )
    counts = {
        "added_count": result.rows.added_count,
        "unchanged_count": result.rows.unchanged_count,
        "removed_count": result.rows.removed_count,
        "excluded_count": result.excluded_count,
        "duplicate_count": result.duplicate_count,
        "repaired_count": result.repaired_count,
    }
    source_id = sources.derive_source_id(SourceKind(upload.kind), upload.city, source_name)
    return ImportSummary(source_id, counts, result.field_names)


def _import_payment_zones(
    input_file: InputFile, city_name: str, code_field: str | None, tariff: TariffSettings
) -> ImportSummary:
    zone_file = read_zones(input_file, code_field)
    result = import_zones(zone_file.shapes, city_name, tariff)
    counts = {
        "added_count": result.added_count,
        "updated_count": result.updated_count,
        "removed_count": result.removed_count,
        "kept_tariff_count": result.kept_tariff_count,
        "duplicate_count": zone_file.source.duplicate_count,
        "repaired_count": zone_file.source.repaired_count,
    }
    return ImportSummary(result.city.id, counts, zone_file.source.field_names)
