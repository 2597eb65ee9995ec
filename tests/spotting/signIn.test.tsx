import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { SESSION_STORAGE_KEY } from '@/lib/stores/session';

import { renderApp, server, setUpServer } from '../support';
import { createEmail, fillField, pressButton, requestCode, signInByEmail } from '../support/spotting';

setUpServer({ omittedSamples: ['incidents', 'radar', 'alerts'] });

test('returns a known user to the screen that opened Sign-in', async () => {
  const user = await server.createUser('Returning Driver');
  await renderApp({ path: '/profile' });

  await pressButton('Sign in');
  await signInByEmail(user.email);

  expect(await screen.findByText('Returning Driver')).toBeVisible();
});

test('opens Sign-in for a link to Report while signed out', async () => {
  await renderApp({ path: '/report' });

  expect(await screen.findByText('Become a spotter')).toBeVisible();
});

test('rejects a malformed e-mail address without a request', async () => {
  await renderApp({ path: '/auth/sign-in' });

  await fillField('E-mail address', 'driver.example.com');
  await pressButton('E-mail me a code');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeVisible();
  expect(server.proxy.getRequests('POST /auth/start')).toEqual([]);
});

test('accepts a code that is pasted with spaces', async () => {
  const email = createEmail();
  await renderApp({ path: '/auth/sign-in' });
  await requestCode(email);
  const code = await server.readSignInCode(email);

  await fillField('Six-digit code', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(await screen.findByText('Choose a display name')).toBeVisible();
});

test('explains a wrong code', async () => {
  const email = createEmail();
  await renderApp({ path: '/auth/sign-in' });
  await requestCode(email);
  const wrongCode = (await server.readSignInCode(email)) === '000000' ? '111111' : '000000';

  await fillField('Six-digit code', wrongCode);

  expect(await screen.findByText(/That code isn't right/)).toBeVisible();
});

test('says how long to wait after too many codes', async () => {
  const json = { code: 'rate_limited', message: 'stubbed' };
  server.proxy.stubRoute('POST /auth/start', { status: 429, headers: { 'retry-after': '1500' }, json });
  await renderApp({ path: '/auth/sign-in' });

  await fillField('E-mail address', createEmail());
  await pressButton('E-mail me a code');

  expect(await screen.findByText('Too many tries. Try again in 25 min.')).toBeVisible();
});

test('explains that a display name is taken', async () => {
  await server.createUser('Road Runner');
  await renderApp({ path: '/auth/sign-in' });
  await signInByEmail(createEmail());

  await fillField('Display name', 'road runner');
  await pressButton('Continue');

  expect(await screen.findByText('That name is taken. Try another.')).toBeVisible();
});

test('keeps the session across a restart', async () => {
  const user = await server.createUser('Persistent Driver');
  const app = await renderApp({ path: '/auth/sign-in' });
  await signInByEmail(user.email);
  await screen.findByRole('button', { name: 'Report' });

  await app.restart({ path: '/profile' });

  expect(await screen.findByText('Persistent Driver')).toBeVisible();
});

test('stores the token in secure storage only', async () => {
  const app = await renderApp({ path: '/auth/sign-in' });

  await signInByEmail(createEmail());
  await screen.findByText('Choose a display name');

  const { token } = JSON.parse(app.secureStorage.items.get(SESSION_STORAGE_KEY)!);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
});

test('starts signed out when the stored session is unreadable', async () => {
  const app = await renderApp({ path: '/profile', user: await server.createUser() });

  await app.restart({ path: '/profile', whileStopped: () => app.secureStorage.setItem(SESSION_STORAGE_KEY, '{"tok') });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});
