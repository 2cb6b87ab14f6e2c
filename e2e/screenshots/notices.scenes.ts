import { HOUR_MS } from '../../src/domain/time';
import { updateDeviceSettings } from '../support/device';
import { failRequests, overrideResponse, scene, stallRequests } from './scene';

scene('notices, online and offline', async ({ page, t, capture }) => {
  await page.goto('/notices');
  await page.getByRole('button', { name: /^Karlovac – / }).click();
  await capture('notices');

  await page.getByRole('button', { name: /^Karlovac – / }).click();
  await page.getByLabel(t('notices.filter.all'), { exact: true }).click();
  await capture('notices-all');

  await page.getByRole('button', { name: /^Knin – / }).click();
  await updateDeviceSettings(page, { isOffline: true });
  await capture('notices-offline');
});

scene('notices that were last read hours ago', async ({ page, t, capture }) => {
  const checkedAt = new Date(Date.now() - 3 * HOUR_MS).toISOString();
  await overrideResponse(page, '/notices', { checkedAt });
  await page.goto('/notices/withdrawn');
  await page.getByText(t('notices.missing')).waitFor();
  await capture('notices-stale');
});

scene('no notices', async ({ page, t, capture }) => {
  await overrideResponse(page, '/notices', { notices: [] });
  await page.goto('/notices');
  await page.getByText(t('notices.emptyMessage')).waitFor();
  await capture('notices-empty');
});

scene('notices that were never read', async ({ page, t, capture }) => {
  await overrideResponse(page, '/notices', { notices: [], checkedAt: null });
  await page.goto('/notices');
  await page.getByText(t('notices.unknownMessage')).waitFor();
  await capture('notices-unavailable');
});

scene('notices while loading', async ({ page, t, capture }) => {
  await stallRequests(page, '/notices');
  await page.goto('/notices');
  await page.getByRole('progressbar').waitFor();
  await capture('notices-loading');
});

scene('notices after an error', async ({ page, t, capture }) => {
  await failRequests(page, '/notices');
  await page.goto('/notices');
  await page.getByRole('heading', { name: t('common.errorTitle') }).waitFor();
  await capture('notices-error');
});

scene('notices of a trip and its train', async ({ page, t, capture }) => {
  await page.goto('/timetable/zagreb-glavni-kolodvor/rijeka');
  const trip = page.getByLabel(t('notices.worksOnLine')).first();
  await trip.waitFor();
  await capture('timetable-result-works');

  await trip.click();
  await page.getByLabel(`${t('notices.worksOnLine')}, Karlovac`).waitFor();
  await capture('train-notices');
});

scene('several notices of a train', async ({ page, api, t, capture }) => {
  const notices = (await api.GET('/notices')).data?.notices ?? [];
  const trains = (await api.GET('/trains')).data?.trains ?? [];
  const tripId = trains[0]?.tripId;
  await overrideResponse(page, `/trains/${tripId}`, {
    noticeIds: notices.filter(({ active }) => active).map(({ id }) => id),
  });
  await page.goto(`/train/${tripId}`);
  await page.getByLabel(`${t('notices.worksOnLine')}, `).click();
  await capture('train-notices-sheet');
});
