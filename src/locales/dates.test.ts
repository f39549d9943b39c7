import { formatRecentDay, parseCalendarDate, toCalendarDate } from './dates';

const NOW = new Date(2027, 2, 1, 0, 30);

test('a calendar date survives parsing unchanged', () => {
  expect(toCalendarDate(parseCalendarDate('1990-01-01'))).toBe('1990-01-01');
});

test.each([
  [new Date(2027, 2, 1, 0, 1), /^Today$/],
  [new Date(2027, 1, 28, 23, 59), /^Yesterday$/],
  [new Date(2027, 0, 6), /^\D*6\D*$/],
  [new Date(2026, 11, 18), /2026/],
])('the visit on %s is shown as %s', (date, expectedPattern) => {
  expect(formatRecentDay(date, NOW)).toMatch(expectedPattern);
});
