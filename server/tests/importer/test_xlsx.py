import io
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from panto.catalog.importer import xlsx_reader
from tests.helpers import build_workbook, encode_workbook

HEADER = ["Code", "Eye", "DBL", "Temple", "Colour", "Price"]
EUR = ("--currency", "EUR")
# Each entity expands to ten of the previous one.
ENTITY_EXPANSION = b'<!DOCTYPE worksheet [<!ENTITY e0 "text">%s]>' % b"".join(
    b'<!ENTITY e%d "%s">' % (level + 1, b"&e%d;" % level * 10) for level in range(9)
)


def build_sheet_rows(code="A1", price=100):
    return [HEADER, [code, 52, 18, 140, "Black", price]]


def encode_with_format(rows, coordinate, number_format):
    workbook = build_workbook(Frames=rows)
    workbook["Frames"][coordinate].number_format = number_format
    return encode_workbook(workbook)


def replace_in_sheet(rows, old_xml, new_xml):
    """Return a workbook with sheet XML that openpyxl does not write."""
    output = io.BytesIO()
    content = encode_workbook(build_workbook(Frames=rows))
    with ZipFile(io.BytesIO(content)) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        assert old_xml in source.read("xl/worksheets/sheet1.xml")
        for name in source.namelist():
            target.writestr(name, source.read(name).replace(old_xml, new_xml))
    return output.getvalue()


@pytest.mark.parametrize(
    ("code", "number_format", "expected_code"),
    [(204, "0000", "0204"), (204, "General", "204"), (12.1, "0.00", "12.10")],
)
def test_numeric_code_is_read_as_displayed(import_frames, code, number_format, expected_code):
    content = encode_with_format(build_sheet_rows(code=code), "A2", number_format)

    [frame] = import_frames(content, *EUR)

    assert frame["code"] == expected_code


@pytest.mark.parametrize(
    ("price", "number_format", "expected_minor"),
    [(0.1 + 0.2, "General", 30), (1234, "#,##0", 123400), (123.456, "0.00", 12346)],
)
def test_numeric_price_is_read_as_displayed(import_frames, price, number_format, expected_minor):
    content = encode_with_format(build_sheet_rows(price=price), "F2", number_format)

    [frame] = import_frames(content, *EUR)

    assert frame["priceMinor"] == expected_minor


@pytest.mark.parametrize(
    ("number_format", "expected_currency"),
    [("#,##0.00 [$€-407]", "EUR"), ('"£"#,##0.00', "GBP"), ("[$CHF] 0.00", "CHF")],
)
def test_currency_comes_from_the_number_format(import_frames, number_format, expected_currency):
    [frame] = import_frames(encode_with_format(build_sheet_rows(), "F2", number_format))

    assert frame["currency"] == expected_currency


def test_currency_symbol_that_only_pads_a_number_format_is_ignored(import_frames):
    content = encode_with_format(build_sheet_rows(), "F2", r"_-* #,##0.00\ _€_-")

    [frame] = import_frames(content, "--currency", "CHF")

    assert frame["currency"] == "CHF"


def test_escaped_line_break_in_an_inline_string_is_whitespace(import_frames):
    cell_xml = b'<c r="A2" t="inlineStr"><is><t>A1_x000D_\n</t></is>'
    content = replace_in_sheet(build_sheet_rows(code=1), b'<c r="A2" t="n"><v>1</v>', cell_xml)

    [frame] = import_frames(content, *EUR)

    assert frame["code"] == "A1"


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"code": date(2027, 3, 12)}, "column 'Code': the cell holds the date"),
        ({"price": "=50*2"}, "column 'Price': the formula has no saved result"),
        ({"price": "#DIV/0!"}, "is a spreadsheet error"),
        ({"price": 1.234}, "has more than the 2 decimals of EUR"),
        ({"price": -5}, "'-5' is outside"),
    ],
)
def test_unusable_cell_is_refused(get_refusal, values, expected_message):
    content = encode_workbook(build_workbook(Frames=build_sheet_rows(**values)))

    assert expected_message in get_refusal(content, *EUR)


@pytest.mark.parametrize(
    ("cell_xml", "expected_minor"),
    [(b'<c r="F2"><f>50*3</f><v>150</v>', 15000), (b'<c r="F2" t="str"><f>""</f><v></v>', None)],
)
def test_formula_gives_its_saved_result(import_frames, cell_xml, expected_minor):
    content = replace_in_sheet(build_sheet_rows(), b'<c r="F2" t="n"><v>100</v>', cell_xml)

    [frame] = import_frames(content, *EUR)

    assert frame["priceMinor"] == expected_minor


def test_merged_cell_applies_to_each_of_its_rows(import_frames):
    rows = [*build_sheet_rows(), [None, 52, 18, 140, "Red"], ["A2", 52, 18, 140, "Red"]]
    workbook = build_workbook(Frames=rows)
    workbook["Frames"].merge_cells("A2:A3")
    workbook["Frames"].merge_cells("F2:F3")

    frames = import_frames(encode_workbook(workbook), *EUR)

    prices = [[variant["priceMinor"] for variant in frame["variants"]] for frame in frames]
    assert prices == [[10000, 10000], [None]]


def test_wrong_sheet_dimensions_do_not_hide_rows(import_frames):
    content = replace_in_sheet(build_sheet_rows(), b'ref="A1:F2"', b'ref="A1:A1"')

    assert len(import_frames(content, *EUR)) == 1


def test_cover_and_hidden_sheets_are_skipped(import_frames):
    workbook = build_workbook(
        Cover=[["Spring collection"]], Old=build_sheet_rows("OLD"), Frames=build_sheet_rows("NEW")
    )
    workbook["Old"].sheet_state = "hidden"

    [frame] = import_frames(encode_workbook(workbook), *EUR)

    assert frame["code"] == "NEW"


@pytest.fixture
def two_sheets():
    return encode_workbook(build_workbook(Optical=build_sheet_rows(), Sun=build_sheet_rows("S1")))


def test_several_catalog_sheets_need_the_sheet_option(get_refusal, two_sheets):
    assert "Several sheets hold frames: 'Optical', 'Sun'" in get_refusal(two_sheets, *EUR)


def test_catalog_sheet_with_an_unknown_size_header_is_not_skipped(get_refusal):
    sun_rows = [["Code", "Fit", "Colour", "Price"], ["S1", "58-14-140", "Gold", 100]]
    content = encode_workbook(build_workbook(Optical=build_sheet_rows(), Sun=sun_rows))

    assert "Several sheets hold frames: 'Optical', 'Sun'" in get_refusal(content, *EUR)


def test_named_sheets_form_one_catalog(import_frames, two_sheets):
    frames = import_frames(two_sheets, *EUR, "--sheet", "Optical", "--sheet", "Sun")

    assert [frame["code"] for frame in frames] == ["A1", "S1"]


def test_unknown_sheet_name_is_refused(get_refusal, two_sheets):
    assert "no sheet 'Kids'" in get_refusal(two_sheets, "--sheet", "Kids")


def test_workbook_that_inflates_past_the_limit_is_refused(get_refusal, monkeypatch):
    monkeypatch.setattr(xlsx_reader, "MAX_UNCOMPRESSED_XLSX_BYTES", 1024 * 1024)
    content = replace_in_sheet(build_sheet_rows(), b"</sheetData>", b" " * 2**21 + b"</sheetData>")

    assert "larger than 1 MB when uncompressed" in get_refusal(content)


@pytest.mark.parametrize(
    ("old_xml", "new_xml"),
    [
        pytest.param(b"</sheetData>", b"<row", id="malformed"),
        pytest.param(b"<worksheet", ENTITY_EXPANSION + b'<worksheet a="&e9;"', id="entities"),
    ],
)
def test_invalid_sheet_xml_is_refused(get_refusal, old_xml, new_xml):
    content = replace_in_sheet(build_sheet_rows(), old_xml, new_xml)

    assert "not a readable XLSX workbook" in get_refusal(content, *EUR)
