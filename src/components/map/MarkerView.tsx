import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MarkerAppearance } from '../../domain/mapMarkers';
import { createThemedStyles, MARKER_COLORS, RADIUS } from '../../theme';
import { Text } from '../ui';

const MARKER_SIZES = {
  dot: { width: 32, height: 32 },
  label: { width: 64, height: 48 },
  selected: { width: 80, height: 54 },
  stop: { width: 12, height: 12 },
  namedStop: { width: 190, height: 52 },
  // Trains lie above the user, whose halo is wider than a label and stays visible around one.
  user: { width: 72, height: 72 },
};

/** The size includes a transparent margin that enlarges the touch target. */
export function getMarkerSize(appearance: MarkerAppearance): { width: number; height: number } {
  if (appearance.kind === 'train') return MARKER_SIZES[appearance.size];
  if (appearance.kind === 'stop' && appearance.name !== null) return MARKER_SIZES.namedStop;
  return MARKER_SIZES[appearance.kind];
}

/**
 * A marker, centred on its position. Android draws it into a bitmap of the root view's size, so
 * that view has a fixed size and is never flattened, and its text does not scale.
 */
export function MarkerView({ appearance }: { appearance: MarkerAppearance }): ReactElement {
  const styles = useStyles();

  function renderContent(): ReactElement {
    switch (appearance.kind) {
      case 'user':
        return (
          <>
            <View style={[styles.halo, styles.userColor]} />
            <View style={[styles.outlined, styles.user, styles.userColor]} />
          </>
        );
      case 'stop':
        return (
          <>
            <View style={[styles.stop, appearance.isPassed && styles.passedStop]} />
            {appearance.name !== null && (
              <View style={styles.stopName}>
                <Text variant="caption" weight="medium" allowFontScaling={false} numberOfLines={1}>
                  {appearance.name}
                </Text>
              </View>
            )}
          </>
        );
      case 'train': {
        const { number, tone, size } = appearance;
        const { background: backgroundColor, text: color } = MARKER_COLORS[tone];
        return (
          <>
            {size === 'selected' && <View style={[styles.halo, { backgroundColor }]} />}
            <View
              testID="train-marker"
              style={[styles.outlined, styles[size], { backgroundColor }]}
            >
              {size !== 'dot' && (
                <Text
                  variant={size === 'selected' ? 'label' : 'caption'}
                  weight="semibold"
                  allowFontScaling={false}
                  style={{ color }}
                >
                  {number}
                </Text>
              )}
            </View>
          </>
        );
      }
    }
  }

  return (
    <View collapsable={false} style={[styles.marker, getMarkerSize(appearance)]}>
      {renderContent()}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: { alignItems: 'center', justifyContent: 'center' },
  outlined: {
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    boxShadow: '0 1px 3px rgba(10, 17, 32, 0.25)',
  },
  halo: { position: 'absolute', inset: 2, borderRadius: RADIUS.pill, opacity: 0.2 },
  dot: { width: 14, height: 14 },
  label: { paddingHorizontal: 7, paddingVertical: 3 },
  selected: { paddingHorizontal: 9, paddingVertical: 4 },
  user: { width: 18, height: 18, borderWidth: 3, borderColor: colors.onPrimary },
  userColor: { backgroundColor: colors.primary },
  stop: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 2.5,
    borderColor: colors.primaryText,
    backgroundColor: colors.surface,
  },
  passedStop: { borderColor: colors.secondaryText },
  stopName: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: 5,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
