"""Create streets, car parks and restricted zones."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.schema import SchemaItem

from cedo.core.nearby import Point

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "geodata_sources",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("kind", sa.String(30), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
    )
    op.create_table("streets", *build_imported_row_columns())
    op.create_table(
        "street_segments",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column(
            "street_id",
            sa.Uuid(),
            sa.ForeignKey("streets.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        *build_position_columns(),
        *build_coordinate_columns("start_lng", "start_lat", "end_lng", "end_lat"),
    )
    op.create_index(
        "ix_street_segments_map_point", "street_segments", ["map_point"], postgresql_using="gist"
    )
    op.create_table(
        "car_parks",
        *build_imported_row_columns(),
        *build_position_columns(),
        sa.Column("capacity", sa.Integer()),
    )
    op.create_index("ix_car_parks_map_point", "car_parks", ["map_point"], postgresql_using="gist")
    op.create_table(
        "restricted_zones",
        *build_imported_row_columns(),
        sa.Column("type", sa.Text()),
        sa.Column("valid_until", sa.Date()),
        sa.Column("geometry_wkb", sa.LargeBinary(), nullable=False),
        *build_coordinate_columns("min_lng", "min_lat", "max_lng", "max_lat"),
    )
    op.create_index(
        "ix_restricted_zones_bounds",
        "restricted_zones",
        [sa.text("box(point(min_lng, min_lat), point(max_lng, max_lat))")],
        postgresql_using="gist",
    )


def downgrade() -> None:
    for table in ("restricted_zones", "car_parks", "street_segments", "streets", "geodata_sources"):
        op.drop_table(table)


def build_imported_row_columns() -> list[SchemaItem]:
    return [
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "source_id",
            sa.Uuid(),
            sa.ForeignKey("geodata_sources.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("name", sa.Text(), nullable=False),
    ]


def build_position_columns() -> list[SchemaItem]:
    map_point = sa.Computed("point(lng, degrees(asinh(tan(radians(lat)))))", persisted=True)
    return [
        *build_coordinate_columns("lat", "lng"),
        sa.Column("map_point", Point(), map_point, nullable=False),
    ]


def build_coordinate_columns(*names: str) -> list[SchemaItem]:
    return [sa.Column(name, sa.Double(), nullable=False) for name in names]
