import { fireEvent, screen } from '@testing-library/react-native';
import {
  addTestClient,
  addTestPhotos,
  buildAddition,
  buildSnapshot,
} from '../../../dev/testing/clientFixtures';
import { createTestAccount } from '../../../dev/testing/createTestAccount';
import {
  fillField,
  findHeading,
  launchApp,
  pressControl,
  restartApp,
  stopApp,
} from '../../../dev/testing/renderApp';
import { saveSnapshot } from '../shortlist/shortlistRepository';

async function fillNewClient() {
  await pressControl('New client');
  await fillField('First name', 'Ada');
  await fillField('Last name', 'Lovelace');
}

async function addClientWithSnapshot(account) {
  const clientId = await addTestClient(account);
  await addTestPhotos(account, clientId);
  await saveSnapshot(account, buildSnapshot(account, buildAddition(clientId)));
}

function listPhotoFiles({ services }) {
  return services.controls.disk.listFiles().filter(path => path.includes('/photos/'));
}

test('acceptance 1: a fresh install shows the empty state and "New client"', async () => {
  await launchApp();

  expect(await screen.findByText('No clients yet. Add your first client.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New client' })).toBeOnTheScreen();
});

test('acceptance 2: a new client is listed and persists after a restart', async () => {
  const tablet = await launchApp();

  await fillNewClient();
  await pressControl('Save');
  await findHeading('Ada Lovelace');
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: /Ada Lovelace/ })).toBeOnTheScreen();
  await restartApp(tablet);

  expect(await screen.findByRole('button', { name: /Ada Lovelace/ })).toBeOnTheScreen();
});

test('acceptance 3: deleting a client removes the record, photos and shortlist', async () => {
  const tablet = await launchApp({ arrange: addClientWithSnapshot });

  await pressControl(/Ada Lovelace/);
  await pressControl('Edit');
  await pressControl('Delete client');
  await pressControl('Delete');
  await findHeading('Clients');
  await fillField('Search name, phone or reference', 'Ada');

  expect(await screen.findByText('No clients match this search.')).toBeOnTheScreen();
  expect(listPhotoFiles(tablet)).toEqual([]);
  await stopApp(tablet);
  const { database } = await createTestAccount(tablet.services);
  expect(await database.selectRows('SELECT * FROM shortlist_items')).toEqual([]);
});

test('acceptance 4: a PD of 95 blocks the save', async () => {
  await launchApp();

  await fillNewClient();
  await fillField('Pupillary distance', '95');
  await pressControl('Save');

  expect(await screen.findByText('PD must be 40–80 mm')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pupillary distance')).toHaveDisplayValue('95');
});

test('a duplicate is saved after the warning is accepted', async () => {
  await launchApp({ arrange: account => addTestClient(account, { firstName: 'ADA' }) });

  await fillNewClient();
  await pressControl('Save');
  await screen.findByText('ADA Lovelace (C-0001) has the same name.');
  await pressControl('Save anyway');

  expect(await screen.findByText(/^C-0002/)).toBeOnTheScreen();
});

test('the duplicate warning names the phone when both records have one', async () => {
  await launchApp({ arrange: account => addTestClient(account, { phone: '555 0102' }) });

  await fillNewClient();
  await fillField('Phone', '5550102');
  await pressControl('Save');

  expect(await screen.findByText(/has the same name and phone/)).toBeOnTheScreen();
});

test('leaving a form with edits asks first and keeps them', async () => {
  await launchApp();

  await fillNewClient();
  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Ada');
});

test('discarding edits leaves the form', async () => {
  await launchApp();

  await fillNewClient();
  await pressControl('Back');
  await pressControl('Discard');

  expect(await findHeading('Clients')).toBeOnTheScreen();
});

test('a failed save shows its cause and keeps what was typed', async () => {
  const { services } = await launchApp();
  await fillNewClient();
  jest.spyOn(services.crypto, 'createUuid').mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });

  await pressControl('Save');

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Lovelace');
});

test('an edit shows on Client Detail', async () => {
  await launchApp({ arrange: addTestClient });

  await pressControl(/Ada Lovelace/);
  await pressControl('Edit');
  await fillField('Pupillary distance', '31,5/32');
  await pressControl('Save');

  expect(await screen.findByText('63.5 mm')).toBeOnTheScreen();
});

test('a picked date of birth is shown as that calendar day', async () => {
  await launchApp();

  await fillNewClient();
  await pressControl(/^Date of birth/);
  fireEvent(await screen.findByTestId('date-picker'), 'confirm', '1990-05-17');
  await pressControl('Save');
  await findHeading('Ada Lovelace');

  expect(screen.getByText(/17.*1990/)).toBeOnTheScreen();
});

test('deleting photos keeps the record and its shortlist', async () => {
  const tablet = await launchApp({ arrange: addClientWithSnapshot });

  await pressControl(/Ada Lovelace/);
  await pressControl('Delete photos');
  await pressControl('Delete');
  await screen.findByText('Photos deleted');

  expect(listPhotoFiles(tablet)).toEqual([]);
  expect(await screen.findByRole('button', { name: /^Marlow/ })).toBeOnTheScreen();
});

test('photos load from the new location after the documents directory moves', async () => {
  const tablet = await launchApp({ arrange: addClientWithSnapshot });
  tablet.services.files.getUri = path => `file:///moved/${path}`;

  await restartApp(tablet);
  await pressControl(/Ada Lovelace/);
  await screen.findByRole('button', { name: /^Marlow/ });

  const imageUris = screen.root.findAllByType('Image').map(image => image.props.source.uri);
  expect(new Set(imageUris)).toEqual(
    new Set(listPhotoFiles(tablet).map(path => `file:///moved/${path}`)),
  );
});
