from io import BytesIO

import sqlalchemy as sa

from cedo.admin.models import PendingUpload
from cedo.core.database import db
from cedo.payments.models import PaymentCity
from tests.support.clients import MILANO
from tests.support.console import read_text
from tests.support.payments import create_zone

CAR_PARKS_CSV = "nome;posti;lat;lon\nCittà Studi;120;45,478;9,21\n"


def upload_file(staff, kind, content, file_name, **fields):
    file = (BytesIO(content), file_name)
    return staff.submit_form(f"/admin/uploads/{kind}", file=file, city="Milano", **fields)


def upload_zones(staff, content):
    return upload_file(staff, "payment-zones", content, "zone.geojson", rate_per_hour_cents="1,50")


def confirm_upload(staff, preview):
    return staff.post_action(f"{preview.request.path}/confirm")


def list_names(driver, path):
    return [item["name"] for item in driver.get(path, query_string=MILANO).json["items"]]


def test_preview_draws_each_zone_and_saves_none(staff, zones_geojson):
    preview = upload_zones(staff, zones_geojson)

    assert preview.text.count('<path class="area') == 2
    assert db.session.scalar(sa.select(PaymentCity)) is None


def test_preview_warns_of_removed_zones(staff, zones_geojson):
    create_zone("Centro")

    preview = upload_zones(staff, zones_geojson)

    assert "Current entries that this file removes: 1." in read_text(preview)


def test_confirmed_car_parks_reach_the_app(staff, driver):
    confirm_upload(staff, upload_file(staff, "car-parks", CAR_PARKS_CSV.encode(), "park.csv"))

    assert list_names(driver, "/car-parks") == ["Città Studi"]


def test_confirmed_restricted_zones_reach_the_app(staff, driver, zones_geojson):
    confirm_upload(staff, upload_file(staff, "restricted-zones", zones_geojson, "ztl.geojson"))

    assert list_names(driver, "/restricted-zones") == ["Venezia"]


def test_excluded_type_is_left_out(staff, zones_geojson):
    preview = upload_file(staff, "restricted-zones", zones_geojson, "ztl.geojson")

    preview = staff.submit_form(preview.request.path, encoding="UTF-8", excluded_types="area b")

    assert "Added 1 Unchanged 0 Removed 0 Left out 1" in read_text(preview)


def test_file_error_names_the_field_that_fixes_it(staff):
    preview = upload_file(staff, "car-parks", CAR_PARKS_CSV.encode("cp1252"), "park.csv")

    assert "give the file's encoding with “Text encoding”" in read_text(preview)


def test_reading_option_is_changed_without_a_new_upload(staff, driver):
    preview = upload_file(staff, "car-parks", CAR_PARKS_CSV.encode("cp1252"), "park.csv")

    confirm_upload(staff, staff.submit_form(preview.request.path, encoding="Windows-1252"))

    assert list_names(driver, "/car-parks") == ["Città Studi"]


def test_unreadable_file_cannot_be_confirmed(staff):
    response = confirm_upload(staff, upload_zones(staff, b"{"))

    assert "The file can’t be imported" in read_text(response)
    assert db.session.scalar(sa.select(PaymentCity)) is None


def test_removed_data_set_leaves_the_app(staff, driver):
    page = confirm_upload(staff, upload_file(staff, "car-parks", CAR_PARKS_CSV.encode(), "a.csv"))

    staff.post_action(f"{page.request.path}/remove")

    assert list_names(driver, "/car-parks") == []


def test_abandoned_upload_is_deleted_after_two_hours(staff, clock, run_tasks, zones_geojson):
    upload_zones(staff, zones_geojson)
    clock.advance(hours=2)

    run_tasks()

    assert db.session.scalar(sa.select(PendingUpload)) is None
