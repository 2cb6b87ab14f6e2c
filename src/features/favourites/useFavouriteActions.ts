import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ui';
import {
  exceedsFavouriteLimit,
  type Favourite,
  type FavouriteEdit,
  MAX_FAVOURITES_PER_KIND,
} from '../../domain/favourites';
import { useRequestAlertPermission } from '../../hooks/alerts/useNotificationPermission';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useRequireSignIn } from '../../hooks/auth/useRequireSignIn';
import { useFavourites } from '../../hooks/favourites/useFavourites';
import { playConfirmationHaptic } from '../../services/haptics';
import { useAppDispatch } from '../../store';
import { enqueueFavouriteEdit } from '../../store/favouriteEditsSlice';

interface FavouriteActions {
  /** A guest signs in first. */
  saveFavourite: (favourite: Favourite) => void;
  removeFavourite: (favourite: Favourite) => void;
  setAlertsOn: (favourite: Favourite, alertsOn: boolean) => void;
}

/** Every change goes through the edit queue, so it shows at once, online or not. */
export function useFavouriteActions(): FavouriteActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const requireSignIn = useRequireSignIn();
  const requestAlertPermission = useRequestAlertPermission();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const { favourites } = useFavourites();

  function enqueueEdit(edit: FavouriteEdit): void {
    if (user) dispatch(enqueueFavouriteEdit(user.id, edit));
  }

  function saveFavourite(favourite: Favourite): void {
    const { kind } = favourite;
    if (exceedsFavouriteLimit(favourites, favourite)) {
      showToast({
        message: t(`favourites.${kind}.limitReached`, { limit: MAX_FAVOURITES_PER_KIND }),
      });
      return;
    }
    requireSignIn(({ id: userId }) => {
      dispatch(enqueueFavouriteEdit(userId, { type: 'add', favourite }));
      playConfirmationHaptic();
      const message = t(`favourites.${kind}.saved`);
      showToast({ message: isOnline ? message : t('favourites.queued', { message }) });
    });
  }

  function removeFavourite(favourite: Favourite): void {
    enqueueEdit({ type: 'remove', favourite });
    showToast({
      message: t(`favourites.${favourite.kind}.removed`),
      action: {
        label: t('favourites.undo'),
        onPress: () => enqueueEdit({ type: 'add', favourite }),
      },
    });
  }

  function setAlertsOn(favourite: Favourite, alertsOn: boolean): void {
    enqueueEdit({ type: 'update', favourite: { ...favourite, alertsOn } });
    if (alertsOn) requestAlertPermission();
  }

  return { saveFavourite, removeFavourite, setAlertsOn };
}
