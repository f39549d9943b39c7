import * as Keychain from 'react-native-keychain';
import QuickCrypto from 'react-native-quick-crypto';
import type { CryptoService, KeychainService } from '../security';

/** Each key is a keychain service with one entry, whose user name must not be empty. */
const ENTRY_USER_NAME = 'panto';

export const keychainService: KeychainService = {
  async getSecret(key) {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setSecret(key, value) {
    await Keychain.setGenericPassword(ENTRY_USER_NAME, value, {
      service: key,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // A named cipher skips the library's biometric checks, whose permission the manifest removes.
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeSecret(key) {
    await Keychain.resetGenericPassword({ service: key });
  },

  listKeys: () => Keychain.getAllGenericPasswordServices(),
};

export const cryptoService: CryptoService = {
  createUuid: () => QuickCrypto.randomUUID(),

  deriveKey({ secret, salt, keyLengthBytes, cost, blockSize, parallelization }) {
    // scrypt needs a little over 128 × cost × blockSize bytes; the default limit is 32 MiB.
    const maxmem = 2 * 128 * cost * blockSize;
    const options = { cost, blockSize, parallelization, maxmem };
    return new Promise((resolve, reject) => {
      QuickCrypto.scrypt(secret, salt, keyLengthBytes, options, (error, key) =>
        key ? resolve(key.toString('hex')) : reject(error),
      );
    });
  },
};
