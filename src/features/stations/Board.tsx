import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import {
  ConnectionBanner,
  layout,
  ListGroupRow,
  PullToRefresh,
  SCROLL_ANCHOR,
  SectionHeader,
  SegmentedControl,
  Text,
} from '../../components/ui';
import { type BoardDirection, getBoardDays } from '../../domain/board';
import { formatDateTime, formatRelativeDate } from '../../domain/dateLabels';
import { DAY_MS, getDate } from '../../domain/time';
import { useConnectionStatus } from '../../hooks/app/useConnectionStatus';
import { useFreshnessLabel } from '../../hooks/app/useFreshnessLabel';
import { useNow } from '../../hooks/app/useNow';
import { useRefresh } from '../../hooks/app/useRefresh';
import { useBoardQuery } from '../../hooks/stations/useBoardQuery';
import { SPACING } from '../../theme';
import { BoardRow } from './BoardRow';
import { EmptyBoard } from './EmptyBoard';

const DIRECTIONS: BoardDirection[] = ['departures', 'arrivals'];

interface BoardProps {
  stationId: string;
  onSearchTimetable: (field: 'from' | 'to') => void;
}

/** A station's departures or arrivals in the 24 hours after the last update. */
export function Board({ stationId, onSearchTimetable }: BoardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const today = getDate(now);
  const [direction, setDirection] = useState<BoardDirection>('departures');
  const query = useBoardQuery(stationId);
  const { isRefreshing, refresh } = useRefresh(query.refetch);
  const connection = useConnectionStatus(query, query.data?.liveDataAvailable);
  const hasAgeInBanner = connection.state === 'offline' || connection.state === 'refreshFailed';
  const freshnessLabel = useFreshnessLabel(hasAgeInBanner ? undefined : query.dataUpdatedAt);
  const days = getBoardDays(query.data?.[direction] ?? [], now);
  const hasRows = days.length > 0;

  const openTrain = useCallback(
    (tripId: string) =>
      navigation.navigate('TrainDetail', {
        tripId,
        ...(direction === 'departures' ? { fromStationId: stationId } : { toStationId: stationId }),
      }),
    [navigation, direction, stationId],
  );

  const header = (
    <View style={styles.header}>
      {query.data && <ConnectionBanner {...connection} />}
      <SegmentedControl
        options={DIRECTIONS.map((value) => ({ value, label: t(`stations.${value}`) }))}
        value={direction}
        onChange={setDirection}
      />
      {hasRows && freshnessLabel !== '' && (
        <Text variant="caption" color="secondaryText" style={styles.freshness}>
          {freshnessLabel}
        </Text>
      )}
    </View>
  );

  return (
    <SectionList
      sections={days.map(({ date, entries }) => ({ key: date, data: entries }))}
      keyExtractor={({ row }) => `${row.tripId}/${row.schedTime}`}
      renderItem={({ item: entry, index, section }) => (
        <ListGroupRow index={index} rowCount={section.data.length}>
          <BoardRow {...entry} direction={direction} onOpenTrain={openTrain} />
        </ListGroupRow>
      )}
      renderSectionHeader={({ section: { key: date } }) =>
        date === today ? null : <SectionHeader title={formatRelativeDate(date, today)} />
      }
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyBoard
          query={query}
          direction={direction}
          now={now}
          onRetry={refresh}
          onSearchTimetable={() => onSearchTimetable(direction === 'departures' ? 'from' : 'to')}
        />
      }
      ListFooterComponent={
        hasRows ? (
          <Text variant="caption" color="secondaryText" isCentered style={styles.footer}>
            {t('stations.boardEnd', { time: formatDateTime(query.dataUpdatedAt + DAY_MS, now) })}
          </Text>
        ) : null
      }
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      windowSize={7}
      contentContainerStyle={layout.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  freshness: { textAlign: 'right' },
  footer: { marginTop: SPACING.lg },
});
