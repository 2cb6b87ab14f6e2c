import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner, Page } from '../components/ui';
import { advanceTrain } from '../domain/cachedTrains';
import { createFavouriteTrain } from '../domain/favourites';
import { getViewState } from '../domain/viewState';
import { TrainNotices } from '../features/notices/TrainNotices';
import { SaveFavouriteButton } from '../features/favourites/SaveFavouriteButton';
import { ReportList } from '../features/reports/ReportList';
import { TrainDetailTabs } from '../features/reports/TrainDetailTabs';
import { RideActionBar } from '../features/rides/RideActionBar';
import { StopList } from '../features/trains/StopList';
import { TrainFallback } from '../features/trains/TrainFallback';
import { TrainHeader } from '../features/trains/TrainHeader';
import { useConnectionStatus } from '../hooks/app/useConnectionStatus';
import { useNow } from '../hooks/app/useNow';
import { useRefresh } from '../hooks/app/useRefresh';
import { useLiveTrainStatus } from '../hooks/realtime/useLiveTrainStatus';
import { useReportsQuery } from '../hooks/reports/useReportsQuery';
import { useTrainQuery } from '../hooks/trains/useTrainQuery';
import type { RootStackParams } from '../lib/routeParams';
import { SPACING, useIsCompactLayout } from '../theme';

export function TrainDetailScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParams, 'TrainDetail'>): ReactElement {
  const now = useNow();
  const isCompact = useIsCompactLayout();
  const query = useTrainQuery(route.params);
  const reportsQuery = useReportsQuery(route.params.tripId);
  useLiveTrainStatus(route.params.tripId);
  const refreshProps = useRefresh(query.refetch);
  const connection = useConnectionStatus(
    query,
    query.data?.state !== 'running' || query.data.liveDataAvailable,
  );
  const state = getViewState(query);

  if (state.kind !== 'ready') {
    return (
      <TrainFallback state={state} onBack={navigation.goBack} onRetry={refreshProps.refresh} />
    );
  }
  const train = advanceTrain(state.data, query.dataUpdatedAt, now);
  const tab = route.params.tab === 'reports' ? 'reports' : 'stops';
  const notices = train.noticeIds.length > 0 && <TrainNotices noticeIds={train.noticeIds} />;
  // In a compact layout, a banner and the notices together would leave no space for the stops.
  const areNoticesPinned = !isCompact || connection.state === 'connected';

  return (
    <Page>
      <TrainHeader
        train={train}
        onBack={navigation.goBack}
        actions={<SaveFavouriteButton favourite={createFavouriteTrain(train)} />}
      />
      <View style={styles.toolbar}>
        <ConnectionBanner {...connection} />
        <TrainDetailTabs
          tab={tab}
          reportCount={reportsQuery.data?.length ?? train.reportCount}
          onChange={(selectedTab) => navigation.setParams({ tab: selectedTab })}
        />
        {tab === 'stops' && areNoticesPinned && notices}
      </View>
      {tab === 'reports' ? (
        <ReportList query={reportsQuery} />
      ) : (
        <StopList
          key={train.tripId}
          train={train}
          passengerStations={route.params}
          updatedAt={query.dataUpdatedAt}
          footer={!areNoticesPinned && notices}
          {...refreshProps}
        />
      )}
      <RideActionBar
        train={train}
        onReportPosted={() => navigation.setParams({ tab: 'reports' })}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
