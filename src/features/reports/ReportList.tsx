import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  EmptyView,
  ErrorView,
  layout,
  LoadingPlaceholder,
  PullToRefresh,
  Text,
} from '../../components/ui';
import type { Report } from '../../domain/reports';
import { getViewState } from '../../domain/viewState';
import { useNow } from '../../hooks/app/useNow';
import { useRefresh } from '../../hooks/app/useRefresh';
import { useRequireSignIn } from '../../hooks/auth/useRequireSignIn';
import { SPACING } from '../../theme';
import { FlagReportDialog } from './FlagReportDialog';
import { ReportCard } from './ReportCard';

/** A reader at the top sees a new report arrive. One further down keeps their position. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 40 };

export function ReportList({ query }: { query: UseQueryResult<Report[]> }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const requireSignIn = useRequireSignIn();
  const { isRefreshing, refresh } = useRefresh(query.refetch);
  const [reportToFlag, setReportToFlag] = useState<Report | null>(null);
  const state = getViewState(query);

  const handleFlag = useCallback(
    (report: Report) => requireSignIn(() => setReportToFlag(report)),
    [requireSignIn],
  );

  function renderFallback(): ReactElement {
    if (state.kind === 'loading') return <LoadingPlaceholder cardCount={3} />;
    if (state.kind !== 'ready') return <ErrorView state={state} onRetry={refresh} />;
    return (
      <EmptyView
        icon="chatbubbles-outline"
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
      />
    );
  }

  return (
    <>
      <FlatList
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ReportCard report={item} now={now} onFlag={handleFlag} />}
        ListEmptyComponent={renderFallback()}
        ListFooterComponent={
          query.data?.length ? (
            <Text variant="caption" color="secondaryText" isCentered>
              {t('reports.source')}
            </Text>
          ) : null
        }
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
        contentContainerStyle={[layout.content, { paddingBottom: SPACING.xl + insets.bottom }]}
      />
      {reportToFlag && (
        <FlagReportDialog report={reportToFlag} onClose={() => setReportToFlag(null)} />
      )}
    </>
  );
}
