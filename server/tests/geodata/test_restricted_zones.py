from unittest.mock import ANY

import pytest
import sqlalchemy as sa
from shapely import box

from cedo.core.geometry import Position
from cedo.geodata.models import RestrictedZone
from cedo.geodata.polygons import find_intersecting

CENTER_WITH_HOLE = box(9.18, 45.46, 9.2, 45.48).difference(box(9.19, 45.47, 9.195, 45.475))
ROWS = [
    "nome;tipo;wkt",
    f"Area B;AREA_B;{box(9.1, 45.4, 9.3, 45.5)}",
    f"Centro;ZTL;{CENTER_WITH_HOLE}",
    f"Duomo;AP;{box(9.184, 45.464, 9.186, 45.466)}",
]
IN_ALL_ZONES = {"lat": 45.465, "lng": 9.185}


@pytest.fixture
def import_zones(run_command, write_file):
    path = write_file("zones.csv", *ROWS)
    return lambda *options: run_command("import-restricted-zones", path, "--city=Milano", *options)


def list_names(driver, **position):
    zones = driver.get("/restricted-zones", query_string=position).json["items"]
    return [zone["name"] for zone in zones]


def test_lists_containing_zones_smallest_first(driver, import_zones):
    import_zones()

    assert driver.get("/restricted-zones", query_string=IN_ALL_ZONES).json["items"] == [
        {"id": ANY, "name": "Duomo", "type": "AP"},
        {"id": ANY, "name": "Centro", "type": "ZTL"},
        {"id": ANY, "name": "Area B", "type": "AREA_B"},
    ]


def test_position_in_hole_is_outside_zone(driver, import_zones):
    import_zones()

    assert list_names(driver, lat=45.472, lng=9.192) == ["Area B"]


def test_position_just_outside_edge_is_outside_zone(driver, import_zones):
    import_zones()

    assert list_names(driver, lat=45.480001, lng=9.185) == ["Area B"]


def test_type_option_keeps_only_given_types(driver, import_zones):
    import_zones("--type", "ztl", "--type", "AP")

    assert list_names(driver, **IN_ALL_ZONES) == ["Duomo", "Centro"]


def test_exclude_type_option_removes_previously_imported_zones(driver, import_zones):
    import_zones()

    import_zones("--exclude-type", "Area B")

    assert list_names(driver, **IN_ALL_ZONES) == ["Duomo", "Centro"]


@pytest.mark.parametrize(
    ("end_date", "expected_names"),
    [
        ("2027-02-28 00:00:00+01", []),
        ("28/02/2027", []),
        ("01/03/2027", ["Centro"]),
        ("", ["Centro"]),
        ("permanente", ["Centro"]),
        ("31/02/2020", ["Centro"]),
        ("1899-12-30", ["Centro"]),
    ],
)
def test_zone_is_listed_until_its_end_date(
    driver, run_command, write_file, end_date, expected_names
):
    path = write_file("zones.csv", "nome;val_fine;wkt", f"Centro;{end_date};{CENTER_WITH_HOLE}")

    run_command("import-restricted-zones", path, "--city=Milano")

    assert list_names(driver, **IN_ALL_ZONES) == expected_names


def test_reports_excluded_count(import_zones):
    assert "Excluded by type: 2." in import_zones("--type", "ZTL").output


def test_refuses_unknown_type(import_zones):
    result = import_zones("--exclude-type", "AREA_D")

    assert "no zone has type 'AREA_D'; the types are 'AP', 'AREA_B', 'ZTL'" in result.output


def test_refuses_options_that_exclude_every_zone(import_zones):
    assert "exclude every zone" in import_zones("--type", "AP", "--exclude-type", "AP").output


def test_repeated_import_changes_nothing(import_zones):
    import_zones()

    assert "0 added, 0 removed, 3 unchanged" in import_zones().output


@pytest.mark.parametrize(("radius_meters", "expected_names"), [(38, []), (40, ["Area B"])])
def test_find_intersecting_applies_radius(import_zones, radius_meters, expected_names):
    import_zones()
    east_by_39_meters = Position(45.45, 9.3005)

    zones = find_intersecting(
        sa.select(RestrictedZone), RestrictedZone, east_by_39_meters, radius_meters
    )

    assert [zone.name for zone in zones] == expected_names
