import { randomUUID, scryptSync } from 'node:crypto';
import type { CryptoService } from '../../../src/platform/security';

export function createNodeCrypto(): CryptoService {
  return {
    createUuid: () => randomUUID(),
    async deriveKey({ secret, salt, cost, blockSize, parallelization, keyLengthBytes }) {
      const options = { cost, blockSize, parallelization, maxmem: 256 * cost * blockSize };
      return scryptSync(secret, salt, keyLengthBytes, options).toString('hex');
    },
  };
}
