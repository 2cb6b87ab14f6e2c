import { signInNewUser } from '../support/accounts';
import { requestStandIn } from '../support/clients';
import { updateDeviceSettings } from '../support/device';
import { scene } from './scene';

scene('an alert while notifications are blocked', async ({ page, t, capture }) => {
  const { email } = await signInNewUser(page);
  await page.goto('/');
  await updateDeviceSettings(page, { notificationPermission: 'blocked' });
  await page.goto('/profile');
  await page.getByText(t('alerts.openSettings')).scrollIntoViewIfNeeded();

  await requestStandIn('POST', '/control/alerts', { user: email, kind: 'delay' });
  await page.getByText(t('alerts.view'), { exact: true }).waitFor();
  await capture('alerts-blocked');
});
