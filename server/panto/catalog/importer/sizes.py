"""Reads lens width, bridge and temple length from one column, three columns or both."""

import re
from collections.abc import Mapping

from panto.catalog.importer.errors import InvalidValueError
from panto.catalog.importer.headers import MEASUREMENT_COLUMNS, Column

# Wide enough for infants' frames and one-lens shields, narrow enough to catch swapped columns.
MEASUREMENT_RANGES_MM = {Column.LENS: (25, 170), Column.BRIDGE: (0, 35), Column.TEMPLE: (80, 180)}

MEASUREMENT = r"([0-9]{1,3})(?:[.,]0+)?(?: ?mm)?"
# Spaces, dashes, slashes, crosses, and the box of the boxing system with its look-alikes.
# Saving as Windows-1252 turns the box into a question mark.
SEPARATOR = (
    r"(?:(?<=\d)\?(?=\d)|[\s_/|*#x×·•\u2010-\u2015\u2212\u25a0-\u25ff\u2610\u2b1c-]|\[ ?\])+"
)
MEASUREMENT_PATTERN = re.compile(MEASUREMENT, re.IGNORECASE)
SIZE_PATTERN = re.compile(
    f"{MEASUREMENT}(?:{SEPARATOR}{MEASUREMENT})?(?:{SEPARATOR}{MEASUREMENT})?", re.IGNORECASE
)

Size = tuple[int, int, int]


class InvalidSizeError(InvalidValueError):
    def __init__(self, column: Column, cause: str) -> None:
        super().__init__(cause)
        self.column = column


def parse_measurement(text: str) -> int:
    match = MEASUREMENT_PATTERN.fullmatch(text)
    if match is None:
        raise InvalidValueError(f"{text!r} is not a whole number of millimetres")
    return int(match[1])


def is_complete_size(size_text: str | None) -> bool:
    match = SIZE_PATTERN.fullmatch(size_text or "")
    return match is not None and all(match.groups())


def combine_size(size_text: str | None, measurements: Mapping[Column, int | None]) -> Size:
    """Combine the size column with the measurement columns that the file has.

    The size column may hold only the first numbers ("52", "52-18") or a label ("M"), if the
    measurement columns give the rest.
    """
    match = SIZE_PATTERN.fullmatch(size_text or "")
    size_digits = match.groups() if match else (None, None, None)
    size = []
    for column, digits in zip(MEASUREMENT_COLUMNS, size_digits, strict=True):
        size_number = None if digits is None else int(digits)
        column_number = measurements.get(column)
        number = size_number if column_number is None else column_number
        if number is None:
            raise build_missing_error(size_text, column, has_column=column in measurements)
        if size_number not in (None, number):
            raise InvalidSizeError(column, f"{number} differs from the size {size_text!r}")
        minimum, maximum = MEASUREMENT_RANGES_MM[column]
        if not minimum <= number <= maximum:
            raise InvalidSizeError(
                Column.SIZE if column_number is None else column,
                f"{column} {number} mm is outside {minimum}–{maximum} mm",
            )
        size.append(number)
    lens_width_mm, bridge_mm, temple_mm = size
    return lens_width_mm, bridge_mm, temple_mm


def build_missing_error(
    size_text: str | None, column: Column, *, has_column: bool
) -> InvalidSizeError:
    if size_text:
        return InvalidSizeError(
            Column.SIZE, f"{size_text!r} is not lens, bridge and temple, such as 52-18-140"
        )
    return InvalidSizeError(column if has_column else Column.SIZE, "the value is missing")
