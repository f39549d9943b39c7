import { screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { FIRST_ACCOUNT } from '../../../dev/fake-server/testAccounts';
import { addTestClient, addTestPhotos, buildAddition } from '../../../dev/testing/clientFixtures';
import {
  enterPin,
  fillField,
  findHeading,
  launchApp,
  pressControl,
  restartApp,
  TEST_PIN,
} from '../../../dev/testing/renderApp';
import { getStorageKey } from '../../store/storageKeys';
import { addToShortlist } from '../shortlist/shortlistRepository';
import { PIN_KEY_PREFIX } from './pinSecret';

const WRONG_PIN = '1111';
const DAY_MS = 24 * 60 * 60 * 1000;
const MODE_KEY = getStorageKey(FIRST_ACCOUNT.userId, 'mode');

let monotonicOffsetMs;

beforeEach(() => {
  // React Native's Jest set-up derives performance.now from Date.now; a tablet's is monotonic.
  monotonicOffsetMs = 0;
  jest.replaceProperty(globalThis, 'performance', {
    now: () => process.uptime() * 1000 + monotonicOffsetMs,
  });
});

afterEach(() => jest.restoreAllMocks());

async function addClients(account) {
  await addTestClient(account, { firstName: 'Grace', lastName: 'Hopper' });
  const clientId = await addTestClient(account, { phone: '555 0102', notes: 'Private note' });
  await addTestPhotos(account, clientId);
  return clientId;
}

async function launchInClientMode(arrange = addClients) {
  const tablet = await launchApp({ arrange });
  await pressControl(/Ada Lovelace/);
  await pressControl('Start client mode');
  await findLockButton();
  return tablet;
}

function findLockButton() {
  return screen.findByRole('button', { name: 'Leave client mode' });
}

async function enterWrongPins(count) {
  await pressControl('Leave client mode');
  for (let index = 0; index < count; index++) {
    await enterPin(WRONG_PIN);
  }
}

async function lockPad() {
  await enterWrongPins(5);
  await screen.findByText(/Try again in \d+ seconds/);
}

function moveWallClock(offsetMs) {
  const readDate = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => readDate() + offsetMs);
}

function getRenderedText() {
  return screen.root
    .findAllByType('Text')
    .flatMap(text => text.children.filter(child => typeof child === 'string'))
    .join('\n');
}

test('acceptance 10: client mode hides staff screens, locks the pad for 60 s, then unlocks', async () => {
  await launchInClientMode();
  expect(screen.queryByRole('button', { name: /^(Back|Vendors|Settings)$/ })).toBeNull();

  await enterWrongPins(5);
  expect(await screen.findByText(/Try again in (60|59) seconds/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '2' })).toBeDisabled();
  monotonicOffsetMs += 60_000;
  await enterPin(TEST_PIN);

  expect(await findHeading('Ada Lovelace')).toBeOnTheScreen();
});

test('client mode mounts no other client, contact detail or note', async () => {
  await launchInClientMode();
  await screen.findByText('Marlow');

  expect(getRenderedText()).not.toMatch(/Grace|555 0102|Private note/);
});

test('a favourite is on the shortlist after the PIN', async () => {
  await launchInClientMode();

  await pressControl('Add Marlow to favourites');
  await screen.findByText('Added to favourites');
  await pressControl('Leave client mode');
  await enterPin(TEST_PIN);

  expect(await screen.findByRole('button', { name: /^Marlow.*Favourite$/ })).toBeOnTheScreen();
});

test('Favourites leaves out what only staff shortlisted', async () => {
  await launchInClientMode(async account =>
    addToShortlist(account, buildAddition(await addClients(account))),
  );

  await pressControl('Favourites');

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});

test('a guest gets neither try-on nor favourites', async () => {
  await launchApp();
  await pressControl('Catalog');
  await pressControl('Start client mode');
  await findLockButton();

  await pressControl(/^Marlow/);
  await findHeading('Marlow');

  expect(screen.queryByRole('button', { name: /Try on|Favourite/i })).toBeNull();
});

test('the Android back button does not close the app in client mode', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  await launchInClientMode();

  await waitFor(() => expect([...listeners].some(listener => listener())).toBe(true));
});

test('a restart returns to client mode for the same client', async () => {
  const tablet = await launchInClientMode();

  await restartApp(tablet);

  expect(await findLockButton()).toBeOnTheScreen();
  expect(await screen.findByLabelText('Ada Lovelace')).toBeOnTheScreen();
});

test.each([
  ['missing', storedItems => storedItems.delete(MODE_KEY)],
  ['unreadable', storedItems => storedItems.set(MODE_KEY, '{"current":"ret')],
])('a %s stored mode opens client mode', async (_state, damageMode) => {
  const tablet = await launchApp();
  damageMode(tablet.services.controls.storedItems);

  await restartApp(tablet);

  expect(await findLockButton()).toBeOnTheScreen();
});

test('a missing PIN in client mode does not open setup', async () => {
  const tablet = await launchInClientMode();
  tablet.services.controls.secrets.delete(PIN_KEY_PREFIX + FIRST_ACCOUNT.userId);

  await restartApp(tablet);

  expect(await findLockButton()).toBeOnTheScreen();
});

test('client mode does not start when the mode cannot be stored', async () => {
  const { services } = await launchApp({ arrange: addClients });
  await pressControl(/Ada Lovelace/);
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Start client mode');

  expect(await screen.findByText(/Client mode couldn't be started/)).toBeOnTheScreen();
});

test('wrong entries count across a restart', async () => {
  const tablet = await launchInClientMode();
  await enterWrongPins(4);
  await screen.findByText('Wrong PIN. 1 try left.');

  await restartApp(tablet);
  await enterWrongPins(1);

  expect(await screen.findByText(/Try again in \d+ seconds/)).toBeOnTheScreen();
});

test.each([DAY_MS, -DAY_MS])(
  'a restart with the clock moved by %i ms starts the lockout again',
  async offsetMs => {
    const tablet = await launchInClientMode();
    await lockPad();
    moveWallClock(offsetMs);

    await restartApp(tablet);
    await pressControl('Leave client mode');

    expect(await screen.findByText(/Try again in (60|5\d) seconds/)).toBeOnTheScreen();
  },
);

test('moving the clock forward during a lockout does not end it', async () => {
  await launchInClientMode();
  await lockPad();

  moveWallClock(DAY_MS);

  expect(await screen.findByText(/Try again in 5[0-7] seconds/)).toBeOnTheScreen();
});

test('a 401 in client mode opens Sign-in', async () => {
  const { server, services } = await launchInClientMode();

  server.setFault('unauthorized');
  services.controls.network.setConnected(false);
  services.controls.network.setConnected(true);

  expect(await findHeading('Sign in')).toBeOnTheScreen();
});

test('a render error shows the recovery screen, and retrying stays in client mode', async () => {
  const { services } = await launchInClientMode();
  jest.spyOn(console, 'error').mockImplementation();
  const getUri = jest.spyOn(services.files, 'getUri').mockImplementation(() => {
    throw new Error('render failure');
  });
  await pressControl('Favourites');
  await screen.findByText('Something went wrong');
  getUri.mockRestore();

  await pressControl('Try again');

  expect(await findLockButton()).toBeOnTheScreen();
});

describe('Forgot PIN', () => {
  async function submitPassword(password) {
    await pressControl('Forgot PIN');
    await fillField('Password', password);
    await pressControl('Continue');
  }

  test('sets a new PIN with the account password, also during a lockout', async () => {
    await launchInClientMode();
    await lockPad();

    await submitPassword(FIRST_ACCOUNT.password);
    await findHeading('Choose a staff PIN');
    await enterPin('1357');
    await enterPin('1357');

    expect(await findHeading('Ada Lovelace')).toBeOnTheScreen();
  });

  test('refuses a wrong password and keeps the session', async () => {
    await launchInClientMode();
    await pressControl('Leave client mode');

    await submitPassword('wrong-password');

    expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    const { server } = await launchInClientMode();
    server.setFault('connectionReset');
    await pressControl('Leave client mode');

    await submitPassword(FIRST_ACCOUNT.password);

    expect(await screen.findByText('Connect to the internet to reset the PIN.')).toBeOnTheScreen();
  });
});
