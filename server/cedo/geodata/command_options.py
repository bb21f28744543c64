"""Click parameters that every file import command shares."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import wraps
from pathlib import Path
from typing import Any

import click

from cedo.geodata.reader import GeodataFileError, ReadOptions, load_input_file
from cedo.geodata.reader.values import normalize_text

MAX_CITY_LENGTH = 80

EXISTING_FILE = click.Path(exists=True, dir_okay=False, path_type=Path)


def parse_city(_context: click.Context, _parameter: click.Parameter, text: str) -> str:
    city = normalize_text(text)
    if not 1 <= len(city) <= MAX_CITY_LENGTH:
        raise click.BadParameter(f"must have 1 to {MAX_CITY_LENGTH} characters, got {len(city)}")
    return city


add_city_option = click.option(
    "--city", required=True, callback=parse_city, help="City name, as drivers will read it."
)


@contextmanager
def report_file_errors(path: Path) -> Iterator[None]:
    """Turn a GeodataFileError into a one-line message and exit status 1."""
    try:
        yield
    except GeodataFileError as error:
        raise click.ClickException(f"{path.name}: {error}. Nothing was imported.") from error


def add_file_options(command: Callable[..., None]) -> Callable[..., None]:
    """Add PATH, --city and the reader's options; `command` gets `input_file` and `city`."""

    @click.argument("path", type=EXISTING_FILE)
    @add_city_option
    @click.option("--encoding", default="utf-8", show_default=True, help="For example cp1252.")
    @click.option("--crs", help="EPSG code of the coordinates; overrides the file's declaration.")
    @click.option("--name-field", help="Column or property that holds the name.")
    @click.option("--swap-axes", is_flag=True, help="The file has the latitude as x.")
    @wraps(command)
    def run_command(
        path: Path,
        encoding: str,
        crs: str | None,
        name_field: str | None,
        swap_axes: bool,
        **parameters: Any,
    ) -> None:
        options = ReadOptions(encoding, crs, name_field, swap_axes)
        with report_file_errors(path):
            command(input_file=load_input_file(path, options), **parameters)

    return run_command
