import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  createAccount,
  getButton,
  getField,
  PASSWORD,
  readMailedCode,
  readStoredToken,
  signInNewUser,
  submitSignIn,
  submitSignUp,
} from './support/accounts';
import { createApiClient } from './support/clients';
import { updateDeviceSettings } from './support/device';
import { expect, test } from './support/fixtures';

async function openSignIn(page: Page) {
  await page.goto('/profile');
  await getButton(page, 'Sign in with email').click();
}

async function expectProfileOf(page: Page, displayName: string) {
  await expect(page.getByRole('button', { name: `${displayName}, ` })).toBeVisible();
}

async function requestResetCode(page: Page, email: string) {
  await openSignIn(page);
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await getField(page, 'New password').fill('a brand new password');
  return readMailedCode(email);
}

/** Answers the local provider's consent page, which opens in a pop-up. */
async function answerConsent(page: Page, provider: string, subject: string, answer = 'Continue') {
  const pendingPopup = page.waitForEvent('popup');
  await getButton(page, `Continue with ${provider}`).click();
  const popup = await pendingPopup;
  await popup.getByLabel('Account').fill(subject);
  await Promise.all([popup.waitForEvent('close'), getButton(popup, answer).click()]);
}

test('signs up with a mailed code and stays signed in after a restart', async ({ page }) => {
  await openSignIn(page);
  await submitSignUp(page, 'Đurđa');
  await expectProfileOf(page, 'Đurđa');

  await page.reload();

  await expectProfileOf(page, 'Đurđa');
});

test('writes no password, code or token to AsyncStorage or the console', async ({ page }) => {
  const consoleMessages = [];
  page.on('console', (message) => consoleMessages.push(message.text()));
  await openSignIn(page);
  const { email, code } = await submitSignUp(page);
  await expectProfileOf(page, 'Ana');
  const readAsyncStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readAsyncStorage).toContain(email);

  const recordedText = (await readAsyncStorage()) + consoleMessages.join();

  expect(recordedText).not.toContain(PASSWORD);
  expect(recordedText).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(recordedText).not.toContain(await readStoredToken(page));
});

test('signs in with an email typed with capitals and spaces', async ({ page }) => {
  const { email } = await createAccount();
  await openSignIn(page);

  await submitSignIn(page, ` ${email.toUpperCase()} `);

  await expectProfileOf(page, 'Ana');
});

test('shows the wait after too many wrong passwords', async ({ page, api }) => {
  const { email } = await createAccount();
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await api.POST('/auth/login', { body: { email, password: 'wrong' } });
  }
  await openSignIn(page);

  await submitSignIn(page, email);

  await expect(page.getByText('Too many attempts. Try again in 15 min.')).toBeVisible();
});

test('resets the password with a mailed code', async ({ page, api }) => {
  const { email } = await createAccount();
  await getField(page, 'Code').fill(await requestResetCode(page, email));

  await getButton(page, 'Save password').click();

  await expectProfileOf(page, 'Ana');
  const login = await api.POST('/auth/login', {
    body: { email, password: 'a brand new password' },
  });
  expect(login.response.status).toBe(200);
});

test('shows a wrong code at its field', async ({ page }) => {
  const code = await requestResetCode(page, (await createAccount()).email);
  await getField(page, 'Code').fill(code === '000000' ? '111111' : '000000');

  await getButton(page, 'Save password').click();

  await expect(page.getByText('This code is wrong or has already been used')).toBeVisible();
  await expect(getField(page, 'Code')).toBeFocused();
});

for (const provider of ['Google', 'Apple']) {
  test(`signs in with ${provider}, and asks for a display name only once`, async ({ page }) => {
    const subject = randomUUID();
    await page.goto('/profile');
    await answerConsent(page, provider, subject);
    await getField(page, 'Display name').fill('Ivana');
    await getButton(page, 'Save name').click();
    await getButton(page, 'Sign out').click();

    await answerConsent(page, provider, subject);

    await expectProfileOf(page, 'Ivana');
    await expect(page.getByText(`Signed in with ${provider}`)).toBeVisible();
  });
}

test('stays a guest, without an error, after denying consent', async ({ page }) => {
  await page.goto('/profile');

  await answerConsent(page, 'Google', randomUUID(), 'Cancel');

  await expect(getButton(page, 'Continue with Google')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a token is refused after logout', async ({ page }) => {
  const { token } = await signInNewUser(page);
  await page.goto('/profile');

  await getButton(page, 'Sign out').click();

  await expect
    .poll(async () => (await createApiClient(token).GET('/me')).response.status)
    .toBe(401);
  expect(await readStoredToken(page)).toBeUndefined();
});

test('a 401 leads to sign-in and back to the same screen', async ({ page }) => {
  const { api, email } = await signInNewUser(page);
  await api.POST('/auth/logout');
  await page.goto('/profile');
  await expect(page.getByText('Sign in again')).toBeVisible();

  await submitSignIn(page, email);

  await expectProfileOf(page, 'Ana');
});

test('sign-in is disabled offline, with the reason', async ({ page }) => {
  await page.goto('/sign-in');

  await updateDeviceSettings(page, { isOffline: true });

  await expect(getButton(page, 'Sign in')).toBeDisabled();
  await expect(page.getByText('Signing in needs a connection')).toBeVisible();
});

test('saves a new display name to the account', async ({ page }) => {
  const { api } = await signInNewUser(page);
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Change display name' }).click();
  await getField(page, 'Display name').fill('Ana Marija');

  await getButton(page, 'Save name').click();

  await expectProfileOf(page, 'Ana Marija');
  expect((await api.GET('/me')).data.displayName).toBe('Ana Marija');
});
