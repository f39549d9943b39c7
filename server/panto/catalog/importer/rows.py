"""Turns a table's cells into validated rows."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache, partial
from pathlib import Path
from typing import Any

from panto.catalog.importer.cells import Cell, clean_text, is_blank
from panto.catalog.importer.columns import parse_cell
from panto.catalog.importer.errors import InvalidValueError, RowProblem, describe_row
from panto.catalog.importer.headers import MEASUREMENT_COLUMNS, Column, Header
from panto.catalog.importer.limits import MAX_ROW_COUNT
from panto.catalog.importer.progress import track_progress
from panto.catalog.importer.sizes import InvalidSizeError, combine_size, is_complete_size
from panto.catalog.importer.summary import ImportSummary
from panto.catalog.importer.tables import Table
from panto.catalog.importer.vocabulary import UnknownTerm
from panto.cli import OperatorError
from panto.identifiers import normalize_key

TOTAL_LABEL = re.compile(r"((sub-?|grand )?totals?|sum|summe)(:.*| \D*)?")
MIN_NOTE_WORD_COUNT = 4
# With the code, these identify a row.
KEY_COLUMNS = (Column.SIZE, Column.COLOUR, Column.COLOUR_CODE)


@dataclass(slots=True)
class Row:
    table: Table
    number: int
    # Has a key for each column in the file. A blank cell is None.
    values: dict[Column, Any]
    # A hash of the cells in unrecognised columns, which are too many to keep in memory.
    unrecognised_hash: int

    def describe_location(self) -> str:
        return describe_row(self.table.sheet_name, self.number)

    def create_problem(self, column: Column, cause: str) -> RowProblem:
        column_name = repr(self.table.header.get_name(column))
        return RowProblem(self.table.sheet_name, self.number, column_name, cause)


class RowReader:
    """Collects valid rows, and appends a problem for each invalid cell."""

    def __init__(
        self, base_directory: Path, summary: ImportSummary, problems: list[RowProblem]
    ) -> None:
        self.summary = summary
        self.problems = problems
        self.rows: list[Row] = []
        self.row_count = 0
        # Catalogs repeat most of their values, so rows share the parsed objects.
        self.parse_cell = lru_cache(maxsize=65_536)(partial(parse_cell, base_directory))

    def read_table(self, table: Table) -> None:
        self.summary.unrecognised_columns += table.header.list_unrecognised_names()
        rows = track_progress(table.rows, "Rows read")
        for row_number, cells in enumerate(rows, start=table.header.row_number + 1):
            if all(map(is_blank, cells)):
                continue
            self.row_count += 1
            if self.row_count > MAX_ROW_COUNT:
                raise OperatorError(f"The file has more than {MAX_ROW_COUNT:,} rows.")
            row = Row(table, row_number, {}, hash_unrecognised_cells(cells, table.header))
            row_problems = self.parse_cells(row, cells)
            if not row_problems:
                self.add_row(row)
            elif is_annotation(cells, table.header):
                self.summary.ignored[f"{row.describe_location()}, a heading, note or total"] += 1
            else:
                self.problems += row_problems

    def add_row(self, row: Row) -> None:
        for column in (Column.SHAPE, Column.MATERIAL):
            if isinstance(term := row.values.get(column), UnknownTerm):
                self.summary.ignored[f"unknown {column} {term.text!r}"] += 1
                row.values[column] = None
        self.rows.append(row)

    def parse_cells(self, row: Row, cells: Sequence[Cell]) -> list[RowProblem]:
        """Fill `row.values`, and return the row's problems."""
        header = row.table.header
        for index in range(len(header.names), len(cells)):
            if not is_blank(cells[index]) and not row.table.sheet_name:
                cause = f"{cells[index]!r} has no header; quote values that contain the delimiter"
                return [RowProblem("", row.number, str(index + 1), cause)]

        causes: dict[Column, str] = {}
        for column, (index,) in header.indexes.items():
            try:
                cell = cells[index] if index < len(cells) else ""
                row.values[column] = self.parse_cell(column, cell)
            except InvalidValueError as error:
                causes[column] = str(error)
        if row.values.get(Column.CODE) is None:
            causes.setdefault(Column.CODE, "the value is missing")
        if causes and is_complete_size(row.values.get(Column.SIZE)):
            # Beside a complete size, "Lens" or "Temple" can hold a description, such as a tint.
            for column in MEASUREMENT_COLUMNS:
                causes.pop(column, None)
        if causes.keys().isdisjoint([Column.SIZE, *MEASUREMENT_COLUMNS]):
            measurements = {
                column: row.values.pop(column)
                for column in MEASUREMENT_COLUMNS
                if column in row.values
            }
            try:
                row.values[Column.SIZE] = combine_size(row.values.get(Column.SIZE), measurements)
            except InvalidSizeError as error:
                causes[error.column] = str(error)
        return [row.create_problem(column, cause) for column, cause in causes.items()]


def hash_unrecognised_cells(cells: Sequence[Cell], header: Header) -> int:
    texts = (
        str(cells[index]) if index < len(cells) else "" for index in header.unrecognised_indexes
    )
    return hash(tuple(map(normalize_key, texts)))


def is_annotation(cells: Sequence[Cell], header: Header) -> bool:
    """Return whether an invalid row is a repeated header, a section heading, a note or a total.

    A lone cell that could be a frame's code, size or colour is none of these, so its row is
    refused. Headings start in the first column, whatever that column holds.
    """
    texts = [clean_text(str(cell)).casefold() for cell in cells if not is_blank(cell)]
    if len(texts) == 1:
        index = next(index for index, cell in enumerate(cells) if not is_blank(cell))
        if index > 0 and any(index in header.indexes.get(column, ()) for column in KEY_COLUMNS):
            return False
        has_digit = any(char.isdigit() for char in texts[0])
        if not has_digit or len(texts[0].split()) >= MIN_NOTE_WORD_COUNT:
            return True
    is_repeated_header = texts == [name.casefold() for name in header.names if name]
    return is_repeated_header or TOTAL_LABEL.fullmatch(texts[0]) is not None
