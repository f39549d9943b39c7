import { toCalendarDate } from '../../locales/dates';
import { clientFormSchema, getFormValues } from './clientFormSchema';

function parseForm(values) {
  return clientFormSchema.safeParse({
    ...getFormValues(null),
    firstName: 'Ada',
    lastName: 'Lovelace',
    ...values,
  });
}

function getMessages(values) {
  return parseForm(values).error?.issues.map(issue => issue.message);
}

test.each([
  ['63.5', 63.5],
  ['63,5', 63.5],
  ['63 mm', 63],
  ['31.5/32', 63.5],
  [' 30,1 mm / 30,2 MM ', 60.3],
  ['40', 40],
  ['80', 80],
  ['  ', null],
])('the PD %j is read as %p', (pdMm, expectedPdMm) => {
  expect(parseForm({ pdMm }).data.pdMm).toBe(expectedPdMm);
});

test.each(['39.9', '95', '63/60'])('the PD %j is out of range', pdMm => {
  expect(getMessages({ pdMm })).toEqual(['PD must be 40–80 mm']);
});

test.each(['6e1', '63/', '20/20/20', '-63', 'sixty'])('the PD %j is not a distance', pdMm => {
  expect(getMessages({ pdMm })).toEqual(['Enter a PD like 63.5 or 31.5/32']);
});

test.each([
  ['(555) 010.2030', '555 0102030'],
  ['\u202a+44\u00a020\u20117946\u202c', '+44 20-7946'],
  ['', null],
])('the phone %j is stored as %j', (phone, expectedPhone) => {
  expect(parseForm({ phone }).data.phone).toBe(expectedPhone);
});

test.each(['12345', '1'.repeat(21), '555 CALL', '------'])('the phone %j is refused', phone => {
  expect(getMessages({ phone })).toEqual(['Use 6–20 characters: digits, spaces, + and -']);
});

test.each(['ada', 'ada@host', 'ada @host.example'])('the e-mail %j is refused', email => {
  expect(getMessages({ email })).toEqual(['Enter an address like name@example.com']);
});

test('a blank name is refused', () => {
  expect(getMessages({ firstName: '  ' })).toEqual(['Enter a first name']);
});

test('a name of 61 characters is refused', () => {
  expect(getMessages({ lastName: 'a'.repeat(61) })).toEqual(['Use at most 60 characters']);
});

test('a name is measured in characters, not UTF-16 units', () => {
  expect(parseForm({ lastName: '𠮷'.repeat(60) }).success).toBe(true);
});

test('a date of birth in the future is refused', () => {
  const dateOfBirth = `${new Date().getFullYear() + 1}-01-01`;

  expect(getMessages({ dateOfBirth })).toEqual(["Date of birth can't be in the future"]);
});

test('today is a valid date of birth', () => {
  expect(parseForm({ dateOfBirth: toCalendarDate(new Date()) }).success).toBe(true);
});
