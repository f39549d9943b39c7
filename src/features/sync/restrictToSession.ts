import type { Account } from '../../store/Account';

function revokeOnAbort<Service extends object>(service: Service, signal: AbortSignal): Service {
  return new Proxy(service, {
    get(target, property) {
      if (signal.aborted) {
        throw new Error(`${String(property)} was accessed after closeSignal aborted`);
      }
      return Reflect.get(target, property);
    },
  });
}

/**
 * Returns `account` with a database, file service and HTTP client that throw once the session has
 * ended. Background work must not recreate what "Delete all local data" is about to remove.
 */
export function restrictToSession(account: Account): Account {
  const { database, http, services, closeSignal } = account;
  return {
    ...account,
    database: revokeOnAbort(database, closeSignal),
    http: revokeOnAbort(http, closeSignal),
    services: { ...services, files: revokeOnAbort(services.files, closeSignal) },
  };
}
