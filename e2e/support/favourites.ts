import { expect } from '@playwright/test';

import type { createApiClient } from './clients';

type Api = ReturnType<typeof createApiClient>;

export async function saveRoute(api: Api, from: string, to: string, alertsOn = false) {
  const { error } = await api.PUT('/me/favourites/routes/{from}/{to}', {
    params: { path: { from, to } },
    body: { alertsOn },
  });
  expect(error).toBeUndefined();
}

export async function saveTrain(api: Api, number: string) {
  const { error } = await api.PUT('/me/favourites/trains/{number}', {
    params: { path: { number } },
    body: { alertsOn: false },
  });
  expect(error).toBeUndefined();
}

export async function listSavedRoutes(api: Api) {
  return (await api.GET('/me/favourites')).data?.routes;
}
