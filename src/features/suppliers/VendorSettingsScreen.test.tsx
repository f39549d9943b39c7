import { screen, waitFor } from '@testing-library/react-native';
import { buildFrame, buildSupplier } from '../../../dev/fake-server/catalogFixtures';
import { shortlistFrame } from '../../../dev/testing/openSyncFixture';
import {
  createTestTablet,
  fillField,
  findHeading,
  launchApp,
  pressControl,
  renderApp,
  restartApp,
  setUpAccount,
} from '../../../dev/testing/renderApp';
import * as supplierRepository from './supplierRepository';

const alder = buildSupplier({ id: 'alder', name: 'Alder & Finch' });
const maison = buildSupplier({ id: 'maison', name: 'Maison Éclair' });
const inactiveMaison = { ...maison, active: false };
const modelUrl = `/files/${'0'.repeat(64)}.glb`;
const marlow = buildFrame({ id: 'marlow', supplierId: 'alder', modelName: 'Marlow', modelUrl });
const ellis = buildFrame({ id: 'ellis', supplierId: 'alder', modelName: 'Ellis' });
const odette = buildFrame({ id: 'odette', supplierId: 'maison', modelName: 'Odette' });

async function openVendorSettings(options: Parameters<typeof launchApp>[0] = {}) {
  const tablet = await launchApp({
    suppliers: [alder, maison],
    frames: [marlow, ellis, odette],
    ...options,
  });
  await pressControl('Vendors');
  await screen.findByText('Up to date');
  return tablet;
}

async function returnToClientList() {
  await pressControl('Back');
  await findHeading('Clients');
}

async function toggleSupplier(name: string, expectedToast: 'enabled' | 'disabled') {
  await pressControl(name, 'switch');
  await screen.findByText(`${name} ${expectedToast}`);
}

function findToggle(name: string, checked: boolean) {
  return screen.findByRole('switch', { name, checked });
}

function listToggleNames() {
  return screen
    .getAllByRole('switch')
    .map(toggle => toggle.props['aria-label'] ?? toggle.props.accessibilityLabel);
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 5: a disabled supplier leaves the catalog, and returns when enabled', async () => {
  await openVendorSettings();

  await toggleSupplier(maison.name, 'disabled');
  await returnToClientList();
  await pressControl('Catalog');
  await screen.findByText('Marlow');
  expect(screen.queryByText('Odette')).not.toBeOnTheScreen();

  await returnToClientList();
  await pressControl('Vendors');
  await toggleSupplier(maison.name, 'enabled');
  await returnToClientList();
  await pressControl('Catalog');
  expect(await screen.findByText('Odette')).toBeOnTheScreen();
});

test('a row counts frames, frames with try-on and shortlisted items', async () => {
  await openVendorSettings({ arrange: account => shortlistFrame(account, ellis) });

  expect(
    await screen.findByText('2 frames · 1 with try-on · 1 on a client shortlist'),
  ).toBeOnTheScreen();
});

test('disabling a supplier says how many shortlisted items it affects', async () => {
  await openVendorSettings({ arrange: account => shortlistFrame(account, ellis) });

  await pressControl(alder.name, 'switch');

  expect(await screen.findByText(/1 shortlisted item is kept/)).toBeOnTheScreen();
});

test('a toggle and the totals change before the choice is saved', async () => {
  await openVendorSettings();
  jest.spyOn(supplierRepository, 'saveSupplierChoices').mockReturnValue(new Promise(() => {}));

  await pressControl(alder.name, 'switch');

  expect(await findToggle(alder.name, false)).toBeOnTheScreen();
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('a toggle that cannot be saved switches back and says so', async () => {
  await openVendorSettings();
  jest.spyOn(supplierRepository, 'saveSupplierChoices').mockRejectedValue(new Error('SQLITE_FULL'));

  await pressControl(alder.name, 'switch');

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  expect(await findToggle(alder.name, true)).toBeOnTheScreen();
});

test('a choice survives a restart', async () => {
  const tablet = await openVendorSettings();
  await toggleSupplier(alder.name, 'disabled');

  await restartApp(tablet);
  await pressControl('Vendors');

  expect(await findToggle(alder.name, false)).toBeOnTheScreen();
});

test.each([
  ['Disable all', 'All suppliers disabled', '0 of 2'],
  ['Enable all', 'All suppliers enabled', '2 of 2'],
])('Undo after "%s" restores each earlier choice', async (button, toast, total) => {
  await openVendorSettings();
  await toggleSupplier(maison.name, 'disabled');
  await pressControl(button);
  await screen.findByText(toast);
  await screen.findByText(total);

  await pressControl('Undo');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  expect(await findToggle(alder.name, true)).toBeOnTheScreen();
});

test('search ignores letter case and accents', async () => {
  await openVendorSettings();

  await fillField('Search suppliers', 'ECLAIR');

  await waitFor(() => expect(listToggleNames()).toEqual([maison.name]));
});

test('a search with no match offers the whole list again', async () => {
  await openVendorSettings();
  await fillField('Search suppliers', '%');
  await screen.findByText('No suppliers match');

  await pressControl('Show all suppliers');

  await waitFor(() => expect(listToggleNames()).toEqual([alder.name, maison.name]));
});

test('the Disabled view lists only disabled suppliers', async () => {
  await openVendorSettings();
  await toggleSupplier(maison.name, 'disabled');

  await pressControl('Disabled, 1', 'radio');

  await waitFor(() => expect(listToggleNames()).toEqual([maison.name]));
});

test('only a supplier that was not on the last visit is marked New', async () => {
  const { server } = await openVendorSettings({ suppliers: [alder] });
  await screen.findByText('New');
  await returnToClientList();
  await pressControl('Vendors');
  server.catalog.put({ suppliers: [maison] });

  await pressControl('Sync now');

  expect(await findToggle(maison.name, true)).toBeOnTheScreen();
  expect(screen.getAllByText('New')).toHaveLength(1);
});

test('an inactive supplier is no longer available and cannot be toggled', async () => {
  await openVendorSettings({ suppliers: [alder, inactiveMaison] });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(await findToggle(maison.name, false)).toBeDisabled();
});

test('a disabled supplier that becomes inactive and returns is still disabled', async () => {
  const { server } = await openVendorSettings();
  await toggleSupplier(maison.name, 'disabled');
  server.catalog.put({ suppliers: [inactiveMaison] });
  await pressControl('Sync now');
  await screen.findByText('No longer available');

  server.catalog.put({ suppliers: [maison] });
  await pressControl('Sync now');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  expect(await findToggle(maison.name, false)).toBeEnabled();
});

test('a supplier that returns after "Disable all" is disabled', async () => {
  const { server } = await openVendorSettings({ suppliers: [alder, inactiveMaison] });
  await pressControl('Disable all');
  await screen.findByText('All suppliers disabled');

  server.catalog.put({ suppliers: [maison] });
  await pressControl('Sync now');

  expect(await screen.findByText('0 of 2')).toBeOnTheScreen();
});

test('a tablet that never synced shows the empty state until a sync succeeds', async () => {
  const tablet = await createTestTablet();
  await setUpAccount(tablet);
  tablet.server.setFault('serverError');
  renderApp(tablet);
  await pressControl('Vendors');
  await screen.findByText('No suppliers available — check connection.');

  tablet.server.setFault(null);
  await pressControl('Sync now');

  expect(await findToggle(alder.name, true)).toBeOnTheScreen();
});
