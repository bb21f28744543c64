from cedo.core.geometry import Position
from cedo.geodata.addresses import Address, find_address

VIA_ROMA = ({"name": "Via Roma"}, [(9.2, 45.48), (9.21, 45.48)])
VIA_DANTE = ({"name": "Via Dante"}, [(9.2, 45.485), (9.21, 45.485)])
ON_VIA_ROMA = Position(45.48, 9.205)
ON_VIA_DANTE = Position(45.485, 9.205)


def test_imports_streets(run_command, write_extract):
    run_command("import-streets", write_extract([VIA_ROMA, VIA_DANTE]), "--city", "Milano")

    assert find_address(ON_VIA_DANTE) == Address("Via Dante", "Milano")


def test_repeated_import_changes_nothing(run_command, write_extract):
    path = write_extract([VIA_ROMA, VIA_DANTE])
    run_command("import-streets", path, "--city", "Milano")

    result = run_command("import-streets", path, "--city", "Milano")

    assert result.output == "Streets in Milano: 0 added, 0 removed, 2 unchanged.\n"


def test_newer_extract_removes_missing_streets(run_command, write_extract):
    run_command("import-streets", write_extract([VIA_ROMA, VIA_DANTE]), "--city", "Milano")

    run_command("import-streets", write_extract([VIA_ROMA]), "--city", "Milano")

    assert find_address(ON_VIA_DANTE) is None


def test_import_keeps_streets_of_other_cities(run_command, write_extract):
    run_command("import-streets", write_extract([VIA_DANTE]), "--city", "Monza")

    run_command("import-streets", write_extract([VIA_ROMA]), "--city", "Milano")

    assert find_address(ON_VIA_DANTE) == Address("Via Dante", "Monza")


def test_failed_import_keeps_stored_streets(run_command, write_extract):
    run_command("import-streets", write_extract([VIA_ROMA]), "--city", "Milano")

    result = run_command("import-streets", write_extract([]), "--city", "Milano")

    assert (result.exit_code, find_address(ON_VIA_ROMA)) == (1, Address("Via Roma", "Milano"))


def test_boundary_excludes_streets_outside_it(run_command, write_extract, write_file):
    boundary = write_file(
        "boundary.csv",
        "id;wkt",
        "1;POLYGON ((9.1 45.4, 9.3 45.4, 9.3 45.482, 9.1 45.482, 9.1 45.4))",
    )
    extract = write_extract([VIA_ROMA, VIA_DANTE])

    run_command("import-streets", extract, "--city", "Milano", "--boundary", boundary)

    assert [find_address(ON_VIA_ROMA), find_address(ON_VIA_DANTE)] == [
        Address("Via Roma", "Milano"),
        None,
    ]
