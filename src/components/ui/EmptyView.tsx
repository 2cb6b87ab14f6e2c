import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING, type Tone, TONES, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyView({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: EmptyViewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.view}>
      <View style={styles.ring}>
        <View style={[styles.circle, { backgroundColor: colors[TONES[tone].background] }]}>
          <Icon name={icon} size={48} color={TONES[tone].foreground} />
        </View>
      </View>
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  view: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xxl },
  ring: {
    marginBottom: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  circle: {
    width: 120,
    height: 120,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 320 },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.lg },
}));
