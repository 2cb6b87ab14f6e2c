import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, ConnectionBanner, Text } from '../../components/ui';
import { formatDateTime } from '../../domain/dateLabels';
import { isNoticeCheckStale } from '../../domain/notices';
import type { ConnectionStatus } from '../../hooks/app/useConnectionStatus';
import { useFreshnessLabel } from '../../hooks/app/useFreshnessLabel';
import { SPACING } from '../../theme';

interface NoticeListHeaderProps {
  connection: ConnectionStatus;
  checkedAt: string | null;
  now: number;
  /** The screen was opened at a notice that the list does not hold. */
  isNoticeMissing: boolean;
}

/** Says where the notices come from, and how current they are. */
export function NoticeListHeader({
  connection,
  checkedAt,
  now,
  isNoticeMissing,
}: NoticeListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const timeZoneLabel = useFreshnessLabel();
  const isConnected = connection.state === 'connected';
  const time = checkedAt && formatDateTime(checkedAt, now);
  const isStale = checkedAt !== null && isNoticeCheckStale(checkedAt, now);
  const freshnessParts = [
    time && !isStale && t('notices.checked', { time }),
    time && timeZoneLabel,
  ];
  return (
    <View style={styles.header}>
      <ConnectionBanner {...connection} />
      {isConnected && isStale && (
        <Banner tone="warning" icon="time-outline" message={t('notices.stale', { time })} />
      )}
      {isConnected && isNoticeMissing && (
        <Banner tone="neutral" icon="information-circle-outline" message={t('notices.missing')} />
      )}
      <View style={styles.captions}>
        <Text variant="caption" color="secondaryText">
          {t('notices.source')}
        </Text>
        <Text variant="caption" color="secondaryText">
          {freshnessParts.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
