import type { DeviceServices } from '../../platform/DeviceServices';
import { getStorageKey, STORED_VALUE_NAMES } from '../../store/storageKeys';
import { PIN_KEY_PREFIX } from '../client-mode/pinSecret';

const SESSION_KEY = 'session';
const PENDING_DELETION_KEY = 'pendingAccountDeletion';

export interface StoredSession {
  userId: string;
  email: string;
  token: string;
}

export class UnfinishedDeletionError extends Error {
  constructor(cause: unknown) {
    super(`Account deletion failed: ${String(cause)}`);
    this.name = 'UnfinishedDeletionError';
  }
}

export function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`;
}

export function getDatabasePath(userId: string): string {
  return `${getAccountDirectory(userId)}/panto.db`;
}

export async function readStoredSession({
  keychain,
}: DeviceServices): Promise<StoredSession | null> {
  const storedText = await keychain.getSecret(SESSION_KEY);
  return storedText === null ? null : (JSON.parse(storedText) as StoredSession);
}

export function storeSession({ keychain }: DeviceServices, session: StoredSession): Promise<void> {
  return keychain.setSecret(SESSION_KEY, JSON.stringify(session));
}

export function removeStoredSession({ keychain }: DeviceServices): Promise<void> {
  return keychain.removeSecret(SESSION_KEY);
}

/** iOS keeps the keychain after an uninstall. Removes the entries that have no database. */
export async function removeOrphanedSecrets(services: DeviceServices): Promise<void> {
  const { files, keychain } = services;
  const session = await readStoredSession(services);
  if (session && !(await files.exists(getDatabasePath(session.userId)))) {
    await removeStoredSession(services);
  }
  const pinKeys = (await keychain.listKeys()).filter(key => key.startsWith(PIN_KEY_PREFIX));
  for (const key of pinKeys) {
    if (!(await files.exists(getDatabasePath(key.slice(PIN_KEY_PREFIX.length))))) {
      await keychain.removeSecret(key);
    }
  }
}

/** Records the intent first, so that a deletion that is interrupted completes at the next launch. */
export function scheduleAccountDeletion(
  { storage }: DeviceServices,
  userId: string,
): Promise<void> {
  return storage.setItem(PENDING_DELETION_KEY, userId);
}

/** Removes everything of the account that is scheduled for deletion. Its database must be closed. */
export async function completeAccountDeletion(services: DeviceServices): Promise<void> {
  const { files, keychain, storage } = services;
  const userId = await storage.getItem(PENDING_DELETION_KEY);
  if (!userId) {
    return;
  }
  try {
    await removeStoredSession(services);
    await keychain.removeSecret(PIN_KEY_PREFIX + userId);
    await files.remove(getAccountDirectory(userId));
    for (const name of STORED_VALUE_NAMES) {
      await storage.removeItem(getStorageKey(userId, name));
    }
    await storage.removeItem(PENDING_DELETION_KEY);
  } catch (error) {
    throw new UnfinishedDeletionError(error);
  }
}
