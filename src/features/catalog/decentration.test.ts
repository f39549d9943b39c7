import { describeDecentration } from './decentration';

test.each([
  [61, '4 mm in per eye'],
  [63.5, '2.75 mm in per eye'],
  [69, 'No decentration'],
  [72, '1.5 mm out per eye'],
])('a 48–21 frame on a PD of %d mm gives "%s"', (pdMm, expected) => {
  expect(describeDecentration({ lensWidthMm: 48, bridgeMm: 21 }, pdMm).summary).toBe(expected);
});
