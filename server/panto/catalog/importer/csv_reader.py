"""Reads delimited text."""

import csv
import io
import math
import re
from collections.abc import Iterator

import charset_normalizer

from panto.catalog.importer.cells import Cell, Sheet, UnusableCell
from panto.catalog.importer.headers import find_header
from panto.cli import OperatorError

DELIMITERS = ",;\t|"
# In order of preference. Most UTF-8 also decodes as Windows-1252, which can score higher.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# Nearly any bytes decode as Windows-1252. These sequences are rare in Western European text and
# frequent in text that was saved in another encoding.
MOJIBAKE = re.compile(
    r"[\xa1-\xff]{3}"  # Cyrillic, Greek, Chinese, Korean
    r"|[\xa3\xa5\xaf\xb3\xb9\xbf][a-z\xe0-\xff]"  # Polish
    r"|[\xd0\xdd\xde\xf0\xfd\xfe]"  # Turkish, Czech
    r"|[\u0192\u201a]|[a-z][\u017d\u0160]"  # Shift JIS, Mac Roman, DOS
    r"|\xc3[\xa0-\xbf]"  # UTF-8 rows among Windows-1252 rows
)
HEADER_SEARCH_LENGTH = 100_000
TRUNCATED_CELL = UnusableCell("the file ends before this column; it may be incomplete")


def read_csv_sheet(content: bytes) -> Sheet:
    text = decode_text(content)
    delimiter = max(DELIMITERS, key=lambda candidate: count_header_columns(text, candidate))
    return Sheet("", read_rows(text, delimiter))


def decode_text(content: bytes) -> str:
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, threshold=math.inf, preemptive_behaviour=False
    )
    if not matches:
        raise OperatorError(
            "The file is not XLSX, or text in UTF-8, UTF-16 or Windows-1252. Save it as UTF-8."
        )
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding))
    text = str(match)
    if match.encoding == "cp1252" and (mojibake := MOJIBAKE.search(text)):
        excerpt = text[max(0, mojibake.start() - 10) : mojibake.end() + 10]
        raise OperatorError(
            f"The file's encoding is unclear: as Windows-1252 it reads {excerpt!r}. "
            "Save it as UTF-8."
        )
    return text


def count_header_columns(text: str, delimiter: str) -> int:
    lines = io.StringIO(text[:HEADER_SEARCH_LENGTH], newline="")
    return len(find_header(csv.reader(lines, delimiter=delimiter)).indexes)


def read_rows(text: str, delimiter: str) -> Iterator[list[Cell]]:
    lines = io.StringIO(text, newline="")
    has_final_line_break = text.endswith(("\n", "\r"))
    row_count = previous_width = 0
    try:
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            row_count += 1
            is_truncated = not has_final_line_break and lines.tell() == len(text) and len(cells) > 1
            missing_count = previous_width - len(cells) if is_truncated else 0
            yield [*cells, *[TRUNCATED_CELL] * missing_count]
            previous_width = len(cells)
    except csv.Error as error:
        raise OperatorError(
            f"Row {row_count + 1} is not valid CSV ({error}). Check its quotation marks."
        ) from error
