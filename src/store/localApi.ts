import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { i18n } from '../locales/i18n';
import { isStorageFullError } from '../platform/files';
import type { Account } from './Account';

export interface LocalError {
  isStorageFull: boolean;
  /** Technical detail, not for display. */
  message: string;
}

/** RTK Query over the repositories. Each feature injects its own endpoints. */
export const localApi = createApi({
  reducerPath: 'local',
  baseQuery: fakeBaseQuery<LocalError>(),
  // The default waits until no request is pending, and serves hidden frames meanwhile.
  invalidationBehavior: 'immediately',
  tagTypes: ['Retailer', 'Client', 'Shortlist', 'Placement', 'Catalog', 'CatalogFiles'],
  endpoints: () => ({}),
});

type QueryFunction<Result, Argument> = (
  argument: Argument,
  api: { extra: unknown },
) => Promise<{ data: Result } | { error: LocalError }>;

/** Adapts a repository call to an endpoint's `queryFn`. */
export function createQueryFn<Result, Argument>(
  run: (account: Account, argument: Argument) => Promise<Result>,
): QueryFunction<Result, Argument> {
  return async (argument, { extra }) => {
    try {
      // RTK Query rejects `data: undefined`, which a void result would give.
      const data = (await run(extra as Account, argument)) ?? null;
      return { data: data as Result };
    } catch (error) {
      return { error: { isStorageFull: isStorageFullError(error), message: String(error) } };
    }
  };
}

/** Returns the user-facing text for a failed mutation or a failed file operation. */
export function describeSaveError(error: unknown): string {
  const isStorageFull = isStorageFullError(error) || (error as Partial<LocalError>).isStorageFull;
  return i18n.t(isStorageFull ? 'common.storageFull' : 'common.saveFailed');
}
