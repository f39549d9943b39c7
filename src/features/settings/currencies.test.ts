import { getRegionCurrency } from './currencies';

test.each([
  ['en-GB', 'GBP'],
  ['de-AT-u-nu-latn', 'EUR'],
  ['zh-Hant-HK', 'HKD'],
  ['en', 'USD'],
])('the locale %s suggests %s', (locale, expectedCurrency) => {
  expect(getRegionCurrency(locale)).toBe(expectedCurrency);
});
