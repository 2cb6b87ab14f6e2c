import type { TFunction } from 'i18next';

import type { Favourite } from '../../domain/favourites';

/** Returns "Karlovac to Rijeka" or "Train 702". */
export function formatFavouriteName(favourite: Favourite, t: TFunction): string {
  return favourite.kind === 'route'
    ? t('favourites.route.name', { from: favourite.fromStationName, to: favourite.toStationName })
    : t('favourites.train.name', { number: favourite.trainNumber });
}
