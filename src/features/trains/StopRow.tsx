import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { ExpectedTime } from '../../components/train/ExpectedTime';
import { Badge, Text } from '../../components/ui';
import { formatCountdown } from '../../domain/dateLabels';
import { formatSpokenDelay } from '../../domain/delay';
import { formatTime, getMinuteDifference } from '../../domain/time';
import type { StopStatus } from '../../domain/trainStops';
import { SPACING, TYPOGRAPHY } from '../../theme';
import { StopRail } from './StopRail';

const TIME_COLUMN_WIDTH = 50;
const MIN_ROW_HEIGHT = 56;
/** Beyond it, a name such as Jastrebarsko no longer fits beside the time. */
const MAX_NAME_FONT_SCALE = 1.7;

/** Without a live value, a countdown to the scheduled time could be wrong, so there is none. */
function formatNextStop({ arrival, departure }: StopStatus, now: number, t: TFunction): string {
  const time = arrival ?? departure;
  if (typeof time?.delay !== 'number') return t('trains.nextStop');
  const countdown = formatCountdown(getMinuteDifference(now, time.displayedAt));
  return `${t('trains.nextStop')} · ${countdown}`;
}

function formatSpokenStop(status: StopStatus, details: (string | false)[], t: TFunction): string {
  const { stop, phase, arrival, departure } = status;
  const delay = (arrival ?? departure)?.delay;
  const parts = [
    stop.stationName,
    phase === 'passed' && t('trains.spokenPassed'),
    arrival && t('trains.spokenArrival', { time: formatTime(arrival.displayedAt) }),
    departure && t('trains.spokenDeparture', { time: formatTime(departure.displayedAt) }),
    typeof delay === 'number' && formatSpokenDelay(delay, t),
    ...details,
  ];
  return parts.filter(Boolean).join(', ');
}

interface StopRowProps {
  status: StopStatus;
  isFirst: boolean;
  isLast: boolean;
  now: number;
  onLayout: ViewProps['onLayout'];
}

export function StopRow({ status, isFirst, isLast, now, onLayout }: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { stop, phase, isSkipped, passengerRole, arrival, departure } = status;
  const isPassed = phase === 'passed';
  const mainTime = arrival ?? departure;
  const nextStopLabel = phase === 'next' && formatNextStop(status, now, t);
  const skippedLabel = isSkipped && t('trains.skipped');
  const trackLabel = stop.track !== null && t('trains.track', { track: stop.track });
  const passengerLabel = passengerRole !== null && t(`trains.${passengerRole}`);
  const details = [nextStopLabel, skippedLabel, trackLabel, passengerLabel];

  return (
    <View
      accessible
      role="listitem"
      accessibilityLabel={formatSpokenStop(status, details, t)}
      onLayout={onLayout}
      style={[styles.row, !isLast && styles.innerRow]}
    >
      <View style={[styles.time, { width: TIME_COLUMN_WIDTH * fontScale }]}>
        {mainTime && (
          <ExpectedTime {...mainTime} variant="body" scheduledPosition="below" isMuted={isPassed} />
        )}
      </View>
      <StopRail
        phase={phase}
        isCancelled={stop.cancelled}
        isLineActive={!isPassed && (isSkipped || !stop.cancelled)}
        isFirst={isFirst}
        isLast={isLast}
        nodeOffset={SPACING.sm + (TYPOGRAPHY.body.lineHeight * fontScale) / 2}
      />
      <View style={styles.details}>
        <Text
          weight={phase === 'next' || passengerRole ? 'semibold' : isPassed ? 'regular' : 'medium'}
          color={isPassed || stop.cancelled ? 'secondaryText' : 'text'}
          maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
          style={styles.name}
        >
          {stop.stationName}
        </Text>
        {nextStopLabel && (
          <Text variant="label" weight="medium" color="primaryText">
            {nextStopLabel}
          </Text>
        )}
        {arrival && departure && (
          <View style={styles.departure}>
            <Text variant="label" color="secondaryText">
              {t('trains.departs')}
            </Text>
            <ExpectedTime {...departure} variant="label" isMuted={isPassed} />
          </View>
        )}
        {trackLabel && (
          <Text variant="label" color="secondaryText">
            {trackLabel}
          </Text>
        )}
        {skippedLabel && <Badge tone="danger" icon="close-circle" label={skippedLabel} />}
        {passengerLabel && (
          <Badge
            tone="primary"
            icon={passengerRole === 'boarding' ? 'enter-outline' : 'exit-outline'}
            label={passengerLabel}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  innerRow: { minHeight: MIN_ROW_HEIGHT },
  time: { paddingVertical: SPACING.sm },
  details: { flex: 1, alignItems: 'flex-start', gap: SPACING.xxs, paddingVertical: SPACING.sm },
  name: { alignSelf: 'stretch' },
  departure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
