import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import {
  Button,
  EmptyView,
  ErrorView,
  layout,
  PullToRefresh,
  SCROLL_ANCHOR,
} from '../../components/ui';
import type { Train } from '../../domain/trains';
import { useNow } from '../../hooks/app/useNow';
import { useRefresh } from '../../hooks/app/useRefresh';
import { useTrainSearch } from '../../hooks/trains/useTrainSearch';
import { getTrainCardProps, TrainCard, TrainCardPlaceholder } from './TrainCard';

interface TrainListProps {
  searchText: string;
  onClearSearch: () => void;
}

export function TrainList({ searchText, onClearSearch }: TrainListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { trains, number, state, refetch } = useTrainSearch(searchText, now);
  const { isRefreshing, refresh } = useRefresh(refetch);
  const listRef = useRef<FlatList<Train>>(null);
  useScrollToTop(listRef);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchText]);

  function renderEmptyList(): ReactElement {
    if (state.kind === 'loading') return <TrainCardPlaceholder />;
    if (state.kind !== 'ready') return <ErrorView state={state} onRetry={refresh} />;
    if (number !== null) {
      return (
        <EmptyView
          icon="train-outline"
          title={t('trains.notRunningTitle')}
          message={t('trains.notRunningMessage', { number })}
        >
          <Button variant="secondary" label={t('trains.showAll')} onPress={onClearSearch} />
        </EmptyView>
      );
    }
    const isSearching = searchText.trim() !== '';
    return (
      <EmptyView
        icon={isSearching ? 'search-outline' : 'moon-outline'}
        title={t(isSearching ? 'trains.noMatchTitle' : 'trains.noTrainsTitle')}
        message={t(isSearching ? 'trains.noMatchMessage' : 'trains.noTrainsMessage')}
      >
        <Button
          label={t('trains.openTimetable')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Timetable' })}
        />
      </EmptyView>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={trains}
      keyExtractor={({ tripId }) => tripId}
      renderItem={({ item }) => <TrainCard {...getTrainCardProps(item, now, t)} />}
      ListEmptyComponent={renderEmptyList()}
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={layout.content}
    />
  );
}
