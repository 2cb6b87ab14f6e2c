import * as d from 'decoders';

export const MAX_FAVOURITES_PER_KIND = 50;

const favouriteRouteSchema = d.object({
  kind: d.constant('route'),
  fromStationId: d.string,
  fromStationName: d.string,
  toStationId: d.string,
  toStationName: d.string,
  alertsOn: d.boolean,
});

const favouriteTrainSchema = d.object({
  kind: d.constant('train'),
  trainNumber: d.string,
  destinationName: d.nullable(d.string),
  alertsOn: d.boolean,
});

export const favouriteSchema = d.either(favouriteRouteSchema, favouriteTrainSchema);

/** `add` leaves an existing favourite unchanged, and `update` overwrites it. */
export const FAVOURITE_EDIT_TYPES = ['add', 'update', 'remove'] as const;

export type FavouriteRoute = d.DecoderType<typeof favouriteRouteSchema>;
export type FavouriteTrain = d.DecoderType<typeof favouriteTrainSchema>;
export type Favourite = FavouriteRoute | FavouriteTrain;

export interface FavouriteEdit {
  type: (typeof FAVOURITE_EDIT_TYPES)[number];
  favourite: Favourite;
}

export function getFavouriteKey(favourite: Favourite): string {
  return favourite.kind === 'route'
    ? `route/${favourite.fromStationId}/${favourite.toStationId}`
    : `train/${favourite.trainNumber}`;
}

/** Returns the entry of `favourites` for the same route or train number as `favourite`. */
export function findFavourite(
  favourites: readonly Favourite[],
  favourite: Favourite,
): Favourite | undefined {
  const key = getFavouriteKey(favourite);
  return favourites.find((candidate) => getFavouriteKey(candidate) === key);
}

/** Idempotent, so a list that already reflects `edit` stays the same. */
export function applyFavouriteEdit(
  favourites: Favourite[],
  { type, favourite }: FavouriteEdit,
): Favourite[] {
  const existing = findFavourite(favourites, favourite);
  if (type === 'remove') return favourites.filter((candidate) => candidate !== existing);
  if (!existing) return [...favourites, favourite];
  if (type === 'add') return favourites;
  return favourites.map((candidate) => (candidate === existing ? favourite : candidate));
}

/** Returns true when adding `favourite` would exceed the limit of its kind. */
export function exceedsFavouriteLimit(
  favourites: readonly Favourite[],
  favourite: Favourite,
): boolean {
  const sameKindCount = favourites.filter(({ kind }) => kind === favourite.kind).length;
  return sameKindCount >= MAX_FAVOURITES_PER_KIND && !findFavourite(favourites, favourite);
}

/** Alerts start turned off, because turning one on asks for the notification permission. */
export function createFavouriteRoute(
  from: { id: string; name: string },
  to: { id: string; name: string },
): FavouriteRoute {
  return {
    kind: 'route',
    fromStationId: from.id,
    fromStationName: from.name,
    toStationId: to.id,
    toStationName: to.name,
    alertsOn: false,
  };
}

export function createFavouriteTrain(train: {
  number: string;
  destinationName: string;
}): FavouriteTrain {
  const { number: trainNumber, destinationName } = train;
  return { kind: 'train', trainNumber, destinationName, alertsOn: false };
}
