import { expect } from '@playwright/test';

import { createApiClient, DEFAULT_CONTROL_STATE } from './clients';
import { updateControl } from './control';

const FIRST_IMPORT_TIMEOUT_MS = 120_000;

/** Delays and notice lines both appear only in the first polls after the timetable import. */
async function hasWorkerStoredAllFeeds(): Promise<boolean> {
  const api = createApiClient();
  const trains = (await api.GET('/trains')).data?.trains ?? [];
  const notices = (await api.GET('/notices')).data?.notices ?? [];
  return (
    trains.some((train) => train.delayMin !== null) &&
    notices.every((notice) => notice.lines.length > 0)
  );
}

/** Resets a server that is being reused, and waits until a new one has its data. */
export default async function setUpServer(): Promise<void> {
  await updateControl(DEFAULT_CONTROL_STATE);
  await expect.poll(hasWorkerStoredAllFeeds, { timeout: FIRST_IMPORT_TIMEOUT_MS }).toBe(true);
}
