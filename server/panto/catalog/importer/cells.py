"""The cells that the CSV and XLSX readers produce, and their conversion to text."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple

from panto.catalog.importer.errors import InvalidValueError
from panto.catalog.importer.limits import MAX_TEXT_LENGTH
from panto.text import has_invalid_character

# Zero-width characters, direction marks, the soft hyphen and the byte order mark.
INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
FULL_WIDTH_TO_ASCII = {code + 0xFEE0: code for code in range(0x21, 0x7F)}
# Exports write ="0204" or '0204 so that spreadsheets keep the leading zero.
PROTECTED_TEXT = re.compile(r"=\"([^\"]*)\"|'(\d[^']*)")
SPREADSHEET_ERROR = re.compile(r"#(REF!|VALUE!|DIV/0!|NAME\?|NUM!|NULL!|SPILL!|N/A|#+)")
FIXED_NUMBER_FORMAT = re.compile(r"(0+)(?:\.(0+))?")
PLACEHOLDERS = {"", "-", "--", "–", "—", "n/a", "n.a.", "null"}


@dataclass(frozen=True)
class NumberCell:
    value: Decimal
    number_format: str

    def __str__(self) -> str:
        """Return the number with the zeros that its format displays: 204 as `0000` is 0204."""
        integer_digits, _, decimals = f"{self.value:f}".partition(".")
        if match := FIXED_NUMBER_FORMAT.fullmatch(self.number_format):
            integer_digits = integer_digits.zfill(len(match[1]))
            decimals = decimals.ljust(len(match[2] or ""), "0")
        return f"{integer_digits}.{decimals}" if decimals else integer_digits


@dataclass(frozen=True)
class UnusableCell:
    """A cell that is an error in a column that is imported."""

    cause: str


Cell = str | NumberCell | UnusableCell


class Sheet(NamedTuple):
    """`rows` includes empty rows. `name` is empty for a CSV file."""

    name: str
    rows: Iterator[list[Cell]]


def clean_text(text: str) -> str:
    """Return `text` trimmed, with single spaces, ASCII digits and no invisible characters."""
    if not text.isascii():
        text = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text))
        text = text.translate(FULL_WIDTH_TO_ASCII)
    return " ".join(text.split())


def is_blank(cell: Cell) -> bool:
    return isinstance(cell, str) and clean_text(cell).casefold() in PLACEHOLDERS


def read_text(cell: Cell, max_length: int = MAX_TEXT_LENGTH) -> str:
    if isinstance(cell, UnusableCell):
        raise InvalidValueError(cell.cause)
    text = clean_text(str(cell))
    if match := PROTECTED_TEXT.fullmatch(text):
        text = (match[1] or match[2] or "").strip()
    if len(text) > max_length:
        raise InvalidValueError(f"{text[:30]!r}… is longer than {max_length} characters")
    if has_invalid_character(text):
        raise InvalidValueError(f"{text!r} has a control character")
    if "\N{REPLACEMENT CHARACTER}" in text:
        raise InvalidValueError(f"{text!r} has a character that an earlier conversion lost")
    if SPREADSHEET_ERROR.fullmatch(text):
        raise InvalidValueError(f"{text!r} is a spreadsheet error")
    if text.startswith("="):
        raise InvalidValueError(f"{text!r} is a formula; export its value")
    return text


def fold_text(text: str) -> str:
    """Return `text` in lower case and without accents."""
    decomposed_text = unicodedata.normalize("NFKD", text.casefold())
    return "".join(char for char in decomposed_text if not unicodedata.combining(char))


def split_words(text: str) -> list[str]:
    """Return the runs of letters and digits in `text`, folded for synonym lookup."""
    return re.findall(r"[^\W_]+", fold_text(text))
