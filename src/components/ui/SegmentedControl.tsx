import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import SwitchSelector from 'react-native-switch-selector';

import { FONT_FAMILIES, RADIUS, SIZES, SPACING, TYPOGRAPHY, useTheme } from '../../theme';

const ANIMATION_DURATION_MS = 150;

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const { fontSize, lineHeight } = TYPOGRAPHY.label;

  // The library also calls this when `value` changes.
  function selectOption(index: number): void {
    const option = options[index];
    if (option && index !== selectedIndex) onChange(option.value);
  }

  return (
    <SwitchSelector
      options={options.map(({ label }, index) => ({
        label,
        value: index,
        // The library does not expose its selection to screen readers.
        accessibilityLabel: index === selectedIndex ? t('common.selected', { label }) : label,
      }))}
      initial={selectedIndex}
      value={selectedIndex}
      onPress={selectOption}
      hasPadding
      valuePadding={SPACING.xs}
      height={SIZES.touchTarget + lineHeight * Math.max(0, fontScale - 1)}
      animationDuration={isMotionReduced ? 0 : ANIMATION_DURATION_MS}
      borderRadius={RADIUS.control}
      borderWidth={0}
      backgroundColor={colors.inputBackground}
      buttonColor={colors.selectedSegment}
      textStyle={{ fontSize, fontFamily: FONT_FAMILIES.medium, color: colors.secondaryText }}
      selectedTextStyle={{ fontSize, fontFamily: FONT_FAMILIES.semibold, color: colors.text }}
      touchableProps={{ accessibilityRole: 'button', hitSlop: SPACING.lg }}
    />
  );
}
