"""Currency codes and symbols."""

from functools import cache

from babel.numbers import get_currency_precision, is_currency

# A symbol that several currencies share needs a currency column or --currency.
CODES_BY_SYMBOL = {
    "€": "EUR",
    "euro": "EUR",
    "euros": "EUR",
    "£": "GBP",
    "$": "USD CAD AUD NZD SGD HKD TWD MXN ARS BRL CLP COP",
    "us$": "USD",
    "c$": "CAD",
    "ca$": "CAD",
    "a$": "AUD",
    "au$": "AUD",
    "nz$": "NZD",
    "s$": "SGD",
    "hk$": "HKD",
    "r$": "BRL",
    "¥": "JPY CNY",
    "￥": "JPY CNY",
    "円": "JPY",
    "₹": "INR",
    "₩": "KRW",
    "₺": "TRY",
    "₪": "ILS",
    "₱": "PHP",
    "₫": "VND",
    "฿": "THB",
    "kr": "DKK ISK NOK SEK",
    "fr": "CHF",
    "sfr": "CHF",
    "zł": "PLN",
    "kč": "CZK",
    "ft": "HUF",
    "kd": "KWD",
    "lei": "RON",
    "r": "ZAR",
    "rm": "MYR",
    "rp": "IDR",
}


@cache
def match_currencies(marker: str) -> frozenset[str]:
    """Return the ISO 4217 codes that a code or symbol can mean: none if it is unknown."""
    if is_currency(marker.upper()):
        return frozenset([marker.upper()])
    return frozenset(CODES_BY_SYMBOL.get(marker.casefold().removesuffix("."), "").split())


@cache
def get_currency_exponent(currency: str) -> int:
    return get_currency_precision(currency)
