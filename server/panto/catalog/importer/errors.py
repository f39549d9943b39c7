from collections.abc import Sequence
from typing import NamedTuple

from panto.cli import OperatorError


class InvalidValueError(ValueError):
    """A cell, or the file that it names, cannot be imported. The message gives the cause."""


class RowProblem(NamedTuple):
    sheet_name: str
    row_number: int
    column_name: str
    cause: str

    def __str__(self) -> str:
        location = describe_row(self.sheet_name, self.row_number)
        return f"{location}, column {self.column_name}: {self.cause}"


def describe_row(sheet_name: str, row_number: int) -> str:
    return f"sheet {sheet_name!r}, row {row_number}" if sheet_name else f"row {row_number}"


def raise_for_problems(problems: Sequence[RowProblem]) -> None:
    if problems:
        lines = "\n".join(f"  {problem}" for problem in sorted(problems))
        raise OperatorError(f"Nothing was imported. Invalid values ({len(problems)}):\n{lines}")
