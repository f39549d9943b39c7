"""Resolves each row's currency and price, which can depend on the file's other rows."""

from collections.abc import Collection, Sequence
from typing import TypeVar

from panto.catalog.importer.errors import InvalidValueError, RowProblem
from panto.catalog.importer.headers import Column
from panto.catalog.importer.options import ImportOptions
from panto.catalog.importer.prices import Price, convert_to_minor_units
from panto.catalog.importer.rows import Row
from panto.catalog.importer.summary import ImportSummary

Item = TypeVar("Item")


def get_only_item(items: Collection[Item]) -> Item | None:
    return next(iter(items)) if len(items) == 1 else None


def resolve_prices(
    rows: Sequence[Row],
    options: ImportOptions,
    stored_currencies: Collection[str],
    summary: ImportSummary,
    problems: list[RowProblem],
) -> str | None:
    """Replace each row's price with minor units and its currency with a code.

    Return the currency of rows that state none: --currency, or the file's only currency, or,
    if the file states none, the only currency in the supplier's stored catalog.
    """
    prices: list[Price] = [price for row in rows if (price := row.values.get(Column.PRICE))]
    file_separator = get_only_item({price.get_proven_separator() for price in prices} - {None})
    file_currencies = {get_only_item(find_stated_currencies(row)) for row in rows} - {None}
    default_currency = options.currency or get_only_item(file_currencies or stored_currencies)

    for row in rows:
        price = row.values.get(Column.PRICE)
        stated_currency = get_only_item(find_stated_currencies(row))
        if price is None:
            row.values[Column.CURRENCY] = stated_currency
            continue
        try:
            currency = check_currency(row, price, stated_currency or default_currency)
            price_minor = convert_to_minor_units(
                price, currency, file_separator, options.decimal_separator
            )
        except InvalidValueError as error:
            problems.append(row.create_problem(Column.PRICE, str(error)))
            row.values |= {Column.PRICE: None, Column.CURRENCY: None}
            continue
        if stated_currency is None:
            summary.defaults[f"currency = {currency}"] += 1
        row.values |= {Column.PRICE: price_minor, Column.CURRENCY: currency}
    return default_currency


def list_currency_markers(row: Row) -> list[frozenset[str]]:
    """Return the currencies that the currency cell, the price and its header can each mean."""
    price: Price | None = row.values.get(Column.PRICE)
    markers = (
        row.values.get(Column.CURRENCY),
        price.currencies if price else None,
        row.table.header.price_currencies,
    )
    return [currencies for currencies in markers if currencies]


def find_stated_currencies(row: Row) -> frozenset[str]:
    markers = list_currency_markers(row)
    return frozenset.intersection(*markers) if markers else frozenset()


def check_currency(row: Row, price: Price, currency: str | None) -> str:
    if list_currency_markers(row):
        stated_currencies = find_stated_currencies(row)
        if not stated_currencies:
            raise InvalidValueError(
                f"{price.text!r} contradicts the currency in its row or in its header"
            )
        if currency not in stated_currencies:
            raise InvalidValueError(
                f"{price.text!r} needs --currency with one of: "
                f"{', '.join(sorted(stated_currencies))}"
            )
    if currency is None:
        raise InvalidValueError(
            f"{price.text!r} has no currency; add a currency column or pass --currency"
        )
    return currency
