import { test } from '../harness/browserTest';

const EMAIL = 'sam.rivera@example.com';

test('sign-in by e-mail', async ({ app, page, server }) => {
  await server.createUser('Road Runner');
  await app.open({ path: '/auth/sign-in' });
  await page.getByText('Continue with').waitFor();
  await app.captureScreenshot('sign-in-email');

  await page.getByLabel('E-mail address').fill(EMAIL);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  await page.getByText('Resend in').waitFor();
  await app.captureScreenshot('sign-in-resend-countdown');

  const code = await server.readSignInCode(EMAIL);
  const codeField = page.getByLabel('Six-digit code');
  await codeField.fill(code.slice(0, 4));
  await app.captureScreenshot('sign-in-code');

  await codeField.fill(code === '481516' ? '234200' : '481516');
  await page.getByText("That code isn't right").waitFor();
  await app.captureScreenshot('sign-in-wrong-code');

  await codeField.fill(code);
  await page.getByText('Choose a display name').waitFor();
  await app.captureScreenshot('sign-in-display-name');

  await page.getByLabel('Display name').fill('Road Runner');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('That name is taken').waitFor();
  await app.captureScreenshot('sign-in-name-taken');
});
