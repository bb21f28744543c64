import click
from flask.cli import AppGroup

from cedo.core.database import db
from cedo.geodata.command_options import add_file_options
from cedo.geodata.reader import InputFile
from cedo.payments import zone_import, zones
from cedo.payments.paid_hours import normalize_paid_hours

cli = AppGroup("payments", help="Import payment zones.")


@cli.command("import-zones")
@add_file_options
@click.option(
    "--rate-cents",
    required=True,
    type=click.IntRange(1, zones.MAX_RATE_PER_HOUR_CENTS),
    help="Hourly rate, in cents.",
)
@click.option(
    "--paid-hours",
    default="",
    type=normalize_paid_hours,
    metavar="TEXT",
    help="For example 'Mon-Fri 09:00-13:00, 16:00-20:00; Sat 09:00-13:00'. [default: always]",
)
@click.option("--holidays-free", is_flag=True, help="National holidays and the patron day.")
@click.option(
    "--max-stay-minutes",
    type=click.IntRange(zones.MIN_MAX_STAY_MINUTES, zones.MAX_MAX_STAY_MINUTES),
    help="Longest stay, counted in paid hours.",
)
@click.option("--code-field", help="Column or property that holds the zone's number.")
def import_zones(
    input_file: InputFile,
    city: str,
    rate_cents: int,
    paid_hours: str,
    holidays_free: bool,
    max_stay_minutes: int | None,
    code_field: str | None,
) -> None:
    """Replace a city's payment zones. Tariffs that staff have edited are kept."""
    tariff = zones.TariffSettings(
        rate_per_hour_cents=rate_cents,
        paid_hours=paid_hours,
        holidays_free=holidays_free,
        max_stay_minutes=max_stay_minutes,
    )
    zone_file = zone_import.read_zones(input_file, code_field)
    result = zone_import.import_zones(zone_file.shapes, city, tariff)
    db.session.commit()

    source = zone_file.source
    code_field = source.attribute_fields["code"]
    code_source = f"code from {code_field!r}" if code_field else "no code field"
    click.echo(
        f"Payment zones in {result.city.name}: {result.added_count} added, "
        f"{result.updated_count} updated, {result.removed_count} removed.\n"
        f"Edited tariffs kept: {result.kept_tariff_count}. "
        f"Duplicates skipped: {source.duplicate_count}. "
        f"Polygons repaired: {source.repaired_count}.\n"
        f"Fields: name from {source.name_field!r}, {code_source}."
    )
    if not result.city.enabled:
        click.echo(f"{result.city.name} is off: turn it on in the staff console.")
