import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, PageHeader, SegmentedControl } from '../components/ui';
import { getNoticePhase, type NoticeFilter } from '../domain/notices';
import { NoticeList } from '../features/notices/NoticeList';
import { useNow } from '../hooks/app/useNow';
import { useNoticesQuery } from '../hooks/notices/useNoticesQuery';
import type { RootStackParams } from '../lib/routeParams';

const FILTERS: NoticeFilter[] = ['active', 'all'];

export function NoticesScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParams, 'Notices'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const noticeId = route.params?.noticeId;
  const notice = useNoticesQuery().data?.notices.find(({ id }) => id === noticeId);
  const defaultFilter = notice && getNoticePhase(notice, now) !== 'active' ? 'all' : 'active';
  const [selectedFilter, setSelectedFilter] = useState<NoticeFilter>();
  const filter = selectedFilter ?? defaultFilter;

  return (
    <Page>
      <PageHeader title={t('notices.title')} onBack={navigation.goBack}>
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`notices.filter.${value}`) }))}
          value={filter}
          onChange={setSelectedFilter}
        />
      </PageHeader>
      <NoticeList
        filter={filter}
        noticeId={noticeId}
        now={now}
        onShowAll={() => setSelectedFilter('all')}
      />
    </Page>
  );
}
