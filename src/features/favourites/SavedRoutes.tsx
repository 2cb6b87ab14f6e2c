import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListItem, SectionHeader } from '../../components/ui';
import { type FavouriteRoute, getFavouriteKey } from '../../domain/favourites';

interface SavedRoutesProps {
  routes: FavouriteRoute[];
  onSelect: (route: FavouriteRoute) => void;
}

export function SavedRoutes({ routes, onSelect }: SavedRoutesProps): ReactElement | null {
  const { t } = useTranslation();
  if (routes.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('favourites.savedRoutes')} />
      <ListGroup>
        {routes.map((route) => (
          <ListItem
            key={getFavouriteKey(route)}
            icon="star"
            title={route.toStationName}
            subtitle={t('timetable.fromStation', { station: route.fromStationName })}
            hasChevron
            onPress={() => onSelect(route)}
          />
        ))}
      </ListGroup>
    </>
  );
}
