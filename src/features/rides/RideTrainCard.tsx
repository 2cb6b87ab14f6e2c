import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DelayBadge } from '../../components/train/DelayBadge';
import { TrainNumberBadge } from '../../components/train/TrainNumberBadge';
import { Surface, Text } from '../../components/ui';
import { formatSpokenDelay } from '../../domain/delay';
import { getTrainDelay, hasDelayBadge, type Train } from '../../domain/trains';
import { useNow } from '../../hooks/app/useNow';
import { SPACING } from '../../theme';

/** The train that Ride Confirm is about. */
export function RideTrainCard({ train }: { train: Train }): ReactElement {
  const { t } = useTranslation();
  const delay = getTrainDelay(train, useNow());
  const { number, category, destinationName: destination } = train;
  const spokenTrain = t('timetable.spokenTrain', { number, destination });
  return (
    <Surface
      accessibilityLabel={`${spokenTrain}, ${formatSpokenDelay(delay, t)}`}
      style={styles.card}
    >
      <TrainNumberBadge number={number} category={category} />
      <Text weight="medium" style={styles.direction}>
        {t('delay.direction', { station: destination })}
      </Text>
      {hasDelayBadge(train, delay) && <DelayBadge delay={delay} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  direction: { flex: 1, minWidth: 96 },
});
