import { buildReport } from '../../dev/fakeApi/reportRoutes';
import { getButton, getField } from '../support/accounts';
import { updateDeviceSettings } from '../support/device';
import { findRideableTrain, signInPassenger } from '../support/rides';
import { failRequests, overrideResponse, scene, stallRequests } from './scene';

const SAMPLE_REPORTS = [
  { ageMinutes: 2, text: 'Standing room only in the first two coaches.' },
  { ageMinutes: 38, type: 'climate', text: null, authorName: null, isFlagged: true },
  { ageMinutes: 200, type: 'delay_cause', text: 'Waited for an oncoming train.', isOwn: true },
];

async function boardTrain(page) {
  const train = await findRideableTrain();
  const { api } = await signInPassenger(page, train);
  return {
    api,
    tripId: train.tripId,
    reportsPath: `/trains/${train.tripId}/reports`,
    openReports: () => page.goto(`/train/${train.tripId}?tab=reports`),
  };
}

scene('reports and flagging', async ({ page, t, capture }) => {
  const { tripId, reportsPath, openReports } = await boardTrain(page);
  const reports = SAMPLE_REPORTS.map(({ ageMinutes, ...fields }) => {
    const createdAt = new Date(Date.now() - ageMinutes * 60_000).toISOString();
    return buildReport(tripId, { id: createdAt, createdAt, ...fields });
  });
  await overrideResponse(page, reportsPath, { reports });
  await openReports();
  await page.getByLabel(t('reports.flagged')).waitFor();
  await capture('reports');

  await getButton(page, t('reports.flag', { label: t('reports.types.crowded') })).click();
  await page.getByRole('dialog').waitFor();
  await capture('reports-flag');
});

scene('reports when empty, failed and loading', async ({ page, t, capture }) => {
  const { reportsPath, openReports } = await boardTrain(page);
  await failRequests(page, reportsPath);
  await openReports();
  await page.getByText(t('common.errorTitle')).waitFor();
  await capture('reports-error');

  await stallRequests(page, reportsPath);
  await openReports();
  await getButton(page, t('reports.post')).waitFor();
  await capture('reports-loading');

  await overrideResponse(page, reportsPath, { reports: [] });
  await openReports();
  await page.getByText(t('reports.emptyTitle')).waitFor();
  await capture('reports-empty');
});

scene('post report', async ({ page, t, capture }) => {
  const { api, tripId, openReports } = await boardTrain(page);
  const submitButton = page.getByRole('dialog').getByRole('button', { name: t('reports.post') });
  await openReports();
  await getButton(page, t('reports.post')).click();
  await getField(page, t('reports.textLabel')).fill('Plenty of room. '.repeat(9));
  await submitButton.click();
  await capture('report-post-invalid');

  await page.getByRole('radio', { name: t('reports.types.seats_free') }).click();
  await getField(page, t('reports.textLabel')).fill('Plenty of room in the last coach.');
  await capture('report-post');

  const params = { path: { tripId } };
  await api.POST('/trains/{tripId}/reports', { params, body: { type: 'crowded' } });
  await submitButton.click();
  await page.getByText(t('errors.report_too_soon')).waitFor();
  await capture('report-post-wait');

  await updateDeviceSettings(page, { isOffline: true });
  await capture('report-post-offline');
});
