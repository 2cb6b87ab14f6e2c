import type { Page } from '@playwright/test';

import { updateDeviceSettings } from './support/device';
import { expect, test } from './support/fixtures';
import { findRunningTrain } from './support/trains';

const RED = 'rgb(210, 48, 42)';

async function openMap(page: Page) {
  await page.goto('/map');
  await page.getByTestId('train-marker').first().waitFor();
}

test('a delay of 25 minutes has a red marker and "+25 min" (acceptance check 11)', async ({
  page,
}) => {
  const { number } = await findRunningTrain(({ delayMin }) => delayMin === 25);
  await openMap(page);
  const marker = page.getByRole('button', { name: new RegExp(`^(Train|Bus) ${number} to `) });

  // The marker can be a dot under another train's label, so the keyboard presses it.
  await marker.press('Enter');

  await expect(marker.getByTestId('train-marker')).toHaveCSS('background-color', RED);
  await expect(page.getByTestId('train-sheet').getByText('+25 min')).toBeInViewport();
});

test("trains show without the user's position when location is denied (acceptance check 10)", async ({
  page,
}) => {
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await page.goto('/trains');
  await updateDeviceSettings(page, { locationPermission: 'denied' });
  await openMap(page);

  await page.getByLabel('Show my location').click();

  await expect(page.getByText(/^Allow location access/)).toBeVisible();
  await expect(page.getByTestId('train-marker').first()).toBeVisible();
  await expect(page.getByLabel('Your location')).toHaveCount(0);
  expect(pageErrors).toEqual([]);
});

test("a tapped marker's card opens Train Detail", async ({ page }) => {
  await openMap(page);
  const marker = page.getByTestId('train-marker').filter({ hasText: /\d/ }).first();
  const number = await marker.textContent();

  await marker.click();
  await page.getByLabel('View train').click();

  await expect(page.getByRole('heading', { name: new RegExp(` ${number}$`) })).toBeVisible();
});

test('a drag pans the map', async ({ page }) => {
  await openMap(page);
  const getUserY = async () => (await page.getByLabel('Your location').boundingBox()).y;
  const initialY = await getUserY();

  await page.mouse.move(330, 700);
  await page.mouse.down();
  await page.mouse.move(330, 550, { steps: 10 });
  await page.mouse.up();

  await expect.poll(getUserY).toBeLessThan(initialY - 100);
});

test('zooming in turns dots into labels', async ({ page }) => {
  await openMap(page);
  const countLabels = () => page.getByTestId('train-marker').filter({ hasText: /\d/ }).count();
  const initialCount = await countLabels();

  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, -750);

  await expect.poll(countLabels).toBeGreaterThan(initialCount);
});
