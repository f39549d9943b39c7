import csv
import json
import unicodedata

import pytest

from tests.helpers import CATALOG_DIRECTORY, build_workbook, encode_workbook

EXPECTED_FRAMES = json.loads((CATALOG_DIRECTORY / "expected.json").read_text(encoding="utf-8"))
CLEAN_TEXT = (CATALOG_DIRECTORY / "clean.csv").read_text(encoding="utf-8")
CLEAN_ROWS = list(csv.reader(CLEAN_TEXT.splitlines()))
HEADER_LINE, *DATA_LINES = CLEAN_TEXT.splitlines(keepends=True)
TRADE_TEXT = (CATALOG_DIRECTORY / "equivalent-trade-spellings.csv").read_text(encoding="utf-8")


def summarize_frames(frames):
    return [
        {key: frame[key] for key in EXPECTED_FRAMES[0] if key != "colourNames"}
        | {"colourNames": [variant["colourName"] for variant in frame["variants"]]}
        for frame in frames
    ]


def join_rows(rows, delimiter):
    return "".join(delimiter.join(row) + "\r\n" for row in rows)


@pytest.mark.parametrize(
    "file_name",
    [
        "clean.csv",
        "equivalent-european-excel.csv",
        "equivalent-repeated-rows.csv",
        "equivalent-trade-spellings.csv",
    ],
)
def test_sample_imports_to_the_expected_frames(import_frames, file_name):
    frames = import_frames((CATALOG_DIRECTORY / file_name).read_bytes())

    assert summarize_frames(frames) == EXPECTED_FRAMES


SAVED_FORMS = {
    "XLSX": encode_workbook(build_workbook(Frames=CLEAN_ROWS)),
    "Windows-1252": CLEAN_TEXT.encode("cp1252"),
    "tab-separated UTF-16": join_rows(CLEAN_ROWS, "\t").encode("utf-16"),
    "UTF-8 that also decodes as Windows-1252": join_rows(csv.reader(TRADE_TEXT.splitlines()), "\t"),
    "decomposed accents": unicodedata.normalize("NFD", CLEAN_TEXT),
    "sep line": "sep=;\r\n" + join_rows(CLEAN_ROWS, ";"),
    "title with other delimiters": "Prices; spring; 2027\nCurrency,EUR\n\n" + CLEAN_TEXT,
    "carriage returns": CLEAN_TEXT.replace("\n", "\r"),
    "no final line break": CLEAN_TEXT.rstrip(),
    "spaces and quotes": join_rows([[f'"{cell}"' for cell in row] for row in CLEAN_ROWS], ", "),
    "trailing delimiters": HEADER_LINE + "".join(DATA_LINES).replace("\n", ",,\n"),
    "reversed columns": join_rows([row[::-1] for row in CLEAN_ROWS], ","),
    "repeated header": "".join([HEADER_LINE, *DATA_LINES[:3], HEADER_LINE, *DATA_LINES[3:]]),
    "section heading": "".join([HEADER_LINE, "OPTICAL,,,\n", *DATA_LINES]),
    "total and note": CLEAN_TEXT + "Total,,,,,,,,7,1836.50,EUR\nValid until 30 June 2027",
    "protected codes": CLEAN_TEXT.replace("0204", '="0204"'),
    "invisible characters": CLEAN_TEXT.replace("Matte Black", "\u200bMatte\u00a0Black "),
    "full-width digits": CLEAN_TEXT.replace("189", "\uff11\uff18\uff19"),
}


@pytest.mark.parametrize("form", SAVED_FORMS)
def test_same_table_in_another_form_imports_to_the_expected_frames(import_frames, form):
    assert summarize_frames(import_frames(SAVED_FORMS[form])) == EXPECTED_FRAMES


@pytest.mark.parametrize(
    ("file_name", "expected_message"),
    [
        (
            "invalid-conflicting-price.csv",
            "row 3, column 'price': 199.00 EUR conflicts with 189.00 EUR in row 2",
        ),
        ("invalid-no-rows.csv", "has a header and no rows"),
        ("invalid-size.csv", "row 6, column 'size': 'XX-XX-145' is not lens, bridge and temple"),
    ],
)
def test_invalid_sample_is_refused_with_its_cause_and_changes_nothing(
    import_frames, get_refusal, pull_frames, file_name, expected_message
):
    expected_frames = import_frames(CLEAN_TEXT.replace("259.00", "249.00"))

    message = get_refusal((CATALOG_DIRECTORY / file_name).read_bytes())

    assert expected_message in message
    assert pull_frames() == expected_frames
