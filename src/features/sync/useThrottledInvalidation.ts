import { useThrottledCallback } from 'use-debounce';
import { useAccount } from '../../store/Account';
import { useAccountDispatch } from '../../store/hooks';
import { localApi } from '../../store/localApi';

type CacheTags = Parameters<typeof localApi.util.invalidateTags>[0];

export interface ThrottledInvalidation {
  (): void;
  /** Runs a deferred invalidation now. */
  flush(): void;
}

/** Returns a stable function that invalidates `tags` at most once per `intervalMs`. */
export function useThrottledInvalidation(
  tags: CacheTags,
  intervalMs: number,
): ThrottledInvalidation {
  const dispatch = useAccountDispatch();
  const { closeSignal } = useAccount();
  return useThrottledCallback(() => {
    if (!closeSignal.aborted) {
      dispatch(localApi.util.invalidateTags(tags));
    }
  }, intervalMs);
}
