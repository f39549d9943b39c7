"""Error reporting shared by the operator commands."""

from typing import Any

import click
from flask.cli import AppGroup
from psycopg.errors import UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError


class OperatorError(click.ClickException):
    """A refused operation. `flask` prints the message and exits with status 1."""


class CommandGroup(AppGroup):
    """Reports an unreachable or unmigrated database without a traceback."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except OperationalError as error:
            raise OperatorError(f"PostgreSQL at DATABASE_URL failed: {error.orig}") from error
        except ProgrammingError as error:
            if isinstance(error.orig, UndefinedTable):
                raise OperatorError(
                    "The database is not migrated. Run `flask db upgrade`."
                ) from error
            raise
