import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Delay, getDelayTone } from '../../domain/delay';
import { formatTime } from '../../domain/time';
import { type ColorName, type TextVariant, TONES } from '../../theme';
import { Text } from '../ui';

interface ExpectedTimeProps {
  scheduledAt: string;
  /** The expected time while live data is fresh, otherwise `scheduledAt`. */
  displayedAt: string;
  delay: Delay;
  variant?: TextVariant;
  /** Where the struck-out scheduled time goes, relative to the expected one. */
  scheduledPosition?: 'after' | 'before' | 'below' | 'belowEnd';
  isMuted?: boolean;
}

/** A time of day. When it differs from the schedule, both values show. */
export function ExpectedTime({
  scheduledAt,
  displayedAt,
  delay,
  variant = 'title',
  scheduledPosition = 'after',
  isMuted,
}: ExpectedTimeProps): ReactElement {
  const displayedTime = formatTime(displayedAt);
  const scheduledTime = displayedAt === scheduledAt ? displayedTime : formatTime(scheduledAt);
  const isChanged = displayedTime !== scheduledTime;
  const isCancelled = delay === 'cancelled';
  const activeColor: ColorName = isChanged ? TONES[getDelayTone(delay)].foreground : 'text';

  return (
    <View style={styles[scheduledPosition]}>
      <Text
        variant={variant}
        weight="semibold"
        isNumeric
        color={isCancelled || isMuted ? 'secondaryText' : activeColor}
        style={isCancelled && styles.struckOut}
      >
        {displayedTime}
      </Text>
      {isChanged && (
        <Text
          variant={scheduledPosition.startsWith('below') ? 'caption' : 'label'}
          color="secondaryText"
          style={styles.struckOut}
        >
          {scheduledTime}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  after: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  before: { flexDirection: 'row-reverse', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  below: { flexDirection: 'column' },
  belowEnd: { flexDirection: 'column', alignItems: 'flex-end' },
  struckOut: { textDecorationLine: 'line-through' },
});
