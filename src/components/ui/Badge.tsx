import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALES, RADIUS, SPACING, type Tone, TONES, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A large badge shares a line of the header, whose text grows as little. */
const MAX_LARGE_FONT_SCALE = MAX_FONT_SCALES.display;

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  hasDot?: boolean;
  isLarge?: boolean;
}

export function Badge({ label, tone, icon, hasDot, isLarge }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
      <Text
        variant={isLarge ? 'body' : 'badge'}
        weight="semibold"
        color={foreground}
        maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
  large: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
});
