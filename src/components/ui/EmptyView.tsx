import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING, type Tone, TONES, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** On a shorter screen the full illustration would push the message out of view. */
const MIN_REGULAR_HEIGHT = 700;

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
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < MIN_REGULAR_HEIGHT;
  return (
    <View style={[styles.view, isShort && styles.shortView]}>
      <View style={!isShort && styles.ring}>
        <View
          style={[
            styles.circle,
            isShort && styles.shortCircle,
            { backgroundColor: colors[TONES[tone].background] },
          ]}
        >
          <Icon name={icon} size={isShort ? 28 : 48} color={TONES[tone].foreground} />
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
  shortView: { paddingVertical: SPACING.lg },
  shortCircle: { width: 56, height: 56 },
  message: { maxWidth: 320 },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.lg },
}));
