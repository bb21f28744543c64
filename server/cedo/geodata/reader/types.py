"""The reader's input options, intermediate records, results and error."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from enum import Enum, auto

from shapely.geometry.base import BaseGeometry


class GeodataFileError(ValueError):
    """A file cannot be imported. The message names the row and the cause."""


@contextmanager
def locate_errors(location: str) -> Iterator[None]:
    """Prefix the message of a GeodataFileError with `location`, such as "row 7"."""
    try:
        yield
    except GeodataFileError as error:
        raise GeodataFileError(f"{location}: {error}") from error


class GeometryKind(Enum):
    POINT = auto()
    POLYGON = auto()


@dataclass(frozen=True)
class ReadOptions:
    encoding: str = "utf-8"
    crs: str | None = None
    name_field: str | None = None
    swap_axes: bool = False


@dataclass(frozen=True)
class Record:
    """A CSV row or a GeoJSON feature, in the coordinates of the file."""

    location: str
    values: dict[str, str]
    geometry: BaseGeometry
    declared_crs: str | None


@dataclass(frozen=True)
class RecordTable:
    field_names: list[str]
    records: list[Record]


@dataclass(frozen=True)
class Feature:
    """A named, valid Point or MultiPolygon in WGS 84, with x as the longitude."""

    location: str
    name: str
    geometry: BaseGeometry
    attributes: dict[str, str | None]


@dataclass(frozen=True)
class FeatureFile:
    features: list[Feature]
    name_field: str
    attribute_fields: dict[str, str | None]
    duplicate_count: int
    repaired_count: int

    @property
    def field_names(self) -> dict[str, str | None]:
        """The field that the name and each attribute were read from."""
        return {"name": self.name_field, **self.attribute_fields}
