"""The SQLAlchemy extension and the base class of all models."""

from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum
from typing import Any

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import ARRAY, ColumnElement, DateTime, Enum, MetaData, Text, any_, literal
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute, registry

CONSTRAINT_NAMES = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}


class Model(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMES),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=20,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


db = SQLAlchemy(model_class=Model)


def match_any(column: InstrumentedAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, with one array parameter, so the value count is unlimited."""
    return column == any_(literal(list(values), ARRAY(column.type)))
