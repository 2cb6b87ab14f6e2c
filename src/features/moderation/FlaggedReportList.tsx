import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ConnectionBanner,
  EmptyView,
  ErrorView,
  layout,
  LoadingPlaceholder,
  PlaceholderBar,
  PullToRefresh,
  SegmentedControl,
} from '../../components/ui';
import { getViewState } from '../../domain/viewState';
import { useConnectionStatus } from '../../hooks/app/useConnectionStatus';
import { useNow } from '../../hooks/app/useNow';
import { useRefresh } from '../../hooks/app/useRefresh';
import { useFlaggedReportsQuery } from '../../hooks/moderation/useFlaggedReports';
import { getErrorCode } from '../../lib/apiError';
import { SIZES, SPACING } from '../../theme';
import { FlaggedReportCard } from './FlaggedReportCard';
import { ModeratorRequiredView } from './ModeratorRequiredView';

const FILTERS = ['pending', 'reviewed'] as const;

export function FlaggedReportList(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const query = useFlaggedReportsQuery();
  const connectionStatus = useConnectionStatus(query);
  const { isRefreshing, refresh } = useRefresh(query.refetch);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('pending');
  const state = getViewState(query);

  // The server has revoked the role, and the stored user does not show that yet.
  if (getErrorCode(query.error) === 'moderator_required') return <ModeratorRequiredView />;

  function renderEmptyList(): ReactElement {
    if (state.kind === 'loading') {
      return (
        <LoadingPlaceholder cardCount={3}>
          <PlaceholderBar width="45%" />
          <PlaceholderBar width="80%" height={12} />
          <PlaceholderBar width="100%" height={SIZES.button} />
        </LoadingPlaceholder>
      );
    }
    if (state.kind !== 'ready') return <ErrorView state={state} onRetry={refresh} />;
    return (
      <EmptyView
        icon={filter === 'pending' ? 'checkmark-done-outline' : 'eye-off-outline'}
        title={t(`moderation.${filter}.emptyTitle`)}
        message={t(`moderation.${filter}.emptyMessage`)}
      />
    );
  }

  return (
    <FlatList
      data={query.data?.filter(({ reviewed }) => reviewed === (filter === 'reviewed'))}
      keyExtractor={(report) => report.id}
      renderItem={({ item: report }) => <FlaggedReportCard report={report} now={now} />}
      ListHeaderComponent={
        <View style={styles.stack}>
          {state.kind === 'ready' && <ConnectionBanner {...connectionStatus} />}
          <SegmentedControl
            options={FILTERS.map((value) => ({ value, label: t(`moderation.${value}.label`) }))}
            value={filter}
            onChange={setFilter}
          />
        </View>
      }
      ListEmptyComponent={renderEmptyList()}
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      contentContainerStyle={[
        layout.content,
        styles.stack,
        { paddingBottom: insets.bottom + SPACING.xl },
      ]}
    />
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACING.md } });
