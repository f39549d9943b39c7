import { buildFrame, buildSupplier } from '../../../dev/fake-server/catalogFixtures';
import { addTestClient, buildAddition, buildSnapshot } from '../../../dev/testing/clientFixtures';
import { createTestAccount } from '../../../dev/testing/createTestAccount';
import { removeFrames, upsertFrames, upsertSuppliers } from '../catalog/catalogWriter';
import { deletePhotos } from '../photos/photoRepository';
import { saveSupplierChoices } from '../suppliers/supplierRepository';
import {
  addToShortlist,
  getShortlist,
  removeFavourites,
  removeShortlistItems,
  saveSnapshot,
} from './shortlistRepository';

let account;
let clientId;

beforeEach(async () => {
  account = await createTestAccount();
  clientId = await addTestClient(account);
  await upsertSuppliers(account.database, [buildSupplier()]);
  await upsertFrames(account.database, [buildFrame()]);
});

function addItem(source) {
  return addToShortlist(account, buildAddition(clientId, source));
}

function addSnapshot(source) {
  return saveSnapshot(account, buildSnapshot(account, buildAddition(clientId, source)));
}

function getItems() {
  return getShortlist(account.database, clientId);
}

async function getItemIds() {
  return (await getItems()).map(item => item.id);
}

test('adding and favouriting the same frame and colour makes one item', async () => {
  await addItem('retailer');
  await addItem('retailer');
  await addItem('client');

  expect(await getItems()).toMatchObject([{ favourite: true }]);
});

test('a snapshot fills the item that has none', async () => {
  await addItem('retailer');

  await addSnapshot('retailer');

  expect(await getItems()).toMatchObject([{ snapshot: { angle: 'front' } }]);
});

test('a second snapshot adds another item', async () => {
  await addSnapshot('retailer');

  await addSnapshot('retailer');

  expect(await getItems()).toHaveLength(2);
});

test('a snapshot saved in client mode is a favourite', async () => {
  await addSnapshot('client');

  expect(await getItems()).toMatchObject([{ favourite: true }]);
});

test('removing a favourite that the client added deletes the item', async () => {
  await addItem('client');

  await removeFavourites(account, await getItemIds());

  expect(await getItems()).toEqual([]);
});

test('removing a favourite keeps an item that staff added', async () => {
  await addItem('retailer');
  await addItem('client');

  await removeFavourites(account, await getItemIds());

  expect(await getItems()).toMatchObject([{ favourite: false }]);
});

test('removing a favourite keeps an item with a snapshot', async () => {
  await addSnapshot('client');

  await removeFavourites(account, await getItemIds());

  expect(await getItems()).toMatchObject([{ favourite: false }]);
});

test('removing an item deletes its snapshot file', async () => {
  await addSnapshot('retailer');
  const [{ id, snapshot }] = await getItems();

  await removeShortlistItems(account, [id]);

  expect(await account.services.files.exists(snapshot.filePath)).toBe(false);
});

describe('deleting photos', () => {
  test('leaves one item for the snapshots of one frame and colour', async () => {
    await addSnapshot('retailer');
    await addSnapshot('retailer');

    await deletePhotos(account, clientId);

    expect(await getItems()).toMatchObject([{ snapshot: null }]);
  });

  test('keeps the favourite mark of a later snapshot', async () => {
    await addSnapshot('retailer');
    await addSnapshot('client');

    await deletePhotos(account, clientId);

    expect(await getItems()).toMatchObject([{ favourite: true }]);
  });

  test('keeps a staff item that the client then removes from favourites', async () => {
    await addSnapshot('client');
    await addSnapshot('retailer');
    await deletePhotos(account, clientId);

    await removeFavourites(account, await getItemIds());

    expect(await getItems()).toMatchObject([{ favourite: false }]);
  });

  test('leaves the items of another client', async () => {
    await addSnapshot('retailer');
    await addSnapshot('retailer');

    await deletePhotos(account, await addTestClient(account));

    expect(await getItems()).toHaveLength(2);
  });
});

test.each([
  [null, 'nothing changes', async () => undefined],
  [
    'supplierDisabled',
    'its supplier is disabled',
    database => saveSupplierChoices(database, { 'supplier-1': false }),
  ],
  [
    'supplierInactive',
    'its supplier is inactive',
    database => upsertSuppliers(database, [buildSupplier({ active: false })]),
  ],
  ['discontinued', 'its frame is removed', database => removeFrames(database, ['frame-1'])],
  [
    'discontinued',
    'its colour is removed',
    database => upsertFrames(database, [buildFrame({ variants: [{ id: 'other-colour' }] })]),
  ],
])('an item is kept with reason %p when %s', async (unavailableReason, _change, changeCatalog) => {
  await addItem('retailer');

  await changeCatalog(account.database);

  expect(await getItems()).toMatchObject([{ modelName: 'Marlow', unavailableReason }]);
});

test('an item keeps its thumbnail when its frame is removed', async () => {
  const frame = buildFrame({ variants: [{ thumbnailUrl: '/files/marlow.jpg' }] });
  await addToShortlist(account, buildAddition(clientId, 'retailer', frame));

  await removeFrames(account.database, [frame.id]);

  expect(await getItems()).toMatchObject([{ thumbnailUrl: '/files/marlow.jpg' }]);
});
