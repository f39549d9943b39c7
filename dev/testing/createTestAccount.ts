import { createBearerHeaders, createHttpClient } from '../../src/api/httpClient';
import { openDatabase } from '../../src/database/openDatabase';
import { getAccountDirectory, getDatabasePath } from '../../src/features/auth/accountStorage';
import type { Account } from '../../src/store/Account';
import { FIRST_ACCOUNT, type TestAccount } from '../fake-server/testAccounts';
import { createNodeServices, type NodeServices } from '../stand-ins/createNodeServices';

export interface NodeAccount extends Account {
  services: NodeServices;
}

/** Opens an account without the app. Opening it again on the same `services` is a restart. */
export async function createTestAccount(
  services: NodeServices = createNodeServices(),
  { userId, email, token }: TestAccount = FIRST_ACCOUNT,
): Promise<NodeAccount> {
  const directory = getAccountDirectory(userId);
  await services.files.createDirectory(directory);
  const authorization = { headers: createBearerHeaders(token), onUnauthorized: () => undefined };
  return {
    userId,
    email,
    directory,
    database: await openDatabase(services.sqlite, getDatabasePath(userId)),
    http: createHttpClient(services.serverUrl, authorization),
    authorization,
    services,
    closeSignal: new AbortController().signal,
  };
}
