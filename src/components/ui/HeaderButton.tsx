import type { ReactElement } from 'react';

import { type ColorName, createThemedStyles, RADIUS, SIZES, SPACING } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconColor?: ColorName;
  accessibilityLabel?: string;
}

/** A pill-shaped button for the navy header. */
export function HeaderButton({
  label,
  onPress,
  icon,
  iconColor = 'headerText',
  accessibilityLabel = label,
}: HeaderButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <Text variant="label" weight="semibold" color="headerText" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.headerControl,
  },
  label: { flexShrink: 1 },
}));
