import { buildFrame } from '../../../dev/fake-server/catalogFixtures';
import { decodeAttribute, encodeAttributes, encodeColours } from './frameAttributes';

test('a material that a newer server adds counts as "other"', () => {
  const code = encodeAttributes(buildFrame({ material: 'wood' }));

  expect(decodeAttribute(code, 'material')).toBe('other');
});

test('a rim type that a newer server adds leaves the other attributes unchanged', () => {
  const code = encodeAttributes(buildFrame({ material: 'metal', rimType: 'brow' }));

  expect(decodeAttribute(code, 'material')).toBe('metal');
});

test('a colour family that a newer server adds counts as "other"', () => {
  expect(encodeColours(['orange', 'other'])).toBe(encodeColours(['other']));
});
