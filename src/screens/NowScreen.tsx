import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner, HeroScrollView, layout, PullToRefresh, Text } from '../components/ui';
import { getDate } from '../domain/time';
import { combineSnapshots, getViewState } from '../domain/viewState';
import { FavouriteSections } from '../features/now/FavouriteSections';
import { FavouritesFallback } from '../features/now/FavouritesFallback';
import { LatestNotices } from '../features/now/LatestNotices';
import { TrafficHeader } from '../features/now/TrafficHeader';
import { ActiveRideSection } from '../features/rides/ActiveRideSection';
import { useConnectionStatus } from '../hooks/app/useConnectionStatus';
import { useFreshnessLabel } from '../hooks/app/useFreshnessLabel';
import { useNow } from '../hooks/app/useNow';
import { useRefresh } from '../hooks/app/useRefresh';
import { useCurrentUser } from '../hooks/auth/useCurrentUser';
import { useFavourites } from '../hooks/favourites/useFavourites';
import { useNextDepartures } from '../hooks/favourites/useNextDepartures';
import { useTodaysRuns } from '../hooks/favourites/useTodaysRuns';
import { useNoticesQuery } from '../hooks/notices/useNoticesQuery';
import { SPACING } from '../theme';

const GUEST_FAVOURITES_STATE = { kind: 'ready', data: [] } as const;

export function NowScreen(): ReactElement {
  const now = useNow();
  const isSignedIn = useCurrentUser() !== null;
  const { favourites, routes, trains, query: favouritesQuery } = useFavourites();
  const routeResults = useNextDepartures(routes, now);
  const trainResults = useTodaysRuns(trains, getDate(now));
  const noticesQuery = useNoticesQuery();
  const noticesState = getViewState(noticesQuery);

  // A route's first query is today's, the only day with live data.
  const liveQueries = [
    ...routeResults.flatMap(({ queries }) => queries.slice(0, 1)),
    ...trainResults.map(({ query }) => query),
  ];
  const snapshot = combineSnapshots([noticesQuery, ...liveQueries]);
  const connection = useConnectionStatus(
    snapshot,
    liveQueries.every(({ data }) => data?.liveDataAvailable !== false),
  );
  const freshnessLabel = useFreshnessLabel(
    connection.state === 'offline' ? undefined : snapshot.dataUpdatedAt,
  );
  const { isRefreshing, refresh } = useRefresh(() =>
    Promise.all([
      noticesQuery.refetch(),
      isSignedIn && favouritesQuery.refetch(),
      ...routeResults.flatMap(({ queries }) => queries.map((query) => query.refetch())),
      ...trainResults.map(({ query }) => query.refetch()),
    ]),
  );

  return (
    <HeroScrollView
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
    >
      <TrafficHeader
        state={noticesState}
        routes={routeResults.map(({ queries, noticeIds }) => (queries[0]?.data ? noticeIds : null))}
        now={now}
      />
      <View style={layout.content}>
        {connection.state !== 'connected' && (
          <View style={styles.banner}>
            <ConnectionBanner {...connection} />
          </View>
        )}
        <ActiveRideSection now={now} />
        {favourites.length > 0 ? (
          <FavouriteSections routeResults={routeResults} trainResults={trainResults} now={now} />
        ) : (
          <FavouritesFallback
            state={isSignedIn ? getViewState(favouritesQuery) : GUEST_FAVOURITES_STATE}
            onRetry={refresh}
          />
        )}
        <LatestNotices state={noticesState} now={now} />
        <Text variant="caption" color="secondaryText" isCentered style={styles.freshness}>
          {freshnessLabel}
        </Text>
      </View>
    </HeroScrollView>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.md },
  freshness: { marginTop: SPACING.lg },
});
