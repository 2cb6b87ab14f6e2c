import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReportSummary } from '../../components/report/ReportSummary';
import { Badge, Banner, Surface } from '../../components/ui';
import { formatDateTime } from '../../domain/dateLabels';
import type { FlaggedReport } from '../../hooks/moderation/useFlaggedReports';
import { SPACING } from '../../theme';
import { ModerationActions } from './ModerationActions';

interface FlaggedReportCardProps {
  report: FlaggedReport;
  now: number;
}

export const FlaggedReportCard = memo(function FlaggedReportCard({
  report,
  now,
}: FlaggedReportCardProps): ReactElement {
  const { t } = useTranslation();
  const { flagCount, hidden, trainNumber, authorSuspendedUntil } = report;
  return (
    <Surface style={styles.card}>
      <ReportSummary report={report} now={now} />
      <View style={styles.badges}>
        <Badge tone="primary" label={t('moderation.train', { number: trainNumber })} />
        <Badge tone="danger" icon="flag" label={t('moderation.flagCount', { count: flagCount })} />
        <Badge
          tone="neutral"
          icon={hidden ? 'eye-off' : 'eye'}
          label={t(hidden ? 'moderation.isHidden' : 'moderation.isVisible')}
        />
      </View>
      {authorSuspendedUntil !== null && (
        <Banner
          tone="warning"
          icon="ban-outline"
          message={t('moderation.suspendedUntil', {
            date: formatDateTime(authorSuspendedUntil, now),
          })}
        />
      )}
      <ModerationActions report={report} />
    </Surface>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
