import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from panto.catalog.importer import rows, tables
from panto.catalog.importer.headers import SYNONYM_GROUPS, Column, match_header, normalize_header
from tests.helpers import CATALOG_DIRECTORY, build_row, build_rows, encode_rows


@pytest.mark.parametrize(
    ("names", "column", "expected_name"),
    [
        (["EYE", "DBL"], Column.BRIDGE, "DBL"),
        (["Lens Width (mm)"], Column.LENS, "Lens Width (mm)"),
        (["colorHex"], Column.COLOUR_HEX, "colorHex"),
        (["Branche"], Column.TEMPLE, "Branche"),
        (["Coloris"], Column.COLOUR, "Coloris"),
        (["Größe"], Column.SIZE, "Größe"),
        (["Model", "Color"], Column.CODE, "Model"),
        (["Model", "Style #"], Column.MODEL, "Model"),
        (["SKU", "Style"], Column.CODE, "Style"),
        (["Item Number", "Style"], Column.CODE, "Style"),
        (["Price", "EUR RRP"], Column.PRICE, "EUR RRP"),
        (["Price", "RRP (€) incl. VAT"], Column.PRICE, "RRP (€) incl. VAT"),
        (["Colour", "Colour Name"], Column.COLOUR, "Colour Name"),
        (["Price", "RRP (GBP)"], Column.PRICE, "RRP (GBP)"),
        (["Price incl. VAT"], Column.PRICE, "Price incl. VAT"),
    ],
)
def test_header_synonym_is_matched(names, column, expected_name):
    assert match_header(1, names).get_name(column) == expected_name


def test_every_header_synonym_is_in_normalised_form():
    synonyms = " ".join(group for groups in SYNONYM_GROUPS.values() for group in groups).split()

    assert list(map(normalize_header, synonyms)) == synonyms


@pytest.mark.parametrize(
    "name", ["Wholesale", "Cost", "Wholesale Price", "Price (wholesale)", "Net Price", "Price net"]
)
def test_cost_column_is_never_the_price(name):
    assert match_header(1, [name]).indexes == {}


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "The file is empty"),
        (b"Dear customer,\nplease find attached\n", "has no header with the columns code and size"),
        (b"code,colour\nA1,Black\n", "lacks required columns: size"),
        (b"code,eye,dbl\nA1,52,18\n", "lacks required columns: temple"),
        (b"code,size,Price,PRICE\nA1,52-18-140,1,2\n", "more than one price column"),
        (b"code,size,Price,Sugg. Retail\nA1,52-18-140,1,2\n", "'Price' and 'Sugg. Retail'"),
        (b"code,size,colour\nA1,52-18-140,Red\n,,Blue\n", "row 3, column 'code'"),
        (b"code,size\nA1,52-18-140\nSUM 02,52-18\n", "row 3, column 'size'"),
        (b'code,size\n"A1,52-18-140\nA2,52-18-140\n', "Row 2 is not valid CSV"),
        (b"code,size,price\nA1,52-18-140,189,50\n", "row 2, column 4: '50' has no header"),
        (
            b"code,size,colour\nA1,52-18-140,Red\nA2,52-18-140",
            "row 3, column 'colour': the file ends",
        ),
        (b"code,size\nA1,52-18-140\nA2\n", "row 3, column 'size': the value is missing"),
        (b"code,size\nA\x001,52-18-140\n", "has a control character"),
        (b"\xd0\xcf\x11\xe0 legacy workbook", "Save it as plain XLSX or CSV"),
        (b"PK\x03\x04 damaged archive", "not a readable XLSX workbook"),
        (b"\x81\x8d\x8f\x90\x9d", "not XLSX, or text in UTF-8"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(get_refusal, content, expected_message):
    assert expected_message in get_refusal(content)


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"code": ""}, "'code': the value is missing"),
        ({"code": "8.05E+12"}, "a code that a spreadsheet rounded"),
        ({"model": "x" * 121}, "longer than 120 characters"),
        ({"colour": "#REF!"}, "is a spreadsheet error"),
        ({"colour": "Dor\ufffd"}, "has a character that an earlier conversion lost"),
        ({"colour": "=B2"}, "is a formula"),
        ({"colour_hex": "navy"}, "is not a colour such as"),
        ({"type": "Case"}, "'Case' is not one of: optical, sunglasses"),
        ({"currency": "Dollar"}, "is not an ISO 4217 currency code"),
    ],
)
def test_invalid_value_is_refused_with_its_cause(get_refusal, values, expected_message):
    assert expected_message in get_refusal([build_row(**values)])


def test_every_invalid_cell_is_listed(get_refusal):
    message = get_refusal(
        "Title\nStyle,Size,Sex,RRP €\n"
        "A1,52-18,robot,100\nA2,52-18-140,men,100\nA3,52-18-140,men,-5\n"
    )

    assert [line.split(":")[0] for line in message.splitlines()[1:]] == [
        "  row 3, column 'Sex'",
        "  row 3, column 'Size'",
        "  row 5, column 'RRP €'",
    ]


@pytest.mark.parametrize(
    "name", ["困敬凯堵", "Гавана", 'O\'Neil "2"; DROP TABLE frames', "%s \\ {0}"]
)
def test_text_is_stored_as_typed(import_frames, name):
    [frame] = import_frames([build_row(model=name)])

    assert frame["modelName"] == name


@pytest.mark.parametrize(
    ("name", "encoding"),
    [
        ("Гавана", "cp1251"),
        ("Złoty", "cp1250"),
        ("Brązowy", "cp1250"),
        ("Μαύρο", "cp1253"),
        ("K\u0131rm\u0131z\u0131", "cp1254"),
        ("マット", "shift_jis"),
        ("黑色", "gbk"),
        ("Doré", "mac_roman"),
        ("Éloïse", "mac_roman"),
        ("Doré", "cp850"),
    ],
)
def test_other_legacy_encoding_is_refused(get_refusal, name, encoding):
    content = encode_rows([build_row(colour=name)]).encode(encoding)

    assert "Save it as UTF-8" in get_refusal(content)


@pytest.mark.parametrize(
    "name", ["Größe", "Coração", "Créée", "Cœur d’Été", "Nº5", "Air™ – Grå", "Flex® «Été»"]
)
def test_western_text_in_windows_1252_is_stored_as_typed(import_frames, name):
    [frame] = import_frames(encode_rows([build_row(model=name)]).encode("cp1252"))

    assert frame["modelName"] == name


def test_descriptive_lens_and_temple_columns_do_not_block_a_complete_size(import_frames):
    [frame] = import_frames("Style,Size,Lens,Temple\nA1,58-14-140,G-15 Green,Gold\n")

    assert (frame["lensWidthMm"], frame["templeMm"]) == (58, 140)


def test_row_limit_is_enforced(get_refusal, monkeypatch):
    monkeypatch.setattr(rows, "MAX_ROW_COUNT", 3)

    assert "more than 3 rows" in get_refusal(build_rows(4))


def test_file_size_limit_is_enforced(get_refusal, monkeypatch):
    monkeypatch.setattr(tables, "MAX_CATALOG_BYTES", 1024 * 1024)

    assert "larger than 1 MB" in get_refusal(encode_rows(build_rows(1)) + "\n" * 1024 * 1024)


def test_colour_limit_is_enforced(get_refusal):
    message = get_refusal([build_row(colour=f"C{index}") for index in range(201)])

    assert "more than 200 colours" in message


@settings(max_examples=60)
@given(data=st.data())
def test_damaged_file_is_imported_or_refused_without_a_crash(run_import, data):
    content = (CATALOG_DIRECTORY / "equivalent-trade-spellings.csv").read_bytes()
    start = data.draw(st.integers(0, len(content)))
    end = start + data.draw(st.integers(0, 20))
    insertion = data.draw(st.binary(max_size=8) | st.text(max_size=8).map(str.encode))

    result = run_import(content[:start] + insertion + content[end:], "--dry-run")

    assert result.output.startswith(("Dry run", "Error:"))
