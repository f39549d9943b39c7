import type { KeychainService } from '../../src/platform/security';

/** `secrets` is plain text. `save` receives it after each change. */
export function createKeychain(
  secrets: Map<string, string>,
  save?: (secrets: Map<string, string>) => void,
): KeychainService {
  return {
    getSecret: async key => secrets.get(key) ?? null,
    async setSecret(key, value) {
      secrets.set(key, value);
      save?.(secrets);
    },
    async removeSecret(key) {
      secrets.delete(key);
      save?.(secrets);
    },
    listKeys: async () => [...secrets.keys()],
  };
}
