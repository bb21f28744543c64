"""Create staff members, the audit log and abuse flags."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    create_abuse_tables()
    create_staff_tables()
    create_console_tables()


def create_abuse_tables() -> None:
    op.create_table(
        "abuse_flags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(30), nullable=False),
        sa.Column("state", sa.String(30), nullable=False),
        sa.Column("related_user_id", sa.Uuid(), nullable=True),
        sa.Column("suspicious_count", sa.Integer(), nullable=False),
        sa.Column("examined_count", sa.Integer(), nullable=False),
        sa.Column("event_times", ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(state = 'open') = (reviewed_at IS NULL)", name=op.f("ck_abuse_flags_review_has_time")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_abuse_flags_user_id", ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["related_user_id"],
            ["users.id"],
            name="fk_abuse_flags_related_user_id",
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name="pk_abuse_flags"),
    )
    op.create_index("ix_abuse_flags_user_id", "abuse_flags", ["user_id"])
    op.create_index("ix_abuse_flags_related_user_id", "abuse_flags", ["related_user_id"])
    op.create_index("ix_abuse_flags_state_created_at", "abuse_flags", ["state", "created_at"])
    op.create_index(
        "uq_abuse_flags_open",
        "abuse_flags",
        ["user_id", "kind"],
        unique=True,
        postgresql_where="reviewed_at IS NULL",
    )
    op.create_table(
        "abuse_ledger_checkpoints",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("scanned_until", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_abuse_ledger_checkpoints"),
    )
    op.create_index(
        "ix_credit_entries_deleted_invitee",
        "credit_entries",
        ["created_at"],
        postgresql_where="reason = 'invite' AND ref_id IS NULL AND user_id IS NOT NULL",
    )


def create_staff_tables() -> None:
    op.create_table(
        "staff_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_signed_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name="pk_staff_members"),
        sa.UniqueConstraint("email", name="uq_staff_members_email"),
    )
    op.create_table(
        "staff_sessions",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("staff_member_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_member_id"],
            ["staff_members.id"],
            name="fk_staff_sessions_staff_member_id",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name="pk_staff_sessions"),
    )
    op.create_index("ix_staff_sessions_staff_member_id", "staff_sessions", ["staff_member_id"])
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("staff_email", sa.Text(), nullable=True),
        sa.Column("action", sa.String(30), nullable=False),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("changes", JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_audit_entries_user_id", ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_audit_entries"),
    )
    op.create_index("ix_audit_entries_user_id", "audit_entries", ["user_id"])


def create_console_tables() -> None:
    op.create_table(
        "pending_uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(30), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("options", JSONB(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_pending_uploads"),
    )
    op.create_table(
        "daily_totals",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("counts", JSONB(), nullable=False),
        sa.PrimaryKeyConstraint("day", name="pk_daily_totals"),
    )
    op.create_index(
        "ix_shared_spaces_taken_at",
        "shared_spaces",
        ["taken_at"],
        postgresql_where="taken_at IS NOT NULL",
    )


def downgrade() -> None:
    op.drop_index("ix_shared_spaces_taken_at")
    op.drop_index("ix_credit_entries_deleted_invitee")
    op.drop_table("daily_totals")
    op.drop_table("pending_uploads")
    op.drop_table("audit_entries")
    op.drop_table("staff_sessions")
    op.drop_table("staff_members")
    op.drop_table("abuse_ledger_checkpoints")
    op.drop_table("abuse_flags")
