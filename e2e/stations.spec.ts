import { updateDeviceSettings } from './support/device';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

const BOARD_PATH = '/stations/zagreb-glavni-kolodvor';
const DEPARTURE_LABEL = /^Train \d+ to .*, departs /;
const ARRIVAL_LABEL = /^Train \d+ from .*, arrives /;

test('a station search leads to its departures and arrivals', async ({ page }) => {
  await page.goto('/stations');
  await page.getByLabel('Search stations').fill('glavni zagreb');
  await page.getByLabel('Zagreb Glavni kolodvor', { exact: true }).click();
  await expect(page.getByLabel(DEPARTURE_LABEL).first()).toBeVisible();

  await page.getByLabel('Arrivals').click();

  await expect(page.getByLabel(ARRIVAL_LABEL).first()).toBeVisible();
});

test('a board row opens its train', async ({ page }) => {
  await page.goto(BOARD_PATH);

  await page.getByLabel(DEPARTURE_LABEL).first().click();

  await expect(page.getByRole('list', { name: 'Stops' })).toContainText('Zagreb Glavni kolodvor');
});

test('a cached board opens in airplane mode (acceptance check 9)', async ({ page }) => {
  await page.goto(BOARD_PATH);
  await page.getByLabel(DEPARTURE_LABEL).first().waitFor();
  await updateDeviceSettings(page, { isOffline: true });
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.goto('/stations');
  await page.getByLabel('Zagreb Glavni kolodvor', { exact: true }).click();

  await expect(page.getByRole('alert')).toContainText("You're offline. Last updated");
  await expect(page.getByLabel(DEPARTURE_LABEL).first()).toBeVisible();
});

test('a starred station comes first after a restart', async ({ page }) => {
  await page.goto('/stations/pula');
  await page.getByLabel('Star this station').click();
  await page.getByLabel('Remove star').waitFor();

  await page.goto('/stations');

  await expect(page.getByRole('button').first()).toHaveAccessibleName('Pula, Starred');
});

test('"Trains to here" fills the timetable form', async ({ page }) => {
  await page.goto('/stations/karlovac');

  await page.getByLabel('Trains to here').click();

  await expect(page.getByLabel('To: Karlovac')).toBeVisible();
});

test('an unknown station has its own screen', async ({ page }) => {
  await page.goto('/stations/atlantis');

  await expect(page.getByText('Station not found')).toBeVisible();
});
