import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout, Surface } from '../../components/ui';
import { formatDate } from '../../domain/dateLabels';
import { NEXT_DEPARTURE_COUNT } from '../../domain/nextDepartures';
import { formatTime, getDate, getDayDifference } from '../../domain/time';
import type { TripStatus } from '../../domain/trips';
import { getViewState, type ViewState } from '../../domain/viewState';
import { useLanguage } from '../../hooks/app/useLanguage';
import type { RouteDepartures } from '../../hooks/favourites/useNextDepartures';
import { createThemedStyles, SPACING, useIsCompactLayout } from '../../theme';
import { FavouriteTitle } from '../favourites/FavouriteTitle';
import { formatFavouriteName } from '../favourites/formatFavouriteName';
import { formatSpokenTrip } from '../timetable/formatSpokenTrip';
import { CardNote, type CardNoteProps } from './CardNote';
import { DepartureCell, DepartureCellPlaceholder } from './DepartureCell';
import { getFailureNote } from './getFailureNote';

function formatDayLabel(status: TripStatus, today: string, t: TFunction): string | null {
  const date = getDate(status.departureAt);
  if (date === today) return null;
  return getDayDifference(today, date) === 1 ? t('common.tomorrow') : formatDate(date, 'medium');
}

function getNotes(
  { departures, cancellations, noticeIds }: RouteDepartures,
  lastDayState: ViewState<unknown>,
  t: TFunction,
): CardNoteProps[] {
  const notes: CardNoteProps[] = [];
  if (departures.length < NEXT_DEPARTURE_COUNT && lastDayState.kind !== 'loading') {
    const message = t(departures.length === 0 ? 'now.noDepartures' : 'now.noLaterDepartures');
    notes.push(getFailureNote(lastDayState, t) ?? { icon: 'moon-outline', message });
  }
  if (cancellations.length > 0) {
    const times = cancellations.map(({ departureAt }) => formatTime(departureAt)).join(', ');
    const message = t(
      cancellations.length === 1 ? 'now.cancelledDeparture' : 'now.cancelledDepartures',
      { times },
    );
    notes.push({ icon: 'close-circle', color: 'danger', message });
  }
  if (noticeIds.length > 0) {
    notes.push({ icon: 'construct-outline', color: 'warning', message: t('notices.worksOnLine') });
  }
  return notes;
}

interface RouteCardProps {
  result: RouteDepartures;
  today: string;
}

/** A saved route with its next departures. It opens the route's timetable. */
export function RouteCard({ result, today }: RouteCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  const language = useLanguage();
  // The Croatian delay labels are too long for half of a card's width.
  const isRow = useIsCompactLayout() || language === 'hr';
  const { route, queries } = result;
  const lastDayQuery = queries.at(-1);
  const lastDayState = lastDayQuery ? getViewState(lastDayQuery) : ({ kind: 'loading' } as const);
  const notes = getNotes(result, lastDayState, t);

  const departures = result.departures.map((status) => {
    const dayLabel = formatDayLabel(status, today, t);
    // Other days have no live data, except for a train that is delayed past midnight.
    return { ...status, dayLabel, hasDelay: !dayLabel || status.departureDelay !== 'unknown' };
  });
  const cells = departures.map((departure) => (
    <DepartureCell key={departure.trip.tripId} {...departure} isRow={isRow} />
  ));
  while (lastDayState.kind === 'loading' && cells.length < NEXT_DEPARTURE_COUNT) {
    cells.push(<DepartureCellPlaceholder key={cells.length} isRow={isRow} />);
  }

  const sentences = [
    formatFavouriteName(route, t),
    ...departures.map((status) => formatSpokenTrip(status, status.hasDelay, [status.dayLabel], t)),
    ...notes.map(({ message }) => message),
  ];

  function openResult(): void {
    const { fromStationId, toStationId } = route;
    navigation.navigate('Tabs', {
      screen: 'Timetable',
      params: { screen: 'TimetableResult', initial: false, params: { fromStationId, toStationId } },
    });
  }

  return (
    <Surface accessibilityLabel={sentences.join('. ')} onPress={openResult} style={styles.card}>
      <FavouriteTitle favourite={route} />
      {cells.length > 0 && (
        <View style={isRow ? styles.rows : styles.columns}>
          {cells.map((cell, index) => (
            <Fragment key={cell.key}>
              {index > 0 && <View style={styles.divider} />}
              <View style={!isRow && layout.fill}>{cell}</View>
            </Fragment>
          ))}
        </View>
      )}
      {cells.length > 0 && notes.length > 0 && <View style={styles.divider} />}
      {notes.map((note) => (
        <CardNote key={note.icon} {...note} />
      ))}
    </Surface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, paddingVertical: 14 },
  columns: { flexDirection: 'row', gap: 10 },
  rows: { gap: SPACING.sm },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: colors.border },
}));
