import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/ui';
import type { Favourite } from '../../domain/favourites';
import { formatFavouriteName } from './formatFavouriteName';

export function FavouriteTitle({ favourite }: { favourite: Favourite }): ReactElement {
  const { t } = useTranslation();
  if (favourite.kind === 'route') {
    return (
      <Text weight="medium">
        {favourite.fromStationName}
        <Text color="secondaryText">{' → '}</Text>
        {favourite.toStationName}
      </Text>
    );
  }
  const station = favourite.destinationName;
  return (
    <Text weight="medium">
      {formatFavouriteName(favourite, t)}
      {station !== null && (
        <Text color="secondaryText">{` · ${t('delay.direction', { station })}`}</Text>
      )}
    </Text>
  );
}
