"""Derives a colour family and a swatch from a supplier's colour name."""

import re
from functools import lru_cache
from typing import NamedTuple

from panto.catalog.enums import ColourFamily
from panto.catalog.importer.cells import fold_text
from panto.catalog.importer.errors import InvalidValueError


class Colour(NamedTuple):
    family: ColourFamily
    swatch_hex: str


UNKNOWN_COLOUR = Colour(ColourFamily.OTHER, "#9A958F")
COLOUR_WORDS = {
    Colour(ColourFamily.BLACK, "#1A1A1A"): "black blk blck noir nero negro schwarz onyx jet ebony",
    Colour(ColourFamily.TORTOISE, "#6B3E1E"): "havana havanna havane avana hvn hav tortoise "
    "tortoiseshell tort demi ecaille tartaruga carey",
    Colour(ColourFamily.BROWN, "#5C3A24"): "brown brn brwn braun marron marrone chocolate coffee "
    "espresso mocha walnut chestnut tobacco",
    Colour(ColourFamily.BROWN, "#B0722E"): "amber honey caramel cognac toffee whisky bronze copper",
    Colour(ColourFamily.BROWN, "#C4A98A"): "beige tan sand taupe camel horn",
    Colour(ColourFamily.GOLD, "#C9A44C"): "gold golden gld oro dore brass arista champagne",
    Colour(ColourFamily.GOLD, "#C9927D"): "rosegold pinkgold",
    Colour(ColourFamily.SILVER, "#BFC3C7"): "silver slv silber argent argento plata chrome steel "
    "palladium platinum",
    Colour(ColourFamily.GREY, "#85888C"): "grey gray gry grau gris grigio smoke ash pewter",
    Colour(ColourFamily.GREY, "#4D5257"): "gunmetal gun graphite charcoal anthracite slate "
    "ruthenium",
    Colour(ColourFamily.RED, "#B3262D"): "red rot rouge rosso rojo cherry ruby scarlet crimson",
    Colour(
        ColourFamily.RED, "#6E1F2E"
    ): "burgundy bordeaux wine merlot claret maroon oxblood garnet",
    Colour(ColourFamily.PINK, "#E2A0AE"): "pink pnk rose rosa blush nude peach coral fuchsia",
    Colour(ColourFamily.PURPLE, "#63407F"): "purple violet viola plum aubergine lilac lavender "
    "mauve",
    Colour(ColourFamily.BLUE, "#2F5FA8"): "blue blu bleu blau azul cobalt azure denim sapphire",
    Colour(ColourFamily.BLUE, "#1D2B4F"): "navy indigo",
    Colour(ColourFamily.BLUE, "#1F7682"): "teal petrol turquoise aqua",
    Colour(ColourFamily.GREEN, "#2F6B47"): "green grn grun vert verde emerald forest jade mint",
    Colour(ColourFamily.GREEN, "#6B6F3C"): "olive khaki sage moss",
    Colour(ColourFamily.WHITE, "#F4F1EA"): "white wht weiss blanc bianco blanco ivory cream pearl",
    Colour(ColourFamily.CLEAR, "#E3E8EA"): "clear crystal cristal transparent translucent",
    Colour(ColourFamily.OTHER, "#DD7A2B"): "orange tangerine",
    Colour(ColourFamily.OTHER, "#E3C13B"): "yellow",
}
COLOURS_BY_WORD = {word: colour for colour, words in COLOUR_WORDS.items() for word in words.split()}

# These words name a finish or a shade when another colour word follows: "Crystal Pink".
MODIFIER_WORDS = {"clear", "crystal", "cristal", "transparent", "translucent", "pearl", "steel"}
MODIFIER_WORDS |= {"smoke", "slate", "golden", "honey", "amber", "champagne"}
FINISH = "matte|matt|mat|mtt|mt|shiny|shn|sh|satin|dark|dk|light|lt"
COLOUR_WORD = "|".join(sorted(COLOURS_BY_WORD, key=len, reverse=True))
# Suppliers drop spaces, as in MTTBLACK and BLACKGOLD. "red" in "mirrored" must not match.
COLOUR_PATTERN = re.compile(
    rf"(?<![a-z])(?:{FINISH})?({COLOUR_WORD})(?:{COLOUR_WORD}|{FINISH})*(?![a-z])"
)
HEX_PATTERN = re.compile(r"#?([0-9A-F]{6})|#([0-9A-F]{3})")


@lru_cache(maxsize=4096)
def classify_colour(colour_name: str) -> Colour:
    """Return the first colour that the name mentions, which by convention is the front's."""
    name = re.sub(r"\b(rose|pink)[ -]gold\b", r"\1gold", fold_text(colour_name))
    for part in re.split(r"[/,&+]|\b(?:on|with|and)\b", name):
        if words := COLOUR_PATTERN.findall(part):
            main_words = [word for word in words if word not in MODIFIER_WORDS]
            return COLOURS_BY_WORD[(main_words or words)[0]]
    return UNKNOWN_COLOUR


def parse_colour_hex(text: str) -> str:
    match = HEX_PATTERN.fullmatch(text.upper())
    if match is None:
        raise InvalidValueError(f"{text!r} is not a colour such as #6B3E1E")
    return "#" + (match[1] or "".join(digit * 2 for digit in match[2]))
