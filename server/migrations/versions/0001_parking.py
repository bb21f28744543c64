"""Create accounts, credits, cars, stays and spaces."""

import sqlalchemy as sa
from alembic import op

from cedo.core.nearby import Point

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_hits",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_rate_limit_hits"),
    )
    op.create_index("ix_rate_limit_hits_expires_at", "rate_limit_hits", ["expires_at"])
    op.create_index("ix_rate_limit_hits_key_expires_at", "rate_limit_hits", ["key", "expires_at"])
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("audience", sa.String(length=30), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_sign_in_codes"),
    )
    op.create_index("ix_sign_in_codes_email", "sign_in_codes", ["email"])
    op.create_index("ix_sign_in_codes_expires_at", "sign_in_codes", ["expires_at"])
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("invite_code", sa.String(length=8), nullable=False),
        sa.Column("invited_by", sa.Uuid(), nullable=True),
        sa.Column("credit_balance", sa.Integer(), nullable=False),
        sa.Column("share_credit_day", sa.Date(), nullable=True),
        sa.Column("share_credit_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("reminder_lead_min", sa.Integer(), nullable=False),
        sa.Column("locale", sa.String(length=30), nullable=False),
        sa.Column("redeeming_suspended", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("credit_balance >= 0", name=op.f("ck_users_balance_not_negative")),
        sa.ForeignKeyConstraint(
            ["invited_by"], ["users.id"], name="fk_users_invited_by", ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_users"),
        sa.UniqueConstraint("email", name="uq_users_email"),
        sa.UniqueConstraint("invite_code", name="uq_users_invite_code"),
    )
    op.create_index("ix_users_invited_by", "users", ["invited_by"])
    op.create_table(
        "cars",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("nickname", sa.String(length=30), nullable=False),
        sa.Column("plate", sa.String(length=10), nullable=False),
        sa.Column("colour", sa.String(length=20), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_cars_user_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_cars"),
    )
    op.create_index("ix_cars_user_id", "cars", ["user_id"])
    op.create_table(
        "credit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("reason", sa.String(length=30), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_credit_entries_user_id", ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_credit_entries"),
        sa.UniqueConstraint(
            "user_id", "reason", "ref_id", name="uq_credit_entries_user_id_reason_ref_id"
        ),
    )
    op.create_index("ix_credit_entries_created_at", "credit_entries", ["created_at"])
    op.create_index(
        "ix_credit_entries_user_id_created_at_id", "credit_entries", ["user_id", "created_at", "id"]
    )
    op.create_table(
        "session_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_session_tokens_user_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_session_tokens"),
        sa.UniqueConstraint("token_hash", name="uq_session_tokens_token_hash"),
    )
    op.create_index("ix_session_tokens_expires_at", "session_tokens", ["expires_at"])
    op.create_index("ix_session_tokens_user_id", "session_tokens", ["user_id"])
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("platform", sa.String(length=30), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_token_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_token_id"],
            ["session_tokens.id"],
            name="fk_push_tokens_session_token_id",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_push_tokens_user_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name="pk_push_tokens"),
        sa.UniqueConstraint("session_token_id", name="uq_push_tokens_session_token_id"),
    )
    op.create_index("ix_push_tokens_user_id", "push_tokens", ["user_id"])
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_token_id", sa.Uuid(), nullable=False),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_token_id"],
            ["session_tokens.id"],
            name="fk_socket_connections_session_token_id",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name="pk_socket_connections"),
    )
    op.create_index("ix_socket_connections_connected_at", "socket_connections", ["connected_at"])
    op.create_index(
        "ix_socket_connections_session_token_id", "socket_connections", ["session_token_id"]
    )
    op.create_table(
        "stays",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("car_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("street", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("planned_end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("shared", sa.Boolean(), nullable=False),
        sa.Column("backup_push_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retention_applied", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.CheckConstraint("planned_end_at > start_at", name=op.f("ck_stays_ends_after_start")),
        sa.ForeignKeyConstraint(
            ["car_id"], ["cars.id"], name="fk_stays_car_id", ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_stays_user_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_stays"),
    )
    op.create_index(
        "ix_stays_backup_push_at",
        "stays",
        ["backup_push_at"],
        postgresql_where="backup_push_at IS NOT NULL",
    )
    op.create_index(
        "ix_stays_open", "stays", ["user_id", "start_at", "id"], postgresql_where="ended_at IS NULL"
    )
    op.create_index("ix_stays_car_id_start_at", "stays", ["car_id", "start_at"])
    op.create_index(
        "ix_stays_retention", "stays", ["start_at"], postgresql_where="NOT retention_applied"
    )
    op.create_index("ix_stays_start_at", "stays", ["start_at"])
    op.create_index("ix_stays_user_id_start_at_id", "stays", ["user_id", "start_at", "id"])
    op.create_index(
        "uq_stays_open_car_id",
        "stays",
        ["car_id"],
        unique=True,
        postgresql_where="ended_at IS NULL",
    )
    op.create_table(
        "shared_spaces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("stay_id", sa.Uuid(), nullable=False),
        sa.Column("sharer_id", sa.Uuid(), nullable=False),
        sa.Column("street", sa.Text(), nullable=True),
        sa.Column("free_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state", sa.String(length=30), nullable=False),
        sa.Column("next_transition_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("departure_confirmed", sa.Boolean(), nullable=False),
        sa.Column("share_credit_awarded", sa.Boolean(), nullable=False),
        sa.Column("en_route_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reported_by", sa.Uuid(), nullable=True),
        sa.Column("reported_occupied", sa.Boolean(), nullable=False),
        sa.Column("taken_by", sa.Uuid(), nullable=True),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("taker_distance_meters", sa.Integer(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "map_point",
            Point(),
            sa.Computed("point(lng, degrees(asinh(tan(radians(lat)))))", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["reported_by"], ["users.id"], name="fk_shared_spaces_reported_by", ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["sharer_id"], ["users.id"], name="fk_shared_spaces_sharer_id", ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["stay_id"], ["stays.id"], name="fk_shared_spaces_stay_id", ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["taken_by"], ["users.id"], name="fk_shared_spaces_taken_by", ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_shared_spaces"),
        sa.UniqueConstraint("stay_id", name="uq_shared_spaces_stay_id"),
    )
    op.create_index(
        "ix_shared_spaces_search",
        "shared_spaces",
        ["map_point", sa.text("tstzrange(free_at, free_at, '[]'::text)")],
        postgresql_using="gist",
        postgresql_where=sa.text("state IN ('upcoming', 'free')"),
    )
    op.create_index(
        "ix_shared_spaces_next_transition_at",
        "shared_spaces",
        ["next_transition_at"],
        postgresql_where="next_transition_at IS NOT NULL",
    )
    op.create_index("ix_shared_spaces_reported_by", "shared_spaces", ["reported_by"])
    op.create_index("ix_shared_spaces_sharer_id", "shared_spaces", ["sharer_id"])
    op.create_index("ix_shared_spaces_taken_by", "shared_spaces", ["taken_by"])
    op.create_table(
        "en_route_seekers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["space_id"],
            ["shared_spaces.id"],
            name="fk_en_route_seekers_space_id",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_en_route_seekers_user_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name="pk_en_route_seekers"),
    )
    op.create_index("ix_en_route_seekers_expires_at", "en_route_seekers", ["expires_at"])
    op.create_index("ix_en_route_seekers_space_id", "en_route_seekers", ["space_id"])


def downgrade() -> None:
    op.drop_table("en_route_seekers")
    op.drop_table("shared_spaces")
    op.drop_table("stays")
    op.drop_table("socket_connections")
    op.drop_table("push_tokens")
    op.drop_table("session_tokens")
    op.drop_table("credit_entries")
    op.drop_table("cars")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_hits")
