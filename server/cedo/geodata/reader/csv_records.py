"""Parsing of CSV into records."""

import csv
import io
from collections.abc import Iterator
from itertools import islice, zip_longest

from cedo.geodata.reader.csv_geometry import GeometryColumns, find_geometry_columns, is_header
from cedo.geodata.reader.limits import MAX_FILE_BYTES, check_feature_count, check_field_count
from cedo.geodata.reader.types import GeodataFileError, Record, RecordTable, locate_errors

DELIMITERS = ";,\t|"
HEADER_SEARCH_ROW_COUNT = 20
HEADER_SEARCH_LENGTH = 64 * 1024

# The WKT of a city-wide polygon exceeds the default limit of 128 KiB.
csv.field_size_limit(MAX_FILE_BYTES)


def parse_csv(text: str) -> RecordTable:
    delimiter, header_row_number = find_header(text)
    rows = iterate_rows(text, delimiter)
    header = next(cells for row_number, cells in rows if row_number == header_row_number)
    with locate_errors(f"row {header_row_number}"):
        check_field_count(len(header))
        geometry_columns = find_geometry_columns(header)

    records: list[Record] = []
    for row_number, cells in rows:
        # Concatenated exports repeat the header.
        if any(cells) and cells != header:
            records.append(parse_row(cells, f"row {row_number}", header, geometry_columns))
            check_feature_count(len(records))
    return RecordTable(header, records)


def find_header(text: str) -> tuple[str, int]:
    """Return the delimiter and the number of the first row that names the geometry columns.

    csv.Sniffer is unsuitable: decimal commas and WKT make it choose the wrong delimiter.
    """
    head = text[:HEADER_SEARCH_LENGTH]
    for delimiter in DELIMITERS:
        rows = csv.reader(io.StringIO(head, newline=""), delimiter=delimiter, skipinitialspace=True)
        for row_number, cells in enumerate(islice(rows, HEADER_SEARCH_ROW_COUNT), start=1):
            if len(cells) > 1 and is_header(cells):
                return delimiter, row_number
    raise GeodataFileError(
        f"rows 1 to {HEADER_SEARCH_ROW_COUNT} contain no header with a WKT column "
        "or with latitude and longitude columns"
    )


def iterate_rows(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    """Yield the row number, as a spreadsheet shows it, and the trimmed cells of each row."""
    # Without strict, an unclosed quote would merge all following rows into one cell.
    rows = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(rows, start=1):
            yield row_number, [cell.strip() for cell in cells]
    except csv.Error as error:
        raise GeodataFileError(f"row {row_number + 1}: invalid CSV quoting ({error})") from error


def parse_row(
    cells: list[str], location: str, header: list[str], geometry_columns: GeometryColumns
) -> Record:
    with locate_errors(location):
        if any(cells[len(header) :]):
            raise GeodataFileError(
                f"the row has {len(cells)} cells and the header has {len(header)}; "
                "quote the values that contain the delimiter"
            )
        values = dict(zip_longest(header, cells[: len(header)], fillvalue=""))
        geometry, declared_crs = geometry_columns.parse_geometry(values)
        return Record(location, values, geometry, declared_crs)
