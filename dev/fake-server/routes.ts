import type { IncomingMessage } from 'node:http';
import { extname } from 'node:path';
import { json } from 'node:stream/consumers';
import type { SignInRequest, SignInResponse } from '../../src/api/types';
import type { FakeCatalog } from './FakeCatalog';
import { createErrorReply, createJsonReply, type Reply } from './replies';
import { TEST_ACCOUNTS } from './testAccounts';

const MEDIA_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.glb': 'model/gltf-binary',
};

type RouteRequest = (request: IncomingMessage, url: URL) => Promise<Reply>;

/** Implements the routes of server/openapi.json. A signed-out token works again after sign-in. */
export function createRouter(catalog: FakeCatalog): RouteRequest {
  const validTokens = new Set(TEST_ACCOUNTS.map(account => account.token));

  function signIn({ email, password }: SignInRequest): Reply {
    const account = TEST_ACCOUNTS.find(
      candidate =>
        candidate.email === email.trim().toLowerCase() && candidate.password === password,
    );
    if (!account) {
      return createErrorReply(401, 'Wrong e-mail address or password.');
    }
    validTokens.add(account.token);
    return createJsonReply<SignInResponse>({ token: account.token, userId: account.userId });
  }

  return async (request, { pathname, searchParams }) => {
    const route = `${request.method} ${pathname}`;
    if (route === 'GET /health') {
      return createJsonReply({ status: 'ok' });
    }
    if (route === 'POST /auth/sign-in') {
      return signIn((await json(request)) as SignInRequest);
    }

    const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
    if (!validTokens.has(token)) {
      return createErrorReply(401, 'The bearer token is missing or invalid.');
    }
    if (route === 'POST /auth/sign-out') {
      validTokens.delete(token);
      return { status: 204, contentType: 'text/plain', body: Buffer.alloc(0) };
    }

    const updatedSince = searchParams.get('updatedSince') ?? undefined;
    if (route === 'GET /suppliers') {
      return createJsonReply(catalog.readSupplierPage(updatedSince));
    }
    if (route === 'GET /frames') {
      const cursor = searchParams.get('cursor') ?? undefined;
      return createJsonReply(catalog.readFramePage(updatedSince, cursor));
    }
    const file = catalog.getFile(pathname);
    return file
      ? { status: 200, contentType: MEDIA_TYPES[extname(pathname)], body: file }
      : createErrorReply(404, `No route or file matches ${route}.`);
  };
}
