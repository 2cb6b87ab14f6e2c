// `npm run screenshots -- timetable` runs one area and writes screenshots/<width>-<theme>-<language>/.
import { addDaysToDate, getDate } from '../../src/domain/time';
import { updateDeviceSettings } from '../support/device';
import { failRequests, overrideResponse, scene, stallRequests } from './scene';

const RESULT_PATH = '/timetable/zagreb-glavni-kolodvor/karlovac';

scene('timetable form', async ({ page, t, capture }) => {
  await page.goto('/timetable');
  await page.getByText(t('timetable.introTitle')).waitFor();
  await capture('timetable-form-first-launch');

  await page.getByLabel(`${t('timetable.from')}:`).click();
  await page.getByLabel(t('stations.searchLabel')).fill('xyz');
  await page.getByText(t('stations.noMatchTitle')).waitFor();
  await capture('station-picker-no-match');
  await page.getByLabel(t('stations.searchLabel')).fill('zagr');
  await capture('station-picker');
  await page.getByLabel('Zagreb Glavni kolodvor', { exact: true }).click();

  await page.getByLabel(`${t('timetable.to')}:`).click();
  await page.getByLabel('Zagreb Glavni kolodvor', { exact: true }).click();
  await page.getByLabel(t('timetable.findTrains')).click();
  await capture('timetable-form-same-station');

  await page.getByLabel(`${t('timetable.to')}:`).click();
  await page.getByLabel(t('stations.searchLabel')).fill('karlovac');
  await page.getByLabel('Karlovac', { exact: true }).click();
  await page.getByLabel(t('timetable.findTrains')).click();
  await page.getByLabel(t('common.back')).click();
  await capture('timetable-form');
});

scene('timetable result, online and offline', async ({ page, t, capture }) => {
  await page.goto(RESULT_PATH);
  await page.getByText(t('common.updated', { time: '' })).waitFor();
  await capture('timetable-result');

  await updateDeviceSettings(page, { isOffline: true });
  await capture('timetable-result-offline');

  await page.getByLabel(t('timetable.swap')).last().click();
  await page.getByText(t('common.offlineTitle')).waitFor();
  await capture('timetable-result-offline-uncached');
});

scene('timetable result without live data', async ({ page, t, control, capture }) => {
  await control.update({ feedOutage: true });
  await page.goto(RESULT_PATH);
  await page.getByText(t('common.liveDataUnavailable')).waitFor();
  await capture('timetable-result-live-unavailable');
});

scene('timetable result without direct trains', async ({ page, t, capture }) => {
  await page.goto('/timetable/pula/split');
  await page.getByText(t('timetable.noDirectTitle')).waitFor();
  await capture('timetable-result-empty');
});

scene('timetable result while loading', async ({ page, capture }) => {
  await stallRequests(page, '/timetable');
  await page.goto(RESULT_PATH);
  await page.getByText('Karlovac').waitFor();
  await capture('timetable-result-loading');
});

scene('timetable result after an error', async ({ page, t, capture }) => {
  await failRequests(page, '/timetable');
  await page.goto(RESULT_PATH);
  await page.getByText(t('common.errorTitle')).waitFor();
  await capture('timetable-result-error');
});

scene('timetable result for an unpublished date', async ({ page, t, capture }) => {
  await failRequests(page, '/timetable', 404, 'timetable_not_published');
  await page.goto(RESULT_PATH);
  await page.getByText(t('timetable.notPublishedTitle')).waitFor();
  await capture('timetable-result-not-published');
});

scene('timetable result after the last train', async ({ page, t, capture }) => {
  await page.goto(`${RESULT_PATH}?time=23:59`);
  await page.getByText(t('timetable.noMoreTrains')).waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
  await capture('timetable-result-next-day');
});

scene('timetable result with a later direct train', async ({ page, t, capture }) => {
  await overrideResponse(page, '/timetable', {
    trips: [],
    nextDate: addDaysToDate(getDate(Date.now()), 2),
  });
  await page.goto(RESULT_PATH);
  await page.getByText(t('timetable.noDirectTitle')).waitFor();
  await capture('timetable-result-next-date');
});

scene('timetable result for a date out of range', async ({ page, t, capture }) => {
  await page.goto(`${RESULT_PATH}?date=2020-01-01`);
  await page.getByText(t('errors.date_out_of_range')).waitFor();
  await capture('timetable-result-invalid-date');
});

scene('the error boundary', async ({ page, t, capture }) => {
  await overrideResponse(page, '/timetable', { trips: [null] });
  await page.goto(RESULT_PATH);
  await page.getByText(t('common.crashTitle')).waitFor();
  await capture('crash');
});
