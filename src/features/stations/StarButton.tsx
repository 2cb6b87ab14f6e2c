import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useToast } from '../../components/ui';
import { playConfirmationHaptic } from '../../services/haptics';
import { useAppDispatch, useAppSelector } from '../../store';
import { toggleStarredStation } from '../../store/preferencesSlice';

export function StarButton({ stationId }: { stationId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isStarred = useAppSelector((state) =>
    state.preferences.starredStationIds.includes(stationId),
  );

  function toggleStar(): void {
    dispatch(toggleStarredStation(stationId));
    playConfirmationHaptic();
    showToast({ message: t(isStarred ? 'stations.starRemoved' : 'stations.starAdded') });
  }

  return (
    <IconButton
      variant="header"
      icon={isStarred ? 'star' : 'star-outline'}
      iconColor={isStarred ? 'headerWarning' : undefined}
      accessibilityLabel={t(isStarred ? 'stations.removeStar' : 'stations.addStar')}
      onPress={toggleStar}
    />
  );
}
