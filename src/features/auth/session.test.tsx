import { screen, waitFor } from '@testing-library/react-native';
import { FIRST_ACCOUNT, SECOND_ACCOUNT } from '../../../dev/fake-server/testAccounts';
import { addTestClient } from '../../../dev/testing/clientFixtures';
import {
  createTestTablet,
  enterPin,
  fillField,
  findHeading,
  launchApp,
  pressControl,
  renderApp,
  restartApp,
  setUpAccount,
  signInAs,
  TEST_PIN,
} from '../../../dev/testing/renderApp';
import { PIN_KEY_PREFIX } from '../client-mode/pinSecret';
import { getDatabasePath } from './accountStorage';

const DATABASE_PATH = getDatabasePath(FIRST_ACCOUNT.userId);

async function launchFreshInstall() {
  const tablet = await createTestTablet();
  renderApp(tablet);
  await findHeading('Sign in');
  return tablet;
}

async function submitStoreName(storeName) {
  await fillField('Store name', storeName);
  await pressControl('Continue');
  await findHeading('Choose a staff PIN');
}

async function completeSetup(storeName) {
  await submitStoreName(storeName);
  await enterPin(TEST_PIN);
  await enterPin(TEST_PIN);
  await findHeading('Clients');
}

async function signOut() {
  await pressControl('Settings');
  await pressControl(/^Sign out,/);
  await pressControl('Sign out');
  await findHeading('Sign in');
}

describe('sign-in', () => {
  test('the first sign-in asks for a store name and a PIN', async () => {
    await launchFreshInstall();

    await signInAs(FIRST_ACCOUNT);
    await completeSetup('Lens & Light');

    expect(screen.getByText('Lens & Light')).toBeOnTheScreen();
  });

  test('a wrong password is reported and the e-mail is kept', async () => {
    await launchFreshInstall();

    await signInAs({ ...FIRST_ACCOUNT, password: 'wrong-password' });

    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(FIRST_ACCOUNT.email);
  });

  test.each(['serverError', 'loginPage', 'connectionReset'])(
    'a %s shows "Connect to sign in"',
    async fault => {
      const { server } = await launchFreshInstall();
      server.setFault(fault);

      await signInAs(FIRST_ACCOUNT);

      expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen();
    },
  );

  test('an offline launch without a session shows "Connect to sign in"', async () => {
    const tablet = await createTestTablet();
    tablet.services.controls.network.setConnected(false);

    renderApp(tablet);

    expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen();
  });

  test('a cached session opens while the server does not answer', async () => {
    const tablet = await createTestTablet();
    await setUpAccount(tablet);
    tablet.server.holdReplies();

    renderApp(tablet);

    expect(await findHeading('Clients')).toBeOnTheScreen();
  });

  test('a 401 clears the token', async () => {
    const tablet = await createTestTablet();
    await setUpAccount(tablet);
    tablet.server.setFault('unauthorized');

    renderApp(tablet);
    await findHeading('Sign in');

    await waitFor(() => expect(tablet.services.controls.secrets.has('session')).toBe(false));
  });
});

describe('setup', () => {
  test('two different PINs start the entry again', async () => {
    await launchFreshInstall();
    await signInAs(FIRST_ACCOUNT);
    await submitStoreName('Lens & Light');

    await enterPin('1234');
    await enterPin('1235');

    expect(await screen.findByText("The PINs didn't match. Start again.")).toBeOnTheScreen();
  });

  test('an interrupted setup resumes with the store name', async () => {
    const tablet = await launchFreshInstall();
    await signInAs(FIRST_ACCOUNT);
    await submitStoreName('Lens & Light');

    await restartApp(tablet);

    expect(await screen.findByLabelText('Store name')).toHaveDisplayValue('Lens & Light');
  });
});

describe('accounts on one tablet', () => {
  test('a second account sees none of the first account’s clients', async () => {
    await launchApp({ arrange: addTestClient });
    await signOut();

    await signInAs(SECOND_ACCOUNT);
    await completeSetup('Second Store');

    expect(await screen.findByText('No clients yet. Add your first client.')).toBeOnTheScreen();
  });

  test('the first account gets its clients back after a second one', async () => {
    await launchApp({ arrange: addTestClient });
    await signOut();
    await signInAs(SECOND_ACCOUNT);
    await completeSetup('Second Store');
    await signOut();

    await signInAs(FIRST_ACCOUNT);

    expect(await screen.findByRole('button', { name: /Ada Lovelace/ })).toBeOnTheScreen();
  });

  test('a keychain left over from an uninstall is cleared', async () => {
    const tablet = await createTestTablet();
    await setUpAccount(tablet);
    await tablet.services.files.remove('accounts');
    tablet.services.controls.storedItems.clear();

    renderApp(tablet);
    await findHeading('Sign in');

    expect(tablet.services.controls.secrets.size).toBe(0);
  });

  test('persisted state holds no client detail or secret', async () => {
    const { services } = await launchApp({ arrange: addTestClient });

    await pressControl(/Ada Lovelace/);
    await pressControl('Start client mode');
    await screen.findByRole('button', { name: 'Leave client mode' });

    const storedText = [...services.controls.storedItems.values()].join();
    expect(storedText).toContain('"client"');
    expect(storedText).not.toMatch(new RegExp(`Ada|Lovelace|${FIRST_ACCOUNT.token}|hash`));
  });
});

describe('damage outside the database', () => {
  test('an unreadable PIN entry opens setup for staff', async () => {
    const tablet = await createTestTablet();
    await setUpAccount(tablet);
    tablet.services.controls.secrets.set(PIN_KEY_PREFIX + FIRST_ACCOUNT.userId, '{"salt');

    renderApp(tablet);

    expect(await screen.findByLabelText('Store name')).toHaveDisplayValue('Demo Store');
  });

  test('a temporary file that cannot be removed does not stop the launch', async () => {
    const tablet = await createTestTablet();
    await setUpAccount(tablet);
    jest.spyOn(tablet.services.files, 'clearTemporaryFiles').mockRejectedValue(new Error('EPERM'));

    renderApp(tablet);

    expect(await findHeading('Clients')).toBeOnTheScreen();
  });
});

describe('a database that cannot be used', () => {
  test('a corrupt file shows an error and is left untouched', async () => {
    const tablet = await createTestTablet();
    await setUpAccount(tablet);
    const { disk } = tablet.services.controls;
    const corruptBytes = new Uint8Array(4096).fill(7);
    await disk.writeEntry(DATABASE_PATH, corruptBytes);

    renderApp(tablet);

    expect(await screen.findByText("Panto can't open its records")).toBeOnTheScreen();
    expect(disk.readFile(DATABASE_PATH)).toBe(corruptBytes);
  });

  test('a file from a newer version asks for an update', async () => {
    const tablet = await createTestTablet();
    await setUpAccount(tablet, ({ database }) => database.execute('PRAGMA user_version = 999'));

    renderApp(tablet);

    expect(await screen.findByText('Update Panto to continue')).toBeOnTheScreen();
  });
});
