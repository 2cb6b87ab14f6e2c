import type { ReactElement } from 'react';
import { Switch as NativeSwitch, type SwitchProps } from 'react-native';

import { SPACING, useTheme } from '../../theme';

export function Switch(props: SwitchProps & { accessibilityLabel: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      {...props}
      hitSlop={SPACING.md}
      thumbColor={colors.onPrimary}
      trackColor={{ true: colors.primary, false: colors.switchTrack }}
    />
  );
}
