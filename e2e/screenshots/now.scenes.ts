import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getButton, signInNewUser } from '../support/accounts';
import { updateDeviceSettings } from '../support/device';
import { API_URL } from '../support/environment';
import { saveRoute, saveTrain } from '../support/favourites';
import { failRequests, scene, stallRequests } from './scene';

const ZAGREB_ID = 'zagreb-glavni-kolodvor';
const UNKNOWN_TRAIN_NUMBER = '9999';
const STALE_CHECK_AGE_MS = 2 * 3_600_000;

async function signInWithFavourites(page: Page) {
  const { api } = await signInNewUser(page);
  const { trains } = (await api.GET('/trains')).data;
  await saveRoute(api, ZAGREB_ID, 'karlovac', true);
  await saveTrain(api, trains.find((train) => train.delayMin > 20 && train.progress < 0.7).number);
}

async function waitForContent(page: Page, t: TFunction) {
  await page.getByText(t('now.trains')).waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
}

scene('Now for a guest', async ({ page, t, control, capture }) => {
  for (const trafficStatus of ['normal', 'severe'] as const) {
    await control.update({ trafficStatus });
    await page.goto('/');
    await page.getByText(t(`now.traffic.${trafficStatus}`)).waitFor({ timeout: 40_000 });
    await capture(`now-guest-${trafficStatus}`);
  }
});

scene('Now with favourites', async ({ page, t, capture }) => {
  await signInWithFavourites(page);
  await page.goto('/');
  await waitForContent(page, t);
  await capture('now');

  await getButton(page, t('now.edit')).click();
  await capture('now-edit');
  await getButton(page, t('common.done')).click();

  await updateDeviceSettings(page, { isOffline: true });
  await capture('now-offline');
});

scene('Now with rare, missing and affected trains', async ({ page, t, capture }) => {
  const { api } = await signInNewUser(page);
  await saveRoute(api, 'karlovac', ZAGREB_ID);
  await saveRoute(api, ZAGREB_ID, 'split');
  await saveRoute(api, ZAGREB_ID, 'bjelovar');
  await saveRoute(api, 'pula', 'split');
  await saveTrain(api, UNKNOWN_TRAIN_NUMBER);
  await saveTrain(api, '1821');
  await page.goto('/');
  await waitForContent(page, t);
  await capture('now-rare-routes');

  await page.getByText(UNKNOWN_TRAIN_NUMBER).evaluate((element) => element.scrollIntoView());
  await capture('now-rare-trains');
});

scene('Now without live data or recent notices', async ({ page, t, control, capture }) => {
  await signInWithFavourites(page);
  await control.update({ feedOutage: true });
  await page.route(`${API_URL}/notices`, async (route) => {
    const response = await route.fetch();
    const checkedAt = new Date(Date.now() - STALE_CHECK_AGE_MS).toISOString();
    await route.fulfill({ response, json: { ...(await response.json()), checkedAt } });
  });
  await page.goto('/');
  await page.getByText(t('common.liveDataUnavailable')).waitFor();
  await capture('now-live-unavailable');
});

scene('Now while loading', async ({ page, t, capture }) => {
  await signInWithFavourites(page);
  for (const path of ['/notices', '/timetable', '/trains']) await stallRequests(page, path);
  await page.goto('/');
  await page.getByText(t('now.trains')).waitFor();
  await capture('now-loading');
});

scene('Now after an error', async ({ page, t, capture }) => {
  await signInNewUser(page);
  for (const path of ['/notices', '/me/favourites']) await failRequests(page, path);
  await page.goto('/');
  await page.getByText(t('now.favouritesError')).waitFor();
  await capture('now-error');
});

scene('saving and removing a route', async ({ page, t, capture }) => {
  await signInWithFavourites(page);
  await page.goto(`/timetable/karlovac/${ZAGREB_ID}`);
  await getButton(page, t('favourites.route.save')).click();
  await capture('timetable-result-saved');

  await getButton(page, t('favourites.route.isSaved')).click();
  await capture('timetable-result-removed');

  await page.goto('/timetable');
  await page.getByText(t('favourites.savedRoutes')).waitFor();
  await capture('timetable-form-saved-routes');
});
