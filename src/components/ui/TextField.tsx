import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, RADIUS, SIZES, SPACING, TYPOGRAPHY, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves `label` to screen readers, where an icon and a placeholder explain the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  /** The text's length, shown beside the hint or the error. */
  counter?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  error,
  counter,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" weight="medium" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="secondaryText" />}
        <TextInput
          accessibilityLabel={label}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primaryText}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {Boolean(error || hint || counter) && (
        <View style={styles.notes}>
          {error ? (
            <Text
              variant="label"
              color="danger"
              role="alert"
              aria-live="polite"
              style={styles.note}
            >
              {error}
            </Text>
          ) : (
            <Text variant="caption" color="secondaryText" style={styles.note}>
              {hint}
            </Text>
          )}
          {counter !== undefined && (
            <Text variant="caption" isNumeric color={error ? 'danger' : 'secondaryText'}>
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.primaryText, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingRight: SPACING.md,
    fontSize: TYPOGRAPHY.body.fontSize,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    color: colors.text,
    // The box's border marks the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  notes: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  note: { flex: 1 },
  multiline: { minHeight: 104, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
