import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { en } from '../../src/i18n/en';
import { hr } from '../../src/i18n/hr';
import { API_URL } from '../support/environment';
import { expect, test as base } from '../support/fixtures';

const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const AUDITED_WIDTH = 390;
const LAYOUT_FRAME_COUNT = 6;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function expectNoAccessibilityViolations(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    // Keyboard focus on scroll views and the page's zoom are the browser preview's, not the phone's.
    .disableRules(['scrollable-region-focusable', 'meta-viewport'])
    // Map pins overlap where their positions do, which WCAG 2.5.8 exempts from the target size.
    .exclude('[data-testid="map-pin"]')
    .analyze();
  expect
    .soft(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`))
    .toEqual([]);
}

/** A new size or theme takes several frames: its event, the render, `onLayout` and a second render. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}

/**
 * Chromium drops a media query's change event when a script reads `matches` first, as every render
 * of react-native-web can. These lists repeat the event on request.
 */
function installMediaEventRepeater(): void {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) => {
    const list = matchMedia(query);
    window.addEventListener('repeatmediaevents', () =>
      list.dispatchEvent(new MediaQueryListEvent('change', { matches: list.matches })),
    );
    return list;
  };
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => window.dispatchEvent(new Event('repeatmediaevents')));
}

async function captureVariants(page: Page, name: string, language: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const { width, height, insets } of PHONES) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    for (const colorScheme of ['dark', 'light'] as const) {
      await setColorScheme(page, colorScheme);
      await waitForLayout(page);
      await page.screenshot({
        path: `screenshots/${width}-${colorScheme}-${language}/${name}.png`,
        animations: 'disabled',
      });
      if (width === AUDITED_WIDTH && language === 'en') await expectNoAccessibilityViolations(page);
    }
  }
}

type SceneFixtures = {
  /** Translates into the language of the running project. */
  t: TFunction;
  /** Saves the page at every width in both themes, and audits its accessibility. */
  capture: (name: string) => Promise<void>;
};

export const scene = base.extend<SceneFixtures>({
  t: async ({ locale }, provide) => {
    const resources = { en: { translation: en }, hr: { translation: hr } };
    await provide(
      await createInstance().init({
        lng: locale,
        resources,
        interpolation: { escapeValue: false },
      }),
    );
  },
  capture: async ({ page }, provide, { project }) => {
    await page.addInitScript(installMediaEventRepeater);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await provide((name) => captureVariants(page, name, project.name));
  },
});

function matchApiPath(path: string): (url: URL) => boolean {
  return (url) => url.origin === API_URL && url.pathname.startsWith(path);
}

/** Leaves requests under `path` unanswered, for a loading state. */
export async function stallRequests(page: Page, path: string): Promise<void> {
  await page.route(matchApiPath(path), () => undefined);
}

/** Answers requests under `path` with an error. */
export async function failRequests(
  page: Page,
  path: string,
  status = 503,
  code = 'database_unavailable',
): Promise<void> {
  await page.route(matchApiPath(path), (route) =>
    route.fulfill({ status, json: { code, detail: code } }),
  );
}

/** Replaces `fields` in the server's responses under `path`. */
export async function overrideResponse(page: Page, path: string, fields: object): Promise<void> {
  await page.route(matchApiPath(path), async (route) => {
    const response = await fetch(route.request().url());
    await route.fulfill({ json: { ...(await response.json()), ...fields } });
  });
}
