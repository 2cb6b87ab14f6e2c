import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, LoadingPlaceholder, SectionHeader } from '../../components/ui';
import { getLatestNotices } from '../../domain/notices';
import type { ViewState } from '../../domain/viewState';
import type { Schema } from '../../lib/apiTypes';
import { NoticeRow } from '../notices/NoticeRow';

interface LatestNoticesProps {
  state: ViewState<Schema<'NoticesResponse'>>;
  now: number;
}

/** Renders nothing without notices: the traffic status says why there are none. */
export function LatestNotices({ state, now }: LatestNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notices = state.kind === 'ready' ? getLatestNotices(state.data.notices, now) : [];
  if (notices.length === 0 && state.kind !== 'loading') return null;
  return (
    <>
      <SectionHeader
        title={t('notices.title')}
        action={{ label: t('now.seeAll'), onPress: () => navigation.navigate('Notices') }}
      />
      {state.kind === 'loading' ? (
        <LoadingPlaceholder cardCount={2} />
      ) : (
        <ListGroup>
          {notices.map((notice) => (
            <NoticeRow key={notice.id} notice={notice} now={now} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
