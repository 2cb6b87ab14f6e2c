import * as v from 'valibot';

export const MAX_FAVOURITES_PER_KIND = 50;

const favouriteRouteSchema = v.object({
  kind: v.literal('route'),
  fromStationId: v.string(),
  fromStationName: v.string(),
  toStationId: v.string(),
  toStationName: v.string(),
  alertsOn: v.boolean(),
});

const favouriteTrainSchema = v.object({
  kind: v.literal('train'),
  trainNumber: v.string(),
  destinationName: v.nullable(v.string()),
  alertsOn: v.boolean(),
});

export const favouriteEditSchema = v.object({
  /** `add` leaves an existing favourite unchanged, and `update` overwrites it. */
  type: v.picklist(['add', 'update', 'remove']),
  favourite: v.variant('kind', [favouriteRouteSchema, favouriteTrainSchema]),
});

export type FavouriteRoute = v.InferOutput<typeof favouriteRouteSchema>;
export type FavouriteTrain = v.InferOutput<typeof favouriteTrainSchema>;
export type Favourite = FavouriteRoute | FavouriteTrain;
export type FavouriteEdit = v.InferOutput<typeof favouriteEditSchema>;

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
