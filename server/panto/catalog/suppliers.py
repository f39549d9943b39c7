"""Supplier rules for the operator commands."""

from difflib import get_close_matches

from sqlalchemy import select

from panto.catalog.models import Supplier
from panto.catalog.writer import write_catalog
from panto.cli import OperatorError
from panto.database import db
from panto.identifiers import derive_supplier_id
from panto.text import has_invalid_character

MAX_NAME_LENGTH = 120


def find_supplier(name: str) -> Supplier | None:
    if not 1 <= len(name.strip()) <= MAX_NAME_LENGTH or has_invalid_character(name):
        raise OperatorError(
            f"Supplier name {name!r} must have 1 to {MAX_NAME_LENGTH} printable characters."
        )
    return db.session.get(Supplier, derive_supplier_id(name))


def get_supplier(name: str) -> Supplier:
    if supplier := find_supplier(name):
        return supplier
    similar_names = get_close_matches(name, db.session.scalars(select(Supplier.name)).all(), n=1)
    hint = (
        f"Did you mean {similar_names[0]!r}?"
        if similar_names
        else "Create it with `flask suppliers create`."
    )
    raise OperatorError(f"Unknown supplier {name!r}. {hint}")


def create_supplier(name: str) -> Supplier:
    with write_catalog() as writer:
        if existing_supplier := find_supplier(name):
            raise OperatorError(f"Supplier {existing_supplier.name!r} already exists.")
        return writer.add_supplier(" ".join(name.split()))


def set_supplier_active(name: str, *, active: bool) -> Supplier:
    with write_catalog() as writer:
        supplier = get_supplier(name)
        writer.set_supplier_active(supplier, active=active)
        return supplier
