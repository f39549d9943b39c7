"""Checks that the code and colour columns tell frames and colours apart."""

from collections import defaultdict
from collections.abc import Sequence

from panto.catalog.importer.errors import RowProblem
from panto.catalog.importer.headers import Column
from panto.catalog.importer.rows import Row
from panto.identifiers import normalize_key

DEFAULT_COLOUR_NAME = "Standard"


def get_colour_key(row: Row) -> str:
    return normalize_key(row.values.get(Column.COLOUR) or DEFAULT_COLOUR_NAME)


def apply_colour_codes(frame_rows: Sequence[Row]) -> None:
    """Use the colour code as a missing colour name, and append it to a name that codes share."""
    coded_rows = [row for row in frame_rows if row.values.get(Column.COLOUR_CODE)]
    codes_by_colour = defaultdict(set)
    for row in coded_rows:
        row.values[Column.COLOUR] = row.values.get(Column.COLOUR) or row.values[Column.COLOUR_CODE]
        codes_by_colour[get_colour_key(row)].add(normalize_key(row.values[Column.COLOUR_CODE]))
    for row in coded_rows:
        if len(codes_by_colour[get_colour_key(row)]) > 1:
            row.values[Column.COLOUR] += f" {row.values[Column.COLOUR_CODE]}"


def check_repeated_rows(colour_rows: Sequence[Row], problems: list[RowProblem]) -> None:
    """Report rows of one colour that may be different products, such as two lens tints."""
    first_row, *other_rows = colour_rows
    for row in other_rows:
        if row.table is first_row.table and row.unrecognised_hash != first_row.unrecognised_hash:
            cause = (
                f"the row has the same code, size and colour as {first_row.describe_location()}, "
                "but differs in a column that is not imported; give each row its own colour "
                "name, or remove one"
            )
            problems.append(row.create_problem(Column.COLOUR, cause))


def check_item_codes(rows: Sequence[Row], problems: list[RowProblem]) -> None:
    """Report a code column, such as SKU, that would make each colour of a model its own frame."""
    item_rows = [
        row for row in rows if row.table.header.has_item_code and row.values.get(Column.MODEL)
    ]
    code_colour_pairs = {(row.values[Column.CODE], get_colour_key(row)) for row in item_rows}
    if len(code_colour_pairs) > len({code for code, _ in code_colour_pairs}):
        # A code with several colours identifies a frame.
        return
    first_rows: dict[object, Row] = {}
    for row in item_rows:
        model_key = normalize_key(row.values[Column.MODEL]), row.values[Column.SIZE]
        first_row = first_rows.setdefault(model_key, row)
        if get_colour_key(row) != get_colour_key(first_row):
            cause = (
                f"{row.values[Column.CODE]!r} and {first_row.values[Column.CODE]!r} in "
                f"{first_row.describe_location()} are colours of one model and size; "
                "rename the column that identifies a frame to 'code'"
            )
            problems.append(row.create_problem(Column.CODE, cause))
            return
