import { expect, test } from './support/fixtures';

test('a feed outage on the stand-in reaches the API', async ({ api, control }) => {
  await control.update({ feedOutage: true });

  const { data } = await api.GET('/trains');

  expect(data?.liveDataAvailable).toBe(false);
});

test('the web export loads without a script error', async ({ page }) => {
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));

  await page.goto('/');

  await expect(page.getByRole('heading').first()).toBeVisible();
  expect(errors).toEqual([]);
});
