import type { Account } from '../../store/Account';

export const PIN_KEY_PREFIX = 'pin.';

/** 32 MiB of memory per guess. Stored with each hash, so that a later release can raise it. */
const SCRYPT_PARAMETERS = { cost: 2 ** 15, blockSize: 8, parallelization: 1, keyLengthBytes: 32 };

interface PinRecord {
  salt: string;
  hash: string;
  parameters: typeof SCRYPT_PARAMETERS;
}

async function readPinRecord({ services, userId }: Account): Promise<PinRecord | null> {
  const storedText = await services.keychain.getSecret(PIN_KEY_PREFIX + userId);
  return storedText === null ? null : (JSON.parse(storedText) as PinRecord);
}

export async function hasStoredPin(account: Account): Promise<boolean> {
  return (await readPinRecord(account)) !== null;
}

export async function storePin({ services, userId }: Account, pin: string): Promise<void> {
  const salt = services.crypto.createUuid();
  const hash = await services.crypto.deriveKey({ secret: pin, salt, ...SCRYPT_PARAMETERS });
  const record: PinRecord = { salt, hash, parameters: SCRYPT_PARAMETERS };
  await services.keychain.setSecret(PIN_KEY_PREFIX + userId, JSON.stringify(record));
}

export async function matchesStoredPin(account: Account, pin: string): Promise<boolean> {
  const record = await readPinRecord(account);
  if (!record) {
    return false;
  }
  const { salt, hash, parameters } = record;
  return hash === (await account.services.crypto.deriveKey({ secret: pin, salt, ...parameters }));
}
