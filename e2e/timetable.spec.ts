import type { Page } from '@playwright/test';

import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

const RESULT_PATH = '/timetable/zagreb-glavni-kolodvor/karlovac';
const TRIP_LABEL = /^Train \d+ to .*, departs /;

async function searchRoute(page: Page, fromQuery: string, toQuery: string) {
  await page.goto('/timetable');
  for (const [field, query] of [
    ['From:', fromQuery],
    ['To:', toQuery],
  ]) {
    await page.getByLabel(field).click();
    await page.getByLabel('Karlovac', { exact: true }).waitFor();
    await page.getByLabel('Search stations').fill(query);
    await page.keyboard.press('Enter');
  }
  await page.getByLabel('Find trains').click();
}

test('a search shows delayed trains', async ({ page }) => {
  await searchRoute(page, 'zagreb gk', 'karlovac');

  await expect(page.getByLabel(/^Train \d+ .* minutes late/).first()).toBeVisible();
});

test('a search with the same station twice is rejected (acceptance check 2)', async ({ page }) => {
  await searchRoute(page, 'karlovac', 'KARLOVAC ');

  await expect(page.getByText('Choose two different stations')).toBeVisible();
});

test('a cached search opens after a restart while the API is unreachable', async ({ page }) => {
  await page.goto(RESULT_PATH);
  await page.getByLabel(TRIP_LABEL).first().waitFor();
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();

  await expect(page.getByText(/^You're offline\. Last updated/)).toBeVisible();
  await expect(page.getByLabel(TRIP_LABEL).first()).toBeVisible();
});

test('an uncached search loads by itself once the API is reachable again', async ({ page }) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto(RESULT_PATH);
  await page.getByText('This needs a connection').waitFor();

  await page.unrouteAll();

  await expect(page.getByLabel(TRIP_LABEL).first()).toBeVisible();
});

test('a feed outage keeps the scheduled times', async ({ page, control }) => {
  await control.update({ feedOutage: true });

  await page.goto(RESULT_PATH);

  await expect(page.getByText(/^Live data unavailable/)).toBeVisible();
  await expect(page.getByLabel(TRIP_LABEL).first()).toBeVisible();
});

test('a route without direct trains says so', async ({ page }) => {
  await searchRoute(page, 'pula', 'split');

  await expect(page.getByText('No direct trains', { exact: true })).toBeVisible();
});
