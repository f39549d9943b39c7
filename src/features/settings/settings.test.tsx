import { screen } from '@testing-library/react-native';
import { FIRST_ACCOUNT, SECOND_ACCOUNT } from '../../../dev/fake-server/testAccounts';
import { addTestClient, addTestPhotos } from '../../../dev/testing/clientFixtures';
import { createTestAccount } from '../../../dev/testing/createTestAccount';
import {
  enterPin,
  fillField,
  findHeading,
  launchApp,
  pressControl,
  restartApp,
  TEST_PIN,
} from '../../../dev/testing/renderApp';
import { hasStoredPin, storePin } from '../client-mode/pinSecret';
import { countClients } from '../clients/clientRepository';

async function addClientWithPhotos(account) {
  await addTestPhotos(account, await addTestClient(account));
}

async function openSettings() {
  const tablet = await launchApp({ arrange: addClientWithPhotos });
  await pressControl('Settings');
  return tablet;
}

test('a new store name shows on Client List', async () => {
  await openSettings();

  await pressControl(/^Store name/);
  await fillField('Store name', 'Lens & Light');
  await pressControl('Save');
  await pressControl('Back');

  expect(await screen.findByText('Lens & Light')).toBeOnTheScreen();
});

test('a price outside the store currency is shown with its ISO code', async () => {
  await openSettings();

  await pressControl(/^Store currency/);
  await pressControl('EUR', 'radio');
  await pressControl('Back');
  await pressControl('Catalog');

  expect(await screen.findByText(/GBP\s189/)).toBeOnTheScreen();
});

test('a changed PIN replaces the old one', async () => {
  await openSettings();
  await pressControl(/^Change PIN/);
  await enterPin(TEST_PIN);
  await findHeading('Choose a staff PIN');
  await enterPin('1357');
  await enterPin('1357');
  await screen.findByText('PIN changed');

  await pressControl(/^Change PIN/);
  await enterPin(TEST_PIN);

  expect(await screen.findByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
});

test('a lockout from Change PIN also applies to deleting data', async () => {
  await openSettings();
  await pressControl(/^Change PIN/);
  await enterPin('1111'.repeat(5));
  await screen.findByText(/Try again in/);
  await pressControl('Cancel');

  await pressControl(/^Delete all local data/);

  expect(await screen.findByText(/Try again in/)).toBeOnTheScreen();
});

test('signing out while offline warns that signing in needs a connection', async () => {
  const { services, server } = await openSettings();
  server.setFault('connectionReset');
  services.controls.network.setConnected(false);

  await pressControl(/^Sign out,/);

  expect(await screen.findByText(/signing in again needs a connection/)).toBeOnTheScreen();
});

describe('Delete all local data', () => {
  async function openLastWarning() {
    await pressControl(/^Delete all local data/);
    await enterPin(TEST_PIN);
    await screen.findByText(/This removes 1 client,/);
    await pressControl('Continue');
  }

  async function deleteLocalData() {
    await openLastWarning();
    await pressControl('Delete everything');
  }

  async function interruptDeletion({ files }) {
    const removePath = jest.spyOn(files, 'remove').mockRejectedValue(new Error('EIO'));
    await deleteLocalData();
    await screen.findByRole('button', { name: 'Try again' });
    removePath.mockRestore();
  }

  function listStoredNames({ controls }) {
    return [
      ...controls.disk.listFiles(),
      ...controls.secrets.keys(),
      ...controls.storedItems.keys(),
    ];
  }

  test('leaves no file, keychain entry or stored value', async () => {
    const { services } = await openSettings();

    await deleteLocalData();
    await findHeading('Sign in');

    expect(listStoredNames(services)).toEqual([]);
  });

  test('keeps the data of another account', async () => {
    const { services } = await openSettings();
    const otherAccount = await createTestAccount(services, SECOND_ACCOUNT);
    await addTestClient(otherAccount);
    await storePin(otherAccount, '9999');

    await deleteLocalData();
    await findHeading('Sign in');

    const reopenedAccount = await createTestAccount(services, SECOND_ACCOUNT);
    expect(await countClients(reopenedAccount.database)).toBe(1);
    expect(await hasStoredPin(reopenedAccount)).toBe(true);
  });

  test('cannot be started again while it is being scheduled', async () => {
    const { services } = await openSettings();
    await openLastWarning();
    jest.spyOn(services.storage, 'setItem').mockReturnValue(new Promise(() => undefined));

    await pressControl('Delete everything');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('reports an interruption as an unfinished deletion', async () => {
    const { services } = await openSettings();

    await interruptDeletion(services);

    expect(screen.getByText("The deletion didn't finish")).toBeOnTheScreen();
  });

  test('offers no route to Sign-in after an interruption', async () => {
    const { services } = await openSettings();

    await interruptDeletion(services);

    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
  });

  test('completes at the next launch after an interruption', async () => {
    const tablet = await openSettings();
    await interruptDeletion(tablet.services);

    await restartApp(tablet);
    await findHeading('Sign in');

    expect(listStoredNames(tablet.services).join()).not.toContain(FIRST_ACCOUNT.userId);
  });
});
