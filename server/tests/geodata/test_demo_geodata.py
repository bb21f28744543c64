import pytest
from shapely import box

from cedo.geodata.addresses import find_address
from cedo.geodata.car_parks import list_nearby_car_parks
from cedo.geodata.restricted_zones import list_containing_zones
from dev.demo import PREVIEW_START, geodata

pytestmark = pytest.mark.usefixtures("app")


@pytest.fixture
def map_data_directory(tmp_path, write_extract, write_file, monkeypatch):
    extract = write_extract([({"name": "Via Roma"}, [(9.2, 45.477), (9.22, 45.477)])])
    write_file("parks.csv", "nome;lat;lon", "Stazione;45.48;9.2")
    area = box(9.2, 45.47, 9.22, 45.48)
    write_file("zones.csv", "nome;tipo;wkt", f"Area B;AREA_B;{area}", f"Centro;ZTL;{area}")
    monkeypatch.setattr(geodata, "EXTRACT_FILE_NAME", extract.name)
    monkeypatch.setattr(geodata, "CAR_PARK_FILE_NAMES", ["parks.csv"])
    monkeypatch.setattr(geodata, "RESTRICTED_ZONE_FILE_NAME", "zones.csv")
    return tmp_path


def test_preview_starts_on_demo_street():
    geodata.seed_geodata(None)

    assert find_address(PREVIEW_START) == ("Via Demo Olmi Centro", "Milano")


def test_preview_starts_outside_demo_zone():
    geodata.seed_geodata(None)

    assert list_containing_zones(PREVIEW_START) == []


def test_real_files_replace_demo_data(map_data_directory):
    geodata.seed_geodata(None)

    geodata.import_geodata(map_data_directory)

    assert [row["name"] for row in list_nearby_car_parks(PREVIEW_START)] == ["Stazione"]


def test_import_omits_area_b(map_data_directory):
    geodata.import_geodata(map_data_directory)

    assert [zone.name for zone in list_containing_zones(PREVIEW_START)] == ["Centro"]


def test_real_files_are_imported_once(map_data_directory, write_file):
    geodata.import_geodata(map_data_directory)
    write_file("parks.csv", "nome;lat;lon", "Nuovo;45.48;9.2")

    geodata.import_geodata(map_data_directory)

    assert [row["name"] for row in list_nearby_car_parks(PREVIEW_START)] == ["Stazione"]


def test_street_positions_lie_on_streets():
    geodata.seed_geodata(None)

    positions = geodata.list_street_positions(PREVIEW_START, 40)

    assert {round(position.lat, 6) for position in positions} == {45.477}


def test_incomplete_directory_keeps_demo_data(map_data_directory):
    (map_data_directory / "zones.csv").unlink()
    geodata.seed_geodata(map_data_directory)

    geodata.import_geodata(map_data_directory)

    assert find_address(PREVIEW_START) == ("Via Demo Olmi Centro", "Milano")
