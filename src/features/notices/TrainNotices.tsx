import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog, Icon, ListGroup, Text, Touchable } from '../../components/ui';
import { formatNoticeHeading } from '../../domain/noticeLabels';
import { useNow } from '../../hooks/app/useNow';
import { useNoticesByIds } from '../../hooks/notices/useNoticesQuery';
import { createThemedStyles, RADIUS, SIZES } from '../../theme';
import { NoticeRow } from './NoticeRow';

/**
 * One row for the notices that affect a train, so the stops keep their space. It opens a single
 * notice directly, and lists several in a sheet. `noticeIds` must not be empty.
 */
export function TrainNotices({ noticeIds }: { noticeIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const notices = useNoticesByIds(noticeIds);
  const title = t('notices.worksOnLine');
  const headings = notices.map(formatNoticeHeading);

  function openNotices(): void {
    if (notices.length > 1) setIsSheetOpen(true);
    else navigation.navigate('Notices', { noticeId: noticeIds[0] });
  }

  return (
    <>
      <Touchable
        accessibilityLabel={[title, ...headings].join(', ')}
        onPress={openNotices}
        style={styles.row}
      >
        <Icon name="construct-outline" color="warning" />
        <View style={styles.texts}>
          <Text variant="label" weight="semibold" color="warning">
            {notices.length > 1 ? `${title} (${notices.length})` : title}
          </Text>
          {headings.length > 0 && (
            <Text variant="caption" color="warning" numberOfLines={1}>
              {headings.join(', ')}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={16} color="warning" />
      </Touchable>
      {/* A modal would cover the notice that one of its rows opens. */}
      {isSheetOpen && isFocused && (
        <Dialog title={title} onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            {notices.map((notice) => (
              <NoticeRow key={notice.id} notice={notice} now={now} />
            ))}
          </ListGroup>
        </Dialog>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.warningBackground,
  },
  texts: { flex: 1 },
}));
