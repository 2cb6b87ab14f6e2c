import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components/ui';
import { formatNoticeHeading, formatNoticeSummary } from '../../domain/noticeLabels';
import type { Notice } from '../../domain/notices';
import { getNoticeIcon } from './getNoticeIcon';

/** A row of a `ListGroup` that opens Notices at `notice`. */
export function NoticeRow({ notice, now }: { notice: Notice; now: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListItem
      {...getNoticeIcon(notice, now)}
      title={formatNoticeHeading(notice)}
      subtitle={formatNoticeSummary(notice, now, t)}
      hasChevron
      onPress={() => navigation.navigate('Notices', { noticeId: notice.id })}
    />
  );
}
