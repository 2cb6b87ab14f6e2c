import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton, layout, Page, PageHeader, Text } from '../components/ui';
import { createFavouriteRoute } from '../domain/favourites';
import { getDate } from '../domain/time';
import { parseSearchTime, validateSearch } from '../domain/timetableSearch';
import { SaveFavouriteButton } from '../features/favourites/SaveFavouriteButton';
import { DateStrip } from '../features/timetable/DateStrip';
import { SearchErrorView } from '../features/timetable/SearchErrorView';
import { TripList } from '../features/timetable/TripList';
import { useNow } from '../hooks/app/useNow';
import { useStation } from '../hooks/stations/useStationsQuery';
import type { TimetableStackParams } from '../lib/routeParams';

export function TimetableResultScreen({
  navigation,
  route,
}: NativeStackScreenProps<TimetableStackParams, 'TimetableResult'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const today = getDate(now);
  const { fromStationId, toStationId, date = today } = route.params;
  const time = parseSearchTime(route.params.time);
  const search = { fromStationId, toStationId, date };
  const errorCode = validateSearch(search, today);
  const fromStation = useStation(fromStationId);
  const toStation = useStation(toStationId);

  // A result that follows today drops its time at midnight: 23:30 would hide the whole new day.
  const previousTodayRef = useRef(today);
  const isFollowingToday = route.params.date === undefined;
  useEffect(() => {
    if (isFollowingToday && today !== previousTodayRef.current) {
      navigation.setParams({ time: undefined });
    }
    previousTodayRef.current = today;
  }, [navigation, isFollowingToday, today]);

  function selectDate(selectedDate: string): void {
    // Without a date, the result follows today past midnight.
    navigation.setParams({ date: selectedDate === today ? undefined : selectedDate });
  }

  function openForm(): void {
    navigation.popTo('TimetableForm');
  }

  return (
    <Page>
      <PageHeader
        variant="hero"
        onBack={openForm}
        actions={
          <>
            <IconButton
              variant="header"
              icon="swap-vertical"
              accessibilityLabel={t('timetable.swap')}
              onPress={() =>
                navigation.setParams({ fromStationId: toStationId, toStationId: fromStationId })
              }
            />
            {fromStation && toStation && fromStationId !== toStationId && (
              <SaveFavouriteButton favourite={createFavouriteRoute(fromStation, toStation)} />
            )}
          </>
        }
      >
        <View accessible role="heading">
          <Text variant="label" color="headerMutedText">
            {fromStation?.name ?? t('timetable.from')} →
          </Text>
          <Text variant="display" color="headerText">
            {toStation?.name ?? t('timetable.to')}
          </Text>
        </View>
        <DateStrip today={today} selectedDate={date} onSelect={selectDate} />
      </PageHeader>
      {errorCode ? (
        <ScrollView contentContainerStyle={layout.content}>
          <SearchErrorView
            code={errorCode}
            isToday={date === today}
            onSelectToday={() => selectDate(today)}
            onChangeStations={openForm}
          />
        </ScrollView>
      ) : (
        <TripList
          // A different search starts at the top, with earlier trips hidden again.
          key={`${fromStationId}/${toStationId}/${date}/${time}`}
          search={search}
          time={time}
          now={now}
          onSelectDate={selectDate}
          onChangeStations={openForm}
        />
      )}
    </Page>
  );
}
