import type { z } from 'zod';
import { getResponseStatus, REQUEST_TIMEOUT_MS } from '../../../api/httpClient';
import type { Account } from '../../../store/Account';
import { TransferError } from '../TransferError';

/** The stored query parameters of an endpoint. axios omits those that are null. */
export interface PagePosition {
  updatedSince?: string | null;
  cursor?: string | null;
}

/** Ends the request after `REQUEST_TIMEOUT_MS` in total: iOS's own timeout restarts on each byte. */
async function fetchBody(account: Account, path: string, params: PagePosition): Promise<unknown> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  account.closeSignal.addEventListener('abort', abortRequest);
  try {
    return (await account.http.get<unknown>(path, { params, signal: controller.signal })).data;
  } finally {
    clearTimeout(timer);
    account.closeSignal.removeEventListener('abort', abortRequest);
  }
}

/** Rejects with an `offline` `TransferError` unless the response is a whole, valid page. */
export async function fetchPage<Page extends { resetRequired: boolean }>(
  account: Account,
  path: string,
  schema: z.ZodType<Page>,
  position: PagePosition,
): Promise<Page> {
  try {
    return schema.parse(await fetchBody(account, path, position));
  } catch (error) {
    // A position that the server cannot parse would otherwise fail every later sync too.
    if (getResponseStatus(error) === 400 && (position.updatedSince || position.cursor)) {
      return { ...(await fetchPage(account, path, schema, {})), resetRequired: true };
    }
    throw new TransferError('offline', `GET ${path} returned no valid page`, { cause: error });
  }
}
