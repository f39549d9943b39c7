"""Reads one price cell. Anything other than one non-negative amount is refused."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from panto.catalog.importer.cells import Cell, NumberCell, read_text, split_words
from panto.catalog.importer.currencies import get_currency_exponent, match_currencies
from panto.catalog.importer.errors import InvalidValueError

MAX_AMOUNT = Decimal(999_999_999)
DECIMAL_SEPARATORS = (".", ",")
ON_REQUEST_NAMES = {"poa", "por", "tba", "tbc", "tbd", "onrequest", "priceonrequest"}

# A trailing ",-" means whole units, as in "189,-".
PRICE_PATTERN = re.compile(
    r"(?P<prefix>\D*?) ?(?P<number>[0-9](?:[0-9.,'’ ]*[0-9])?)(?:[.,][-–—]{1,2})? ?(?P<suffix>\D*)"
)
NUMBER_PATTERNS = {
    separator: re.compile(
        r"(?P<units>\d+"
        rf"|[1-9]\d{{0,2}}(?P<group>[{group_separator}'’ ])\d{{3}}(?:(?P=group)\d{{3}})*"
        rf"|[1-9]\d?(?:[{group_separator}]\d\d)+[{group_separator}]\d{{3}})"
        rf"(?:[{separator}](?P<decimals>\d+))?"
    )
    for separator, group_separator in (".,", ",.")
}
# A bare "$" in a number format stands for the currency of whoever opens the workbook.
# "_€" displays only a space of the symbol's width.
FORMAT_CURRENCY = re.compile(r'\[\$([^-\]]+)|"\s*([^"$\s]+)\s*"|(?<!_)([€£¥₹])')


@dataclass(frozen=True)
class Price:
    """A price whose currency and decimal separator may still depend on the rest of the file."""

    text: str
    # The amount under each decimal separator that makes the text a valid number.
    amounts: Mapping[str, Decimal]
    # The currencies that its symbol or code can mean. Empty if it has neither.
    currencies: frozenset[str]
    # A spreadsheet shows a calculated 123.456 as 123.46.
    is_displayed_rounded: bool = False

    def get_proven_separator(self) -> str | None:
        """Return the decimal separator, if only one makes the text a valid number."""
        return next(iter(self.amounts)) if len(self.amounts) == 1 else None


def parse_price(cell: Cell) -> Price | None:
    """Return None for a price on request, which suppliers also write as zero."""
    text = read_text(cell)
    if "".join(split_words(text)) in ON_REQUEST_NAMES:
        return None
    price = parse_number_cell(cell) if isinstance(cell, NumberCell) else parse_price_text(text)
    amount = min(price.amounts.values())
    if not 0 <= amount <= MAX_AMOUNT:
        raise InvalidValueError(f"{text!r} is outside 0–{MAX_AMOUNT:,}")
    return price if amount else None


def parse_number_cell(cell: NumberCell) -> Price:
    match = FORMAT_CURRENCY.search(cell.number_format)
    return Price(
        text=str(cell),
        amounts=dict.fromkeys(DECIMAL_SEPARATORS, cell.value),
        currencies=match_currencies("".join(match.groups(""))) if match else frozenset(),
        is_displayed_rounded="0" in cell.number_format,
    )


def parse_price_text(text: str) -> Price:
    if match := PRICE_PATTERN.fullmatch(text):
        amounts = parse_amounts(match["number"])
        markers = [match_currencies(marker) for marker in match.group("prefix", "suffix") if marker]
        currencies = frozenset.intersection(*markers) if markers else frozenset()
        if amounts and (currencies or not markers):
            return Price(text, amounts, currencies)
    raise InvalidValueError(f"{text!r} is not one amount, such as 189.00 or 1.010,50 €")


def parse_amounts(number_text: str) -> dict[str, Decimal]:
    amounts = {}
    for separator, pattern in NUMBER_PATTERNS.items():
        if match := pattern.fullmatch(number_text):
            units = re.sub(r"\D", "", match["units"])
            amounts[separator] = Decimal(f"{units}.{match['decimals'] or 0}")
    return amounts


def select_amount(
    price: Price, exponent: int, file_separator: str | None, option_separator: str | None
) -> Decimal:
    """Return the amount, given the separator that the file's other prices or the option show."""
    if option_separator:
        if option_separator not in price.amounts:
            raise InvalidValueError(
                f"{price.text!r} does not match --decimal-separator {option_separator!r}"
            )
        return price.amounts[option_separator]

    decimal_amount, grouped_amount = min(price.amounts.values()), max(price.amounts.values())
    if decimal_amount == grouped_amount:
        return decimal_amount
    # One separator is followed by three digits, as in 1.234.
    if file_separator:
        amount = price.amounts[file_separator]
        if amount == grouped_amount or exponent == 3:
            return amount
    elif exponent == 0 or (price.currencies and exponent < 3):
        # An amount formatted as money has no more decimals than its currency.
        return grouped_amount
    raise InvalidValueError(
        f"{price.text!r} can mean {decimal_amount.normalize():f} or "
        f"{grouped_amount.normalize():f}; pass --decimal-separator . or --decimal-separator ,"
    )


def convert_to_minor_units(
    price: Price, currency: str, file_separator: str | None, option_separator: str | None
) -> int:
    exponent = get_currency_exponent(currency)
    minor_units = select_amount(price, exponent, file_separator, option_separator).scaleb(exponent)
    rounded_units = minor_units.to_integral_value(ROUND_HALF_UP)
    if rounded_units != minor_units and not price.is_displayed_rounded:
        raise InvalidValueError(
            f"{price.text!r} has more than the {exponent} decimals of {currency}"
        )
    return int(rounded_units)
