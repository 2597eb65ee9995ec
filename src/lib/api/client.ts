import { isAxiosError } from 'axios';

import { expireSession, useSessionStore } from '@/lib/stores/session';

import { classifyError } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

function getToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

function isCurrentTokenRejected(error: unknown): boolean {
  const sentCurrentToken = isAxiosError(error) && error.config?.headers.Authorization === `Bearer ${getToken()}`;
  return sentCurrentToken && classifyError(error).code === 'unauthorized';
}

client.instance.interceptors.response.use(undefined, (error: unknown) => {
  if (isCurrentTokenRejected(error)) {
    expireSession();
  }
  throw error;
});

/** Points the generated API functions at `apiUrl`, with the session's bearer token. */
export function configureApiClient(apiUrl: string): void {
  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, auth: getToken });
}
