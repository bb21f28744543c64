"""Properties of every page."""

import pytest

from cedo.abuse.models import FlagKind
from cedo.admin.labels import LABELS
from cedo.admin.models import AuditAction
from cedo.coupons.businesses import BusinessFields
from cedo.coupons.coupons import CouponFields
from cedo.credits.models import CreditReason
from cedo.payments.zones import TariffSettings
from tests.support.console import read_text
from tests.support.console_rows import PLATE, add_console_rows
from tests.support.coupons import add_business
from tests.support.database import record_statements

MARKUP = "\"'><b>{name}</b>"


def count_queries(client, path):
    with record_statements() as statements:
        assert client.get(path).status_code == 200, path
    return len(statements)


def test_no_page_runs_a_query_per_row(staff):
    few_row_counts = [count_queries(staff, path) for path in add_console_rows(2)]
    many_row_counts = [count_queries(staff, path) for path in add_console_rows(40)]

    assert many_row_counts == few_row_counts
    assert max(many_row_counts) <= 8


@pytest.mark.parametrize("language", ["en", "it"])
def test_markup_in_names_stays_text(staff, language):
    staff.get(f"/admin/?lang={language}")
    pages = {path: staff.get(path) for path in add_console_rows(2, MARKUP)}

    assert {page.status_code for page in pages.values()} == {200}
    assert [path for path, page in pages.items() if "<b>" in page.text] == []
    assert MARKUP in read_text(pages["/admin/businesses"])


def test_labels_follow_the_language_of_each_request(staff):
    pages = [read_text(staff.get(f"/admin/businesses/new?lang={name}")) for name in ("en", "it")]

    assert ("Category" in pages[0], "Categoria" in pages[1]) == (True, True)


def test_no_page_shows_a_plate_or_an_address_of_a_driver(staff):
    pages = " ".join(staff.get(path).text for path in add_console_rows(2))

    assert (PLATE in pages, "driver-" in pages) == (False, False)


def test_no_page_needs_the_commandfor_attribute(staff):
    assert [path for path in add_console_rows(2) if "commandfor" in staff.get(path).text] == []


@pytest.mark.parametrize("section", ["cities", "map-data"])
def test_large_data_set_is_drawn_as_a_sample(staff, monkeypatch, section):
    monkeypatch.setattr("cedo.admin.shapes.MAX_SHAPE_COUNT", 4)
    path = next(path for path in add_console_rows(5) if path.startswith(f"/admin/{section}/"))

    response = staff.get(path)

    assert "A sample of 4 out of 5" in read_text(response)


def test_list_is_paged_by_25(staff):
    add_console_rows(30)

    assert "26–30 of 30" in read_text(staff.get("/admin/businesses?page=2"))


def test_search_matches_every_word_in_any_column(staff):
    add_business(name="Bar Demo", address="Via Roma 1, Torino")
    add_business(name="Bar Demo", address="Via Roma 1, Milano")

    assert "1–1 of 1" in read_text(staff.get("/admin/businesses?q=torino+BAR"))


@pytest.mark.parametrize("query", ["q=%25", "q=a%00_", "page=99999999999999999999", "page=7"])
def test_query_that_matches_nothing_shows_the_empty_state(staff, query):
    add_business()

    assert "No results" in read_text(staff.get(f"/admin/businesses?{query}"))


@pytest.mark.parametrize("query", ["page=-1", "page=x", "tab=unknown"])
def test_invalid_parameter_shows_the_first_page(staff, query):
    add_business()

    assert "1–1 of 1" in read_text(staff.get(f"/admin/businesses?{query}"))


@pytest.mark.parametrize("path", ["cities/a%00", "businesses/00000000-0000-0000-0000-000000000000"])
def test_unknown_row_is_not_found(staff, path):
    assert staff.get(f"/admin/{path}").status_code == 404


@pytest.mark.parametrize("fields_class", [BusinessFields, CouponFields, TariffSettings])
def test_every_audited_field_has_a_label(fields_class):
    assert [name for name in fields_class.__annotations__ if name not in LABELS] == []


@pytest.mark.parametrize("enum_class", [AuditAction, CreditReason, FlagKind])
def test_every_value_has_a_label(enum_class):
    assert [member for member in enum_class if member not in LABELS] == []
