"""Finds the header row and maps its names to columns."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cached_property
from itertools import islice

from panto.catalog.importer.cells import Cell, clean_text, split_words
from panto.catalog.importer.currencies import match_currencies
from panto.catalog.importer.limits import MAX_HEADER_ROW_NUMBER, MAX_TEXT_LENGTH


class Column(StrEnum):
    CODE = auto()
    MODEL = auto()
    TYPE = auto()
    GENDER = auto()
    SHAPE = auto()
    MATERIAL = auto()
    RIM = auto()
    SIZE = auto()
    LENS = auto()
    BRIDGE = auto()
    TEMPLE = auto()
    COLOUR = auto()
    COLOUR_CODE = auto()
    COLOUR_HEX = auto()
    PRICE = auto()
    CURRENCY = auto()
    IMAGE = auto()
    GALLERY = auto()
    TEXTURE = auto()
    MODEL_FILE = auto()


MEASUREMENT_COLUMNS = (Column.LENS, Column.BRIDGE, Column.TEMPLE)

# Some suppliers give these to a frame, and others to each of its colours.
ITEM_CODE_GROUPS = (
    "ref reference",
    "productcode itemcode itemnumber itemno article articlenumber articleno artno "
    "artikelnummer codice codigo",
    "sku mpn",
)
RETAIL_WORDS = {"retail", "rrp", "srp", "msrp", "uvp", "pvp", "vk", "consumer", "public"}

# Header names as `normalize_header` returns them. A column takes the first of its groups that
# the file has, and columns choose in this order, so "Model" is the code only if nothing else is.
SYNONYM_GROUPS = {
    Column.CODE: (
        "code stylecode stylenumber styleno modelcode modelnumber modelno framecode",
        "style",
        *ITEM_CODE_GROUPS,
        "model modell modele modello modelo",
    ),
    Column.MODEL: (
        "modelname stylename framename",
        "model modell modele modello modelo",
        "name productname title",
    ),
    Column.TYPE: ("type producttype typ tipo", "category productcategory", "frametype"),
    Column.GENDER: ("gender sex gendertarget targetgender geschlecht",),
    Column.SHAPE: ("shape frameshape form forme forma", "lensshape eyeshape"),
    Column.MATERIAL: ("material framematerial materiale matiere", "frontmaterial"),
    Column.RIM: ("rim rimtype rimstyle", "construction mounting frametype"),
    Column.SIZE: ("size framesize measurements grosse taille", "dimensions"),
    Column.LENS: ("eye eyesize lenswidth lenssize calibre caliber calibro", "lens", "a asize"),
    Column.BRIDGE: ("bridge bridgewidth bridgesize steg pont ponte puente", "dbl"),
    Column.TEMPLE: ("temple templelength templesize arm armlength sidelength bugel asta branche",),
    Column.COLOUR: (
        "colourname colourdescription",
        "colour framecolour farbe couleur coloris colore",
        "frontcolour colourway",
    ),
    Column.COLOUR_CODE: ("colourcode colournumber colourno", "colour"),
    Column.COLOUR_HEX: ("colourhex hex hexcode hexcolour swatch",),
    Column.PRICE: (
        "retail retailprice rrp srp msrp uvp pvp suggestedretail suggestedretailprice "
        "recommendedretailprice",
        "price preis prix prezzo precio",
    ),
    Column.CURRENCY: ("currency currencycode ccy wahrung devise valuta moneda",),
    Column.IMAGE: ("image imagefile imagepath picture photo",),
    Column.GALLERY: ("gallery galleryimages additionalimages",),
    Column.TEXTURE: ("texture texturefile",),
    Column.MODEL_FILE: ("modelfile 3dmodel glb glbfile",),
}
HEADER_QUALIFIERS = re.compile(r"(in)?(mm)?(incl?(vat|tax))?$")
# A symbol, the last three letters of a word, or the text in parentheses.
CURRENCY_CANDIDATE = re.compile(r"(?<=\()[^)]+|[A-Z]{0,2}\$|[^\w\s]|[A-Za-z]{3}(?![A-Za-z])")


@dataclass
class Header:
    row_number: int
    names: list[str]
    # More than one index means that the file has the column twice.
    indexes: dict[Column, list[int]]
    # What the price column's name says, as in "Price (EUR)".
    price_currencies: frozenset[str]

    def get_name(self, column: Column) -> str:
        """Return the column's name as the file spells it."""
        return self.names[self.indexes[column][0]] if column in self.indexes else column.value

    def list_missing_columns(self) -> list[Column]:
        missing_columns = [] if Column.CODE in self.indexes else [Column.CODE]
        if Column.SIZE not in self.indexes:
            measurements = [column for column in MEASUREMENT_COLUMNS if column not in self.indexes]
            missing_columns += [Column.SIZE] if len(measurements) == 3 else measurements
        return missing_columns

    def list_unrecognised_names(self) -> list[str]:
        return [self.names[index] for index in self.unrecognised_indexes]

    @cached_property
    def unrecognised_indexes(self) -> list[int]:
        used_indexes = {index for indexes in self.indexes.values() for index in indexes}
        return [
            index for index, name in enumerate(self.names) if name and index not in used_indexes
        ]

    @cached_property
    def has_item_code(self) -> bool:
        return is_synonym(normalize_header(self.get_name(Column.CODE)), ITEM_CODE_GROUPS)


def is_synonym(key: str, groups: Iterable[str]) -> bool:
    return any(key in group.split() for group in groups)


def has_retail_word(name: str) -> bool:
    return not RETAIL_WORDS.isdisjoint(split_words(name))


def normalize_header(name: str) -> str:
    # The Italian "colore" and the French "coloris" are not American spellings.
    key = re.sub(r"color(?!e$|is$)", "colour", "".join(split_words(name)))
    return HEADER_QUALIFIERS.sub("", key)


def split_price_header(name: str) -> tuple[str, frozenset[str]]:
    """Return the normalised name and, for a price header, the currencies that it states."""
    for match in CURRENCY_CANDIDATE.finditer(name):
        if currencies := match_currencies(match[0]):
            key = normalize_header(name[: match.start()] + name[match.end() :])
            if is_synonym(key, SYNONYM_GROUPS[Column.PRICE]):
                return key, currencies
    return normalize_header(name), frozenset()


def match_header(row_number: int, cells: Sequence[Cell]) -> Header:
    names = [clean_text(str(cell))[:MAX_TEXT_LENGTH] for cell in cells]
    split_names = {index: split_price_header(name) for index, name in enumerate(names) if name}
    unused_keys = {index: key for index, (key, _) in split_names.items()}
    header = Header(row_number, names, indexes={}, price_currencies=frozenset())
    for column, groups in SYNONYM_GROUPS.items():
        for synonyms in map(str.split, groups):
            if indexes := [index for index, key in unused_keys.items() if key in synonyms]:
                header.indexes[column] = indexes
                del unused_keys[indexes[0]]
                break
    if Column.PRICE in header.indexes:
        _, header.price_currencies = split_names[header.indexes[Column.PRICE][0]]
    return header


def find_header(rows: Iterable[Sequence[Cell]]) -> Header:
    """Consume `rows` up to the first that names the required columns, and return it.

    If there is none, return the row that names the most columns, for the error message.
    """
    best_header = match_header(0, [])
    for row_number, cells in enumerate(islice(rows, MAX_HEADER_ROW_NUMBER), start=1):
        header = match_header(row_number, cells)
        if not header.list_missing_columns():
            return header
        if len(header.indexes) > len(best_header.indexes):
            best_header = header
    return best_header
