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
  /** Shortens the subtitle in its middle, for text without spaces to wrap at. */
  isSubtitleSingleLine?: boolean;
  trailing?: ReactNode;
}

export function Identity({
  displayName,
  fallbackTitle,
  subtitle,
  isSubtitleSingleLine,
  trailing,
}: IdentityProps): ReactElement {
  return (
    <View style={styles.row}>
      <Avatar name={displayName} />
      <View style={layout.fill}>
        <Text variant="heading">{displayName ?? fallbackTitle}</Text>
        <Text
          variant="label"
          color="secondaryText"
          numberOfLines={isSubtitleSingleLine ? 1 : undefined}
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
