import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  ConnectionBanner,
  EmptyView,
  ErrorView,
  layout,
  PullToRefresh,
  SCROLL_ANCHOR,
  SectionHeader,
  Text,
  TextButton,
} from '../../components/ui';
import { formatDate, formatRelativeDate } from '../../domain/dateLabels';
import { addDaysToDate, getDate } from '../../domain/time';
import { type RouteDay, validateSearch } from '../../domain/timetableSearch';
import { addOvernightTrips } from '../../domain/trips';
import { getViewState } from '../../domain/viewState';
import { useConnectionStatus } from '../../hooks/app/useConnectionStatus';
import { useFreshnessLabel } from '../../hooks/app/useFreshnessLabel';
import { useRefresh } from '../../hooks/app/useRefresh';
import { usePreviousDayTrips } from '../../hooks/timetable/usePreviousDayTrips';
import { useTimetableQuery } from '../../hooks/timetable/useTimetableQuery';
import { getErrorCode } from '../../lib/apiError';
import { SPACING } from '../../theme';
import { getResultRows, type ResultRow } from './getResultRows';
import { NextDateButton } from './NextDateButton';
import { NextDayFooter } from './NextDayFooter';
import { isSearchErrorCode, SearchErrorView } from './SearchErrorView';
import { TripCard, TripCardPlaceholder } from './TripCard';

const EARLIER_TRIPS_PAGE_SIZE = 4;

interface TripListProps {
  search: RouteDay;
  time: string | undefined;
  now: number;
  onSelectDate: (date: string) => void;
  onChangeStations: () => void;
}

export function TripList({
  search,
  time,
  now,
  onSelectDate,
  onChangeStations,
}: TripListProps): ReactElement {
  const { t } = useTranslation();
  const today = getDate(now);
  const isToday = search.date === today;
  const nextDaySearch = { ...search, date: addDaysToDate(search.date, 1) };
  const query = useTimetableQuery(search, today);
  const [previousDayTrips = []] = usePreviousDayTrips(isToday ? [search] : [], today);
  const trips = query.data
    ? addOvernightTrips({ ...query.data, updatedAt: query.dataUpdatedAt }, previousDayTrips, now)
    : [];
  const hasTrips = trips.length > 0;
  const hasNextDay = hasTrips && validateSearch(nextDaySearch, today) === null;
  const nextDayQuery = useTimetableQuery(nextDaySearch, today, hasNextDay);
  const { isRefreshing, refresh } = useRefresh(() =>
    Promise.all([query.refetch(), hasNextDay && nextDayQuery.refetch()]),
  );
  const connection = useConnectionStatus(query, !isToday || query.data?.liveDataAvailable);
  const freshnessLabel = useFreshnessLabel(
    connection.state === 'offline' ? undefined : query.dataUpdatedAt,
  );
  const [earlierTripCount, setEarlierTripCount] = useState(0);

  const { rows, hasEarlierTrips } = getResultRows({
    day: { date: search.date, trips },
    nextDay: hasNextDay
      ? { date: nextDaySearch.date, trips: nextDayQuery.data?.trips ?? [] }
      : null,
    time,
    earlierTripCount,
    now,
  });

  function renderRow({ item: row }: { item: ResultRow }): ReactElement {
    switch (row.kind) {
      case 'trip':
        return (
          <TripCard
            {...row.status}
            fromStationId={search.fromStationId}
            toStationId={search.toStationId}
            isToday={row.isToday}
            minutesToDeparture={row.minutesToDeparture}
          />
        );
      case 'noMoreTrips':
        return <Banner tone="neutral" icon="moon-outline" message={t('timetable.noMoreTrains')} />;
      case 'dateHeading':
        return <SectionHeader title={formatRelativeDate(row.date, today)} />;
    }
  }

  function renderEmptyList(): ReactElement {
    const state = getViewState(query);
    if (state.kind === 'loading') return <TripCardPlaceholder cardCount={5} />;
    if (state.kind === 'ready') {
      return (
        <EmptyView
          icon="git-commit-outline"
          title={t('timetable.noDirectTitle')}
          message={t('timetable.noDirectMessage', { date: formatDate(search.date, 'medium') })}
        >
          <NextDateButton date={state.data.nextDate} onSelectDate={onSelectDate} />
          <Button
            variant="secondary"
            label={t('timetable.changeStations')}
            onPress={onChangeStations}
          />
        </EmptyView>
      );
    }
    const code = getErrorCode(query.error);
    if (!isSearchErrorCode(code)) return <ErrorView state={state} onRetry={refresh} />;
    return (
      <SearchErrorView
        code={code}
        isToday={isToday}
        onSelectToday={() => onSelectDate(today)}
        onChangeStations={onChangeStations}
        onRetry={refresh}
      />
    );
  }

  const header = (
    <View style={!hasTrips && styles.emptyHeader}>
      {query.data && connection.state !== 'connected' && (
        <View style={styles.banner}>
          <ConnectionBanner {...connection} />
        </View>
      )}
      {hasTrips && (
        <View style={styles.toolbar}>
          {hasEarlierTrips && (
            <TextButton
              icon="chevron-up"
              label={t('timetable.earlierTrains')}
              onPress={() => setEarlierTripCount(earlierTripCount + EARLIER_TRIPS_PAGE_SIZE)}
            />
          )}
          <Text variant="caption" color="secondaryText" style={styles.freshness}>
            {freshnessLabel}
          </Text>
        </View>
      )}
    </View>
  );

  return (
    <FlatList
      data={hasTrips ? rows : []}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={
        hasNextDay ? (
          <NextDayFooter state={getViewState(nextDayQuery)} onSelectDate={onSelectDate} />
        ) : null
      }
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      contentContainerStyle={layout.content}
    />
  );
}

const styles = StyleSheet.create({
  emptyHeader: { paddingBottom: SPACING.lg },
  banner: { marginTop: SPACING.md },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  freshness: { flex: 1, paddingVertical: SPACING.sm, textAlign: 'right' },
});
