"""Groups rows into frames and their colours, and finds rows that contradict each other."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from panto.catalog.importer.currencies import get_currency_exponent
from panto.catalog.importer.errors import RowProblem
from panto.catalog.importer.headers import Column
from panto.catalog.importer.identity import (
    apply_colour_codes,
    check_item_codes,
    check_repeated_rows,
    get_colour_key,
)
from panto.catalog.importer.limits import MAX_VARIANT_COUNT
from panto.catalog.importer.rows import Row
from panto.catalog.importer.summary import ImportSummary
from panto.identifiers import normalize_key

FRAME_COLUMNS = (
    Column.CODE,
    Column.SIZE,
    Column.MODEL,
    Column.TYPE,
    Column.GENDER,
    Column.SHAPE,
    Column.MATERIAL,
    Column.RIM,
    Column.CURRENCY,
    Column.MODEL_FILE,
)
VARIANT_COLUMNS = (
    Column.COLOUR,
    Column.COLOUR_HEX,
    Column.PRICE,
    Column.IMAGE,
    Column.GALLERY,
    Column.TEXTURE,
)

# As in `Row.values`, a missing key means that the file lacks the column.
Values = dict[Column, Any]


@dataclass(slots=True)
class FrameDraft:
    """What the file says about one frame, before stored values and defaults fill the rest."""

    values: Values
    variants: list[Values]


def build_drafts(
    rows: Sequence[Row], summary: ImportSummary, problems: list[RowProblem]
) -> list[FrameDraft]:
    rows_by_frame = defaultdict(list)
    for row in rows:
        rows_by_frame[normalize_key(row.values[Column.CODE]), row.values[Column.SIZE]].append(row)
    drafts = [build_draft(frame_rows, summary, problems) for frame_rows in rows_by_frame.values()]
    check_item_codes(rows, problems)
    return drafts


def build_draft(
    rows: Sequence[Row], summary: ImportSummary, problems: list[RowProblem]
) -> FrameDraft:
    apply_colour_codes(rows)
    rows_by_colour = defaultdict(list)
    for row in rows:
        rows_by_colour[get_colour_key(row)].append(row)
    for colour_rows in rows_by_colour.values():
        check_repeated_rows(colour_rows, problems)
    if len(rows_by_colour) > MAX_VARIANT_COUNT:
        cause = f"the frame has more than {MAX_VARIANT_COUNT} colours"
        problems.append(rows[-1].create_problem(Column.COLOUR, cause))
    if repeated_row_count := len(rows) - len(rows_by_colour):
        summary.ignored["repeated rows"] += repeated_row_count

    draft = FrameDraft(
        combine_values(rows, FRAME_COLUMNS, "code and size", problems),
        [
            combine_values(colour_rows, VARIANT_COLUMNS, "code, size and colour", problems)
            for colour_rows in rows_by_colour.values()
        ],
    )
    first_gallery = draft.variants[0].get(Column.GALLERY)
    for variant in draft.variants[1:]:
        if variant.pop(Column.GALLERY, None) not in (None, first_gallery):
            summary.ignored["galleries of colours other than the first"] += 1
    return draft


def combine_values(
    rows: Sequence[Row], columns: Iterable[Column], key_name: str, problems: list[RowProblem]
) -> Values:
    """Take each column's first non-blank value, and report rows that give another."""
    values: Values = {}
    for column in columns:
        source_row = None
        for row in rows:
            if column not in row.values:
                continue
            value = row.values[column]
            if source_row is None:
                values[column] = value
                source_row = None if value is None else row
            elif value is not None and not is_same_value(value, values[column]):
                cause = (
                    f"{format_value(row, column)} conflicts with "
                    f"{format_value(source_row, column)} in {source_row.describe_location()}, "
                    f"which has the same {key_name}"
                )
                problems.append(row.create_problem(column, cause))
    return values


def is_same_value(first: object, second: object) -> bool:
    if first == second:
        return True
    are_texts = isinstance(first, str) and isinstance(second, str)
    return are_texts and normalize_key(str(first)) == normalize_key(str(second))


def format_value(row: Row, column: Column) -> str:
    value = row.values[column]
    if column is Column.PRICE:
        currency = row.values[Column.CURRENCY]
        return f"{Decimal(value).scaleb(-get_currency_exponent(currency))} {currency}"
    return repr("|".join(map(str, value)) if column is Column.GALLERY else str(value))
