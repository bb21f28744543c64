import json

import pytest
import shapely
import sqlalchemy as sa

from cedo.core.database import db
from cedo.payments.models import PaymentCity, PaymentZone
from cedo.payments.zones import TariffSettings, edit_tariffs


def build_feature(code, name, west=9.20):
    geometry = shapely.box(west, 45.47, west + 0.01, 45.48).__geo_interface__
    return {"type": "Feature", "properties": {"ambito": code, "nome": name}, "geometry": geometry}


CENTRO = build_feature("1", "Centro")
STAZIONE = build_feature("2", "Stazione", west=9.22)


@pytest.fixture
def import_features(app, tmp_path):
    def run_command(features, *options, city="Forlì", rate_cents=150):
        path = tmp_path / "zones.geojson"
        path.write_text(json.dumps({"type": "FeatureCollection", "features": features}))
        arguments = [str(path), "--city", city, "--rate-cents", str(rate_cents), *options]
        return app.test_cli_runner().invoke(args=["payments", "import-zones", *arguments])

    return run_command


def list_zones():
    return db.session.scalars(sa.select(PaymentZone).order_by(PaymentZone.code)).all()


def list_rates():
    return [(zone.name, zone.rate_per_hour_cents) for zone in list_zones()]


def test_import_reports_what_it_read(import_features):
    assert import_features([CENTRO, STAZIONE]).output == (
        "Payment zones in Forlì: 2 added, 0 updated, 0 removed.\n"
        "Edited tariffs kept: 0. Duplicates skipped: 0. Polygons repaired: 0.\n"
        "Fields: name from 'nome', code from 'ambito'.\n"
        "Forlì is off: turn it on in the staff console.\n"
    )


def test_import_stores_the_tariff_options(import_features):
    options = ["--paid-hours", "lun-sab 8-19", "--holidays-free", "--max-stay-minutes", "120"]

    import_features([CENTRO], *options)

    assert TariffSettings.model_validate(list_zones()[0]).model_dump() == {
        "rate_per_hour_cents": 150,
        "paid_hours": "Mon-Sat 08:00-19:00",
        "holidays_free": True,
        "max_stay_minutes": 120,
    }


def test_a_repeated_import_keeps_only_edited_tariffs(import_features):
    import_features([CENTRO, STAZIONE])
    edit_tariffs(list_zones()[:1], TariffSettings(rate_per_hour_cents=300))

    import_features([CENTRO, STAZIONE], rate_cents=200)

    assert list_rates() == [("Centro", 300), ("Stazione", 200)]


def test_a_renamed_zone_keeps_its_edited_tariff(import_features):
    import_features([CENTRO])
    edit_tariffs(list_zones(), TariffSettings(rate_per_hour_cents=300))

    import_features([build_feature("1", "Centro Storico", west=9.25)])

    assert list_rates() == [("Centro Storico", 300)]


@pytest.mark.parametrize("code", [1, 1.0, "01", "1.00"])
def test_another_spelling_of_a_code_keeps_the_edited_tariff(import_features, code):
    import_features([CENTRO])
    edit_tariffs(list_zones(), TariffSettings(rate_per_hour_cents=300))

    import_features([build_feature(code, "Centro")])

    assert list_rates() == [("Centro", 300)]


def test_a_spreadsheet_error_as_a_code_is_refused(import_features):
    result = import_features([build_feature("#REF!", "Centro")])

    assert "feature 1: the code is a spreadsheet error" in result.output


def test_a_repeated_import_removes_zones_that_the_file_lacks(import_features):
    import_features([CENTRO, STAZIONE])

    import_features([STAZIONE])

    assert list_rates() == [("Stazione", 150)]


def test_another_spelling_of_a_city_leaves_it_enabled(import_features):
    import_features([CENTRO])
    db.session.get(PaymentCity, "forli").enabled = True

    import_features([CENTRO], city="FORLI'")

    cities = db.session.scalars(sa.select(PaymentCity))
    assert [(city.name, city.enabled) for city in cities] == [("Forlì", True)]


def test_parts_with_one_code_become_one_zone(import_features):
    import_features([CENTRO, build_feature("1", "Centro", west=9.25)])

    assert [len(zone.geometry.geoms) for zone in list_zones()] == [2]


def test_one_code_with_two_names_imports_nothing(import_features):
    result = import_features([CENTRO, build_feature("1", "Stazione", west=9.25)])

    assert "feature 2: code '1' is named both 'Centro' and 'Stazione'" in result.output
    assert list_zones() == []


@pytest.mark.parametrize("options", [["--paid-hours", "weekdays"], ["--rate-cents", "1.50"]])
def test_a_malformed_tariff_option_is_named(import_features, options):
    assert f"Invalid value for '{options[0]}'" in import_features([CENTRO], *options).output
