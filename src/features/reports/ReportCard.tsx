import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportSummary } from '../../components/report/ReportSummary';
import { Badge, Icon, IconButton, Surface } from '../../components/ui';
import { isReportOutdated, type Report } from '../../domain/reports';
import { createThemedStyles, SPACING } from '../../theme';

interface ReportCardProps {
  report: Report;
  now: number;
  onFlag: (report: Report) => void;
}

export const ReportCard = memo(function ReportCard({
  report,
  now,
  onFlag,
}: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderTrailing(): ReactElement {
    if (report.isOwn) return <Badge tone="primary" label={t('reports.own')} />;
    if (report.isFlagged) {
      return (
        <View accessible role="img" accessibilityLabel={t('reports.flagged')}>
          <Icon name="flag" size={21} color="secondaryText" />
        </View>
      );
    }
    return (
      <View style={styles.flagButton}>
        <IconButton
          variant="plain"
          icon="flag-outline"
          accessibilityLabel={t('reports.flag', { label: t(`reports.types.${report.type}`) })}
          onPress={() => onFlag(report)}
        />
      </View>
    );
  }

  return (
    <Surface style={[styles.card, isReportOutdated(report.createdAt, now) && styles.outdated]}>
      <ReportSummary report={report} now={now} trailing={renderTrailing()} />
    </Surface>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { marginBottom: SPACING.md },
  outdated: { backgroundColor: colors.background },
  flagButton: { marginVertical: -SPACING.xs, marginHorizontal: -SPACING.md },
}));
