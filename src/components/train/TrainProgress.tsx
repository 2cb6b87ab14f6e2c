import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS, useTheme } from '../../theme';
import { Icon } from '../ui';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 4;

const VARIANTS = {
  card: { track: 'border', fill: 'primary' },
  header: { track: 'headerTrack', fill: 'headerAccent' },
} as const satisfies Record<string, { track: ColorName; fill: ColorName }>;

interface TrainProgressProps {
  /** The share of the distance covered, from 0 to 1. */
  progress: number;
  variant?: keyof typeof VARIANTS;
}

/** A train on the line between its two ends. The text beside it tells a screen reader the same. */
export function TrainProgress({ progress, variant = 'card' }: TrainProgressProps): ReactElement {
  const { colors } = useTheme();
  const fillStyle = { backgroundColor: colors[VARIANTS[variant].fill] };
  const trackStyle = { backgroundColor: colors[VARIANTS[variant].track] };
  return (
    <View aria-hidden style={styles.row}>
      <View style={[styles.track, trackStyle]} />
      <View style={[styles.fill, fillStyle, { flexGrow: progress }]} />
      <View style={[styles.thumb, fillStyle]}>
        <Icon name="train" size={14} color="onPrimary" />
      </View>
      <View style={{ flexGrow: 1 - progress }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
  },
  fill: {
    height: TRACK_HEIGHT,
    borderTopLeftRadius: RADIUS.pill,
    borderBottomLeftRadius: RADIUS.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
