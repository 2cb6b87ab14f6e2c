import { randomUUID } from 'node:crypto';

import { createAccount, getButton, getField, signInNewUser } from './support/accounts';
import { updateDeviceSettings } from './support/device';
import { expect, test } from './support/fixtures';
import { findRideableTrain, postReportAsPassenger, signInPassenger } from './support/rides';

const TEXT_FIELD = 'Details (optional)';
const MAX_DELIVERY_TIME_MS = 5000;

/** The specs share their trains, so each finds its own report by this text. */
function createReportText() {
  return `<b>Full</b> & warm ${randomUUID().slice(0, 8)}`;
}

async function postReport(page, text: string) {
  await getButton(page, 'Post report').click();
  await page.getByRole('radio', { name: 'Crowded' }).click();
  await getField(page, TEXT_FIELD).fill(text);
  await page.getByRole('dialog').getByRole('button', { name: 'Post report' }).click();
}

/** Opens the reports tab, and returns once /ws has confirmed the subscription. */
async function watchReports(page, tripId: string) {
  const subscription = new Promise((resolve) =>
    page.on('websocket', (socket) =>
      socket.on(
        'framereceived',
        ({ payload }) => payload.includes('"subscribed"') && resolve(true),
      ),
    ),
  );
  await page.goto(`/train/${tripId}?tab=reports`);
  await subscription;
}

test('delivers a report to a second device within 5 s (acceptance check 6)', async ({
  page,
  browser,
}) => {
  const train = await findRideableTrain();
  const text = createReportText();
  await signInPassenger(page, train);
  await page.goto(`/train/${train.tripId}`);
  const secondPage = await browser.newPage();
  await watchReports(secondPage, train.tripId);

  await postReport(page, text);

  await expect(secondPage.getByText(text)).toBeVisible({ timeout: MAX_DELIVERY_TIME_MS });
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(text)).toHaveCount(1);
  await secondPage.close();
});

test('refuses a second report with the wait (acceptance check 7)', async ({ page }) => {
  const train = await findRideableTrain();
  await signInPassenger(page, train);
  await page.goto(`/train/${train.tripId}`);
  await postReport(page, 'First');
  await expect(page.getByRole('dialog')).toBeHidden();

  await postReport(page, 'Second');

  await expect(page.getByText(/once every 3 minutes. Please wait/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Post again in [23]:\d\d$/ })).toBeDisabled();
  await expect(getField(page, TEXT_FIELD)).toHaveValue('Second');
});

test('hides a report at its third flag (acceptance check 8)', async ({ page, api }) => {
  const train = await findRideableTrain();
  const { id, text } = await postReportAsPassenger(train, {
    type: 'other',
    text: createReportText(),
  });
  for (const flagger of [await createAccount(), await createAccount()]) {
    await flagger.api.POST('/reports/{id}/flags', { params: { path: { id } } });
  }
  await signInNewUser(page);
  await watchReports(page, train.tripId);
  await expect(page.getByText(text)).toBeVisible();

  await getButton(page, 'Flag report: Other').first().click();
  await getButton(page, 'Flag report').click();

  await expect(page.getByText(text)).toBeHidden();
  const params = { path: { tripId: train.tripId } };
  const { data } = await api.GET('/trains/{tripId}/reports', { params });
  expect(data.reports.map((report) => report.id)).not.toContain(id);
});

test('disables posting offline, with the reason (acceptance check 9)', async ({ page }) => {
  const train = await findRideableTrain();
  await signInPassenger(page, train);
  await page.goto(`/train/${train.tripId}`);
  await expect(getButton(page, 'Post report')).toBeEnabled();

  await updateDeviceSettings(page, { isOffline: true });

  await expect(getButton(page, 'Post report')).toBeDisabled();
  await expect(page.getByText(/Posting needs a connection/)).toBeVisible();
});

test('catches up on a report that was posted while offline', async ({ page }) => {
  const train = await findRideableTrain();
  await watchReports(page, train.tripId);
  await updateDeviceSettings(page, { isOffline: true });
  const { text } = await postReportAsPassenger(train, { type: 'other', text: createReportText() });
  await expect(page.getByText(text)).toBeHidden();

  await updateDeviceSettings(page, { isOffline: false });

  await expect(page.getByText(text)).toHaveCount(1);
});

test('refuses a NUL byte, and then accepts 140 emoji', async ({ page }) => {
  const train = await findRideableTrain();
  await signInPassenger(page, train);
  await page.goto(`/train/${train.tripId}`);
  await postReport(page, 'a\0b');
  await expect(page.getByText(/hidden characters/)).toBeVisible();

  await getField(page, TEXT_FIELD).fill('🚆'.repeat(140));
  await page.getByRole('dialog').getByRole('button', { name: 'Post report' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('🚆'.repeat(140)).first()).toBeVisible();
});
