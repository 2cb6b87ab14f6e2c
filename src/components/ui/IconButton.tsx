import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADIUS, SIZES, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  neutral: { foreground: 'text', background: 'inputBackground' },
  header: { foreground: 'headerText', background: 'headerControl' },
  tinted: { foreground: 'primaryText', background: 'primaryBackground' },
  plain: { foreground: 'secondaryText', background: null },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  iconColor?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'neutral',
  iconColor,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={21} color={iconColor ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
