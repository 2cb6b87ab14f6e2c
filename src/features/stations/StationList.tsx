import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  EmptyView,
  ErrorView,
  layout,
  ListGroupRow,
  ListItem,
  LoadingPlaceholder,
  PullToRefresh,
  Text,
} from '../../components/ui';
import { splitNameByMatch } from '../../domain/stationSearch';
import { getViewState } from '../../domain/viewState';
import { useRefresh } from '../../hooks/app/useRefresh';
import { useStationMatches } from '../../hooks/stations/useStationMatches';
import { useStationsQuery } from '../../hooks/stations/useStationsQuery';
import type { Schema } from '../../lib/apiTypes';
import { useAppSelector } from '../../store';
import { SPACING } from '../../theme';

interface StationListProps {
  searchText: string;
  onSelect: (station: Schema<'Station'>) => void;
  hasChevrons?: boolean;
}

/** The stations that match `searchText`, with the matching letters in bold. */
export function StationList({ searchText, onSelect, hasChevrons }: StationListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useStationsQuery();
  const { isRefreshing, refresh } = useRefresh(query.refetch);
  const stations = useStationMatches(searchText);
  const starredStationIds = useAppSelector((state) => state.preferences.starredStationIds);

  function renderEmptyList(): ReactElement {
    const state = getViewState(query);
    if (state.kind === 'loading') return <LoadingPlaceholder cardCount={6} />;
    if (state.kind !== 'ready') return <ErrorView state={state} onRetry={refresh} />;
    if (state.data.length > 0) {
      return (
        <EmptyView
          icon="search"
          title={t('stations.noMatchTitle')}
          message={t('stations.noMatchMessage')}
        />
      );
    }
    return (
      <EmptyView
        icon="business-outline"
        title={t('stations.emptyTitle')}
        message={t('stations.emptyMessage')}
      >
        <Button label={t('common.retry')} onPress={refresh} />
      </EmptyView>
    );
  }

  return (
    <FlatList
      data={stations}
      keyExtractor={(station) => station.id}
      renderItem={({ item: station, index }) => {
        const isStarred = starredStationIds.includes(station.id);
        return (
          <ListGroupRow index={index} rowCount={stations.length}>
            <ListItem
              icon={isStarred ? 'star' : 'business-outline'}
              title={station.name}
              titleContent={splitNameByMatch(station.name, searchText).map(
                ({ text, isMatch }, segmentIndex) => (
                  <Text key={segmentIndex} weight={isMatch ? 'semibold' : 'regular'}>
                    {text}
                  </Text>
                ),
              )}
              subtitle={isStarred ? t('stations.starred') : undefined}
              hasChevron={hasChevrons}
              onPress={() => onSelect(station)}
            />
          </ListGroupRow>
        );
      }}
      ListEmptyComponent={renderEmptyList()}
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      initialNumToRender={14}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[layout.content, { paddingBottom: insets.bottom + SPACING.xl }]}
    />
  );
}
