import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createAccount, getButton, signInNewUser } from './support/accounts';
import { createApiClient } from './support/clients';
import { expect, test } from './support/fixtures';
import { findRideableTrain, postReportAsPassenger } from './support/rides';

/** Posts a report, flags it `flagCount` times, and opens the moderator's list. */
async function openFlaggedReport(page: Page, flagCount: number) {
  const train = await findRideableTrain();
  const report = await postReportAsPassenger(train, { type: 'other', text: randomUUID() });
  for (let index = 0; index < flagCount; index += 1) {
    const { api } = await createAccount();
    await api.POST('/reports/{id}/flags', { params: { path: { id: report.id } } });
  }
  await signInNewUser(page, { isModerator: true });
  await page.goto('/profile');
  await page.getByRole('button', { name: /^Flagged reports, \d+ to review/ }).click();
  return { report, card: page.getByText(report.text).locator('../..') };
}

async function isReportPublic({ id, tripId }) {
  const params = { path: { tripId } };
  const { data } = await createApiClient().GET('/trains/{tripId}/reports', { params });
  return data.reports.some((report) => report.id === id);
}

test('a moderator hides a flagged report', async ({ page }) => {
  const { report, card } = await openFlaggedReport(page, 1);

  await card.getByRole('button', { name: 'Hide' }).click();

  await expect(card).toBeHidden();
  expect(await isReportPublic(report)).toBe(false);
});

test('a moderator restores a report that three flags hid', async ({ page }) => {
  const { report, card } = await openFlaggedReport(page, 3);
  await expect(card).toContainText('3 flags');

  await card.getByRole('button', { name: 'Restore' }).click();

  await expect(card).toBeHidden();
  expect(await isReportPublic(report)).toBe(true);
});

test('a moderator suspends the author of a report', async ({ page }) => {
  const { card } = await openFlaggedReport(page, 1);
  await card.getByRole('button', { name: 'Suspend author' }).click();

  await getButton(page, 'Suspend for 7 days').click();

  await expect(card).toContainText('Author suspended until');
});
