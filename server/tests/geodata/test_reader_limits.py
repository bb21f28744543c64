import pytest

from cedo.geodata.reader import GeodataFileError, GeometryKind, ReadOptions, read_features


def read_text(file_name, text):
    return read_features(text.encode(), file_name, GeometryKind.POINT, ReadOptions())


def test_refuses_file_over_size_limit():
    with pytest.raises(GeodataFileError, match="size limit of 20971520 bytes"):
        read_text("input.csv", " " * 20_971_521)


def test_refuses_too_many_features():
    features = ",".join(["{}"] * 50_001)

    with pytest.raises(GeodataFileError, match="limit of 50000 features"):
        read_text("input.json", f'{{"type": "FeatureCollection", "features": [{features}]}}')


def test_refuses_too_many_fields():
    with pytest.raises(GeodataFileError, match="limit of 500 fields"):
        read_text("input.csv", "nome;lat;lon" + ";note" * 498)


def test_refuses_deeply_nested_json():
    with pytest.raises(GeodataFileError, match="limit of 32 levels"):
        read_text("input.json", "[" * 100_000)


def test_refuses_deeply_nested_wkt():
    with pytest.raises(GeodataFileError, match=r"row 2: .* limit of 32 levels"):
        read_text("input.csv", "nome;wkt\nA;" + "GEOMETRYCOLLECTION (" * 100_000)


def test_brackets_inside_json_strings_do_not_count_as_nesting():
    name = "(" * 40
    geometry = '{"type": "Point", "coordinates": [9.2, 45.5]}'
    text = f'{{"type": "Feature", "properties": {{"name": "{name}"}}, "geometry": {geometry}}}'

    assert read_text("input.json", text).features[0].name == name


def test_refuses_long_name():
    with pytest.raises(GeodataFileError, match="row 2: nome must have at most 200 characters"):
        read_text("input.csv", f"nome;lat;lon\n{'a' * 201};45.5;9.2\n")


def test_refuses_unknown_extension():
    with pytest.raises(GeodataFileError, match=r"must end in one of .* got 'zones\.shp'"):
        read_text("zones.shp", "")
