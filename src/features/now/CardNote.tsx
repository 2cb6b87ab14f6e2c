import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, layout, Text } from '../../components/ui';
import { type ColorName, SPACING } from '../../theme';

export interface CardNoteProps {
  icon: IconName;
  message: string;
  color?: ColorName;
}

/** A line of secondary information in a favourite's card. */
export function CardNote({ icon, message, color = 'secondaryText' }: CardNoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color} style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
