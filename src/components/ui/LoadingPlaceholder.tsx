import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { type ColorName, RADIUS, SPACING, useTheme } from '../../theme';
import { Surface } from './Surface';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A grey bar in the position of a line of text. */
export function PlaceholderBar({
  width,
  height = 16,
  color = 'border',
}: {
  width: DimensionValue;
  height?: number;
  color?: ColorName;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: RADIUS.badge, backgroundColor: colors[color] }} />
  );
}

interface LoadingPlaceholderProps {
  cardCount?: number;
  /** The content of one card, built from `PlaceholderBar`. Defaults to a title and a subtitle. */
  children?: ReactNode;
}

export function LoadingPlaceholder({
  cardCount = 4,
  children,
}: LoadingPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel={t('common.loading')}
      style={[styles.list, !isMotionReduced && PULSE_ANIMATION]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Surface key={index} style={styles.card}>
          {children ?? (
            <>
              <PlaceholderBar width="60%" />
              <PlaceholderBar width="35%" height={12} />
            </>
          )}
        </Surface>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm }, card: { gap: SPACING.md } });
