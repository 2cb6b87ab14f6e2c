import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createApiClient, requestStandIn } from './clients';
import { APP_URL, PORTS } from './environment';

export const PASSWORD = 'correct horse battery';
const TOKEN_COOKIE_NAME = `sessionToken-${PORTS.app}`;

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the code in the newest mail to `email`. */
export async function readMailedCode(email: string): Promise<string> {
  const response = await requestStandIn('GET', '/control/mail');
  const mails: { to: string; code: string }[] = await response.json();
  const mail = mails.find(({ to }) => to === email);
  if (!mail) throw new Error(`The SMTP sink has no mail to email=${email}`);
  return mail.code;
}

/** Registers a new user through the API. The result's `api` carries the user's token. */
export async function createAccount({ displayName = 'Ana', isModerator = false } = {}) {
  const email = createEmail();
  const guestApi = createApiClient();
  await guestApi.POST('/auth/codes', { body: { email, language: 'en' } });
  const code = await readMailedCode(email);
  const { data, error } = await guestApi.POST('/auth/register', {
    body: { email, code, password: PASSWORD, displayName, language: 'en' },
  });
  if (!data) throw new Error(`POST /auth/register failed: ${JSON.stringify(error)}`);
  if (isModerator) await requestStandIn('PUT', `/control/moderators/${email}`);
  const api = createApiClient(data.token);
  const user = (await api.GET('/me')).data ?? data.user;
  return { email, token: data.token, user, api };
}

/** Registers a new user, and leaves the simulated phone signed in. Call it before `page.goto`. */
export async function signInNewUser(page: Page, options?: Parameters<typeof createAccount>[0]) {
  const account = await createAccount(options);
  await page
    .context()
    .addCookies([{ name: TOKEN_COOKIE_NAME, value: account.token, url: APP_URL }]);
  await page.addInitScript((user) => {
    // The script runs at every load, and must not undo a sign-out.
    if (localStorage.getItem('persist:session') !== null) return;
    const _persist = JSON.stringify({ version: 1, rehydrated: true });
    const state = { user: JSON.stringify(user), isExpired: 'false', _persist };
    localStorage.setItem('persist:session', JSON.stringify(state));
  }, account.user);
  return account;
}

/** Returns the token in the simulated phone's secure storage. */
export async function readStoredToken(page: Page): Promise<string | undefined> {
  const cookies = await page.context().cookies();
  return cookies.find(({ name }) => name === TOKEN_COOKIE_NAME)?.value;
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Fills in the open sign-in screen. */
export async function submitSignIn(page: Page, email: string, password = PASSWORD) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Creates an account through the screens, starting at sign-in. */
export async function submitSignUp(page: Page, displayName = 'Ana') {
  const email = createEmail();
  await getButton(page, 'Create an account').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, 'Display name').fill(displayName);
  const code = await readMailedCode(email);
  await getField(page, 'Code').fill(code);
  await getField(page, 'New password').fill(PASSWORD);
  await getButton(page, 'Create account').click();
  return { email, code };
}
