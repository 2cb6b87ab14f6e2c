/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
import { test as base } from '@playwright/test';

import { createApiClient, DEFAULT_CONTROL_STATE } from './clients';
import { updateControl } from './control';

type Fixtures = {
  /** A guest's typed client of the real API. */
  api: ReturnType<typeof createApiClient>;
  /** Changes the simulated feeds. They return to their defaults after the test. */
  control: { update: typeof updateControl };
};

export const test = base.extend<Fixtures>({
  api: async ({}, provide) => {
    await provide(createApiClient());
  },
  control: async ({}, provide) => {
    await provide({ update: updateControl });
    await updateControl(DEFAULT_CONTROL_STATE);
  },
});

export { expect } from '@playwright/test';
