import { createBearerHeaders, createHttpClient } from '../../api/httpClient';
import { openDatabase } from '../../database/openDatabase';
import type { DeviceServices } from '../../platform/DeviceServices';
import type { Account } from '../../store/Account';
import { type AccountStore, createAccountStore } from '../../store/createAccountStore';
import { localApi } from '../../store/localApi';
import { enterRetailerMode, restoreMode } from '../client-mode/modeActions';
import { selectIsClientMode } from '../client-mode/modeSlice';
import { restorePinLock } from '../client-mode/pinActions';
import { hasStoredPin } from '../client-mode/pinSecret';
import { recoverClientFiles } from '../clients/clientFiles';
import { retailerEndpoints } from '../settings/retailerEndpoints';
import { getAccountDirectory, getDatabasePath, type StoredSession } from './accountStorage';

export interface Session {
  account: Account;
  store: AccountStore;
  token: string;
  needsSetup: boolean;
  close(): Promise<void>;
}

interface SessionOptions {
  /** True after a password sign-in, which always opens retailer mode. */
  isPasswordVerified: boolean;
  onUnauthorized(): void;
}

async function isSetupIncomplete(account: Account, store: AccountStore): Promise<boolean> {
  // The subscription stays, so that every screen has the store's currency at its first render.
  const retailer = await store
    .dispatch(retailerEndpoints.endpoints.getRetailer.initiate())
    .unwrap();
  if (!retailer) {
    return true;
  }
  // A missing PIN must not let the shopper who holds the tablet choose a new one.
  if (selectIsClientMode(store.getState())) {
    return false;
  }
  // A damaged keystore entry never becomes readable, so staff replace it.
  return !(await hasStoredPin(account).catch(() => false));
}

/** Opens the account's database and store, and reads everything that the first render needs. */
export async function openSession(
  services: DeviceServices,
  { userId, email, token }: StoredSession,
  { isPasswordVerified, onUnauthorized }: SessionOptions,
): Promise<Session> {
  const directory = getAccountDirectory(userId);
  await services.files.createDirectory(directory);
  const database = await openDatabase(services.sqlite, getDatabasePath(userId));

  const closeController = new AbortController();
  const closeSignal = closeController.signal;
  const authorization = {
    headers: createBearerHeaders(token),
    onUnauthorized(): void {
      // A late answer for a closed session must not end the next one.
      if (!closeSignal.aborted) {
        onUnauthorized();
      }
    },
  };
  const http = createHttpClient(services.serverUrl, authorization);
  const account = {
    userId,
    email,
    directory,
    database,
    http,
    authorization,
    services,
    closeSignal,
  };
  const { store, persistor } = await createAccountStore(account);

  async function closeSession(): Promise<void> {
    closeController.abort();
    persistor.pause();
    await persistor.flush();
    await database.close();
    store.dispatch(localApi.util.resetApiState());
  }

  try {
    await recoverClientFiles(account);
    await store.dispatch(isPasswordVerified ? enterRetailerMode(null) : restoreMode());
    await store.dispatch(restorePinLock());
    const needsSetup = await isSetupIncomplete(account, store);
    return { account, store, token, needsSetup, close: closeSession };
  } catch (error) {
    await closeSession();
    throw error;
  }
}
