import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrainDirection } from '../../components/train/TrainDirection';
import { Surface } from '../../components/ui';
import { formatSpokenTrain, getTrainDelay, type Train } from '../../domain/trains';
import { useNow } from '../../hooks/app/useNow';

/** The train that Ride Confirm is about. */
export function RideTrainCard({ train }: { train: Train }): ReactElement {
  const { t } = useTranslation();
  const delay = getTrainDelay(train, useNow());
  return (
    <Surface accessibilityLabel={formatSpokenTrain(train, delay, t)}>
      <TrainDirection train={train} delay={delay} />
    </Surface>
  );
}
