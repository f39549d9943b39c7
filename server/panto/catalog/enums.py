from enum import StrEnum, auto


class FrameType(StrEnum):
    OPTICAL = auto()
    SUNGLASSES = auto()


class Gender(StrEnum):
    WOMEN = auto()
    MEN = auto()
    UNISEX = auto()
    KIDS = auto()


class Shape(StrEnum):
    ROUND = auto()
    SQUARE = auto()
    RECTANGLE = auto()
    CAT_EYE = auto()
    AVIATOR = auto()
    OVAL = auto()
    GEOMETRIC = auto()
    OTHER = auto()


class Material(StrEnum):
    ACETATE = auto()
    METAL = auto()
    TITANIUM = auto()
    MIXED = auto()
    OTHER = auto()


class RimType(StrEnum):
    FULL = auto()
    HALF = auto()
    RIMLESS = auto()


class ColourFamily(StrEnum):
    BLACK = auto()
    TORTOISE = auto()
    BROWN = auto()
    GOLD = auto()
    SILVER = auto()
    GREY = auto()
    RED = auto()
    PINK = auto()
    PURPLE = auto()
    BLUE = auto()
    GREEN = auto()
    WHITE = auto()
    CLEAR = auto()
    OTHER = auto()
