import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schema } from '../../lib/apiTypes';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Icon, Text } from '../ui';

interface TrainNumberBadgeProps {
  number: string;
  category: Schema<'TrainCategory'>;
}

/** Long-distance trains get a filled badge, and buses a bus icon. */
export function TrainNumberBadge({ number, category }: TrainNumberBadgeProps): ReactElement {
  const styles = useStyles();
  const isLongDistance = category === 'fast' || category === 'international';
  return (
    <View style={[styles.badge, isLongDistance && styles.longDistance]}>
      {category === 'bus' && <Icon name="bus" size={13} color="primaryText" />}
      <Text variant="badge" isNumeric color={isLongDistance ? 'surface' : 'primaryText'}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.primaryBackground,
  },
  longDistance: { backgroundColor: colors.text },
}));
