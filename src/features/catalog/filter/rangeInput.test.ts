import { parseNumber, parseRange } from './rangeInput';

test.each([
  ['189', 189],
  ['189.5', 189.5],
  ['189,50', 189.5],
  ['189.', 189],
  [',5', 0.5],
  ['1,200', 1200],
  ['1.200', 1200],
  ['1,200.50', 1200.5],
  ['1.200,50', 1200.5],
  ['1 200,50 €', 1200.5],
  ["1'200", 1200],
  ['$200', 200],
  [' 52 mm ', 52],
  ['５２', 52],
])('"%s" reads as %d', (text, expected) => {
  expect(parseNumber(text, 2)).toBe(expected);
});

test.each(['abc', '-5', '12O', '120-150', '1e3', '1,2,3', '1.200.50', '.'])(
  '"%s" is not a number',
  text => {
    expect(parseNumber(text, 2)).toBeNaN();
  },
);

test('three digits after the separator are decimals in a currency with exponent 3', () => {
  expect(parseNumber('12.500', 3)).toBe(12.5);
});

test('a blank bound is open', () => {
  expect(parseRange('price', { min: ' ', max: '200' }, 2)).toEqual({
    range: { min: null, max: 200 },
  });
});

test.each([
  ['lensWidthMm', 30, 70],
  ['bridgeMm', 10, 26],
  ['templeMm', 120, 160],
] as const)('%s accepts bounds from %d to %d only', (field, min, max) => {
  const getError = (low: number, high: number) =>
    parseRange(field, { min: `${low}`, max: `${high}` }, 2).error;

  expect([getError(min, max), getError(min - 1, max), getError(min, max + 1)]).toEqual([
    undefined,
    'outsideLimits',
    'outsideLimits',
  ]);
});

test('equal bounds are valid', () => {
  expect(parseRange('lensWidthMm', { min: '52', max: '52' }, 2).error).toBeUndefined();
});

test('a minimum above the maximum is refused', () => {
  expect(parseRange('price', { min: '100', max: '99,99' }, 2).error).toBe('reversed');
});
