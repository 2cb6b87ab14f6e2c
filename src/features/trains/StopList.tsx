import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, PullToRefresh, Surface, Text } from '../../components/ui';
import type { TrainDetail } from '../../domain/trains';
import {
  getInitialStopIndex,
  getStopStatuses,
  type PassengerStations,
} from '../../domain/trainStops';
import { useFreshnessLabel } from '../../hooks/app/useFreshnessLabel';
import { useNow } from '../../hooks/app/useNow';
import type { Refresh } from '../../hooks/app/useRefresh';
import { SPACING, useIsCompactLayout } from '../../theme';
import { StopRow } from './StopRow';

/** The stops that stay in view above the one that the list opens at, where there is space. */
const PRECEDING_STOP_COUNT = 1;

interface StopListProps extends Refresh {
  train: TrainDetail;
  passengerStations: PassengerStations;
  updatedAt: number;
  footer?: ReactNode;
}

/** Not virtualised: a train has a few dozen stops, and the first scroll needs their real heights. */
export function StopList({
  train,
  passengerStations,
  updatedAt,
  footer,
  isRefreshing,
  refresh,
}: StopListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const freshnessLabel = useFreshnessLabel(updatedAt);
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const statuses = getStopStatuses(train, passengerStations, now);
  const precedingStopCount = useIsCompactLayout() ? 0 : PRECEDING_STOP_COUNT;
  const topIndex = Math.max(0, getInitialStopIndex(statuses) - precedingStopCount);

  function scrollToRow({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      contentContainerStyle={[layout.content, { paddingBottom: SPACING.xl + insets.bottom }]}
    >
      <Surface style={styles.card}>
        <View role="list" accessibilityLabel={t('trains.stops')}>
          {statuses.map((status, index) => (
            <StopRow
              key={status.stop.seq}
              status={status}
              isFirst={index === 0}
              isLast={index === statuses.length - 1}
              now={now}
              onLayout={index === topIndex ? scrollToRow : undefined}
            />
          ))}
        </View>
      </Surface>
      {footer && <View style={styles.footer}>{footer}</View>}
      <Text variant="caption" color="secondaryText" isCentered style={styles.footer}>
        {freshnessLabel}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  footer: { marginTop: SPACING.md },
});
