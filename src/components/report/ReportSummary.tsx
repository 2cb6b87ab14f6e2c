import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatReportAge, isReportOutdated, type Report } from '../../domain/reports';
import { SPACING } from '../../theme';
import { IconTile, Text } from '../ui';
import { REPORT_TYPE_ICONS } from './reportTypeIcons';

interface ReportSummaryProps {
  report: Pick<Report, 'type' | 'text' | 'authorName' | 'createdAt'>;
  now: number;
  /** A control beside the heading. */
  trailing?: ReactNode;
}

/** The content of a report's card. An outdated one is dimmed by colour, which keeps its contrast. */
export function ReportSummary({ report, now, trailing }: ReportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isOutdated = isReportOutdated(report.createdAt, now);
  const color = isOutdated ? 'secondaryText' : 'text';
  const label = t(`reports.types.${report.type}`);
  const author = report.authorName ?? t('reports.formerPassenger');
  const age = formatReportAge(report.createdAt, now);
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View
          accessible
          role="group"
          accessibilityLabel={[label, author, age].join(', ')}
          style={[styles.row, styles.fill]}
        >
          <IconTile
            icon={REPORT_TYPE_ICONS[report.type].filled}
            tone={isOutdated ? 'neutral' : 'primary'}
          />
          <View style={styles.fill}>
            <Text weight={isOutdated ? 'medium' : 'semibold'} color={color}>
              {label}
            </Text>
            <Text variant="label" color="secondaryText">
              {author} · {age}
            </Text>
          </View>
        </View>
        {trailing}
      </View>
      {report.text !== null && <Text color={color}>{report.text}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
