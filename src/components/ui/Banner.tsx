import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone, TONES, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  icon: IconName;
  tone: Tone;
}

/** An inline message that screen readers announce when it appears. */
export function Banner({ message, icon, tone }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  // The neutral fill is too close to the page and the map to outline the banner.
  const borderColor = colors[tone === 'neutral' ? 'border' : background];
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background], borderColor }]}
    >
      <Icon name={icon} color={foreground} />
      <Text variant="label" weight="medium" color={foreground} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1 },
});
