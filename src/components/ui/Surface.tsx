import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Touchable } from './Touchable';

interface SurfaceProps {
  children: ReactNode;
  /** Makes a screen reader speak the whole card as this one sentence. */
  accessibilityLabel?: string;
  /** Makes the card a button. Takes effect together with `accessibilityLabel`. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A bordered card. */
export function Surface({
  children,
  accessibilityLabel,
  onPress,
  style,
}: SurfaceProps): ReactElement {
  const cardStyle = [useStyles().card, style];
  if (accessibilityLabel === undefined) return <View style={cardStyle}>{children}</View>;
  if (onPress) {
    return (
      <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View accessible role="group" accessibilityLabel={accessibilityLabel} style={cardStyle}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
