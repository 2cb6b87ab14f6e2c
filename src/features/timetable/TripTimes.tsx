import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ExpectedTime } from '../../components/train/ExpectedTime';
import { Text } from '../../components/ui';
import { formatDuration } from '../../domain/dateLabels';
import { getArrivalDayOffset, getDurationMinutes, type TripStatus } from '../../domain/trips';
import {
  createThemedStyles,
  MAX_FONT_SCALES,
  SPACING,
  TYPOGRAPHY,
  useIsCompactLayout,
} from '../../theme';

/** With larger text, the duration no longer fits between the times. */
const MAX_INLINE_FONT_SCALE = 1.2;

/** The departure and the arrival, joined by a line that carries the duration. */
export function TripTimes({ status }: { status: TripStatus }): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { trip, phase } = status;
  const dayOffset = getArrivalDayOffset(status);
  const { fontScale } = useWindowDimensions();
  const isLargeText = fontScale > MAX_INLINE_FONT_SCALE;
  const timeHeight = TYPOGRAPHY.title.lineHeight * Math.min(fontScale, MAX_FONT_SCALES.title);
  const duration = (
    <Text variant="caption" color="secondaryText" isCentered style={styles.duration}>
      {formatDuration(getDurationMinutes(status))}
    </Text>
  );
  return (
    <View>
      <View style={styles.row}>
        <ExpectedTime
          scheduledAt={trip.schedDep}
          displayedAt={status.departureAt}
          delay={status.departureDelay}
          scheduledPosition={isCompact ? 'below' : 'after'}
          isMuted={phase === 'departed'}
        />
        <View style={[styles.connector, { minHeight: timeHeight }]}>
          <View style={styles.line} />
          {!isLargeText && duration}
          {!isLargeText && <View style={styles.line} />}
        </View>
        <View style={styles.arrival}>
          <ExpectedTime
            scheduledAt={trip.schedArr}
            displayedAt={status.arrivalAt}
            delay={status.arrivalDelay}
            scheduledPosition={isCompact ? 'belowEnd' : 'before'}
            isMuted={phase === 'departed'}
          />
          {dayOffset > 0 && (
            <Text variant="caption" weight="semibold" color="secondaryText">
              +{dayOffset}
            </Text>
          )}
        </View>
      </View>
      {isLargeText && duration}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  connector: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  line: { flex: 1, height: 2, borderRadius: 1, backgroundColor: colors.border },
  duration: { flexShrink: 1 },
  arrival: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xxs },
}));
