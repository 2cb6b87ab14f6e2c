import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DelayBadge } from '../../components/train/DelayBadge';
import { ExpectedTime } from '../../components/train/ExpectedTime';
import { TrainNumberBadge } from '../../components/train/TrainNumberBadge';
import { PlaceholderBar, Text } from '../../components/ui';
import type { TripStatus } from '../../domain/trips';
import { SPACING, useIsCompactLayout } from '../../theme';

interface DepartureCellProps extends TripStatus {
  /** "Tomorrow" or a date; null for a departure today. */
  dayLabel: string | null;
  hasDelay: boolean;
}

function DepartureCellView({
  trip,
  departureAt,
  departureDelay,
  dayLabel,
  hasDelay,
}: DepartureCellProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <View style={[styles.cell, isCompact && styles.compactCell]}>
      <ExpectedTime
        scheduledAt={trip.schedDep}
        displayedAt={departureAt}
        delay={departureDelay}
        scheduledPosition={isCompact ? 'below' : 'after'}
      />
      <View style={styles.badges}>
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

export function DepartureCellPlaceholder(): ReactElement {
  return (
    <View style={styles.placeholder}>
      <PlaceholderBar width={64} height={24} />
      <PlaceholderBar width={110} height={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { gap: SPACING.xs },
  compactCell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  badges: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  placeholder: { gap: SPACING.sm },
});
