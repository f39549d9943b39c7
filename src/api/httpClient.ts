import axios, { type AxiosInstance, isAxiosError } from 'axios';

export const REQUEST_TIMEOUT_MS = 8000;

/** What a request needs to act for an account. */
export interface Authorization {
  headers: Record<string, string>;
  /** Ends the session. Call it when the server answers 401. */
  onUnauthorized(): void;
}

export function createBearerHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Returns the HTTP status of a failed request, or undefined if no response arrived. */
export function getResponseStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function createHttpClient(serverUrl: string, authorization?: Authorization): AxiosInstance {
  const client = axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    headers: authorization?.headers,
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (getResponseStatus(error) === 401) {
      authorization?.onUnauthorized();
    }
    throw error;
  });
  return client;
}
