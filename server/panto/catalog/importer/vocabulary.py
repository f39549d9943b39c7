"""Matches trade spellings of type, gender, shape, material and rim."""

from collections.abc import Mapping
from enum import StrEnum
from typing import NamedTuple, TypeVar

from panto.catalog.enums import FrameType, Gender, Material, RimType, Shape
from panto.catalog.importer.cells import split_words
from panto.catalog.importer.errors import InvalidValueError

Member = TypeVar("Member", bound=StrEnum)

# Synonyms are in lower case, without accents, spaces or punctuation.
TYPE_SYNONYMS = {
    FrameType.OPTICAL: "optical opticals optic opt ophthalmic eyeglass eyeglasses spectacles rx "
    "prescription vista optique",
    FrameType.SUNGLASSES: "sunglasses sunglass sun suns sunwear sole solaire sonnenbrille",
}
GENERIC_OPTICAL_NAMES = {"frame", "frames", "glasses"}
GENDER_SYNONYMS = {
    Gender.WOMEN: "women womens woman female ladies lady f w damen donna femme mujer",
    Gender.MEN: "men mens man male gents gent m herren uomo homme hombre",
    Gender.UNISEX: "unisex uni u adult adults mixte",
    Gender.KIDS: "kids kid child children childrens junior youth teen teens boy boys girl girls "
    "baby k kinder enfant",
}
SHAPE_SYNONYMS = {
    Shape.ROUND: "round panto pantos phantos p3 circle circular",
    Shape.SQUARE: "square squared wayfarer",
    Shape.RECTANGLE: "rectangle rectangular rect pillow",
    Shape.CAT_EYE: "cateye cat catseye cateyes butterfly",
    Shape.AVIATOR: "aviator aviators pilot navigator teardrop",
    Shape.OVAL: "oval",
    Shape.GEOMETRIC: "geometric geometrical hexagonal hexagon octagonal octagon irregular polygon",
    Shape.OTHER: "other shield wrap mask browline",
}
MATERIAL_SYNONYMS = {
    Material.ACETATE: "acetate acetato acetat bioacetate zyl zylonite",
    Material.METAL: "metal metall metallo steel stainless monel alloy aluminium aluminum",
    Material.TITANIUM: "titanium titan titanio betatitanium titaniumalloy",
    Material.MIXED: "mixed combination combi combo",
    Material.OTHER: "other plastic injected nylon tr90 propionate ultem wood horn carbon",
}
# These words describe the material and add no second one, as in "Plastic (Acetate)".
GENERIC_MATERIAL_WORDS = {Material.ACETATE: "plastic", Material.TITANIUM: "alloy"}
RIM_SYNONYMS = {
    RimType.FULL: "full fullrim fullrimmed rimmed",
    RimType.HALF: "half halfrim semi semirim semirimless halfrimless supra nylor",
    RimType.RIMLESS: "rimless frameless drill drillmount 3piece threepiece",
}


class UnknownTerm(NamedTuple):
    """A shape or material that has no synonym. The frame gets `other`, and the summary names it."""

    text: str


def match_synonyms(text: str, synonyms: Mapping[Member, str]) -> set[Member]:
    """Return the member that the whole text names or, failing that, those its words name."""
    words = split_words(text)
    for terms in ({"".join(words)}, set(words)):
        if members := {member for member, names in synonyms.items() if terms & {*names.split()}}:
            return members
    return set()


def get_only_member(text: str, members: set[Member], enum_class: type[Member]) -> Member:
    if len(members) != 1:
        raise InvalidValueError(f"{text!r} is not one of: {', '.join(enum_class)}")
    return members.pop()


def parse_type(text: str) -> FrameType:
    if text.casefold() in GENERIC_OPTICAL_NAMES:
        return FrameType.OPTICAL
    return get_only_member(text, match_synonyms(text, TYPE_SYNONYMS), FrameType)


def parse_gender(text: str) -> Gender:
    genders = match_synonyms(text, GENDER_SYNONYMS)
    if Gender.KIDS in genders:
        return Gender.KIDS
    if {Gender.WOMEN, Gender.MEN} <= genders:
        return Gender.UNISEX
    return get_only_member(text, genders - {Gender.UNISEX} or genders, Gender)


def parse_rim(text: str) -> RimType:
    rim_types = match_synonyms(text, RIM_SYNONYMS)
    # "Semi" or "half" qualifies the other word, as in "semi rimless" and "half rimmed".
    if RimType.HALF in rim_types:
        return RimType.HALF
    return get_only_member(text, rim_types, RimType)


def parse_shape(text: str) -> Shape | UnknownTerm:
    shapes = match_synonyms(text, SHAPE_SYNONYMS)
    return shapes.pop() if len(shapes) == 1 else UnknownTerm(text)


def parse_material(text: str) -> Material | UnknownTerm:
    materials = match_synonyms(text, MATERIAL_SYNONYMS)
    for material, generic_word in GENERIC_MATERIAL_WORDS.items():
        if material in materials and len(materials) > 1:
            words = [word for word in split_words(text) if word != generic_word]
            materials = match_synonyms(" ".join(words), MATERIAL_SYNONYMS)
    return Material.MIXED if len(materials) > 1 else next(iter(materials), UnknownTerm(text))
