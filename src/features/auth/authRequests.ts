import { isAxiosError } from 'axios';
import { z } from 'zod';
import { createBearerHeaders, createHttpClient, getResponseStatus } from '../../api/httpClient';
import type { SignInRequest, SignInResponse } from '../../api/types';
import type { DeviceServices } from '../../platform/DeviceServices';
import type { SignInCredentials } from './credentials';

/** `userId` names a directory, so it must not contain a path separator or a dot. */
const signInResponseSchema = z.object({
  token: z.string().min(1),
  userId: z.string().regex(/^[\w-]+$/),
}) satisfies z.ZodType<SignInResponse>;

export type SignInFailure = 'wrongCredentials' | 'tooManyAttempts' | 'unreachable' | 'storage';

export function getSignInFailure(error: unknown): SignInFailure {
  switch (getResponseStatus(error)) {
    case 401:
    case 422:
      return 'wrongCredentials';
    case 429:
      return 'tooManyAttempts';
    default:
      // A Wi-Fi login page answers 200 with a body that fails the schema.
      return isAxiosError(error) || error instanceof z.ZodError ? 'unreachable' : 'storage';
  }
}

export async function requestToken(
  { serverUrl, device }: DeviceServices,
  credentials: SignInCredentials,
): Promise<SignInResponse> {
  const request: SignInRequest = { ...credentials, device };
  const response = await createHttpClient(serverUrl).post('/auth/sign-in', request);
  return signInResponseSchema.parse(response.data);
}

/** Never rejects: a token that cannot be revoked now expires on the server. */
export async function revokeToken({ serverUrl }: DeviceServices, token: string): Promise<void> {
  await createHttpClient(serverUrl)
    .post('/auth/sign-out', undefined, { headers: createBearerHeaders(token) })
    .catch(() => undefined);
}

/** Rejects like `requestToken`. The current session keeps its own token. */
export async function verifyPassword(
  services: DeviceServices,
  credentials: SignInCredentials,
): Promise<void> {
  const { token } = await requestToken(services, credentials);
  void revokeToken(services, token);
}
