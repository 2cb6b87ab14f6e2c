import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton, IconButton } from '../../components/ui';
import { type Favourite, findFavourite } from '../../domain/favourites';
import { useFavourites } from '../../hooks/favourites/useFavourites';
import { useIsCompactLayout } from '../../theme';
import { useFavouriteActions } from './useFavouriteActions';

/** The header's "Save route" or "Save train". Once saved, it removes the favourite. */
export function SaveFavouriteButton({ favourite }: { favourite: Favourite }): ReactElement {
  const { t } = useTranslation();
  const { saveFavourite, removeFavourite } = useFavouriteActions();
  const savedFavourite = findFavourite(useFavourites().favourites, favourite);
  const isCompact = useIsCompactLayout();
  const saveLabel = t(`favourites.${favourite.kind}.save`);

  const props = savedFavourite
    ? ({
        icon: 'star',
        iconColor: 'headerWarning',
        accessibilityLabel: t(`favourites.${favourite.kind}.isSaved`),
        onPress: () => removeFavourite(savedFavourite),
      } as const)
    : ({
        icon: 'star-outline',
        accessibilityLabel: saveLabel,
        onPress: () => saveFavourite(favourite),
      } as const);

  if (isCompact) return <IconButton variant="header" {...props} />;
  return <HeaderButton label={savedFavourite ? t('favourites.saved') : saveLabel} {...props} />;
}
