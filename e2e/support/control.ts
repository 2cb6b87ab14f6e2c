import { expect } from '@playwright/test';

import { type ControlState, createApiClient, requestStandIn } from './clients';

const PROPAGATION_TIMEOUT_MS = 60_000;

async function readStateFromApi(): Promise<Partial<ControlState>> {
  const api = createApiClient();
  const trains = await api.GET('/trains');
  const notices = await api.GET('/notices');
  return {
    feedOutage: trains.data && !trains.data.liveDataAvailable,
    trafficStatus: notices.data?.checkedAt ? notices.data.trafficStatus : undefined,
  };
}

/** Changes the simulated feeds, and returns once the API's responses show the change. */
export async function updateControl(changes: Partial<ControlState>): Promise<void> {
  await requestStandIn('PATCH', '/control', changes);
  await expect
    .poll(readStateFromApi, { timeout: PROPAGATION_TIMEOUT_MS, intervals: [500] })
    .toMatchObject(changes);
}
