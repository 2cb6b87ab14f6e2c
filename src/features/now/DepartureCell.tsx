import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DelayBadge } from '../../components/train/DelayBadge';
import { ExpectedTime } from '../../components/train/ExpectedTime';
import { TrainNumberBadge } from '../../components/train/TrainNumberBadge';
import { PlaceholderBar, Text } from '../../components/ui';
import type { TripStatus } from '../../domain/trips';
import { SPACING } from '../../theme';

interface DepartureCellProps extends TripStatus {
  /** "Tomorrow" or a date; null for a departure today. */
  dayLabel: string | null;
  hasDelay: boolean;
  /** Lays the cell out across the card's full width, instead of as one of its columns. */
  isRow: boolean;
}

function DepartureCellView({
  trip,
  departureAt,
  departureDelay,
  dayLabel,
  hasDelay,
  isRow,
}: DepartureCellProps): ReactElement {
  return (
    <View style={isRow ? styles.row : styles.column}>
      <ExpectedTime
        scheduledAt={trip.schedDep}
        displayedAt={departureAt}
        delay={departureDelay}
        scheduledPosition={isRow ? 'below' : 'after'}
      />
      <View style={[styles.badges, isRow && styles.rowBadges]}>
        <TrainNumberBadge number={trip.number} category={trip.category} />
        {hasDelay && <DelayBadge delay={departureDelay} />}
        {dayLabel !== null && (
          <Text variant="label" weight="medium" color="secondaryText">
            {dayLabel}
          </Text>
        )}
      </View>
    </View>
  );
}

export const DepartureCell = memo(DepartureCellView);

export function DepartureCellPlaceholder({ isRow }: { isRow?: boolean }): ReactElement {
  return (
    <View style={isRow ? styles.row : styles.column}>
      <PlaceholderBar width={64} height={24} />
      <PlaceholderBar width={110} height={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  rowBadges: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between' },
});
