import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DelayBadge } from '../../components/train/DelayBadge';
import { ReportCount } from '../../components/train/ReportCount';
import { TrainNumberBadge } from '../../components/train/TrainNumberBadge';
import { LoadingPlaceholder, PlaceholderBar, Surface, Text } from '../../components/ui';
import type { Delay } from '../../domain/delay';
import {
  formatSpokenTrain,
  formatTrainState,
  getTrainDelay,
  hasDelayBadge,
  type Train,
} from '../../domain/trains';
import { SPACING } from '../../theme';

/** Primitives only: a poll that moves a train but changes none of these renders nothing. */
interface TrainCardProps extends Pick<Train, 'tripId' | 'number' | 'category' | 'reportCount'> {
  routeLabel: string;
  stateLabel: string;
  delay: Delay | null;
  accessibilityLabel: string;
}

export function getTrainCardProps(train: Train, now: number, t: TFunction): TrainCardProps {
  const { tripId, number, category, reportCount } = train;
  const delay = getTrainDelay(train, now);
  const stateLabel = formatTrainState(train, delay, t);
  const spokenParts = [
    formatSpokenTrain(train, delay, t),
    stateLabel,
    reportCount > 0 && t('trains.reportCount', { count: reportCount }),
  ];
  return {
    tripId,
    number,
    category,
    reportCount,
    routeLabel: `${train.originName} → ${train.destinationName}`,
    stateLabel,
    delay: hasDelayBadge(train, delay) ? delay : null,
    accessibilityLabel: spokenParts.filter(Boolean).join(', '),
  };
}

function TrainCardView(props: TrainCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Surface
      accessibilityLabel={props.accessibilityLabel}
      onPress={() => navigation.navigate('TrainDetail', { tripId: props.tripId })}
      style={styles.card}
    >
      <View style={styles.badges}>
        <TrainNumberBadge number={props.number} category={props.category} />
        <Text variant="label" color="secondaryText" style={styles.category}>
          {t(`delay.category.${props.category}`)}
        </Text>
        {props.delay !== null && <DelayBadge delay={props.delay} />}
      </View>
      <Text weight="medium">{props.routeLabel}</Text>
      <View style={styles.footer}>
        <Text variant="label" color="secondaryText" style={styles.state}>
          {props.stateLabel}
        </Text>
        <ReportCount count={props.reportCount} />
      </View>
    </Surface>
  );
}

export const TrainCard = memo(TrainCardView);

export function TrainCardPlaceholder(): ReactElement {
  return (
    <LoadingPlaceholder cardCount={5}>
      <View style={styles.placeholderRow}>
        <PlaceholderBar width={48} height={20} />
        <PlaceholderBar width={72} height={20} />
      </View>
      <PlaceholderBar width="75%" />
      <PlaceholderBar width="45%" height={12} />
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, marginBottom: SPACING.sm },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  category: { flexGrow: 1 },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  state: { flex: 1 },
  placeholderRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
