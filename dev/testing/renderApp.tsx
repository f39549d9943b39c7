import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import type { Frame, Supplier } from '../../src/api/types';
import { storeSession } from '../../src/features/auth/accountStorage';
import { storePin } from '../../src/features/client-mode/pinSecret';
import { saveStoreDetails } from '../../src/features/settings/retailerRepository';
import { getStorageKey } from '../../src/store/storageKeys';
import { buildFrame, buildSupplier } from '../fake-server/catalogFixtures';
import { type FakeServer, startFakeServer } from '../fake-server/startFakeServer';
import { FIRST_ACCOUNT, type TestAccount } from '../fake-server/testAccounts';
import { createNodeServices, type NodeServices } from '../stand-ins/createNodeServices';
import { createTestAccount, type NodeAccount } from './createTestAccount';

export const TEST_PIN = '2468';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 820, height: 1180 },
  insets: { top: 24, right: 0, bottom: 20, left: 0 },
};

export interface TestTablet {
  services: NodeServices;
  server: FakeServer;
}

interface TabletOptions {
  /** The server's catalog. It defaults to one supplier with one frame. */
  suppliers?: Supplier[];
  frames?: Frame[];
}

interface LaunchOptions extends TabletOptions {
  /** Writes the account's data before the app starts. */
  arrange?(account: NodeAccount): Promise<unknown>;
}

const runningServers: FakeServer[] = [];

configure({ asyncUtilTimeout: 10_000 });

afterEach(async () => {
  await Promise.all(runningServers.splice(0).map(server => server.close()));
});

/** Returns a fresh install and its server. The app is not running yet. */
export async function createTestTablet({
  suppliers = [buildSupplier()],
  frames = [buildFrame()],
}: TabletOptions = {}): Promise<TestTablet> {
  const server = await startFakeServer({ suppliers, frames });
  runningServers.push(server);
  return { server, services: createNodeServices({ serverUrl: server.url }) };
}

/** Leaves the tablet as sign-in and setup do: store "Demo Store", GBP and `TEST_PIN`. */
export async function setUpAccount(
  { services }: TestTablet,
  arrange?: LaunchOptions['arrange'],
): Promise<void> {
  const account = await createTestAccount(services);
  await saveStoreDetails(account, { storeName: 'Demo Store', currency: 'GBP' });
  await storePin(account, TEST_PIN);
  await storeSession(services, FIRST_ACCOUNT);
  await services.storage.setItem(
    getStorageKey(account.userId, 'mode'),
    JSON.stringify({ current: 'retailer', activeClientId: null }),
  );
  await arrange?.(account);
  await account.database.close();
}

export function renderApp({ services }: TestTablet): void {
  render(<App services={services} windowMetrics={WINDOW_METRICS} />);
  // Sync and downloads update the app on their own schedule, which act() cannot wrap.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
}

/** Starts the app signed in and set up, and waits for Client List. */
export async function launchApp({ arrange, ...options }: LaunchOptions = {}): Promise<TestTablet> {
  const tablet = await createTestTablet(options);
  await setUpAccount(tablet, arrange);
  renderApp(tablet);
  await findHeading('Clients');
  return tablet;
}

export async function stopApp({ services }: TestTablet): Promise<void> {
  await services.controls.killProcess();
  screen.unmount();
}

/** Kills the app and launches it again on the same tablet. */
export async function restartApp(tablet: TestTablet): Promise<void> {
  await stopApp(tablet);
  renderApp(tablet);
}

export function findHeading(name: string | RegExp): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('heading', { name });
}

/** Waits for an enabled control named `name`. Of several it presses the last: a dialog's. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls[controls.length - 1]);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) {
    await pressControl(digit);
  }
}

export async function signInAs({ email, password }: TestAccount): Promise<void> {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}
