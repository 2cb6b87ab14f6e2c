import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DelayBadge } from '../../components/train/DelayBadge';
import { ReportCount } from '../../components/train/ReportCount';
import { TrainNumberBadge } from '../../components/train/TrainNumberBadge';
import {
  Icon,
  layout,
  LoadingPlaceholder,
  PlaceholderBar,
  Surface,
  Text,
} from '../../components/ui';
import { formatCountdown } from '../../domain/dateLabels';
import type { TripStatus } from '../../domain/trips';
import { createThemedStyles, SPACING, useIsCompactLayout } from '../../theme';
import { formatSpokenTrip } from './formatSpokenTrip';
import { TripTimes } from './TripTimes';

interface TripCardProps extends TripStatus {
  fromStationId: string;
  toStationId: string;
  /** Live delays exist only for today; other days show no delay badge. */
  isToday: boolean;
  /** Set on the next train only. */
  minutesToDeparture: number | null;
}

function TripCardView({
  fromStationId,
  toStationId,
  isToday,
  minutesToDeparture,
  ...status
}: TripCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const { trip, phase, departureDelay } = status;
  const isCancelled = departureDelay === 'cancelled';
  const isNext = minutesToDeparture !== null;
  const isUnknownPastDelay = phase === 'departed' && departureDelay === 'unknown';
  const hasDelay = isCancelled || (isToday && !isUnknownPastDelay);

  function getTimingLabel(): string | null {
    if (isNext) return formatCountdown(minutesToDeparture);
    if (phase === 'possiblyDeparted') return t('delay.possiblyDeparted');
    return phase === 'departed' && !isCancelled ? t('timetable.departed') : null;
  }
  const timingLabel = getTimingLabel();
  const noticeLabel = trip.noticeIds.length > 0 ? t('notices.worksOnLine') : null;
  const reportLabel =
    trip.reportCount > 0 ? t('trains.reportCount', { count: trip.reportCount }) : null;
  const isDirectionInline = !isCompact && phase !== 'possiblyDeparted' && reportLabel === null;
  const direction = (
    <Text variant="label" color="secondaryText" style={isDirectionInline && layout.fill}>
      {timingLabel !== null && (
        <>
          <Text variant="label" weight="semibold" color={isNext ? 'primaryText' : 'secondaryText'}>
            {timingLabel}
          </Text>
          {' · '}
        </>
      )}
      {t('delay.direction', { station: trip.destinationName })}
    </Text>
  );

  return (
    <Surface
      accessibilityLabel={formatSpokenTrip(
        status,
        hasDelay,
        [timingLabel, noticeLabel, reportLabel],
        t,
      )}
      onPress={() =>
        navigation.navigate('TrainDetail', { tripId: trip.tripId, fromStationId, toStationId })
      }
      style={[styles.card, isNext && styles.nextCard]}
    >
      <TripTimes status={status} />
      <View style={styles.details}>
        <TrainNumberBadge number={trip.number} category={trip.category} />
        {isDirectionInline ? direction : <View style={layout.fill} />}
        <ReportCount count={trip.reportCount} />
        {hasDelay && <DelayBadge delay={departureDelay} />}
      </View>
      {!isDirectionInline && direction}
      {noticeLabel !== null && (
        <View style={styles.notice}>
          <Icon name="construct-outline" size={16} color="warning" />
          <Text variant="label" color="warning" style={layout.fill}>
            {noticeLabel}
          </Text>
        </View>
      )}
    </Surface>
  );
}

export const TripCard = memo(TripCardView);

export function TripCardPlaceholder({ cardCount }: { cardCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <LoadingPlaceholder cardCount={cardCount}>
      <View style={styles.placeholderRow}>
        <PlaceholderBar width={64} height={22} />
        <PlaceholderBar width={64} height={22} />
      </View>
      <View style={styles.placeholderRow}>
        <PlaceholderBar width="45%" />
        <PlaceholderBar width="25%" />
      </View>
    </LoadingPlaceholder>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md, marginBottom: SPACING.sm },
  nextCard: { borderColor: colors.primaryText },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  notice: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  placeholderRow: { flexDirection: 'row', justifyContent: 'space-between' },
}));
