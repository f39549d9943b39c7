import { REQUEST_TIMEOUT_MS } from '../../../api/httpClient';
import { isStorageFullError } from '../../../platform/files';
import type { Account } from '../../../store/Account';
import { TransferError } from '../TransferError';
import { parseFileUrl } from './fileUrl';

/** Resolves only if `path` then holds the content that `url` names. The caller removes `path`. */
export async function downloadVerifiedFile(
  { services, authorization }: Account,
  url: string,
  path: string,
  signal: AbortSignal,
): Promise<void> {
  const { sha256 } = parseFileUrl(url);
  const { statusCode } = await services.files
    .download({
      url: services.serverUrl + url,
      headers: authorization.headers,
      path,
      timeoutMs: REQUEST_TIMEOUT_MS,
      signal,
    })
    .catch((error: unknown) => {
      const reason = isStorageFullError(error) ? 'storageFull' : 'offline';
      throw new TransferError(reason, `GET ${url} did not complete`, { cause: error });
    });

  if (statusCode === 401) {
    authorization.onUnauthorized();
  }
  if (statusCode !== 200) {
    const reason = statusCode === 404 ? 'failed' : 'offline';
    throw new TransferError(reason, `GET ${url} returned status ${statusCode}`);
  }
  // A Wi-Fi login page and a truncated body both arrive with status 200.
  if ((await services.files.computeSha256(path)) !== sha256) {
    throw new TransferError('offline', `The body of GET ${url} has a different SHA-256`);
  }
}
