from datetime import date
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from cedo.core.database import Model
from cedo.core.nearby import Located
from cedo.geodata.polygons import PolygonMixin, create_bounds_index

MAX_SEGMENT_LENGTH_METERS = 25


class SourceKind(StrEnum):
    STREETS = "streets"
    CAR_PARKS = "car-parks"
    RESTRICTED_ZONES = "restricted-zones"


class GeodataSource(Model):
    """One data set of a city. An import replaces the rows of its own source only."""

    __tablename__ = "geodata_sources"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[SourceKind]
    city: Mapped[str]
    name: Mapped[str]


class ImportedRow(Model):
    """A row whose id is a hash of its source and content, so an import can skip unchanged rows."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True)
    source_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey(GeodataSource.id, ondelete="CASCADE"), index=True
    )
    name: Mapped[str]


class Street(ImportedRow):
    __tablename__ = "streets"


class StreetSegment(Located, Model):
    """A straight part of a street, at most MAX_SEGMENT_LENGTH_METERS long, at its midpoint."""

    __tablename__ = "street_segments"
    __table_args__ = (sa.Index(None, "map_point", postgresql_using="gist"),)

    id: Mapped[int] = mapped_column(sa.BigInteger, sa.Identity(), primary_key=True)
    street_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey(Street.id, ondelete="CASCADE"), index=True
    )
    start_lng: Mapped[float]
    start_lat: Mapped[float]
    end_lng: Mapped[float]
    end_lat: Mapped[float]


class CarPark(Located, ImportedRow):
    __tablename__ = "car_parks"
    __table_args__ = (sa.Index(None, "map_point", postgresql_using="gist"),)

    capacity: Mapped[int | None]


class RestrictedZone(PolygonMixin, ImportedRow):
    __tablename__ = "restricted_zones"
    __table_args__ = (create_bounds_index("ix_restricted_zones_bounds"),)

    type: Mapped[str | None]
    # The last day on which it applies. Null if the file states none.
    valid_until: Mapped[date | None]
