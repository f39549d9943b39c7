"""Reads delimited text."""

import csv
import io
from collections.abc import Iterator

import charset_normalizer

from panto.catalog.importer.cells import Cell, Sheet
from panto.catalog.importer.headers import find_header
from panto.cli import OperatorError

DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
HEADER_SEARCH_LENGTH = 100_000


def read_csv_sheet(content: bytes) -> Sheet:
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    if match is None:
        raise OperatorError("The file is not XLSX, or text in UTF-8, UTF-16 or Windows-1252.")
    text = str(match)
    delimiter = max(DELIMITERS, key=lambda candidate: count_header_columns(text, candidate))
    return Sheet("", read_rows(text, delimiter))


def count_header_columns(text: str, delimiter: str) -> int:
    lines = io.StringIO(text[:HEADER_SEARCH_LENGTH], newline="")
    return len(find_header(csv.reader(lines, delimiter=delimiter)).indexes)


def read_rows(text: str, delimiter: str) -> Iterator[list[Cell]]:
    lines = io.StringIO(text, newline="")
    row_count = 0
    try:
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            row_count += 1
            yield list(cells)
    except csv.Error as error:
        raise OperatorError(
            f"Row {row_count + 1} is not valid CSV ({error}). Check its quotation marks."
        ) from error
