import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ui';
import { MAX_FAVOURITES_PER_KIND } from '../../domain/favourites';
import { useFavouriteSync } from '../../hooks/favourites/useFavouriteSync';
import { useRoutePrefetch } from '../../hooks/favourites/useRoutePrefetch';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { getErrorCode } from '../../lib/apiError';
import { formatFavouriteName } from './formatFavouriteName';

/** Runs the favourites' background work on every screen, and reports refused edits. */
export function FavouritesSync(): null {
  const { t } = useTranslation();
  const showToast = useToast();
  useRoutePrefetch();

  useFavouriteSync(({ favourite }, error) => {
    const reason =
      getErrorCode(error) === 'favourite_limit_reached'
        ? t(`favourites.${favourite.kind}.limitReached`, { limit: MAX_FAVOURITES_PER_KIND })
        : getErrorMessage(error, t);
    showToast({
      message: t('favourites.refused', { name: formatFavouriteName(favourite, t), reason }),
      // Nothing the user just did explains this toast, so it stays long enough to be read.
      action: { label: t('common.close'), onPress: () => undefined },
    });
  });

  return null;
}
