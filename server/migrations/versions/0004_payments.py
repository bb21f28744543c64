"""Create payment zones, cards and payment sessions."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.schema import SchemaItem

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    create_zone_tables()
    create_cards()
    create_payment_sessions()
    create_settlement_tables()

    op.add_column(
        "stays",
        sa.Column(
            "payment_session_id",
            sa.Uuid(),
            sa.ForeignKey("payment_sessions.id", ondelete="SET NULL"),
        ),
    )
    op.create_index(
        None, "stays", ["payment_session_id"], postgresql_where="payment_session_id IS NOT NULL"
    )


def downgrade() -> None:
    op.drop_column("stays", "payment_session_id")
    op.drop_table("anonymous_payments")
    op.drop_table("gateway_operations")
    op.drop_table("payment_sessions")
    op.drop_table("cards")
    op.drop_table("payment_zones")
    op.drop_table("payment_cities")


def create_zone_tables() -> None:
    op.create_table(
        "payment_cities",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("patron_day", sa.String(5)),
    )
    op.create_table(
        "payment_zones",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "city_id",
            sa.Text(),
            sa.ForeignKey("payment_cities.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("code", sa.Text()),
        sa.Column("name", sa.Text(), nullable=False),
        *build_tariff_columns(),
        sa.Column("tariff_edited", sa.Boolean(), nullable=False),
        sa.Column("geometry_wkb", sa.LargeBinary(), nullable=False),
        sa.Column("min_lng", sa.Double(), nullable=False),
        sa.Column("min_lat", sa.Double(), nullable=False),
        sa.Column("max_lng", sa.Double(), nullable=False),
        sa.Column("max_lat", sa.Double(), nullable=False),
        sa.CheckConstraint("rate_per_hour_cents > 0", name="rate_positive"),
    )
    op.create_index(
        "ix_payment_zones_bounds",
        "payment_zones",
        [sa.text("box(point(min_lng, min_lat), point(max_lng, max_lat))")],
        postgresql_using="gist",
    )


def create_cards() -> None:
    op.create_table(
        "cards",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("last_four", sa.String(4), nullable=False),
        sa.Column("expiry_month", sa.Integer(), nullable=False),
        sa.Column("expiry_year", sa.Integer(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
    )


def create_payment_sessions() -> None:
    op.create_table(
        "payment_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("stay_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("zone_code", sa.Text()),
        sa.Column("zone_name", sa.Text(), nullable=False),
        sa.Column("city_name", sa.Text(), nullable=False),
        sa.Column("patron_day", sa.String(5)),
        *build_tariff_columns(),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("card_brand", sa.Text(), nullable=False),
        sa.Column("card_last_four", sa.String(4), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("max_paid_until", sa.DateTime(timezone=True)),
        sa.Column("authorization_id", sa.Uuid(), unique=True),
        sa.Column("final_amount_cents", sa.Integer()),
        sa.Column("charge_state", sa.String(30)),
        sa.CheckConstraint(
            "(charge_state IS NULL) = (final_amount_cents IS NULL)", name="amount_fixed_at_stop"
        ),
        sa.Index(
            "uq_payment_sessions_open_stay_id",
            "stay_id",
            unique=True,
            postgresql_where="charge_state IS NULL",
        ),
        sa.Index(None, "user_id", "started_at", "id"),
        sa.Index(None, "paid_until", postgresql_where="charge_state IS NULL"),
        sa.Index(None, "started_at", postgresql_where="charge_state IN ('pending', 'declined')"),
    )


def create_settlement_tables() -> None:
    op.create_table(
        "gateway_operations",
        sa.Column("target_id", sa.Uuid(), primary_key=True),
        sa.Column("kind", sa.String(30), primary_key=True),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
    )
    op.create_table(
        "anonymous_payments",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("charge_state", sa.String(30), nullable=False),
        sa.Column("authorization_id", sa.Uuid(), unique=True),
    )


def build_tariff_columns() -> list[SchemaItem]:
    return [
        sa.Column("rate_per_hour_cents", sa.Integer(), nullable=False),
        sa.Column("paid_hours", sa.Text(), nullable=False),
        sa.Column("holidays_free", sa.Boolean(), nullable=False),
        sa.Column("max_stay_minutes", sa.Integer()),
    ]
