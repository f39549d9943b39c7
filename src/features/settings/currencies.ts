export const DEFAULT_CURRENCY = 'USD';

/** The currencies offered before any catalog is synced, each with the regions that use it. */
const REGIONS_BY_CURRENCY: Record<string, string> = {
  AED: 'AE',
  AUD: 'AU',
  BRL: 'BR',
  CAD: 'CA',
  CHF: 'CH LI',
  CNY: 'CN',
  CZK: 'CZ',
  DKK: 'DK',
  EUR: 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK',
  GBP: 'GB',
  HKD: 'HK',
  HUF: 'HU',
  INR: 'IN',
  JPY: 'JP',
  KRW: 'KR',
  MXN: 'MX',
  NOK: 'NO',
  NZD: 'NZ',
  PLN: 'PL',
  SEK: 'SE',
  SGD: 'SG',
  TRY: 'TR',
  USD: 'US',
  ZAR: 'ZA',
};

export const COMMON_CURRENCIES = Object.keys(REGIONS_BY_CURRENCY);

/** Returns the currency to suggest for a BCP 47 `locale`, such as GBP for `en-GB`. */
export function getRegionCurrency(locale: string): string {
  const region = locale.split('-').find(subtag => /^[A-Z]{2}$/.test(subtag));
  const regionCurrency = COMMON_CURRENCIES.find(
    currency => region && REGIONS_BY_CURRENCY[currency].includes(region),
  );
  return regionCurrency ?? DEFAULT_CURRENCY;
}
