import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { generateCatalog } from '../../../../benchmarks/support/generateCatalog';
import { buildFrame } from '../../../../dev/fake-server/catalogFixtures';
import { expectCards, listCardNames, openCatalog } from '../../../../dev/testing/catalogSteps';
import { fillField, launchApp, pressControl, restartApp } from '../../../../dev/testing/renderApp';

const frames = [
  buildFrame({ id: 'a', modelName: 'Aster', type: 'sunglasses', lensWidthMm: 49 }),
  buildFrame({ id: 'b', modelName: 'Birch', type: 'sunglasses', lensWidthMm: 50, currency: 'EUR' }),
  buildFrame({
    id: 'c',
    modelName: 'Cedar',
    type: 'sunglasses',
    lensWidthMm: 54,
    priceMinor: 9950,
  }),
  buildFrame({ id: 'd', modelName: 'Dune', type: 'sunglasses', lensWidthMm: 55 }),
  buildFrame({
    id: 'e',
    modelName: 'Elm',
    lensWidthMm: 52,
    variants: [{}, { colourName: 'Cherry', colourFamily: 'red', priceMinor: 21000 }],
  }),
];
const ALL_MODELS = frames.map(frame => frame.modelName);

async function openFilterSheet() {
  const tablet = await launchApp({ frames });
  await openCatalog();
  await expectCards(ALL_MODELS);
  await pressControl('Filters');
  return tablet;
}

test('acceptance 6: sunglasses with a 50–54 mm lens are the only results, and the count matches', async () => {
  await openFilterSheet();

  await pressControl(/^Sunglasses/, 'checkbox');
  await fillField('Lens width, minimum', '50');
  await fillField('Lens width, maximum', '54');
  await pressControl('Apply · 2 frames');

  await expectCards(['Birch', 'Cedar']);
  expect(screen.getByText('2 frames')).toBeOnTheScreen();
});

test('acceptance 7: a lens minimum of 60 and maximum of 50 disables Apply with a message', async () => {
  await openFilterSheet();

  await fillField('Lens width, minimum', '60');
  await fillField('Lens width, maximum', '50');

  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  expect(await screen.findByRole('alert')).toHaveTextContent(
    "Lens width: the minimum can't be more than the maximum.",
  );
});

test('option counts follow the other fields of the draft', async () => {
  await openFilterSheet();

  await fillField('Lens width, minimum', '54');

  expect(await screen.findByRole('checkbox', { name: 'Sunglasses, 2' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Optical, 0' })).toBeOnTheScreen();
});

test('the Android back button closes the sheet and discards the draft', async () => {
  await openFilterSheet();
  await pressControl(/^Optical/, 'checkbox');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await expectCards(ALL_MODELS);
  await pressControl('Filters');

  expect(await screen.findByRole('checkbox', { name: /^Optical/ })).not.toBeChecked();
});

test('"Clear filters" empties the options and the ranges of the draft', async () => {
  await openFilterSheet();
  await pressControl(/^Optical/, 'checkbox');
  await fillField('Lens width, minimum', '99');

  await pressControl('Clear filters');

  expect(await screen.findByRole('button', { name: 'Apply · 5 frames' })).toBeEnabled();
});

test('a price range accepts a decimal comma and reports frames in other currencies', async () => {
  await openFilterSheet();

  await fillField('Price, maximum', '99,50');
  await pressControl('Apply · 1 frame');

  await expectCards(['Cedar']);
  expect(
    await screen.findByText(/leaves out 1 frame priced in another currency/),
  ).toBeOnTheScreen();
});

test('a card shows the colour that matched, at its own price', async () => {
  await openFilterSheet();

  await pressControl(/^Red/, 'checkbox');
  await pressControl('Apply · 1 frame');

  await expectCards(['Elm']);
  expect(listCardNames()).toEqual(['Elm, Alder & Finch, Cherry, 52–21–145, £210']);
});

test('removing a chip removes only that condition', async () => {
  await openFilterSheet();
  await pressControl(/^Sunglasses/, 'checkbox');
  await fillField('Lens width, minimum', '52');
  await pressControl('Apply · 2 frames');

  await pressControl('Remove filter: Sunglasses');

  await expectCards(['Cedar', 'Dune', 'Elm']);
});

test('the applied filter survives a restart', async () => {
  const tablet = await openFilterSheet();
  await pressControl(/^Optical/, 'checkbox');
  await pressControl('Apply · 1 frame');
  await expectCards(['Elm']);

  await restartApp(tablet);
  await openCatalog();

  await expectCards(['Elm']);
});

test('one of 200 suppliers is found by name and becomes a selected chip', async () => {
  const { suppliers } = generateCatalog({ frameCount: 0 });
  const { id, name } = suppliers[150];
  await launchApp({ suppliers, frames: [buildFrame({ supplierId: id })] });
  await openCatalog();
  await expectCards(['Marlow']);

  await pressControl('Find a supplier');
  fireEvent.changeText(await screen.findByRole('searchbox', { name: 'Find a supplier' }), name);
  await pressControl(`${name}, 1`, 'checkbox');
  await pressControl('Apply · 1 frame');

  expect(await screen.findByRole('checkbox', { name })).toBeChecked();
});
