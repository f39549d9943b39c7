import { useEffect, useState } from 'react';

export interface AsyncValue<Value> {
  /** The result of the last load that ended. It stays while the next one runs. */
  value: Value | null;
  /** The reason why the current load failed. */
  error: unknown;
  isLoading: boolean;
}

interface Outcome<Value> extends Omit<AsyncValue<Value>, 'isLoading'> {
  load: () => Promise<Value | null>;
}

/**
 * Runs `load` whenever its identity or `reloadKey` changes. It serves textures and geometry, which
 * cannot be kept in the Redux store.
 */
export function useAsyncValue<Value>(
  load: () => Promise<Value | null>,
  reloadKey?: unknown,
): AsyncValue<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value> | null>(null);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      value => isCurrent && setOutcome({ load, value, error: null }),
      (error: unknown) => isCurrent && setOutcome({ load, value: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, reloadKey]);

  const isLoading = outcome?.load !== load;
  return { value: outcome?.value ?? null, error: isLoading ? null : outcome.error, isLoading };
}
