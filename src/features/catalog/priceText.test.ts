import { buildFrame } from '../../../dev/fake-server/catalogFixtures';
import { formatPrice } from './priceText';

const varyingFrame = buildFrame({ variants: [{}, { priceMinor: 21050 }, { priceMinor: null }] });

test("the store's currency is shown by its symbol", () => {
  expect(formatPrice(buildFrame(), undefined, 'GBP')).toBe('£189');
});

test('another currency is shown by its ISO code and is not converted', () => {
  expect(formatPrice(buildFrame(), undefined, 'USD')).toMatch(/^GBP\s189$/);
});

test.each([
  [2, /^JPY\s129\.90$/],
  [0, /^JPY\s12,990$/],
])("the decimals follow the frame's exponent %d and not Intl's", (currencyExponent, expected) => {
  const frame = buildFrame({ priceMinor: 12990, currency: 'JPY', currencyExponent });

  expect(formatPrice(frame, undefined, 'GBP')).toMatch(expected);
});

test('the lowest of differing prices is marked "From"', () => {
  expect(formatPrice(varyingFrame, undefined, 'GBP')).toBe('From £189');
});

test('a chosen colour shows its own price', () => {
  expect(formatPrice(varyingFrame, varyingFrame.variants[1], 'GBP')).toBe('£210.50');
});

test('a colour without a price shows "Price on request"', () => {
  expect(formatPrice(varyingFrame, varyingFrame.variants[2], 'GBP')).toBe('Price on request');
});
