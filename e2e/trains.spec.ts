import { expect, test } from './support/fixtures';
import { findRunningTrain } from './support/trains';

const SEARCH_LABEL = 'Train number or station';

test('a train found by its number opens with its delay', async ({ page }) => {
  const { number } = await findRunningTrain(({ delayMin }) => delayMin === 25);
  await page.goto('/trains');

  await page.getByLabel(SEARCH_LABEL).fill(number);
  await page
    .getByLabel(new RegExp(`^(Train|Bus) ${number} to .*25 minutes late, Next stop`))
    .click();

  await expect(page.getByLabel(/^Next stop · .*25 minutes late$/)).toBeVisible();
});

test('the overnight train is found by its number at any hour', async ({ page }) => {
  await page.goto('/trains');

  await page.getByLabel(SEARCH_LABEL).fill('1821');

  await expect(page.getByLabel(/^Train 1821 to Split/).first()).toBeVisible();
});

test('an unknown number is not running today', async ({ page }) => {
  await page.goto('/trains');

  await page.getByLabel(SEARCH_LABEL).fill('9999');

  await expect(page.getByText('Train not running today')).toBeVisible();
});

test('Train Detail opens scrolled to the next stop', async ({ page }) => {
  const { tripId } = await findRunningTrain(
    ({ stationIds, nextStationId }) => stationIds.indexOf(nextStationId) >= 6,
  );
  await page.setViewportSize({ width: 390, height: 700 });

  await page.goto(`/train/${tripId}`);

  await expect(page.getByRole('listitem', { name: /Next stop/ })).toBeInViewport();
  await expect(page.getByRole('listitem').first()).not.toBeInViewport();
});

test("a timetable result opens its train with the passenger's stations", async ({ page }) => {
  await page.goto('/timetable/zagreb-glavni-kolodvor/karlovac');

  await page
    .getByLabel(/^Train \d+ to .*, departs /)
    .first()
    .click();

  await expect(page.getByLabel(/^Zagreb Glavni kolodvor, .*You get on$/)).toBeAttached();
  await expect(page.getByLabel(/^Karlovac, .*You get off$/)).toBeAttached();
});

test('an unknown tripId has its own screen', async ({ page }) => {
  await page.goto('/train/2020-01-01_1');

  await expect(page.getByText("We can't find this train")).toBeVisible();
});
