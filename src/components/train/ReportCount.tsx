import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Icon, Text } from '../ui';

/** The number of passenger reports on a train. Renders nothing for zero. */
export function ReportCount({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={styles.row}>
      <Icon name="chatbubble-outline" size={15} color="secondaryText" />
      <Text variant="label" color="secondaryText" isNumeric>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
