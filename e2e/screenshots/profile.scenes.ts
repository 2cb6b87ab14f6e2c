import type { Page } from '@playwright/test';

import { buildFlaggedReport } from '../../dev/fakeApi/moderationRoutes';
import { createEmail, getButton, getField, signInNewUser } from '../support/accounts';
import { updateDeviceSettings } from '../support/device';
import { API_URL } from '../support/environment';
import { failRequests, scene, stallRequests } from './scene';

const MODERATOR = { displayName: 'Ivana', isModerator: true };
const SUSPENSION_END = new Date(Date.now() + 7 * 86_400_000).toISOString();
const FLAGGED_REPORTS = [
  buildFlaggedReport({
    id: 'auto-hidden',
    type: 'other',
    text: 'Jeftine karte i krediti, javite se u inbox!!!',
    authorName: 'Marko',
    flagCount: 3,
    hidden: true,
  }),
  buildFlaggedReport({ id: 'flagged', type: 'stopped', text: null, authorName: null }),
  buildFlaggedReport({
    id: 'reviewed',
    flagCount: 5,
    hidden: true,
    reviewed: true,
    authorSuspendedUntil: SUSPENSION_END,
  }),
];

async function answerRequests(page: Page, path: string, json: object): Promise<void> {
  await page.route(API_URL + path, (route) => route.fulfill({ json }));
}

scene('sign-in', async ({ page, t, capture }) => {
  await page.goto('/sign-in');
  await getButton(page, t('auth.continueWith.apple')).waitFor();
  await capture('sign-in');

  await getField(page, t('auth.email')).fill(createEmail());
  await getField(page, t('auth.password')).fill('wrong password');
  await getButton(page, t('auth.signIn')).click();
  await page.getByText(t('errors.invalid_credentials')).waitFor();
  await capture('sign-in-refused');
});

scene('sign-in after a 401, offline', async ({ page, t, capture }) => {
  await (await signInNewUser(page)).api.POST('/auth/logout');
  await page.goto('/profile');
  await page.getByText(t('auth.expiredTitle'), { exact: true }).waitFor();
  await updateDeviceSettings(page, { isOffline: true });
  await capture('sign-in-expired-offline');
});

scene('sign-up', async ({ page, t, capture }) => {
  await page.goto('/sign-in/signUp');
  await getField(page, t('auth.email')).fill(createEmail());
  await capture('sign-up');

  await getButton(page, t('auth.sendCode')).click();
  await getField(page, t('auth.code')).waitFor();
  await capture('sign-up-code');

  await getButton(page, t('auth.signUp.submit')).click();
  await capture('sign-up-invalid');
});

scene('password reset during an SMTP outage', async ({ page, t, capture }) => {
  await failRequests(page, '/auth/codes', 503, 'mail_unavailable');
  await page.goto('/sign-in/reset');
  await getField(page, t('auth.email')).fill(createEmail());
  await getButton(page, t('auth.sendCode')).click();
  await page.getByText(t('errors.mail_unavailable')).waitFor();
  await capture('password-reset-mail-unavailable');
});

scene('display name of a new provider account', async ({ page, t, capture }) => {
  const { user } = await signInNewUser(page);
  await answerRequests(page, '/me', { ...user, authProvider: 'google', displayName: null });
  await page.goto('/profile');
  await page.getByText(t('profile.signedInWith.google')).waitFor();
  await page.goto('/sign-in');
  await page.getByText(t('auth.nameMessage')).waitFor();
  await capture('sign-in-display-name');
});

scene('profile of a guest', async ({ page, t, capture }) => {
  await page.goto('/profile');
  await getButton(page, t('auth.continueWith.apple')).waitFor();
  await capture('profile-guest');

  await getButton(page, t('profile.storedData')).click();
  await capture('profile-stored-data');
  await getButton(page, t('common.done')).click();
  await getButton(page, t('profile.credits')).click();
  await capture('profile-credits');
});

scene('profile of a moderator', async ({ page, t, capture }) => {
  const { user } = await signInNewUser(page, MODERATOR);
  await answerRequests(page, '/moderation/reports', { reports: FLAGGED_REPORTS });
  await page.goto('/profile');
  await getButton(page, t('moderation.spokenLink', { count: 2 })).waitFor();
  await capture('profile');

  await page.getByLabel(t('profile.editName')).click();
  await capture('profile-display-name');
  await getButton(page, t('common.cancel')).click();

  await page.getByText(user.id).scrollIntoViewIfNeeded();
  await capture('profile-account-actions');
  await getButton(page, t('profile.delete')).click();
  await capture('profile-delete');
});

scene('profile of a suspended user, offline', async ({ page, t, capture }) => {
  const { user } = await signInNewUser(page, { displayName: 'Marija Magdalena Horvat Kovač' });
  await answerRequests(page, '/me', { ...user, suspendedUntil: SUSPENSION_END });
  await page.goto('/profile');
  await page.getByRole('alert').first().waitFor();
  await updateDeviceSettings(page, { isOffline: true });
  await capture('profile-suspended-offline');

  await getButton(page, t('profile.signOut')).click();
  await capture('profile-sign-out-offline');
});

scene('flagged reports', async ({ page, t, capture }) => {
  await signInNewUser(page, MODERATOR);
  await answerRequests(page, '/moderation/reports', { reports: FLAGGED_REPORTS });
  await page.goto('/flagged-reports');
  await getButton(page, t('moderation.suspend')).waitFor();
  await capture('flagged-reports');

  await getButton(page, t('moderation.suspend')).click();
  await capture('flagged-reports-suspend');
  await getButton(page, t('common.cancel')).click();

  await getButton(page, t('moderation.reviewed.label')).click();
  await updateDeviceSettings(page, { isOffline: true });
  await capture('flagged-reports-hidden-offline');
});

scene('flagged reports without any', async ({ page, t, capture }) => {
  await signInNewUser(page, MODERATOR);
  await answerRequests(page, '/moderation/reports', { reports: [] });
  await page.goto('/flagged-reports');
  await page.getByText(t('moderation.pending.emptyTitle')).waitFor();
  await capture('flagged-reports-empty');
});

scene('flagged reports while loading', async ({ page, t, capture }) => {
  await signInNewUser(page, MODERATOR);
  await stallRequests(page, '/moderation');
  await page.goto('/flagged-reports');
  await page.getByText(t('moderation.title')).waitFor();
  await capture('flagged-reports-loading');
});

scene('flagged reports after an error', async ({ page, t, capture }) => {
  await signInNewUser(page, MODERATOR);
  await failRequests(page, '/moderation');
  await page.goto('/flagged-reports');
  await page.getByText(t('common.errorTitle')).waitFor();
  await capture('flagged-reports-error');
});

scene('flagged reports without the role', async ({ page, t, capture }) => {
  await page.goto('/flagged-reports');
  await page.getByText(t('moderation.forbiddenTitle')).waitFor();
  await capture('flagged-reports-forbidden');
});
