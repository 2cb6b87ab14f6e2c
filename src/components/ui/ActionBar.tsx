import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColorName, createThemedStyles, SPACING } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** The screen's main actions, fixed above the home bar. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      {children}
    </View>
  );
}

interface ActionBarNoteProps {
  icon: IconName;
  message: string;
  color?: ColorName;
  /** Small and centred. */
  isHint?: boolean;
}

/** A line above the buttons: a status, or the reason why they are disabled. */
export function ActionBarNote({
  icon,
  message,
  color = 'secondaryText',
  isHint,
}: ActionBarNoteProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={[styles.note, isHint && styles.hint]}>
      <Icon name={icon} size={isHint ? 14 : 18} color={color} />
      <Text
        variant={isHint ? 'caption' : 'label'}
        weight={isHint ? 'regular' : 'medium'}
        color={color}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  hint: { justifyContent: 'center' },
  message: { flexShrink: 1 },
}));
