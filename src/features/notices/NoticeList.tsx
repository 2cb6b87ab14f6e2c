import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  EmptyView,
  ErrorView,
  layout,
  LoadingPlaceholder,
  PullToRefresh,
} from '../../components/ui';
import { filterNotices, isNoticeCheckStale, type NoticeFilter } from '../../domain/notices';
import { getViewState } from '../../domain/viewState';
import { useConnectionStatus } from '../../hooks/app/useConnectionStatus';
import { useRefresh } from '../../hooks/app/useRefresh';
import { useNoticesQuery } from '../../hooks/notices/useNoticesQuery';
import { SPACING } from '../../theme';
import { NoticeCard } from './NoticeCard';
import { NoticeListHeader } from './NoticeListHeader';

interface NoticeListProps {
  filter: NoticeFilter;
  /** This notice comes first, expanded. */
  noticeId: string | undefined;
  now: number;
  onShowAll: () => void;
}

export function NoticeList({ filter, noticeId, now, onShowAll }: NoticeListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useNoticesQuery();
  const connection = useConnectionStatus(query);
  const { isRefreshing, refresh } = useRefresh(query.refetch);
  const [expandedIds, setExpandedIds] = useState(noticeId ? [noticeId] : []);
  const notices = query.data?.notices ?? [];
  const [openedAt] = useState(now);
  // A cached list can be older than the notice, so only a later response shows that it is missing.
  const isNoticeMissing =
    noticeId !== undefined &&
    query.dataUpdatedAt >= openedAt &&
    !notices.some(({ id }) => id === noticeId);

  function toggleNotice(id: string): void {
    setExpandedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  function renderEmptyList(): ReactElement {
    const state = getViewState(query);
    if (state.kind === 'loading') return <LoadingPlaceholder cardCount={6} />;
    if (state.kind !== 'ready') return <ErrorView state={state} onRetry={refresh} />;
    const { checkedAt } = state.data;
    // Without a recent read of the operator's page, an empty list proves nothing.
    if (checkedAt === null || isNoticeCheckStale(checkedAt, now)) {
      return (
        <EmptyView
          tone="neutral"
          icon="megaphone-outline"
          title={t('notices.unknownTitle')}
          message={t('notices.unknownMessage')}
        >
          <Button label={t('common.retry')} onPress={refresh} />
        </EmptyView>
      );
    }
    return (
      <EmptyView
        tone="success"
        icon="checkmark-circle-outline"
        title={t(`notices.emptyTitle.${filter}`)}
        message={t('notices.emptyMessage')}
      >
        {notices.length > 0 ? (
          <Button label={t('notices.showAll')} onPress={onShowAll} />
        ) : (
          <Button variant="secondary" label={t('notices.checkAgain')} onPress={refresh} />
        )}
      </EmptyView>
    );
  }

  return (
    <FlatList
      // Each filter starts at the top.
      key={filter}
      data={filterNotices(notices, filter, now, noticeId)}
      keyExtractor={(notice) => notice.id}
      renderItem={({ item: notice }) => (
        <NoticeCard
          notice={notice}
          now={now}
          isExpanded={expandedIds.includes(notice.id)}
          onToggle={() => toggleNotice(notice.id)}
        />
      )}
      ListHeaderComponent={
        query.data && (
          <NoticeListHeader
            connection={connection}
            checkedAt={query.data.checkedAt}
            now={now}
            isNoticeMissing={isNoticeMissing}
          />
        )
      }
      ListEmptyComponent={renderEmptyList()}
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      contentContainerStyle={[layout.content, { paddingBottom: insets.bottom + SPACING.xl }]}
    />
  );
}
