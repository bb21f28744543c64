import pytest

from cedo.geodata.reader import Field, GeodataFileError, GeometryKind, ReadOptions, read_features

SQUARE_WKT = "POLYGON ((9.1 45.4, 9.2 45.4, 9.2 45.5, 9.1 45.5, 9.1 45.4))"


def read_csv(text, geometry_kind=GeometryKind.POINT, attribute_fields=None, **options):
    content = text if isinstance(text, bytes) else text.encode()
    return read_features(
        content, "input.csv", geometry_kind, ReadOptions(**options), attribute_fields
    )


def read_points(text, **options):
    return [
        (feature.name, round(feature.geometry.y, 5), round(feature.geometry.x, 5))
        for feature in read_csv(text, **options).features
    ]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("name,lat,lng\nDuomo,45.4642,9.19\n", id="comma"),
        pytest.param("nome;latitudine;longitudine\nDuomo;45,4642;9,19\n", id="decimal commas"),
        pytest.param('nome,lat,lon\nDuomo,"45,4642","9,19"\n', id="quoted decimal commas"),
        pytest.param("nome\tlat\tlon\nDuomo\t45.4642\t9.19\n", id="tab"),
        pytest.param("\ufeffnome;lat;lon\r\nDuomo;45.4642;9.19\r\n", id="BOM and CRLF"),
        pytest.param("nome;lat;lon\rDuomo;45.4642;9.19", id="CR"),
        pytest.param(" NOME ; Latitude ;LONG\n Duomo ; 45.4642 ;9.19\n", id="case and padding"),
        pytest.param("nome;LONG_X_4326;LAT_Y_4326\nDuomo;9.19;45.4642\n", id="axis suffixes"),
        pytest.param("Denominazione;Coord X;Coord Y\nDuomo;9.19;45.4642\n", id="x and y"),
        pytest.param("nome;lat;lon\n\n;;\nDuomo;45.4642;9.19\n ; ;\n", id="empty rows"),
        pytest.param("Parcheggi, 2026\n\nnome;lat;lon\nDuomo;45.4642;9.19\n", id="title rows"),
        pytest.param("nome;lat;lon\nDuomo;45.4642;9.19\nnome;lat;lon\n", id="repeated header"),
        pytest.param("nome;lat;lon;note\nDuomo;45.4642;9.19\n", id="short row"),
        pytest.param("nome;lat;lon\nDuomo;45.4642;9.19;;\n", id="trailing delimiters"),
        pytest.param("nome;WKT\nDuomo;POINT (9.19 45.4642)\n", id="WKT"),
        pytest.param("nome;geom\nDuomo;POINT Z (9.19 45.4642 120)\n", id="WKT with elevation"),
        pytest.param(
            'nome;Geo Shape\nDuomo;{"type": "Point", "coordinates": [9.19, 45.4642]}\n',
            id="GeoJSON cell",
        ),
    ],
)
def test_reads_published_forms(text):
    assert read_points(text) == [("Duomo", 45.4642, 9.19)]


@pytest.mark.parametrize(
    ("text", "crs"),
    [
        pytest.param("nome;x;y\nA;500000;5038496.5\n", "EPSG:32632", id="option"),
        pytest.param("nome;est;nord\nA;500.000,0;5.038.496,5\n", "32632", id="grouped digits"),
        pytest.param("nome;X_32632;Y_32632\nA;500000;5038496.5\n", None, id="column name"),
        pytest.param("nome;x;y;srid\nA;500000;5038496.5;32632\n", None, id="SRID column"),
        pytest.param("nome,wkt\nA,SRID=32632;POINT (500000 5038496.5)\n", None, id="EWKT"),
        pytest.param("nome;X_4326;Y_4326\nA;500000;5038496.5\n", "32632", id="option overrides"),
    ],
)
def test_converts_projected_coordinates(text, crs):
    assert read_points(text, crs=crs) == [("A", 45.5, 9.0)]


def test_swaps_axes_on_request():
    assert read_points("nome;x;y\nA;45.5;9.2\n", swap_axes=True) == [("A", 45.5, 9.2)]


def test_decodes_with_given_encoding():
    content = "nome;lat;lon\nCà Granda;45.5;9.2\n".encode("cp1252")

    assert read_points(content, encoding="cp1252") == [("Cà Granda", 45.5, 9.2)]


def test_name_field_overrides_guessed_column():
    text = "nome;Indirizzo;lat;lon\nP1;Via Roma;45.5;9.2\n"

    assert read_points(text, name_field="indirizzo") == [("Via Roma", 45.5, 9.2)]


def test_normalizes_whitespace_and_control_characters_in_names():
    text = 'nome;lat;lon\n"Via\u00a0 Roma\nnord\x00";45.5;9.2\n'

    assert read_points(text) == [("Via Roma nord", 45.5, 9.2)]


def test_prefers_geometry_column_to_centroid_columns():
    result = read_csv(f"nome;lat;lon;wkt\nA;45.45;9.15;{SQUARE_WKT}\n", GeometryKind.POLYGON)

    assert result.features[0].geometry.bounds == (9.1, 45.4, 9.2, 45.5)


def test_reads_wkt_longer_than_default_csv_field_limit():
    wkt = SQUARE_WKT.replace("9.2 45.4,", "9.2 45.4," * 20_000)

    result = read_csv(f"nome;wkt\nA;{wkt}\n", GeometryKind.POLYGON)

    assert result.features[0].geometry.bounds == (9.1, 45.4, 9.2, 45.5)


def test_drops_and_counts_duplicates():
    result = read_csv("id;nome;lat;lon\n1;A;45.5;9.2\n2;a;45.50;9.20\n3;A;45.6;9.2\n")

    assert ([feature.location for feature in result.features], result.duplicate_count) == (
        ["row 2", "row 4"],
        1,
    )


def test_reads_attributes_with_missing_values_as_none():
    result = read_csv(
        "nome;N. posti;lat;lon\nA;12;45.5;9.2\nB;n.d.;45.6;9.2\n",
        attribute_fields={"capacity": Field(["nposti"])},
    )

    assert [feature.attributes["capacity"] for feature in result.features] == ["12", None]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("nome;x;y\nA;500000;5038496\n", "row 2: .* declares no projection; give it with --crs"),
        ("nome;lat;lon\nA;45.5;9.2\n\nB;9.2;45.5\n", "row 4: .* swapped axes"),
        ("nome;X_32632;Y_32632\nA;5038496;500000\n", "row 2: .* swapped axes"),
        ("nome;lat;lon\nZagreb;45.81;15.98\n", "row 2: .* outside Italy"),
        ("nome;lat;lon\nA;0;0\n", "row 2: .* outside Italy"),
        ("nome;lat;lon\nA;;9.2\n", "row 2: lat has no value"),
        ("nome;lat;lon\n;45.5;9.2\n", "row 2: nome has no value"),
        ("nome;lat;lon\nA;45.464.211;9.2\n", "row 2: lat must be a decimal number"),
        ("nome,lat,lon\nA,45,5,9,2\n", "row 2: the row has 5 cells and the header has 3"),
        ('nome;lat;lon\n"A;45.5;9.2\nB;45.6;9.2\n', "row 2: invalid CSV quoting"),
        ("nome;wkt\nA;POINT (9,2 45,5)\n", "row 2: invalid or unsupported WKT"),
        ("nome;wkt\nA;POINT EMPTY\n", "row 2: the geometry is empty"),
        ("nome;lat;latitude;lon\nA;45.5;45.6;9.2\n", "row 1: fields 'lat', 'latitude' are ambig"),
        ("codice;lat;lon\nA;45.5;9.2\n", "no name field among 'codice', 'lat', 'lon'"),
        ("nome;indirizzo\nA;Via Roma\n", "no header with a WKT column"),
        ("nome;lat;lon\n", "contains no features"),
        ("", "no header"),
        (b"nome;lat;lon\nC\xe0;45.5;9.2\n", "line 2: byte 0xe0 is not valid utf-8; .* --encoding"),
    ],
)
def test_refuses_ambiguous_or_invalid_content(text, expected_message):
    with pytest.raises(GeodataFileError, match=expected_message):
        read_csv(text)


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ({"encoding": "utf-99"}, "encoding 'utf-99' is unknown"),
        ({"crs": "EPSG:99999"}, "CRS 'EPSG:99999' is unknown"),
        ({"crs": "+proj=utm +zone=32"}, "CRS must be an EPSG code"),
        ({"name_field": "titolo"}, "field 'titolo' does not exist"),
    ],
)
def test_refuses_invalid_options(options, expected_message):
    with pytest.raises(GeodataFileError, match=expected_message):
        read_csv("nome;lat;lon\nA;45.5;9.2\n", **options)
