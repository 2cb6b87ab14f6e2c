import { combineDateAndTime, DAY_MS, getDate } from '../../src/domain/time';
import { updateDeviceSettings } from '../support/device';
import { failRequests, overrideResponse, scene, stallRequests } from './scene';

const BOARD_PATH = '/stations/zagreb-glavni-kolodvor';

scene('stations', async ({ page, t, capture }) => {
  await page.goto('/stations/karlovac');
  await page.getByLabel(t('stations.addStar')).click();
  await capture('station-board-starred');

  await page.goto('/stations');
  await page.getByText(t('stations.starred')).waitFor();
  await capture('stations');

  await updateDeviceSettings(page, { isOffline: true });
  await page.getByLabel(t('stations.searchLabel')).fill('zagr');
  await capture('stations-search-offline');

  await page.getByLabel('Zagreb Glavni kolodvor', { exact: true }).click();
  await page.getByText(t('common.offlineTitle')).waitFor();
  await capture('station-board-offline-uncached');
});

scene('station board, online and offline', async ({ page, t, capture }) => {
  await page.goto(BOARD_PATH);
  await page.getByText(t('common.updated', { time: '' })).waitFor();
  await capture('station-board');

  await page.getByLabel(t('stations.arrivals')).click();
  await updateDeviceSettings(page, { isOffline: true });
  await capture('station-board-arrivals-offline');

  await page.clock.setFixedTime(Date.now() + 2 * DAY_MS);
  await page.reload();
  await page.getByText(t('stations.outdatedBoardMessage')).waitFor();
  await capture('station-board-outdated');
});

scene('station board before midnight', async ({ page, t, capture }) => {
  await page.clock.setFixedTime(combineDateAndTime(getDate(Date.now()), '23:50'));
  await page.goto('/stations/karlovac');
  await page.getByText(t('common.tomorrow')).waitFor();
  await capture('station-board-midnight');
});

scene('station board without live data', async ({ page, t, capture }) => {
  await overrideResponse(page, BOARD_PATH, { liveDataAvailable: false });
  await page.goto(BOARD_PATH);
  await page.getByText(t('common.liveDataUnavailable')).waitFor();
  await capture('station-board-live-unavailable');
});

scene('station board without trains', async ({ page, t, capture }) => {
  await overrideResponse(page, BOARD_PATH, { departures: [] });
  await page.goto(BOARD_PATH);
  await page.getByText(t('stations.emptyBoardMessage')).waitFor();
  await capture('station-board-empty');
});

scene('station board while loading', async ({ page, t, capture }) => {
  await stallRequests(page, BOARD_PATH);
  await page.goto(BOARD_PATH);
  await page.getByLabel(t('stations.fromHere')).waitFor();
  await capture('station-board-loading');
});

scene('station board after an error', async ({ page, t, capture }) => {
  await failRequests(page, BOARD_PATH);
  await page.goto(BOARD_PATH);
  await page.getByText(t('common.errorTitle')).waitFor();
  await capture('station-board-error');
});

scene('station board of an unknown station', async ({ page, t, capture }) => {
  await page.goto('/stations/atlantis');
  await page.getByText(t('stations.unknownTitle')).waitFor();
  await capture('station-board-unknown');
});
