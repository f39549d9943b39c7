"""Parses one cell according to its column."""

import re
from collections.abc import Callable
from pathlib import Path

from panto.catalog.importer import vocabulary
from panto.catalog.importer.asset_paths import AssetKind, resolve_asset, resolve_gallery
from panto.catalog.importer.cells import Cell, is_blank, read_text
from panto.catalog.importer.colours import parse_colour_hex
from panto.catalog.importer.currencies import match_currencies
from panto.catalog.importer.errors import InvalidValueError
from panto.catalog.importer.headers import Column
from panto.catalog.importer.prices import parse_price
from panto.catalog.importer.sizes import parse_measurement

MAX_PATH_CELL_LENGTH = 4000
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
ASSET_KINDS = {
    Column.IMAGE: AssetKind.IMAGE,
    Column.TEXTURE: AssetKind.TEXTURE,
    Column.MODEL_FILE: AssetKind.MODEL,
}


def parse_code(text: str) -> str:
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise InvalidValueError(
            f"{text!r} is a code that a spreadsheet rounded; format the column as text"
        )
    return text


def parse_currency(text: str) -> frozenset[str]:
    currencies = match_currencies(text)
    if not currencies:
        raise InvalidValueError(f"{text!r} is not an ISO 4217 currency code, such as EUR")
    return currencies


TEXT_PARSERS: dict[Column, Callable[[str], object]] = {
    Column.CODE: parse_code,
    Column.MODEL: str,
    Column.TYPE: vocabulary.parse_type,
    Column.GENDER: vocabulary.parse_gender,
    Column.SHAPE: vocabulary.parse_shape,
    Column.MATERIAL: vocabulary.parse_material,
    Column.RIM: vocabulary.parse_rim,
    Column.SIZE: str,
    Column.LENS: parse_measurement,
    Column.BRIDGE: parse_measurement,
    Column.TEMPLE: parse_measurement,
    Column.COLOUR: str,
    Column.COLOUR_CODE: str,
    Column.COLOUR_HEX: parse_colour_hex,
    Column.CURRENCY: parse_currency,
}


def parse_cell(base_directory: Path, column: Column, cell: Cell) -> object:
    """Return the cell's value, or None if it gives none."""
    if is_blank(cell) or not read_text(cell, MAX_PATH_CELL_LENGTH):
        return None
    if column in TEXT_PARSERS:
        return TEXT_PARSERS[column](read_text(cell))
    if column is Column.PRICE:
        return parse_price(cell)
    # A path keeps its exact spaces and Unicode form, which the file system compares.
    path_text = str(cell).strip()
    if column is Column.GALLERY:
        return resolve_gallery(base_directory, path_text)
    return resolve_asset(base_directory, ASSET_KINDS[column], path_text)
