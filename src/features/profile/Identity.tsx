import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, Text } from '../../components/ui';
import { SPACING } from '../../theme';
import { Avatar } from './Avatar';

interface IdentityProps {
  displayName: string | null;
  /** Shown when there is no `displayName`. */
  fallbackTitle: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function Identity({
  displayName,
  fallbackTitle,
  subtitle,
  trailing,
}: IdentityProps): ReactElement {
  // An address has no spaces, so it would wrap in the middle of a word.
  const isEmail = subtitle.includes('@');
  return (
    <View style={styles.row}>
      <Avatar name={displayName} />
      <View style={layout.fill}>
        <Text variant="heading">{displayName ?? fallbackTitle}</Text>
        <Text
          variant="label"
          color="secondaryText"
          numberOfLines={isEmail ? 1 : undefined}
          ellipsizeMode="middle"
        >
          {subtitle}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
