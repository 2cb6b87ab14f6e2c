import type { Page } from '@playwright/test';

import type { DeviceSettings } from '../../dev/deviceSettings';

/** Changes the simulated phone, as the dev panel does. The page must have opened the app. */
export async function updateDeviceSettings(
  page: Page,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  await page.evaluate((settings) => {
    const key = 'dev:deviceSettings';
    localStorage.setItem(
      key,
      JSON.stringify({ ...JSON.parse(localStorage.getItem(key) ?? '{}'), ...settings }),
    );
    window.dispatchEvent(new StorageEvent('storage', { key }));
  }, changes);
}
