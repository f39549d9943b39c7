import { isStorageFullError } from '../../platform/files';
import type { FailureReason } from './syncSlice';

/** A failed sync request or file download. */
export class TransferError extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'TransferError';
    this.reason = reason;
  }
}

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof TransferError) {
    return error.reason;
  }
  return isStorageFullError(error) ? 'storageFull' : 'failed';
}
