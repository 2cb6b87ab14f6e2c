import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile, Surface, Text, Touchable } from '../../components/ui';
import { formatNoticeHeading, formatNoticeSummary } from '../../domain/noticeLabels';
import type { Notice } from '../../domain/notices';
import { SPACING } from '../../theme';
import { getNoticeIcon } from './getNoticeIcon';
import { NoticeDetails } from './NoticeDetails';

interface NoticeCardProps {
  notice: Notice;
  now: number;
  isExpanded: boolean;
  onToggle: () => void;
}

export function NoticeCard({ notice, now, isExpanded, onToggle }: NoticeCardProps): ReactElement {
  const { t } = useTranslation();
  const heading = formatNoticeHeading(notice);
  const summary = formatNoticeSummary(notice, now, t);
  return (
    <Surface style={styles.card}>
      <Touchable
        accessibilityLabel={`${heading}, ${summary}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
      >
        <IconTile {...getNoticeIcon(notice, now)} />
        <View style={styles.texts}>
          <Text weight="semibold">{heading}</Text>
          <Text variant="label" color="secondaryText">
            {summary}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="secondaryText" />
      </Touchable>
      {isExpanded && <NoticeDetails notice={notice} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, paddingVertical: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 14 },
  texts: { flex: 1 },
});
