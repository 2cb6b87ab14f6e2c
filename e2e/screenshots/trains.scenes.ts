import type { Page } from '@playwright/test';

import { updateDeviceSettings } from '../support/device';
import { API_URL } from '../support/environment';
import { findRunningTrain } from '../support/trains';
import { failRequests, overrideResponse, scene, stallRequests } from './scene';

async function openTrain(page: Page, tripId: string, query = '') {
  await page.goto(`/train/${tripId}${query}`);
  await page.getByRole('listitem').first().waitFor();
}

scene('trains', async ({ page, t, capture }) => {
  await page.goto('/trains');
  await page.getByText('→').first().waitFor();
  await capture('trains');

  await page.getByLabel(t('trains.searchLabel')).fill('9999');
  await page.getByText(t('trains.notRunningTitle')).waitFor();
  await capture('trains-not-running');

  await page.getByLabel(t('trains.searchLabel')).fill('xyz');
  await capture('trains-no-match');

  await page.getByLabel(t('trains.searchLabel')).fill('');
  await updateDeviceSettings(page, { isOffline: true });
  await capture('trains-offline');
});

scene('trains and train detail without live data', async ({ page, t, control, capture }) => {
  await control.update({ feedOutage: true });
  await page.goto('/trains');
  await page.getByText(t('common.liveDataUnavailable')).waitFor();
  await capture('trains-live-unavailable');

  await openTrain(page, (await findRunningTrain(({ delayMin }) => delayMin === null)).tripId);
  await capture('train-detail-live-unavailable');
});

scene('trains when none is running', async ({ page, t, capture }) => {
  await page.route(`${API_URL}/trains`, (route) =>
    route.fulfill({ json: { trains: [], liveDataAvailable: true } }),
  );
  await page.goto('/trains');
  await page.getByText(t('trains.noTrainsTitle')).waitFor();
  await capture('trains-empty');
});

scene('trains and train detail while loading', async ({ page, capture }) => {
  await stallRequests(page, '/trains');
  await page.goto('/trains');
  await page.getByRole('progressbar').waitFor();
  await capture('trains-loading');

  await page.goto('/train/any');
  await page.getByRole('progressbar').waitFor();
  await capture('train-detail-loading');
});

scene('trains and train detail after an error', async ({ page, t, capture }) => {
  await failRequests(page, '/trains');
  await page.goto('/trains');
  await page.getByText(t('common.errorTitle')).waitFor();
  await capture('trains-error');

  await page.goto('/train/any');
  await page.getByText(t('common.errorTitle')).waitFor();
  await capture('train-detail-error');
});

scene('train detail of a late train', async ({ page, capture }) => {
  const train = await findRunningTrain(({ delayMin }) => delayMin === 25);
  await openTrain(page, train.tripId);
  await capture('train-detail');

  await updateDeviceSettings(page, { isOffline: true });
  await capture('train-detail-offline');
});

scene('train detail with a skipped stop', async ({ page, api, capture }) => {
  const { tripId } = await findRunningTrain(({ progress }) => progress < 0.3);
  const { data } = await api.GET('/trains/{tripId}', { params: { path: { tripId } } });
  // The simulator skips a stop near the end, which would be below the visible rows.
  const skippedIndex = data.stops.findIndex(({ passed }) => !passed) + 1;
  const stops = data.stops.map((stop, index) => ({ ...stop, cancelled: index === skippedIndex }));
  await overrideResponse(page, `/trains/${tripId}`, { stops });
  await openTrain(page, tripId);
  await capture('train-detail-skipped-stop');
});

scene('train detail before and after the run', async ({ page, t, capture }) => {
  const { runDate } = await findRunningTrain(() => true);
  const getTripId = (dayOffset: number) =>
    `${new Date(Date.parse(runDate) + dayOffset * 86_400_000).toISOString().slice(0, 10)}_702`;

  await openTrain(page, getTripId(2), '?fromStationId=zagreb-glavni-kolodvor&toStationId=karlovac');
  await page.getByText(t('trains.boarding')).waitFor();
  await capture('train-detail-scheduled');

  await openTrain(page, getTripId(-1));
  await capture('train-detail-finished');
});

scene('train detail of a cancelled train', async ({ page, t, capture }) => {
  const { tripId } = await findRunningTrain(() => true);
  // The server's `status` messages would report the train as running.
  await page.routeWebSocket('**/ws', () => undefined);
  await page.route(`${API_URL}/trains/${tripId}`, async (route) => {
    const train = await (await route.fetch()).json();
    const stops = train.stops.map((stop) => ({ ...stop, cancelled: true, passed: false }));
    await route.fulfill({ json: { ...train, state: 'cancelled', nextStationName: null, stops } });
  });
  await openTrain(page, tripId);
  await page.getByText(t('trains.headline.cancelled')).waitFor();
  await capture('train-detail-cancelled');
});

scene('train detail of an unknown train', async ({ page, t, capture }) => {
  await page.goto('/train/unknown');
  await page.getByText(t('trains.notFoundTitle')).waitFor();
  await capture('train-detail-not-found');
});
