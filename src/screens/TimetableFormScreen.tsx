import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroScrollView, layout, PageHeader } from '../components/ui';
import { getDate } from '../domain/time';
import { SavedRoutes } from '../features/favourites/SavedRoutes';
import type { Departure } from '../features/timetable/DepartureFields';
import { RecentSearches } from '../features/timetable/RecentSearches';
import { SearchForm } from '../features/timetable/SearchForm';
import { useNow } from '../hooks/app/useNow';
import { useFavourites } from '../hooks/favourites/useFavourites';
import { useStationsQuery } from '../hooks/stations/useStationsQuery';
import type { TimetableStackParams } from '../lib/routeParams';
import { useAppDispatch } from '../store';
import { addRecentSearch, type SearchRoute } from '../store/searchSlice';

export function TimetableFormScreen({
  navigation,
}: NativeStackScreenProps<TimetableStackParams, 'TimetableForm'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = getDate(useNow());
  const [{ date, time }, setDeparture] = useState<Departure>({});
  // A chosen date that is no longer in the future follows today.
  const departure = { date: date !== undefined && date > today ? date : undefined, time };
  const savedRoutes = useFavourites().routes;
  // Loads the station list before the picker needs it.
  useStationsQuery();

  function openResult(route: SearchRoute): void {
    dispatch(addRecentSearch(route));
    navigation.navigate('TimetableResult', {
      fromStationId: route.from.id,
      toStationId: route.to.id,
      ...departure,
    });
  }

  return (
    <HeroScrollView>
      <PageHeader variant="hero" title={t('timetable.title')}>
        <SearchForm departure={departure} onDepartureChange={setDeparture} onSubmit={openResult} />
      </PageHeader>
      <View style={layout.content}>
        <SavedRoutes
          routes={savedRoutes}
          onSelect={({ fromStationId, toStationId }) =>
            navigation.navigate('TimetableResult', { fromStationId, toStationId, ...departure })
          }
        />
        <RecentSearches onSelect={openResult} />
      </View>
    </HeroScrollView>
  );
}
