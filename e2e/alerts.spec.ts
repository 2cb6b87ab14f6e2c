import { signInNewUser } from './support/accounts';
import { requestStandIn } from './support/clients';
import { updateDeviceSettings } from './support/device';
import { expect, test } from './support/fixtures';

async function emitAlert(page, kind: string) {
  const { email, api } = await signInNewUser(page);
  await page.goto('/');
  await updateDeviceSettings(page, { notificationPermission: 'granted' });
  const response = await requestStandIn('POST', '/control/alerts', { user: email, kind });
  return { api, alert: await response.json() };
}

test('shows and acknowledges a delay alert, whose tap opens the train', async ({ page }) => {
  const { api, alert } = await emitAlert(page, 'delay');

  await page.getByText(`Train ${alert.trainNumber} is ${alert.delayMin} minutes late`).click();

  await expect(page.getByRole('heading', { name: `Train ${alert.trainNumber}` })).toBeVisible();
  await expect.poll(async () => (await api.GET('/me/alerts')).data.alerts).toEqual([]);
});

test('opens the notice of a tapped alert', async ({ page }) => {
  const { alert } = await emitAlert(page, 'notice');

  await page.getByText(/^New notice/).click();

  await expect(page).toHaveURL(`/notices/${alert.noticeId}`);
});
