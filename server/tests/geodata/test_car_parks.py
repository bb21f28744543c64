from unittest.mock import ANY

import pytest

from tests.support.clients import MILANO
from tests.support.database import record_statements

HEADER = "nome;posti;lat;lon"
NEAR_ROW = "Vicino;120;45.478;9.2085"
FAR_ROW = "Lontano;;45.52;9.2085"


@pytest.fixture
def import_rows(run_command, write_file):
    def import_file(*rows, file_name="parks.csv", city="Milano", options=()):
        path = write_file(file_name, HEADER, *rows)
        return run_command("import-car-parks", path, "--city", city, *options)

    return import_file


def list_car_parks(driver):
    return driver.get("/car-parks", query_string=MILANO).json["items"]


def list_names(driver):
    return [car_park["name"] for car_park in list_car_parks(driver)]


def test_lists_car_parks_nearest_first(driver, import_rows):
    import_rows(FAR_ROW, NEAR_ROW)

    assert list_car_parks(driver) == [
        {"id": ANY, "name": "Vicino", "capacity": 120, "lat": 45.478, "lng": 9.2085},
        {"id": ANY, "name": "Lontano", "capacity": None, "lat": 45.52, "lng": 9.2085},
    ]


def test_omits_car_parks_beyond_5_km(driver, import_rows):
    import_rows("Fuori;10;45.523;9.2085")

    assert list_names(driver) == []


def test_import_reports_counts_and_fields(import_rows):
    result = import_rows(NEAR_ROW, FAR_ROW, NEAR_ROW)

    assert result.output.splitlines() == [
        "Car parks in Milano: 2 added, 0 removed, 0 unchanged.",
        "Duplicates skipped: 1. Polygons repaired: 0. Excluded by type: 0.",
        "Fields: name from 'nome', capacity from 'posti'.",
    ]


def test_repeated_import_keeps_ids(driver, import_rows):
    import_rows(NEAR_ROW, FAR_ROW)
    expected_car_parks = list_car_parks(driver)

    import_rows(FAR_ROW, NEAR_ROW)

    assert list_car_parks(driver) == expected_car_parks


def test_city_name_is_case_insensitive(import_rows):
    import_rows(NEAR_ROW, city="milano")

    assert "0 added, 0 removed, 1 unchanged" in import_rows(NEAR_ROW, city="Milano").output


def test_updated_file_replaces_its_rows(driver, import_rows):
    import_rows(NEAR_ROW, FAR_ROW)

    import_rows("Vicino;150;45.478;9.2085")

    assert [car_park["capacity"] for car_park in list_car_parks(driver)] == [150]


def test_second_file_keeps_rows_of_first(driver, import_rows):
    import_rows(NEAR_ROW, file_name="garages.csv")

    import_rows(FAR_ROW, file_name="park_and_ride.csv")

    assert list_names(driver) == ["Vicino", "Lontano"]


def test_source_option_replaces_rows_of_renamed_file(driver, import_rows):
    import_rows(NEAR_ROW, file_name="parks_2026.csv")

    import_rows(FAR_ROW, file_name="parks_2027.csv", options=["--source", "parks_2026.csv"])

    assert list_names(driver) == ["Lontano"]


def test_car_park_in_two_files_is_listed_once(driver, import_rows):
    import_rows(NEAR_ROW, file_name="garages.csv")
    import_rows(NEAR_ROW, file_name="park_and_ride.csv")

    assert list_names(driver) == ["Vicino"]


def test_invalid_row_leaves_stored_rows_unchanged(driver, import_rows):
    import_rows(NEAR_ROW)

    import_rows(FAR_ROW, "Invertito;5;9.2;45.48")

    assert list_names(driver) == ["Vicino"]


def test_error_names_file_row_and_cause(import_rows):
    result = import_rows(NEAR_ROW, "Pieno;molti;45.48;9.2")

    assert (result.exit_code, result.output) == (
        1,
        "Error: parks.csv: row 3: capacity must be a decimal number, got 'molti'. "
        "Nothing was imported.\n",
    )


def test_refuses_conflicting_capacities(import_rows):
    result = import_rows(NEAR_ROW, "Vicino;90;45.478;9.2085")

    assert "row 3: 'Vicino' repeats row 2 with a different capacity" in result.output


def test_infers_thousands_separator_from_column(driver, import_rows):
    import_rows("Vicino;1.200;45.478;9.2085", "Lontano;2.000;45.52;9.2085")

    assert [car_park["capacity"] for car_park in list_car_parks(driver)] == [1200, 2000]


def test_command_passes_reader_options(driver, run_command, write_file):
    path = write_file("parks.csv", "sito;box;x;y", "Cà Granda;7;516295;5035962", encoding="cp1252")
    options = ["--encoding=cp1252", "--crs=32632", "--name-field=sito", "--capacity-field=box"]

    run_command("import-car-parks", path, "--city", "Milano", *options)

    assert [(item["name"], item["capacity"]) for item in list_car_parks(driver)] == [
        ("Cà Granda", 7)
    ]


def test_refuses_blank_city(import_rows):
    assert "must have 1 to 80 characters, got 0" in import_rows(NEAR_ROW, city=" ").output


def test_statement_count_does_not_depend_on_row_count(import_rows):
    with record_statements() as statements:
        import_rows(*(f"Garage {number};5;45.48;9.2" for number in range(200)))

    assert len(statements) == 4


def test_list_sources_prints_row_counts(import_rows, run_command):
    import_rows(NEAR_ROW, FAR_ROW)

    assert run_command("list-sources").output == "Milano\tcar-parks\tparks.csv\t2\n"


def test_remove_source_deletes_only_its_rows(driver, import_rows, run_command):
    import_rows(NEAR_ROW, file_name="garages.csv")
    import_rows(FAR_ROW, file_name="park_and_ride.csv")

    run_command("remove-source", "car-parks", "garages.csv", "--city", "Milano")

    assert list_names(driver) == ["Lontano"]


def test_remove_source_refuses_unknown_name(run_command):
    result = run_command("remove-source", "car-parks", "garages.csv", "--city", "Milano")

    assert "Milano has no car-parks source named 'garages.csv'" in result.output
