import type { Frame } from '../../src/api/types';
import { openSession, type Session } from '../../src/features/auth/openSession';
import { EMPTY_FILTER } from '../../src/features/catalog/catalogFilter';
import type { CatalogFrame } from '../../src/features/catalog/catalogFrame';
import { getCatalogPage } from '../../src/features/catalog/catalogRepository';
import { addToShortlist } from '../../src/features/shortlist/shortlistRepository';
import type { Account } from '../../src/store/Account';
import type { CatalogContent } from '../fake-server/FakeCatalog';
import { type FakeServer, startFakeServer } from '../fake-server/startFakeServer';
import { FIRST_ACCOUNT } from '../fake-server/testAccounts';
import { createNodeServices, type NodeServices } from '../stand-ins/createNodeServices';
import { addTestClient, buildAddition } from './clientFixtures';
import type { NodeAccount } from './createTestAccount';

const POLL_INTERVAL_MS = 5;

export interface SyncFixture extends Session {
  account: NodeAccount;
  server: FakeServer;
  services: NodeServices;
  onUnauthorized: jest.Mock;
}

const openFixtures: SyncFixture[] = [];

/** Starts a fake server with `content` and opens a session, not yet synced, that points to it. */
export async function openSyncFixture(content: CatalogContent = {}): Promise<SyncFixture> {
  const server = await startFakeServer(content);
  const services = createNodeServices({ serverUrl: server.url });
  const onUnauthorized = jest.fn();
  const options = { isPasswordVerified: true, onUnauthorized };
  const session = await openSession(services, FIRST_ACCOUNT, options);
  const fixture = {
    ...session,
    account: { ...session.account, services },
    server,
    services,
    onUnauthorized,
  };
  openFixtures.push(fixture);
  return fixture;
}

export async function closeSyncFixtures(): Promise<void> {
  for (const fixture of openFixtures.splice(0)) {
    if (!fixture.account.closeSignal.aborted) {
      await fixture.close();
    }
    await fixture.server.close();
  }
}

export async function waitUntil(isDone: () => boolean | Promise<boolean>): Promise<void> {
  while (!(await isDone())) {
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** Returns what the unfiltered grid shows, in id order. */
export async function listVisibleFrames({ database }: Account): Promise<CatalogFrame[]> {
  const { frames } = await getCatalogPage(database, {
    query: { filter: EMPTY_FILTER, searchText: '', storeCurrency: 'GBP', sort: { order: 'name' } },
    offset: 0,
    limit: 1000,
  });
  return frames.sort((first, second) => first.id.localeCompare(second.id));
}

export async function listVisibleFrameIds(account: Account): Promise<string[]> {
  return (await listVisibleFrames(account)).map(frame => frame.id);
}

/** Puts the first colour of `frame` on the shortlist of a new client. */
export async function shortlistFrame(account: NodeAccount, frame: Frame): Promise<void> {
  await addToShortlist(account, buildAddition(await addTestClient(account), 'retailer', frame));
}
