/** Everything that an account keeps in key-value storage. */
export const STORED_VALUE_NAMES = ['mode', 'filter'] as const;

export function getStorageKey(userId: string, name: (typeof STORED_VALUE_NAMES)[number]): string {
  return `${name}.${userId}`;
}
