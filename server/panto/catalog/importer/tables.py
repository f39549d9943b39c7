"""Opens a catalog file and selects the tables to import."""

from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import NamedTuple

from panto.catalog.importer.cells import Cell, Sheet
from panto.catalog.importer.csv_reader import read_csv_sheet
from panto.catalog.importer.headers import Column, Header, find_header, has_retail_word
from panto.catalog.importer.limits import MAX_CATALOG_BYTES, MAX_HEADER_ROW_NUMBER, MEGABYTE
from panto.catalog.importer.xlsx_reader import read_xlsx_sheets
from panto.cli import OperatorError

ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# A sheet whose header names this many columns holds frames, even if it lacks a required one.
MIN_CATALOG_COLUMN_COUNT = 3


class Table(NamedTuple):
    sheet_name: str
    header: Header
    # The rows after the header.
    rows: Iterator[list[Cell]]


def read_tables(path: Path, sheet_names: Sequence[str]) -> list[Table]:
    """Return the tables of `sheet_names` or, if none is given, the file's only table."""
    sheets = read_sheets(path)
    if sheet_names:
        sheets = select_sheets(sheets, sheet_names)
    tables = [Table(name, find_header(rows), rows) for name, rows in sheets]
    if not sheet_names:
        tables = [select_only_table(tables)]
    for table in tables:
        check_header(table)
    return tables


def read_sheets(path: Path) -> list[Sheet]:
    with path.open("rb") as file:
        content = file.read(MAX_CATALOG_BYTES + 1)
    if len(content) > MAX_CATALOG_BYTES:
        raise OperatorError(f"The file is larger than {MAX_CATALOG_BYTES // MEGABYTE} MB.")
    if not content.strip():
        raise OperatorError("The file is empty.")
    if content.startswith(OLE_SIGNATURE):
        raise OperatorError(
            "The file is an XLS or password-protected workbook. Save it as plain XLSX or CSV."
        )
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx_sheets(content)
    return [read_csv_sheet(content)]


def select_sheets(sheets: Sequence[Sheet], sheet_names: Sequence[str]) -> list[Sheet]:
    available_names = [sheet.name for sheet in sheets if sheet.name]
    for name in sheet_names:
        if name not in available_names:
            raise OperatorError(f"The file has no sheet {name!r}. Its sheets: {available_names}.")
    return [sheet for sheet in sheets if sheet.name in sheet_names]


def select_only_table(tables: Sequence[Table]) -> Table:
    if not tables:
        raise OperatorError("The workbook has no visible worksheet.")
    catalog_tables = [
        table
        for table in tables
        if len(table.header.indexes) >= MIN_CATALOG_COLUMN_COUNT
        or not table.header.list_missing_columns()
    ]
    if len(catalog_tables) > 1:
        names = ", ".join(repr(table.sheet_name) for table in catalog_tables)
        raise OperatorError(
            f"Several sheets hold frames: {names}. Pass --sheet NAME for each sheet to import."
        )
    return max(catalog_tables or tables, key=lambda table: len(table.header.indexes))


def check_header(table: Table) -> None:
    header = table.header
    subject = f"Sheet {table.sheet_name!r}" if table.sheet_name else "The file"
    if not header.indexes:
        raise OperatorError(
            f"{subject} has no header with the columns code and size "
            f"in its first {MAX_HEADER_ROW_NUMBER} rows."
        )
    if missing_columns := header.list_missing_columns():
        raise OperatorError(
            f"{subject} lacks required columns: {', '.join(missing_columns)}. "
            f"Row {header.row_number} has: {', '.join(map(repr, filter(None, header.names)))}."
        )
    for column, indexes in header.indexes.items():
        if len(indexes) > 1:
            names = " and ".join(repr(header.names[index]) for index in indexes)
            raise OperatorError(
                f"{subject} has more than one {column} column in row {header.row_number}: "
                f"{names}. Remove or rename all but one."
            )
    price_name = header.get_name(Column.PRICE)
    retail_name = next(filter(has_retail_word, header.list_unrecognised_names()), None)
    if Column.PRICE in header.indexes and retail_name and not has_retail_word(price_name):
        raise OperatorError(
            f"{subject} has both {price_name!r} and {retail_name!r} in row {header.row_number}. "
            "Rename the one with the retail price to 'Retail Price'."
        )
