import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StopStatus } from '../../domain/trainStops';
import { createThemedStyles, RADIUS } from '../../theme';

const HALO_SIZE = 24;
const NODE_SIZE = 14;
const LINE_WIDTH = 4;

interface StopRailProps {
  phase: StopStatus['phase'];
  isCancelled: boolean;
  isLineActive: boolean;
  isFirst: boolean;
  isLast: boolean;
  /** The distance from the top of the row to the centre of the stop's node. */
  nodeOffset: number;
}

/** One stop's slice of the line that runs down the stop list. */
export function StopRail({
  phase,
  isCancelled,
  isLineActive,
  isFirst,
  isLast,
  nodeOffset,
}: StopRailProps): ReactElement {
  const styles = useStyles();
  const lineStyle = [styles.line, isLineActive && styles.activeLine];
  return (
    <View style={styles.rail}>
      {!isFirst && <View style={[lineStyle, { top: 0, height: nodeOffset }]} />}
      {!isLast && <View style={[lineStyle, { top: nodeOffset, bottom: 0 }]} />}
      <View
        style={[
          styles.halo,
          phase === 'next' && styles.nextHalo,
          { marginTop: nodeOffset - HALO_SIZE / 2 },
        ]}
      >
        <View style={[styles.node, styles[phase], isCancelled && styles.cancelled]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rail: { width: HALO_SIZE },
  line: {
    position: 'absolute',
    left: (HALO_SIZE - LINE_WIDTH) / 2,
    width: LINE_WIDTH,
    backgroundColor: colors.border,
  },
  activeLine: { backgroundColor: colors.primary },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  nextHalo: { backgroundColor: colors.primaryBackground },
  node: { width: NODE_SIZE, height: NODE_SIZE, borderRadius: RADIUS.pill, borderWidth: 3 },
  passed: { borderColor: colors.border, backgroundColor: colors.border },
  next: { borderColor: colors.primary, backgroundColor: colors.primary },
  upcoming: { borderColor: colors.primary, backgroundColor: colors.surface },
  cancelled: { borderColor: colors.border, backgroundColor: colors.surface },
}));
