"""A new table fails here until it is listed, and a personal one until it is exported and erased."""

import sqlalchemy as sa

from cedo.core.database import db
from tests.support.clients import read_json
from tests.support.storage_scan import dump_tables, list_table_names

# FullAccount must create a row in each of these tables.
EXPORT_SECTIONS_BY_TABLE = {
    "abuse_flags": "abuseFlags",
    "audit_entries": "staffActions",
    "cards": "cards",
    "cars": "cars",
    "credit_entries": "creditEntries",
    "en_route_seekers": "enRouteSpaces",
    "payment_sessions": "paymentSessions",
    "push_tokens": "pushTokens",
    "redemptions": "redemptions",
    "session_tokens": "sessions",
    "shared_spaces": "sharedSpaces",
    "stays": "stays",
    "users": "account",
}
# Short-lived credentials, which are erased and not exported.
CREDENTIAL_TABLES = {"sign_in_codes", "socket_connections"}
PERSONAL_TABLES = EXPORT_SECTIONS_BY_TABLE.keys() | CREDENTIAL_TABLES
# Deletion keeps these rows, without the link to the user.
ANONYMIZED_TABLES = {"audit_entries", "credit_entries"}
TABLES_WITHOUT_DRIVER_DATA = {
    "abuse_ledger_checkpoints",
    "alembic_version",
    "anonymous_payments",
    "business_images",
    "businesses",
    "car_parks",
    "coupon_requests",
    "coupons",
    "daily_totals",
    "gateway_operations",
    "geodata_sources",
    "payment_cities",
    "payment_zones",
    "pending_uploads",
    "rate_limit_hits",
    "restricted_zones",
    "staff_members",
    "staff_sessions",
    "street_segments",
    "streets",
}


def test_every_table_is_classified(app):
    assert set(list_table_names()) == PERSONAL_TABLES | TABLES_WITHOUT_DRIVER_DATA


def test_only_personal_tables_refer_to_personal_tables(app):
    foreign_keys = sa.inspect(db.session.connection()).get_multi_foreign_keys()

    referring_tables = {
        table
        for (_, table), keys in foreign_keys.items()
        if any(key["referred_table"] in PERSONAL_TABLES for key in keys)
    }

    assert referring_tables - PERSONAL_TABLES == set()


def test_full_account_has_rows_in_every_personal_table(account):
    rows_by_table = dump_tables()

    assert [table for table in PERSONAL_TABLES if not rows_by_table[table]] == []


def test_export_covers_every_personal_table(account):
    export = read_json(account.driver.get("/me/export"))

    assert [name for name in EXPORT_SECTIONS_BY_TABLE.values() if not export.get(name)] == []


def test_deleting_every_account_empties_the_personal_tables(account):
    for driver in (account.driver, account.inviter, account.invitee):
        driver.delete("/me")

    rows_by_table = dump_tables()
    assert {table for table in PERSONAL_TABLES if rows_by_table[table]} == ANONYMIZED_TABLES
