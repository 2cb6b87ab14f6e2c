import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DelayBadge } from '../../components/train/DelayBadge';
import { TrainProgress } from '../../components/train/TrainProgress';
import { PageHeader, Text, type TextProps } from '../../components/ui';
import { formatDate } from '../../domain/dateLabels';
import { type Delay, formatSpokenDelay } from '../../domain/delay';
import { formatTime } from '../../domain/time';
import {
  formatTrainName,
  getNextStopTime,
  getTrainDelay,
  hasDelayBadge,
  type TrainDetail,
} from '../../domain/trains';
import { useNow } from '../../hooks/app/useNow';
import { MAX_FONT_SCALES, SPACING, useIsCompactLayout } from '../../theme';

/** Returns the station that matters in the train's state, and the line above it. */
function getHeadline(
  train: TrainDetail,
  delay: Delay,
  t: TFunction,
): { caption: string; stationName: string } {
  const time = formatTime(getNextStopTime(train, delay) ?? train.schedDep);
  const stationName = train.nextStationName ?? train.destinationName;
  switch (train.state) {
    case 'scheduled':
      return { caption: t('trains.headline.scheduled', { time }), stationName };
    case 'running':
      return { caption: t('trains.headline.running', { time }), stationName };
    case 'cancelled':
      return { caption: t('trains.headline.cancelled'), stationName };
    case 'finished': {
      const lastStop = train.stops.findLast(({ cancelled }) => !cancelled);
      const arrivedAt = typeof delay === 'number' ? lastStop?.expArr : null;
      return {
        caption: arrivedAt
          ? t('trains.headline.arrived', { time: formatTime(arrivedAt) })
          : t('trains.finished'),
        stationName: lastStop?.stationName ?? stationName,
      };
    }
  }
}

/** The header does not scroll, so at 200% its text would leave no space for the stops. */
function HeaderText(props: TextProps): ReactElement {
  return <Text {...props} maxFontSizeMultiplier={MAX_FONT_SCALES.display} />;
}

interface TrainHeaderProps {
  train: TrainDetail;
  onBack: () => void;
  actions?: ReactNode;
}

export function TrainHeader({ train, onBack, actions }: TrainHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const delay = getTrainDelay(train, useNow());
  const hasDelay = hasDelayBadge(train, delay);
  const { caption, stationName } = getHeadline(train, delay, t);
  const spokenParts = [caption, stationName, hasDelay && formatSpokenDelay(delay, t)];

  const title = (
    <>
      <HeaderText role="heading" variant="heading" color="headerText">
        {formatTrainName(train, t)}
      </HeaderText>
      <HeaderText variant="label" color="headerMutedText">
        {t(`delay.category.${train.category}`)} · {formatDate(train.runDate, 'medium')}
      </HeaderText>
    </>
  );

  return (
    <PageHeader variant="hero" title={title} onBack={onBack} actions={actions}>
      <View
        accessible
        role="group"
        accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
        style={styles.status}
      >
        <HeaderText variant="label" color="headerMutedText">
          {caption}
        </HeaderText>
        <View style={styles.headline}>
          <HeaderText
            variant={isCompact ? 'title' : 'display'}
            color="headerText"
            style={styles.station}
          >
            {stationName}
          </HeaderText>
          {hasDelay && <DelayBadge delay={delay} isLarge />}
        </View>
      </View>
      {train.state !== 'cancelled' && <TrainProgress variant="header" progress={train.progress} />}
      {!isCompact && (
        <View style={styles.terminals}>
          <Text variant="label" color="headerMutedText" style={styles.origin}>
            {train.originName}
          </Text>
          <Text variant="label" color="headerMutedText" style={styles.destination}>
            {train.destinationName}
          </Text>
        </View>
      )}
    </PageHeader>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: SPACING.xs },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  station: { flex: 1 },
  terminals: {
    marginTop: -SPACING.xs,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.lg,
  },
  origin: { flexShrink: 1 },
  destination: { flexShrink: 1, textAlign: 'right' },
});
