"""Reads XLSX workbooks row by row, so that memory does not grow with the sheet."""

import io
import re
import warnings
from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from decimal import Decimal
from typing import Any
from zipfile import ZipFile

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import column_index_from_string
from openpyxl.utils.escape import unescape

from panto.catalog.importer.cells import Cell, NumberCell, Sheet, UnusableCell
from panto.catalog.importer.limits import (
    MAX_UNCOMPRESSED_XLSX_BYTES,
    MAX_XLSX_COLUMN_COUNT,
    MEGABYTE,
)
from panto.cli import OperatorError

# The XLSX format's own limit. openpyxl yields an empty row for each number that a sheet skips.
MAX_ROW_NUMBER = 1_048_576
MERGED_RANGE = re.compile(rb'mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"')
UNCALCULATED_FORMULA = UnusableCell(
    "the formula has no saved result; open the workbook in a spreadsheet program and save it"
)


@contextmanager
def report_workbook_errors() -> Iterator[None]:
    try:
        yield
    except OperatorError:
        raise
    # openpyxl has no exception type of its own for a damaged archive or malformed XML.
    except Exception as error:
        raise OperatorError(f"The file is not a readable XLSX workbook: {error}") from error


def read_xlsx_sheets(content: bytes) -> list[Sheet]:
    """Return the visible worksheets."""
    # These report workbook features that openpyxl would drop on saving, such as validation.
    warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")
    with report_workbook_errors():
        check_uncompressed_size(content)
        reader = open_workbook(content, formula_results=False)
        return [
            Sheet(sheet.name, read_rows(content, reader, sheet.name, relationship.target))
            for sheet, relationship in reader.parser.find_sheets()
            if sheet.state == "visible" and relationship.Type.endswith("/worksheet")
        ]


def check_uncompressed_size(content: bytes) -> None:
    # zipfile never inflates a member past its declared size.
    members = ZipFile(io.BytesIO(content)).infolist()
    if sum(member.file_size for member in members) > MAX_UNCOMPRESSED_XLSX_BYTES:
        raise OperatorError(
            f"The workbook is larger than {MAX_UNCOMPRESSED_XLSX_BYTES // MEGABYTE} MB "
            "when uncompressed."
        )


def open_workbook(content: bytes, *, formula_results: bool) -> Any:
    reader = ExcelReader(
        io.BytesIO(content), read_only=True, data_only=formula_results, keep_links=False
    )
    reader.read()
    return reader


def iterate_rows(reader: Any, sheet_name: str) -> Iterator[tuple[int, Sequence[Any]]]:
    worksheet = reader.wb[sheet_name]
    # Some programs write wrong dimensions, which would cut the sheet short.
    worksheet.reset_dimensions()
    for row_number, row in enumerate(worksheet.iter_rows(), start=1):
        if row_number > MAX_ROW_NUMBER:
            raise OperatorError(f"Sheet {sheet_name!r} has more than {MAX_ROW_NUMBER:,} rows.")
        yield row_number, row[:MAX_XLSX_COLUMN_COUNT]


def iterate_result_rows(content: bytes, sheet_name: str) -> Iterator[tuple[int, Sequence[Any]]]:
    """Yield rows with formula results. The workbook is opened again only on first use."""
    yield from iterate_rows(open_workbook(content, formula_results=True), sheet_name)


def read_rows(
    content: bytes, reader: Any, sheet_name: str, sheet_path: str
) -> Iterator[list[Cell]]:
    with report_workbook_errors():
        merged_ranges = find_merged_ranges(reader.archive.read(sheet_path))
        result_rows = iterate_result_rows(content, sheet_name)
        # By column index: the value of the open merged range, and its last row number.
        merged_values: dict[int, tuple[Cell, int]] = {}
        for row_number, row in iterate_rows(reader, sheet_name):
            if any(cell.data_type == "f" for cell in row):
                result_row = next(cells for number, cells in result_rows if number == row_number)
                cells = list(map(convert_result_cell, row, result_row))
            else:
                cells = list(map(convert_cell, row))
            for index, last_row_number in merged_ranges.get(row_number, ()):
                if index < len(cells):
                    merged_values[index] = (cells[index], last_row_number)
            for index, (value, last_row_number) in merged_values.items():
                if row_number <= last_row_number and cells:
                    cells += [""] * (index + 1 - len(cells))
                    cells[index] = value
            yield cells


def find_merged_ranges(sheet_xml: bytes) -> dict[int, list[tuple[int, int]]]:
    """Map each first row number to the column indexes and last row numbers of its ranges.

    openpyxl does not report merged cells in read-only mode.
    """
    merged_ranges = defaultdict(list)
    for column_letters, first_row, last_row in MERGED_RANGE.findall(sheet_xml):
        index = column_index_from_string(column_letters.decode()) - 1
        merged_ranges[int(first_row)].append((index, int(last_row)))
    return merged_ranges


def convert_result_cell(formula_cell: Any, result_cell: Any) -> Cell:
    # A formula whose saved result is an empty string has the data type "str".
    is_missing = result_cell.value is None and result_cell.data_type != "str"
    if formula_cell.data_type == "f" and is_missing:
        return UNCALCULATED_FORMULA
    return convert_cell(result_cell)


def convert_cell(cell: Any) -> Cell:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, str | bool):
        # openpyxl leaves escapes such as _x000D_, a carriage return, in the text.
        return unescape(str(value))
    if isinstance(value, int | float):
        # Spreadsheets keep 15 significant digits. Further digits are binary rounding noise.
        return NumberCell(Decimal(f"{value:.15g}"), cell.number_format)
    return UnusableCell(f"the cell holds the date or time {value}; format it as text and retype it")
