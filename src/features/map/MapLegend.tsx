import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/ui';
import {
  createThemedStyles,
  MAP_CONTROL_SHADOW,
  MARKER_COLORS,
  type MarkerTone,
  RADIUS,
  SPACING,
} from '../../theme';

const TONES: MarkerTone[] = ['success', 'warning', 'danger', 'neutral'];

export function MapLegend(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="img" accessibilityLabel={t('map.spokenLegend')} style={styles.legend}>
      {TONES.map((tone) => (
        <View key={tone} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: MARKER_COLORS[tone].background }]} />
          <Text variant="caption" weight="medium">
            {t(`map.legend.${tone}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: MAP_CONTROL_SHADOW,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
}));
