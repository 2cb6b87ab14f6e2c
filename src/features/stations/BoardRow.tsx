import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DelayBadge } from '../../components/train/DelayBadge';
import { ExpectedTime } from '../../components/train/ExpectedTime';
import { TrainNumberBadge } from '../../components/train/TrainNumberBadge';
import { LoadingPlaceholder, PlaceholderBar, Text, Touchable } from '../../components/ui';
import type { BoardDirection, BoardEntry } from '../../domain/board';
import { formatSpokenDelay } from '../../domain/delay';
import { formatTime } from '../../domain/time';
import { formatSpokenDirection } from '../../domain/trains';
import { SPACING, useIsCompactLayout } from '../../theme';

const PLACEHOLDER_NAME_WIDTHS = ['60%', '45%', '70%', '40%', '55%', '65%'] as const;
const TIME_COLUMN_WIDTH = 54;

interface BoardRowProps extends BoardEntry {
  direction: BoardDirection;
  onOpenTrain: (tripId: string) => void;
}

function formatSpokenEvent({ row, direction, displayedAt }: BoardRowProps, t: TFunction): string {
  const time = formatTime(displayedAt);
  if (direction === 'departures') {
    return `${formatSpokenDirection(row, t)}, ${t('timetable.spokenDeparture', { time })}`;
  }
  const name = t(
    row.category === 'bus' ? 'stations.spokenArrivingBus' : 'stations.spokenArrivingTrain',
    { number: row.number, origin: row.originName },
  );
  return `${name}, ${t('timetable.spokenArrival', { time })}`;
}

function BoardRowView(props: BoardRowProps): ReactElement {
  const { row, direction, delay, displayedAt, phase, onOpenTrain } = props;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const isDeparture = direction === 'departures';
  const details = [
    row.track && t('trains.track', { track: row.track }),
    phase === 'possiblyDeparted' &&
      t(isDeparture ? 'delay.possiblyDeparted' : 'stations.possiblyArrived'),
  ].filter(Boolean);
  const spokenParts = [formatSpokenEvent(props, t), formatSpokenDelay(delay, t), ...details];

  return (
    <Touchable
      accessibilityLabel={spokenParts.join(', ')}
      onPress={() => onOpenTrain(row.tripId)}
      style={styles.row}
    >
      <View style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>
        <ExpectedTime
          variant="heading"
          scheduledPosition="below"
          scheduledAt={row.schedTime}
          displayedAt={displayedAt}
          delay={delay}
          isMuted={phase === 'possiblyDeparted'}
        />
      </View>
      <View style={styles.train}>
        <Text weight="medium">{isDeparture ? row.destinationName : row.originName}</Text>
        <View style={styles.details}>
          <TrainNumberBadge number={row.number} category={row.category} />
          {isCompact && <DelayBadge delay={delay} />}
          {details.length > 0 && (
            <Text variant="label" color="secondaryText" style={styles.detailText}>
              {details.join(' · ')}
            </Text>
          )}
        </View>
      </View>
      {!isCompact && <DelayBadge delay={delay} />}
    </Touchable>
  );
}

export const BoardRow = memo(BoardRowView);

export function BoardRowPlaceholder(): ReactElement {
  return (
    <LoadingPlaceholder cardCount={1}>
      {PLACEHOLDER_NAME_WIDTHS.map((width) => (
        <View key={width} style={styles.placeholder}>
          <PlaceholderBar width={TIME_COLUMN_WIDTH} height={22} />
          <View style={styles.train}>
            <PlaceholderBar width={width} />
            <PlaceholderBar width="30%" />
          </View>
        </View>
      ))}
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  train: { flex: 1, gap: SPACING.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  detailText: { flexShrink: 1 },
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
