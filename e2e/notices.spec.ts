import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

const CLOSURE_HEADING = 'Karlovac – Duga Resa – Ogulin';
const EXPIRED_HEADING = 'Pula – Vodnjan – Kanfanar';

test('"All" adds the notices that are not active', async ({ page }) => {
  await page.goto('/notices');
  await page.getByRole('button', { name: CLOSURE_HEADING }).waitFor();
  await expect(page.getByRole('button', { name: EXPIRED_HEADING })).toBeHidden();

  await page.getByLabel('All', { exact: true }).click();

  await expect(page.getByRole('button', { name: EXPIRED_HEADING })).toHaveAccessibleName(/ended/);
});

test("a notice shows the operator's HTML as plain text and links", async ({ page }) => {
  await page.goto('/notices');

  await page.getByRole('button', { name: CLOSURE_HEADING }).click();

  await expect(page.getByText(/pruga između Duge Rese i Oštarija od/)).toBeVisible();
  await expect(page.getByRole('link', { name: 'popis vlakova' })).toBeVisible();
  await expect(page.locator('#root strong, #root li')).toHaveCount(0);
  await expect(page.getByText(/<\w+>|podaci za tražilicu/)).toHaveCount(0);
});

test('markup in the text of a notice is never rendered as markup', async ({ page, api }) => {
  const markup = '<b id="injected">Pozor</b> &amp; <i>radovi</i>';
  const { data } = await api.GET('/notices');
  const notices = data?.notices.map((notice) => ({ ...notice, body: markup })) ?? [];
  await page.route(`${API_URL}/notices`, (route) => route.fulfill({ json: { ...data, notices } }));

  await page.goto(`/notices/${notices[0]?.id}`);

  await expect(page.getByText(markup)).toBeVisible();
  await expect(page.locator('#injected')).toHaveCount(0);
});

test('a trip under works leads to its notice', async ({ page }) => {
  await page.goto('/timetable/zagreb-glavni-kolodvor/rijeka');
  await page
    .getByLabel(/^Train \d+ .*, Works on this line/)
    .first()
    .click();

  await page.getByLabel(`Works on this line, ${CLOSURE_HEADING}`).click();

  await expect(page.getByText(/^Zbog radova na mostu/)).toBeVisible();
});

test("the dev panel's traffic status reaches the notices", async ({ page, control }) => {
  // The worker's poll and the app's 30-second refresh both have to run.
  test.slow();
  await control.update({ trafficStatus: 'normal' });
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/notices');

  await page.getByLabel('Severe', { exact: true }).click();

  await expect(
    page.frameLocator('iframe').getByRole('button', { name: /Traffic suspended/ }),
  ).toBeVisible({
    timeout: 90_000,
  });
});
