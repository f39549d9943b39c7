from decimal import Decimal

import pytest
from babel.numbers import format_currency
from hypothesis import given
from hypothesis import strategies as st

from panto.catalog.importer.errors import InvalidValueError
from panto.catalog.importer.prices import convert_to_minor_units, parse_price
from tests.helpers import build_row


def convert_price(text, currency="EUR"):
    return convert_to_minor_units(parse_price(text), currency, None, None)


def build_price_rows(*prices, currency="EUR"):
    return [
        build_row(code=f"F{index}", price=price, currency=currency)
        for index, price in enumerate(prices)
    ]


@pytest.mark.parametrize(
    ("text", "currency", "expected_minor"),
    [
        ("189", "EUR", 18900),
        ("189,5", "EUR", 18950),
        ("189,- €", "EUR", 18900),
        ("1 010,50 EUR", "EUR", 101050),
        ("CHF 1'010.50", "CHF", 101050),
        ("$1,250", "USD", 125000),
        ("$189.00 USD", "USD", 18900),
        ("₹1,20,000.00", "INR", 12000000),
        ("kr. 1.299,00", "DKK", 129900),
        ("KD 45.5", "KWD", 45500),
        ("12,000", "JPY", 12000),
        ("189.0000", "EUR", 18900),
    ],
)
def test_amount_is_converted_to_minor_units(text, currency, expected_minor):
    assert convert_price(text, currency) == expected_minor


@given(
    minor_units=st.integers(1, 99_999_999),
    locale=st.sampled_from(["en_US", "en_IN", "de_DE", "de_CH", "fr_FR", "nl_NL", "sv_SE"]),
)
def test_amount_in_any_locale_round_trips(minor_units, locale):
    text = format_currency(Decimal(minor_units).scaleb(-2), "EUR", locale=locale)

    assert convert_price(text) == minor_units


@pytest.mark.parametrize(
    "text",
    ["-5", "5-", "(5)", "12O", "120-150", "120/150", "from 99", "1,2,3", "10%", "€5 USD", "1e3"],
)
def test_text_that_is_not_one_amount_is_refused(text):
    with pytest.raises(InvalidValueError, match="is not one amount"):
        parse_price(text)


def test_barcode_in_the_price_column_is_refused():
    with pytest.raises(InvalidValueError, match="is outside"):
        parse_price("8053672000115")


@pytest.mark.parametrize("text", ["POA", "On request", "0", "0,00 €"])
def test_price_on_request_has_no_amount(text):
    assert parse_price(text) is None


@pytest.mark.parametrize("prices", [("1.234", "189"), ("1.234", "189.50")])
def test_ambiguous_amount_is_refused_with_the_fix(get_refusal, prices):
    message = get_refusal(build_price_rows(*prices))

    assert "row 2, column 'price': '1.234' can mean 1.234 or 1234; pass --decimal-sep" in message


def test_other_rows_resolve_an_ambiguous_amount(import_frames):
    frames = import_frames(build_price_rows("1.234", "189,50"))

    assert [frame["priceMinor"] for frame in frames] == [123400, 18950]


def test_option_resolves_an_ambiguous_amount(import_frames):
    [frame] = import_frames(build_price_rows("1.234"), "--decimal-separator", ",")

    assert frame["priceMinor"] == 123400


def test_amount_that_contradicts_the_option_is_refused(get_refusal):
    message = get_refusal(build_price_rows("189.50"), "--decimal-separator", ",")

    assert "does not match --decimal-separator" in message


@pytest.mark.parametrize(
    ("price", "currency", "expected_values"),
    [("189.50", "EUR", (18950, 2)), ("24000", "JPY", (24000, 0)), ("45.5", "KWD", (45500, 3))],
)
def test_price_is_stored_with_its_exponent(import_frames, price, currency, expected_values):
    [frame] = import_frames(build_price_rows(price, currency=currency))

    assert (frame["priceMinor"], frame["currencyExponent"]) == expected_values


def test_frame_price_is_the_lowest_of_its_colours(import_frames):
    rows = [
        build_row(colour=name, price=price) for name, price in [("A", 120), ("B", 90), ("C", "")]
    ]

    [frame] = import_frames(rows)

    assert frame["priceMinor"] == 9000
    assert [variant["priceMinor"] for variant in frame["variants"]] == [12000, 9000, None]


@pytest.mark.parametrize(
    ("price", "currency", "expected_message"),
    [
        ("189", None, "has no currency; add a currency column or pass --currency"),
        ("$189", None, "needs --currency with one of:"),
        ("£189", "EUR", "contradicts the currency"),
    ],
)
def test_unclear_currency_is_refused(get_refusal, price, currency, expected_message):
    assert expected_message in get_refusal(build_price_rows(price, currency=currency))


def test_currency_option_never_relabels_a_stated_currency(import_frames):
    rows = build_price_rows("$189", "€150", "99", currency=None)

    frames = import_frames(rows, "--currency", "cad")

    assert [frame["currency"] for frame in frames] == ["CAD", "EUR", "CAD"]


@pytest.mark.parametrize("name", ["RRP (GBP)", "GBP RRP", "RRP £ inc VAT", "price_gbp"])
def test_currency_comes_from_the_price_header(import_frames, name):
    [frame] = import_frames(f"code,size,{name}\nA1,52-18-140,189\n")

    assert frame["currency"] == "GBP"


def test_unknown_currency_option_is_refused(get_refusal):
    assert "not an ISO 4217" in get_refusal([build_row()], "--currency", "EURO")


def test_colours_of_one_frame_must_share_a_currency(get_refusal):
    message = get_refusal([build_row(), build_row(colour="Red", currency="GBP")])

    assert "row 3, column 'currency': 'GBP' conflicts with 'EUR' in row 2" in message
