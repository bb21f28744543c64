"""Create businesses, coupons, redemptions and coupon requests."""

import sqlalchemy as sa
from alembic import op

from cedo.core.nearby import Point

revision = "0003"
down_revision = "0002"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    create_businesses()
    create_coupons()
    create_redemptions()
    create_coupon_requests()


def downgrade() -> None:
    for table in ("coupon_requests", "redemptions", "coupons", "businesses", "business_images"):
        op.drop_table(table)


def create_businesses() -> None:
    op.create_table(
        "business_images",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("content", sa.LargeBinary(), nullable=False),
    )
    map_point = sa.Computed("point(lng, degrees(asinh(tan(radians(lat)))))", persisted=True)
    image_key = sa.ForeignKey("business_images.id", ondelete="SET NULL")
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.String(30), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("map_point", Point(), map_point, nullable=False),
        sa.Column("contact_email", sa.Text(), nullable=False),
        sa.Column("locale", sa.String(30), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("image_id", sa.Uuid(), image_key, unique=True),
        sa.Column("counter_token_hash", sa.LargeBinary(), unique=True),
        sa.Column("counter_link_issued_at", TIMESTAMP),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    op.create_index(
        "ix_businesses_map_point",
        "businesses",
        ["map_point"],
        postgresql_using="gist",
        postgresql_where="active",
    )


def create_coupons() -> None:
    op.create_table(
        "coupons",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "business_id", sa.Uuid(), sa.ForeignKey("businesses.id"), nullable=False, index=True
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("terms", sa.Text(), nullable=False),
        sa.Column("credit_cost", sa.Integer(), nullable=False),
        sa.Column("valid_until", sa.Date(), nullable=False, index=True),
        sa.Column("stock", sa.Integer()),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("redeemed_count", sa.Integer(), nullable=False),
        sa.Column("used_count", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.CheckConstraint("credit_cost > 0", name="credit_cost_positive"),
        sa.CheckConstraint("stock >= 0", name="stock_not_negative"),
    )


def create_redemptions() -> None:
    op.create_table(
        "redemptions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("coupon_id", sa.Uuid(), sa.ForeignKey("coupons.id"), nullable=False, index=True),
        sa.Column("code", sa.String(6), nullable=False, unique=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("terms", sa.Text(), nullable=False),
        sa.Column("credit_cost", sa.Integer(), nullable=False),
        sa.Column("issued_at", TIMESTAMP, nullable=False, index=True),
        sa.Column("used_at", TIMESTAMP),
        sa.Column("use_id", sa.Uuid()),
        sa.Column("cancelled_at", TIMESTAMP),
        sa.Column("refund_due", sa.Boolean(), nullable=False),
    )
    op.create_index(
        "ix_redemptions_user_id_issued_at_id", "redemptions", ["user_id", "issued_at", "id"]
    )
    op.create_index("ix_redemptions_id", "redemptions", ["id"], postgresql_where="refund_due")


def create_coupon_requests() -> None:
    op.create_table(
        "coupon_requests",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("business_name", sa.Text(), nullable=False),
        sa.Column("category", sa.String(30), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("contact_name", sa.Text(), nullable=False),
        sa.Column("contact_email", sa.Text(), nullable=False),
        sa.Column("contact_phone", sa.Text(), nullable=False),
        sa.Column("offer_title", sa.Text(), nullable=False),
        sa.Column("offer_terms", sa.Text(), nullable=False),
        sa.Column("locale", sa.String(30), nullable=False),
        sa.Column("state", sa.String(30), nullable=False),
        sa.Column("business_id", sa.Uuid(), sa.ForeignKey("businesses.id")),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("decided_at", TIMESTAMP),
    )
    op.create_index(
        "ix_coupon_requests_state_created_at_id", "coupon_requests", ["state", "created_at", "id"]
    )
