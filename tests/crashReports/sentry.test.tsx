/** Runs the real JavaScript SDK, and inspects everything that it passes to its native module. */
import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import * as api from '@/lib/api/generated';
import { client } from '@/lib/api/generated/client.gen';
import { zIncidentList } from '@/lib/api/generated/zod.gen';
import type { CrashReporter } from '@/lib/services';

import { renderApp, server, setUpServer } from '../support';

const DSN = 'http://key@127.0.0.1/1';
const POSITION = { lat: 41.73219, lng: -87.91237 };
const TILE_URL = 'http://127.0.0.1/radar/tiles/sentinel/14/4191/6098';
const SENTINELS = /41\.73219|-87\.9|sentinel|"739184"/;
const INTERNAL_ERROR = { status: 500, json: { code: 'internal_error', message: 'sentinel' } };

const nativeModule = {
  initNativeSdk: jest.fn().mockResolvedValue(true),
  captureEnvelope: jest.fn().mockResolvedValue(true),
  addBreadcrumb: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setContext: jest.fn(),
  fetchModules: async () => null,
  fetchNativeSdkInfo: async () => null,
  fetchNativeRelease: async () => ({ id: 'com.ambermile.app', version: '1.0.0', build: '1' }),
  fetchNativeDeviceContexts: async () => ({
    contexts: { device: { model: 'Pixel 9' } },
    breadcrumbs: [{ type: 'http', category: 'http', data: { url: TILE_URL } }],
  }),
};

const hermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };
Object.assign(globalThis, { HermesInternal: hermesInternal });

// The SDK looks its native module up when it loads.
NativeModules.RNSentry = nativeModule;
const { addBreadcrumb } = jest.requireActual('@sentry/react-native');
const { startCrashReporter } = jest.requireActual('@/lib/crashReports/startCrashReporter');

let crashReporter: CrashReporter;

setUpServer({ omittedSamples: ['incidents', 'radar'] });

beforeAll(() => {
  ErrorUtils.setGlobalHandler(() => undefined);
  // In a development build, the SDK sends each stack trace to Metro.
  const developmentFlag = jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', false);
  crashReporter = startCrashReporter(DSN);
  developmentFlag.restore();
});

beforeEach(() => nativeModule.captureEnvelope.mockClear());

/** Returns the current test's envelopes, once they contain `expectedText`. */
function waitForEnvelopes(expectedText: string) {
  return waitFor(() => {
    const envelopes = nativeModule.captureEnvelope.mock.calls.map(([base64]) => Buffer.from(base64, 'base64')).join('');
    expect(envelopes).toContain(expectedText);
    return envelopes;
  });
}

test('does not start without a DSN', () => {
  startCrashReporter('');

  expect(nativeModule.initNativeSdk).toHaveBeenCalledTimes(1);
});

test('disables the breadcrumbs and crash events of the native SDKs', () => {
  expect(nativeModule.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, enableNativeCrashHandling: false, sendDefaultPii: false }),
  );
});

test('passes no breadcrumb to the native SDKs', () => {
  addBreadcrumb({ type: 'http', data: { url: `https://api.example.com/weather?lat=${POSITION.lat}` } });

  expect(nativeModule.addBreadcrumb).not.toHaveBeenCalled();
});

test("reports a screen's failed call without the position", async () => {
  server.proxy.stubRoute('GET /weather', INTERNAL_ERROR);

  await renderApp({ path: '/forecast', position: POSITION, services: { crashReporter } });

  expect(await waitForEnvelopes('GET /weather failed: 500 internal_error')).not.toMatch(SENTINELS);
});

test.each([
  ['GET /geocode', () => api.searchTowns({ query: { q: 'sentinel', ...POSITION } })],
  ['POST /auth/verify', () => api.verifyCode({ body: { email: 'sentinel@example.com', code: '739184' } })],
  ['GET /incidents/{id}', () => api.getIncident({ path: { id: 'sentinel-1' }, auth: 'sentinel-token' })],
])('reports a failed %s without its values', async (route, sendRequest) => {
  client.setConfig({ baseURL: server.proxy.url });
  server.proxy.stubRoute(route.replace('{id}', 'sentinel-1'), INTERNAL_ERROR);

  crashReporter.captureError(await sendRequest());

  expect(await waitForEnvelopes(`${route} failed`)).not.toMatch(SENTINELS);
});

test('names the field of an invalid answer', async () => {
  crashReporter.captureError(zIncidentList.safeParse({ incidents: 'sentinel' }).error);

  expect(await waitForEnvelopes('validation failed')).toContain('invalid_type at /incidents');
});

test.each([
  ['its message', new TypeError(`no town "sentinel" near ${POSITION.lat},${POSITION.lng}`)],
  ['a later line of its message', new Error(`request failed\n${TILE_URL}`)],
  ['its cause', new Error('outer', { cause: new Error('sentinel') })],
  ['a thrown object', { ...POSITION, sentinel: true }],
  ['a thrown string', 'sentinel'],
])('reports an unhandled error without the values in %s', async (_description, error) => {
  ErrorUtils.getGlobalHandler()(error, true);

  expect(await waitForEnvelopes('[redacted]')).not.toMatch(SENTINELS);
});

test('reports an unhandled rejection without its values', async () => {
  const [{ onUnhandled }] = hermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, new Error('sentinel'));

  expect(await waitForEnvelopes('[redacted]')).not.toMatch(SENTINELS);
});

test('keeps the type, the stack trace and the device model', async () => {
  function computeRating() {
    return new RangeError('sentinel');
  }

  crashReporter.captureError(computeRating());

  const [, , eventText] = (await waitForEnvelopes('RangeError')).split('\n');
  const { exception, contexts } = JSON.parse(eventText);
  expect(exception.values[0].type).toBe('RangeError');
  expect(exception.values[0].stacktrace.frames.at(-1).function).toBe('computeRating');
  expect(contexts.device.model).toBe('Pixel 9');
});
