import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../components/ui';
import { type Favourite, findFavourite } from '../../domain/favourites';
import { useFavourites } from '../../hooks/favourites/useFavourites';
import { useFavouriteActions } from './useFavouriteActions';

/** The header's "Save route" or "Save train". Once saved, it removes the favourite. */
export function SaveFavouriteButton({ favourite }: { favourite: Favourite }): ReactElement {
  const { t } = useTranslation();
  const { saveFavourite, removeFavourite } = useFavouriteActions();
  const savedFavourite = findFavourite(useFavourites().favourites, favourite);

  return savedFavourite ? (
    <HeaderButton
      icon="star"
      iconColor="headerWarning"
      label={t('favourites.saved')}
      accessibilityLabel={t(`favourites.${favourite.kind}.isSaved`)}
      onPress={() => removeFavourite(savedFavourite)}
    />
  ) : (
    <HeaderButton
      icon="star-outline"
      label={t(`favourites.${favourite.kind}.save`)}
      onPress={() => saveFavourite(favourite)}
    />
  );
}
