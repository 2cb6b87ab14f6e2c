import { updateDeviceSettings } from '../support/device';
import { API_URL } from '../support/environment';
import { findRunningTrain } from '../support/trains';
import { failRequests, scene, stallRequests } from './scene';

scene('map', async ({ page, t, capture }) => {
  const { number, destinationName } = await findRunningTrain(({ delayMin }) => delayMin === 25);
  await page.goto('/map');
  await page.getByTestId('map-outline').waitFor();
  await page.getByTestId('train-marker').first().waitFor();
  await capture('map');

  // The marker can be a dot under another train's label, so the keyboard presses it.
  await page
    .getByLabel(t('timetable.spokenTrain', { number, destination: destinationName }))
    .press('Enter');
  await page.locator(':focus').blur();
  await page.getByRole('img', { name: destinationName }).waitFor({ state: 'attached' });
  await capture('map-selected-train');

  await updateDeviceSettings(page, { isOffline: true });
  await page.reload();
  await page.getByTestId('train-marker').first().waitFor();
  await capture('map-offline-grid');
});

scene('map without location permission', async ({ page, t, capture }) => {
  await page.goto('/map');
  await page.getByTestId('map-outline').waitFor();
  await page.getByLabel(t('map.locate')).click();
  await capture('map-located');

  await updateDeviceSettings(page, { locationPermission: 'blocked' });
  await page.getByLabel(t('map.locate')).click();
  await page.getByText(t('map.locationNotPermitted')).waitFor();
  await capture('map-location-blocked');
});

scene('map without live data', async ({ page, t, control, capture }) => {
  await control.update({ feedOutage: true });
  await page.goto('/map');
  await page.getByTestId('map-outline').waitFor();
  await page.getByText(t('common.liveDataUnavailable')).waitFor();
  await capture('map-live-unavailable');
});

scene('map without trains', async ({ page, t, capture }) => {
  await stallRequests(page, '/trains');
  await page.goto('/map');
  await page.getByTestId('map-outline').waitFor();
  await capture('map-loading');

  await failRequests(page, '/trains');
  await page.reload();
  await page.getByText(t('map.error')).waitFor();
  await capture('map-error');

  await page.route(`${API_URL}/trains`, (route) =>
    route.fulfill({ json: { trains: [], liveDataAvailable: true } }),
  );
  await page.getByLabel(t('common.retry')).click();
  await page.getByText(t('trains.noTrainsTitle')).waitFor();
  await capture('map-empty');
});
