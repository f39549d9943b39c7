import pytest

from panto.catalog.importer.colours import classify_colour, parse_colour_hex
from panto.catalog.importer.errors import InvalidValueError
from panto.catalog.importer.headers import Column
from panto.catalog.importer.sizes import combine_size, parse_measurement
from panto.catalog.importer.vocabulary import (
    parse_gender,
    parse_material,
    parse_rim,
    parse_shape,
    parse_type,
)


@pytest.mark.parametrize(
    ("parse_term", "text", "expected_value"),
    [
        (parse_type, "Optical Frames", "optical"),
        (parse_type, "Frames", "optical"),
        (parse_type, "Sun frames", "sunglasses"),
        (parse_gender, "woman", "women"),
        (parse_gender, "Men's", "men"),
        (parse_gender, "Adult male", "men"),
        (parse_gender, "unisex adult", "unisex"),
        (parse_gender, "M/F", "unisex"),
        (parse_gender, "Unisex junior", "kids"),
        (parse_shape, "CAT EYE", "cat_eye"),
        (parse_shape, "PILOT", "aviator"),
        (parse_shape, "PANTOS", "round"),
        (parse_shape, "Wayfarer", "square"),
        (parse_shape, "Hexagonal", "geometric"),
        (parse_shape, "Modified Rectangle", "rectangle"),
        (parse_material, "ZYL", "acetate"),
        (parse_material, "STAINLESS STEEL", "metal"),
        (parse_material, "Titanium alloy", "titanium"),
        (parse_material, "Beta Titanium Alloy", "titanium"),
        (parse_material, "Plastic (Acetate)", "acetate"),
        (parse_material, "Plastic/Metal", "mixed"),
        (parse_material, "Acetate & Metal", "mixed"),
        (parse_material, "TR-90", "other"),
        (parse_rim, "Semi-Rimless", "half"),
        (parse_rim, "Semi rimless frame", "half"),
        (parse_rim, "Half-rimmed", "half"),
        (parse_rim, "Rimless", "rimless"),
    ],
)
def test_trade_spelling_is_matched(parse_term, text, expected_value):
    assert parse_term(text) == expected_value


@pytest.mark.parametrize(
    "text",
    [
        "52-18-140",
        "52□18 140",
        "52 / 18 / 140",
        "52x18x140",
        "52[]18-140",
        "52–18–140 mm",
        "52?18 140",
        "52_18_140",
    ],
)
def test_size_is_read_from_one_column(text):
    assert combine_size(text, {}) == (52, 18, 140)


@pytest.mark.parametrize(
    ("text", "measurements"),
    [
        ("52", {Column.BRIDGE: 18, Column.TEMPLE: 140}),
        ("52-18", {Column.TEMPLE: 140}),
        ("M", {Column.LENS: 52, Column.BRIDGE: 18, Column.TEMPLE: 140}),
        ("52-18-140", {Column.LENS: None}),
    ],
)
def test_measurement_columns_complete_the_size_column(text, measurements):
    assert combine_size(text, measurements) == (52, 18, 140)


@pytest.mark.parametrize(
    ("text", "expected_size"), [("76-9-130", (76, 9, 130)), ("141-0-145", (141, 0, 145))]
)
def test_unusual_real_size_is_accepted(text, expected_size):
    assert combine_size(text, {}) == expected_size


@pytest.mark.parametrize(
    ("text", "measurements", "expected_message"),
    [
        ("52-18", {}, "is not lens, bridge and temple"),
        ("52-1?-140", {}, "is not lens, bridge and temple"),
        ("5218140", {}, "is not lens, bridge and temple"),
        ("52.5-18-140", {}, "is not lens, bridge and temple"),
        ("50-52-18-140", {}, "is not lens, bridge and temple"),
        ("140-18-52", {}, "temple 52 mm is outside"),
        ("520-18-140", {}, "lens 520 mm is outside"),
        ("52-18-140", {Column.LENS: 54}, "54 differs from the size"),
        (None, {Column.LENS: 52, Column.BRIDGE: None, Column.TEMPLE: 140}, "the value is missing"),
    ],
)
def test_size_is_never_guessed(text, measurements, expected_message):
    with pytest.raises(InvalidValueError, match=expected_message):
        combine_size(text, measurements)


@pytest.mark.parametrize("text", ["52", "52.0", "52,0", "52 mm", "052"])
def test_whole_measurement_is_read(text):
    assert parse_measurement(text) == 52


@pytest.mark.parametrize("text", ["52.5", "5.2 cm", "-52", "50/52"])
def test_other_measurement_is_refused(text):
    with pytest.raises(InvalidValueError, match="not a whole number of millimetres"):
        parse_measurement(text)


@pytest.mark.parametrize(
    ("name", "expected_family"),
    [
        ("Havana", "tortoise"),
        ("003 MTTBLACK", "black"),
        ("DKHAVANA", "tortoise"),
        ("Écaille", "tortoise"),
        ("Black/Gold", "black"),
        ("BLACKGOLD", "black"),
        ("Rose Gold", "gold"),
        ("Crystal Pink", "pink"),
        ("Crystal / Gold", "clear"),
        ("Honey Tortoise", "tortoise"),
        ("Mirrored Gunmetal", "grey"),
        ("Navy", "blue"),
        ("C12", "other"),
    ],
)
def test_colour_family_comes_from_the_name(name, expected_family):
    assert classify_colour(name).family == expected_family


@pytest.mark.parametrize("text", ["#aabbcc", "AABBCC", "#abc"])
def test_colour_hex_is_normalised(text):
    assert parse_colour_hex(text) == "#AABBCC"
