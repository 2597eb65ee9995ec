import { configureApiClient } from '@/lib/api/client';
import { classifyError } from '@/lib/api/errors';
import { getProfile } from '@/lib/api/generated';
import { setSession, useSessionStore } from '@/lib/stores/session';

import type { RouteStub } from '../../dev/harness/ApiProxy';
import { server, setUpServer } from '../support/server';

setUpServer({ omittedSamples: ['incidents', 'radar', 'alerts', 'weather'] });

beforeEach(() => configureApiClient(server.proxy.url));

function classifyAnswer(stub: RouteStub, timeout = 0) {
  server.proxy.stubRoute('GET /me', stub);
  return getProfile({ timeout, throwOnError: true }).catch(classifyError);
}

test('a closed connection is a transient network error', async () => {
  expect(await classifyAnswer('network_error')).toEqual({ code: 'network_error', isTransient: true });
});

test('no answer is a transient timeout', async () => {
  expect(await classifyAnswer('hang', 1)).toEqual({ code: 'timeout', isTransient: true });
});

test("a gateway's error page is transient", async () => {
  const failure = await classifyAnswer({ status: 502, json: '<html>Bad Gateway</html>' });

  expect(failure).toEqual({ code: 'service_unavailable', isTransient: true });
});

test('a 200 answer of the wrong shape is an invalid response', async () => {
  expect(await classifyAnswer({ json: '<html>Hotel Wi-Fi</html>' })).toMatchObject({ code: 'invalid_response' });
});

test('a rejected token ends the session', async () => {
  setSession({ token: 'revoked', userId: 'user', displayName: 'Driver' });

  await getProfile();

  expect(useSessionStore.getState()).toEqual({ session: null, expiredUserId: 'user' });
});

test('the rejection of an earlier token leaves the current session', async () => {
  setSession({ token: 'current', userId: 'user', displayName: 'Driver' });

  await getProfile({ auth: 'earlier' });

  expect(useSessionStore.getState().session?.token).toBe('current');
});
