import { createHash, randomFillSync, randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { digestStringAsync, getRandomValues } from 'expo-crypto';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { redirectSystemPath } from '@/app/+native-intent';

import { renderApp, server, setUpServer } from '../support';
import { createEmail, pressButton } from '../support/spotting';

jest.mock('expo-crypto');
jest.mock('expo-web-browser');

// Expo Router's test library gives the app this scheme.
process.env.OIDC_ALLOWED_REDIRECT_URIS = 'yourscheme://auth/callback';

setUpServer({ omittedSamples: ['incidents', 'radar', 'alerts'] });

beforeEach(() => {
  jest.mocked(getRandomValues).mockImplementation((array) => randomFillSync(array));
  jest
    .mocked(digestStringAsync)
    .mockImplementation(async (_algorithm, text) => createHash('sha256').update(text).digest('base64'));
});

async function readRedirect(url: string, form?: Record<string, string>): Promise<string> {
  const request = form ? { method: 'POST', data: new URLSearchParams(form).toString() } : {};
  const response = await axios({ url, ...request, maxRedirects: 0, validateStatus: (status) => status === 303 });
  return response.headers.location;
}

/** Plays the system browser, in which the user signs in at the development server's provider. */
function simulateBrowser() {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (authorizeUrl) => {
    const account = { subject: randomUUID(), email: createEmail(), is_email_verified: 'true' };
    const providerUrl = await readRedirect(authorizeUrl);
    const callbackUrl = await readRedirect(providerUrl, account);
    return { type: 'success', url: await readRedirect(callbackUrl) };
  });
}

test('asks for a display name after a first social sign-in', async () => {
  simulateBrowser();
  await renderApp({ path: '/auth/sign-in' });

  await pressButton(/Continue with/);

  expect(await screen.findByText('Choose a display name')).toBeVisible();
});

test('refuses a redirect whose state is not the one it sent', async () => {
  const url = 'yourscheme://auth/callback?code=other-code&state=other-state';
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url });
  await renderApp({ path: '/auth/sign-in' });

  await pressButton(/Continue with/);

  expect(await screen.findByText(/Couldn't sign in with/)).toBeVisible();
  expect(server.proxy.getRequests('POST /auth/oidc/token')).toEqual([]);
});

test('shows no error when the user closes the browser', async () => {
  jest.mocked(openAuthSessionAsync).mockReset().mockResolvedValue({ type: WebBrowserResultType.CANCEL });
  await renderApp({ path: '/auth/sign-in' });

  await pressButton(/Continue with/);
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await screen.findByRole('button', { name: /Continue with/, busy: false });

  expect(screen.queryByText(/Couldn't sign in/)).toBeNull();
});

test('hides the social button when the server has no provider', async () => {
  await renderApp({ path: '/auth/sign-in' });
  await screen.findByText(/Continue with/);
  server.proxy.stubRoute('GET /auth/providers', { json: { providers: [] } });

  await pressButton('Close');
  await pressButton('Report');
  await screen.findByText('Become a spotter');

  await waitFor(() => expect(screen.queryByText(/Continue with/)).not.toBeOnTheScreen());
});

test('does not navigate when Android delivers the redirect as a link', () => {
  expect(redirectSystemPath({ path: 'ambermile://auth/callback?code=1', initial: false })).toBeNull();
});
