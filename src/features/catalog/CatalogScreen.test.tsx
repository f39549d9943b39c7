import { screen, waitFor } from '@testing-library/react-native';
import { buildFrame, buildSupplier } from '../../../dev/fake-server/catalogFixtures';
import { expectCards, openCatalog } from '../../../dev/testing/catalogSteps';
import { addTestClient } from '../../../dev/testing/clientFixtures';
import {
  createTestTablet,
  fillField,
  findHeading,
  launchApp,
  pressControl,
  renderApp,
  setUpAccount,
} from '../../../dev/testing/renderApp';
import { saveSupplierChoices } from '../suppliers/supplierRepository';
import * as pinnedFrameRepository from '../sync/files/pinnedFrameRepository';
import * as catalogRepository from './catalogRepository';

const SEARCH_LABEL = 'Search model, code or supplier';
const suppliers = [buildSupplier(), buildSupplier({ id: 'supplier-2', name: 'Nordvik' })];
const frames = [
  buildFrame({ id: 'a', modelName: 'Aster', priceMinor: 30000, lensWidthMm: 50 }),
  buildFrame({ id: 'b', modelName: 'Birch', priceMinor: 10000, lensWidthMm: 56 }),
  buildFrame({ id: 'c', modelName: 'Cedar', lensWidthMm: 44, supplierId: 'supplier-2' }),
];

function launchWithAllSuppliersDisabled() {
  return launchApp({
    arrange: ({ database }) => saveSupplierChoices(database, { 'supplier-1': false }),
  });
}

afterEach(() => jest.restoreAllMocks());

test('a search by supplier name narrows the grid', async () => {
  await launchApp({ suppliers, frames });
  await openCatalog();

  await fillField(SEARCH_LABEL, 'nord');

  await expectCards(['Cedar']);
});

test('a supplier chip filters at once', async () => {
  await launchApp({ suppliers, frames });
  await openCatalog();

  await pressControl('Alder & Finch', 'checkbox');

  await expectCards(['Aster', 'Birch']);
});

test.each([
  [/Price/, ['Birch', 'Cedar', 'Aster']],
  [/Best fit/, ['Cedar', 'Aster', 'Birch']],
])('the sort order %s reorders the grid', async (optionName, expectedModels) => {
  await launchApp({ suppliers, frames, arrange: account => addTestClient(account, { pdMm: 63 }) });
  await openCatalog(/Ada Lovelace/);

  await pressControl('Sort by: Name');
  await pressControl(optionName, 'radio');

  await expectCards(expectedModels);
});

test('"Best fit" is unavailable without a PD', async () => {
  await launchApp();
  await openCatalog();

  await pressControl('Sort by: Name');

  expect(await screen.findByRole('radio', { name: /Needs a client with a PD/ })).toBeDisabled();
});

test('a disabled supplier leaves the saved filter with a notice', async () => {
  await launchApp({ suppliers, frames });
  await openCatalog();
  await pressControl('Nordvik', 'checkbox');
  await pressControl('Back');

  await pressControl('Vendors');
  await pressControl('Nordvik', 'switch');
  await pressControl('Back');
  await openCatalog();

  await expectCards(['Aster', 'Birch']);
  expect(screen.getByText(/was removed from the filters/)).toBeOnTheScreen();
});

test('the no-match state leads back to all frames', async () => {
  await launchApp();
  await openCatalog();
  await fillField(SEARCH_LABEL, 'zzz');
  await screen.findByText('No frames match these filters.');

  await pressControl('Show all frames');

  await expectCards(['Marlow']);
});

test('with every supplier disabled, staff are led to Vendor Settings', async () => {
  await launchWithAllSuppliersDisabled();
  await openCatalog();
  await screen.findByText('No suppliers are enabled');

  await pressControl('Choose suppliers');

  expect(await findHeading('Vendor Settings')).toBeOnTheScreen();
});

test('in client mode an empty catalog offers nothing but the lock', async () => {
  await launchWithAllSuppliersDisabled();
  await openCatalog();

  await pressControl('Start client mode');

  await screen.findByText('Please ask a member of staff.');
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Leave client mode' }),
  ]);
});

test('a catalog that never synced says so and syncs on request', async () => {
  const tablet = await createTestTablet();
  await setUpAccount(tablet);
  tablet.server.setFault('serverError');
  renderApp(tablet);
  await openCatalog();
  await screen.findByText("The catalog isn't on this tablet yet");

  tablet.server.setFault(null);
  await pressControl('Sync now');

  await expectCards(['Marlow']);
});

test('the first page of frames is usable while the first sync continues', async () => {
  const tablet = await createTestTablet({ suppliers, frames });
  await setUpAccount(tablet);
  tablet.server.catalog.pageSize = 2;
  const releaseReplies = tablet.server.holdReplies({ pathPrefix: '/frames', skipCount: 1 });
  renderApp(tablet);

  await openCatalog();

  await expectCards(['Aster', 'Birch']);
  expect(screen.getByText(/The catalog is downloading/)).toBeOnTheScreen();
  releaseReplies();
  await expectCards(['Aster', 'Birch', 'Cedar']);
});

test('a failed query shows an error, and "Try again" recovers', async () => {
  await launchApp();
  const getPage = jest.spyOn(catalogRepository, 'getCatalogPage');
  getPage.mockRejectedValue(new Error('disk I/O error'));
  await openCatalog();
  await screen.findByText("This couldn't be loaded");

  getPage.mockRestore();
  await pressControl('Try again');

  await expectCards(['Marlow']);
});

test('a search made for one client is not kept for the next', async () => {
  await launchApp({ suppliers, frames, arrange: account => addTestClient(account) });
  await openCatalog();
  await fillField(SEARCH_LABEL, 'cedar');
  await expectCards(['Cedar']);

  await pressControl('Back');
  await openCatalog(/Ada Lovelace/);

  await expectCards(['Aster', 'Birch', 'Cedar']);
});

test('a supplier that is hidden while the Filter Sheet is open leaves the applied filter', async () => {
  const { server, services } = await launchApp({ suppliers, frames });
  await openCatalog();
  await pressControl('Filters');
  await pressControl('Nordvik, 1', 'checkbox');
  services.controls.network.setConnected(false);
  server.catalog.put({ suppliers: [{ ...suppliers[1], active: false }] });
  services.controls.network.setConnected(true);

  await pressControl('Apply · 0 frames');

  expect(await screen.findByText(/was removed from the filters/)).toBeOnTheScreen();
  await expectCards(['Aster', 'Birch']);
});

test.each([
  ['the page reloads', ['getCatalogPage']],
  ['the page and the overview reload', ['getCatalogPage', 'getCatalogOverview']],
] as const)('no empty state shows after the first sync while %s', async (_, queryNames) => {
  const tablet = await createTestTablet();
  await setUpAccount(tablet);
  const releaseReplies = tablet.server.holdReplies({ pathPrefix: '/frames' });
  renderApp(tablet);
  await waitFor(() => expect(tablet.server.requestLog).toContain('/frames'));
  await openCatalog();
  await screen.findByRole('checkbox', { name: 'Alder & Finch' });
  queryNames.forEach(name =>
    jest.spyOn(catalogRepository, name).mockReturnValue(new Promise(() => {})),
  );

  releaseReplies();
  await waitFor(() => expect(catalogRepository.getCatalogPage).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryByText(/The catalog is downloading/)).toBeNull());

  expect(screen.queryByText(/no frames/i)).not.toBeOnTheScreen();
});

test('the search field stays available while the first sync has stored no frames', async () => {
  const tablet = await createTestTablet();
  await setUpAccount(tablet);
  tablet.server.holdReplies({ pathPrefix: '/frames' });
  renderApp(tablet);

  await openCatalog();
  await screen.findByRole('checkbox', { name: 'Alder & Finch' });

  expect(screen.getByLabelText(SEARCH_LABEL)).toBeOnTheScreen();
});

test('a reopened catalog omits a disabled supplier while another query is still running', async () => {
  await launchApp({ suppliers, frames });
  await openCatalog();
  await expectCards(['Aster', 'Birch', 'Cedar']);
  await pressControl('Back');
  jest.spyOn(pinnedFrameRepository, 'getOfflineDownloads').mockReturnValue(new Promise(() => {}));
  await pressControl('Vendors');
  await pressControl('Nordvik', 'switch');
  await screen.findByText('Nordvik disabled');
  await pressControl('Back');

  await openCatalog();

  expect(screen.queryByText('Cedar')).not.toBeOnTheScreen();
});
