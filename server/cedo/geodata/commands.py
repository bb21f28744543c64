from pathlib import Path

import click
from flask.cli import AppGroup

from cedo.core.database import db
from cedo.geodata import car_parks, restricted_zones, sources, streets
from cedo.geodata.command_options import (
    EXISTING_FILE,
    add_city_option,
    add_file_options,
    report_file_errors,
)
from cedo.geodata.models import SourceKind
from cedo.geodata.reader import InputFile, ReadOptions, load_input_file, read_area
from cedo.geodata.street_reader import read_streets

cli = AppGroup("geodata", help="Import streets, car parks and restricted zones.")

add_source_option = click.option(
    "--source", "source_name", help="Data set that this import replaces. [default: the file name]"
)


@cli.command("import-streets")
@click.argument("path", type=EXISTING_FILE)
@add_city_option
@click.option(
    "--boundary",
    "boundary_path",
    type=EXISTING_FILE,
    help="GeoJSON or CSV polygons of the municipality. Streets outside them are left out.",
)
def import_streets(path: Path, city: str, boundary_path: Path | None) -> None:
    """Replace a city's streets with those of a Protomaps extract."""
    boundary = None
    if boundary_path:
        with report_file_errors(boundary_path):
            boundary = read_area(load_input_file(boundary_path, ReadOptions()))
    with report_file_errors(path):
        lines_by_name = read_streets(path)
        if boundary:
            lines_by_name = streets.clip_streets(lines_by_name, boundary)
    counts = streets.import_streets(lines_by_name, city)
    db.session.commit()
    click.echo(f"Streets in {city}: {format_row_counts(counts)}.")


@cli.command("import-car-parks")
@add_file_options
@click.option("--capacity-field", help="Column or property that holds the number of spaces.")
@add_source_option
def import_car_parks(
    input_file: InputFile, city: str, capacity_field: str | None, source_name: str | None
) -> None:
    """Import car parks from a GeoJSON or CSV file."""
    result = car_parks.import_car_parks(
        input_file, city, source_name=source_name, capacity_field=capacity_field
    )
    db.session.commit()
    click.echo(f"Car parks in {city}: {format_result(result)}")


@cli.command("import-restricted-zones")
@add_file_options
@click.option("--type", "included_types", multiple=True, help="Keep only this type. Repeatable.")
@click.option("--exclude-type", "excluded_types", multiple=True, help="Omit this type. Repeatable.")
@click.option("--type-field", help="Column or property that holds the type.")
@add_source_option
def import_restricted_zones(
    input_file: InputFile,
    city: str,
    included_types: tuple[str, ...],
    excluded_types: tuple[str, ...],
    type_field: str | None,
    source_name: str | None,
) -> None:
    """Import restricted traffic zones from a GeoJSON or CSV file."""
    result = restricted_zones.import_restricted_zones(
        input_file,
        city,
        source_name=source_name,
        type_field=type_field,
        included_types=included_types,
        excluded_types=excluded_types,
    )
    db.session.commit()
    click.echo(f"Restricted zones in {city}: {format_result(result)}")


@cli.command("list-sources")
def list_sources() -> None:
    """Print the city, kind, name and row count of each imported data set."""
    for source, row_count in sources.list_sources():
        click.echo(f"{source.city}\t{source.kind}\t{source.name}\t{row_count}")


@cli.command("remove-source")
@click.argument("kind", type=click.Choice([kind.value for kind in SourceKind]))
@click.argument("source_name")
@add_city_option
def remove_source(kind: str, source_name: str, city: str) -> None:
    """Delete an imported data set and its rows."""
    if not sources.remove_source(SourceKind(kind), city, source_name):
        raise click.ClickException(
            f"{city} has no {kind} source named {source_name!r}; see list-sources."
        )
    db.session.commit()
    click.echo(f"Removed the {kind} source {source_name!r} of {city}.")


def format_row_counts(counts: sources.RowCounts) -> str:
    return (
        f"{counts.added_count} added, {counts.removed_count} removed, "
        f"{counts.unchanged_count} unchanged"
    )


def format_result(result: sources.ImportResult) -> str:
    selected_fields = ", ".join(
        f"{key} from {field_name!r}" if field_name else f"no {key} field"
        for key, field_name in result.field_names.items()
    )
    return (
        f"{format_row_counts(result.rows)}.\n"
        f"Duplicates skipped: {result.duplicate_count}. "
        f"Polygons repaired: {result.repaired_count}. "
        f"Excluded by type: {result.excluded_count}.\nFields: {selected_fields}."
    )
