import { TransferError } from '../TransferError';

const FILE_URL_PATTERN = /^\/files\/(([0-9a-f]{64})\.(?:jpg|png|glb))$/;

/** Accepts only a server-relative content URL, so the token cannot be sent to another host. */
export function parseFileUrl(url: string): { fileName: string; sha256: string } {
  const match = FILE_URL_PATTERN.exec(url);
  if (!match) {
    throw new TransferError('failed', `url must be /files/<sha256>.<jpg|png|glb>, got ${url}`);
  }
  return { fileName: match[1], sha256: match[2] };
}
