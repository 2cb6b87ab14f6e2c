import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Delay } from '../../domain/delay';
import { hasDelayBadge, type Train } from '../../domain/trains';
import { SPACING, useIsCompactLayout } from '../../theme';
import { Text, type TextProps } from '../ui';
import { DelayBadge } from './DelayBadge';
import { TrainNumberBadge } from './TrainNumberBadge';

interface TrainDirectionProps {
  train: Train;
  delay: Delay;
  variant?: TextProps['variant'];
}

/** The first line of a train's card: its number, "to Vukovar" and its delay. */
export function TrainDirection({ train, delay, variant }: TrainDirectionProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const direction = (
    <Text
      variant={variant}
      weight={variant ? undefined : 'medium'}
      style={isCompact ? styles.stackedDirection : styles.direction}
    >
      {t('delay.direction', { station: train.destinationName })}
    </Text>
  );
  return (
    <View style={styles.row}>
      <TrainNumberBadge number={train.number} category={train.category} />
      {!isCompact && direction}
      {hasDelayBadge(train, delay) && <DelayBadge delay={delay} />}
      {isCompact && direction}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  direction: { flex: 1 },
  stackedDirection: { width: '100%' },
});
