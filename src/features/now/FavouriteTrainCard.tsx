import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TrainDirection } from '../../components/train/TrainDirection';
import { TrainProgress } from '../../components/train/TrainProgress';
import { LoadingPlaceholder, Surface, Text } from '../../components/ui';
import { finishEndedTrain } from '../../domain/cachedTrains';
import type { Delay } from '../../domain/delay';
import {
  formatSpokenTrain,
  formatTrainState,
  getTrainDelay,
  type Train,
} from '../../domain/trains';
import { getViewState } from '../../domain/viewState';
import type { TodaysRuns } from '../../hooks/favourites/useTodaysRuns';
import { FavouriteTitle } from '../favourites/FavouriteTitle';
import { formatFavouriteName } from '../favourites/formatFavouriteName';
import { CardNote } from './CardNote';
import { getFailureNote } from './getFailureNote';

function RunCardView({ run, delay }: { run: Train; delay: Delay }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = formatTrainState(run, delay, t);
  return (
    <Surface
      accessibilityLabel={`${formatSpokenTrain(run, delay, t)}, ${status}`}
      onPress={() => navigation.navigate('TrainDetail', { tripId: run.tripId })}
      style={styles.card}
    >
      <TrainDirection train={run} delay={delay} />
      {run.state === 'running' && <TrainProgress progress={run.progress} />}
      <Text variant="label" color="secondaryText">
        {status}
      </Text>
    </Surface>
  );
}

export const RunCard = memo(RunCardView);

/** A saved train number with today's run, which opens Train Detail. */
export function FavouriteTrainCard({
  result: { train, query },
  now,
}: {
  result: TodaysRuns;
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const state = getViewState(query);
  const run = query.data?.trains[0];
  if (run) {
    const currentRun = finishEndedTrain(run, query.dataUpdatedAt, now);
    return <RunCard run={currentRun} delay={getTrainDelay(run, now)} />;
  }
  if (state.kind === 'loading') return <LoadingPlaceholder cardCount={1} />;

  const note = getFailureNote(state, t) ?? {
    icon: 'moon-outline',
    message: t('trains.notRunningTitle'),
  };
  return (
    <Surface
      accessibilityLabel={`${formatFavouriteName(train, t)}. ${note.message}`}
      style={styles.card}
    >
      <FavouriteTitle favourite={train} />
      <CardNote {...note} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 14 },
});
