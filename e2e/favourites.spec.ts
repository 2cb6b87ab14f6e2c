import { getButton, readStoredToken, signInNewUser, submitSignUp } from './support/accounts';
import { createApiClient } from './support/clients';
import { updateDeviceSettings } from './support/device';
import { listSavedRoutes, saveRoute } from './support/favourites';
import { expect, test } from './support/fixtures';

const ZAGREB_ID = 'zagreb-glavni-kolodvor';
const RESULT_PATH = `/timetable/${ZAGREB_ID}/karlovac`;
const ROUTE_NAME = 'Zagreb Glavni kolodvor to Karlovac';
const EMPTY_MESSAGE = 'Save a train or route to see it here';

test('Now shows the empty message and the traffic status (acceptance check 1)', async ({
  page,
}) => {
  await page.goto('/');

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await expect(page.getByText('Traffic is disrupted')).toBeVisible();
});

test('a saved route shows on Now with 2 departures (acceptance check 3)', async ({ page }) => {
  const { api } = await signInNewUser(page);
  await page.goto(RESULT_PATH);

  await getButton(page, 'Save route').click();
  await page.getByRole('tab', { name: 'Now' }).click();

  await expect(page.getByLabel(`${ROUTE_NAME}.`)).toHaveAccessibleName(
    /departs \d\d:\d\d.* departs \d\d:\d\d/,
  );
  await expect.poll(() => listSavedRoutes(api)).toHaveLength(1);
});

test('a guest taps "Save route", signs up, and finds it saved', async ({ page }) => {
  await page.goto(RESULT_PATH);
  await getButton(page, 'Save route').click();

  await submitSignUp(page);

  await expect(getButton(page, 'Saved. Remove route')).toBeVisible();
  const api = createApiClient(await readStoredToken(page));
  await expect.poll(() => listSavedRoutes(api)).toMatchObject([{ toStationId: 'karlovac' }]);
});

test('a route saved offline survives a restart and syncs exactly once', async ({ page }) => {
  const { api } = await signInNewUser(page);
  let saveRequestCount = 0;
  page.on('request', (request) => (saveRequestCount += Number(request.method() === 'PUT')));
  await page.goto(RESULT_PATH);
  await page
    .getByLabel(/^Train \d+/)
    .first()
    .waitFor();
  await updateDeviceSettings(page, { isOffline: true });
  await getButton(page, 'Save route').click();
  await page.getByText(/It will sync when/).waitFor();

  await page.goto('/');
  await expect(page.getByLabel(`${ROUTE_NAME}.`)).toBeVisible();
  await updateDeviceSettings(page, { isOffline: false });
  await expect.poll(() => listSavedRoutes(api)).toHaveLength(1);
  await page.waitForFunction(
    () => JSON.parse(localStorage.getItem('persist:favouriteEdits')).queue === '[]',
  );

  expect(saveRequestCount).toBe(1);
});

test('"Undo" restores a removed route', async ({ page }) => {
  const { api } = await signInNewUser(page);
  await saveRoute(api, ZAGREB_ID, 'karlovac', true);
  await page.goto('/');
  await getButton(page, 'Edit').click();
  await getButton(page, `Remove ${ROUTE_NAME}`).click();
  await expect.poll(() => listSavedRoutes(api)).toEqual([]);

  await getButton(page, 'Undo').click();

  await expect.poll(() => listSavedRoutes(api)).toMatchObject([{ alertsOn: true }]);
});

test('a saved train shows on Now', async ({ page, api }) => {
  const { tripId, number } = (await api.GET('/trains')).data.trains[0];
  await signInNewUser(page);
  await page.goto(`/train/${tripId}`);

  await getButton(page, 'Save train').click();
  await getButton(page, 'Back').click();

  await expect(page.getByLabel(new RegExp(`^(Train|Bus) ${number} to `))).toBeVisible();
});

test('the traffic status counts the saved routes under works', async ({ page }) => {
  const { api } = await signInNewUser(page);
  await saveRoute(api, ZAGREB_ID, 'rijeka');
  await saveRoute(api, 'pula', 'pazin');

  await page.goto('/');

  await expect(page.getByText('Works affect 1 of your saved routes')).toBeVisible();
});
