import type { UseQueryOptions } from '@tanstack/react-query';

import type { Favourite } from '../../domain/favourites';
import { PERSONAL_QUERY_KEY } from '../session';
import { type ApiClient, getResponseData } from './client';

const FAILED_LOAD_RETRY_INTERVAL_MS = 15_000;
const ROUTE_PATH = '/me/favourites/routes/{from}/{to}';
const TRAIN_PATH = '/me/favourites/trains/{number}';

async function fetchFavourites(api: ApiClient): Promise<Favourite[]> {
  const { routes, trains } = await getResponseData(api.GET('/me/favourites'));
  return [
    ...routes.map((route) => ({ ...route, kind: 'route' as const })),
    ...trains.map((train) => ({ ...train, kind: 'train' as const })),
  ];
}

export function getFavouritesQueryKey(userId: string | undefined): unknown[] {
  return [...PERSONAL_QUERY_KEY, userId, 'favourites'];
}

/** The query holds the favourites that the server has confirmed, without the queued edits. */
export function getFavouritesQueryOptions(
  api: ApiClient,
  userId: string | undefined,
): UseQueryOptions<Favourite[]> {
  return {
    queryKey: getFavouritesQueryKey(userId),
    queryFn: () => fetchFavourites(api),
    enabled: userId !== undefined,
    // Queued edits wait for the first load, so a failed one is repeated.
    refetchInterval: ({ state }) => (state.data ? false : FAILED_LOAD_RETRY_INTERVAL_MS),
    meta: { isPersisted: true },
  };
}

export async function putFavourite(api: ApiClient, favourite: Favourite): Promise<void> {
  const body = { alertsOn: favourite.alertsOn };
  if (favourite.kind === 'train') {
    const path = { number: favourite.trainNumber };
    await getResponseData(api.PUT(TRAIN_PATH, { params: { path }, body }));
  } else {
    const path = { from: favourite.fromStationId, to: favourite.toStationId };
    await getResponseData(api.PUT(ROUTE_PATH, { params: { path }, body }));
  }
}

export async function deleteFavourite(api: ApiClient, favourite: Favourite): Promise<void> {
  if (favourite.kind === 'train') {
    const path = { number: favourite.trainNumber };
    await getResponseData(api.DELETE(TRAIN_PATH, { params: { path } }));
  } else {
    const path = { from: favourite.fromStationId, to: favourite.toStationId };
    await getResponseData(api.DELETE(ROUTE_PATH, { params: { path } }));
  }
}
