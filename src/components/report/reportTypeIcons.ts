import type { ReportType } from '../../domain/reports';
import type { IconName } from '../ui';

export const REPORT_TYPE_ICONS: Record<ReportType, { filled: IconName; outline: IconName }> = {
  crowded: { filled: 'people', outline: 'people-outline' },
  seats_free: { filled: 'happy', outline: 'happy-outline' },
  delay_cause: { filled: 'time', outline: 'time-outline' },
  stopped: { filled: 'hand-left', outline: 'hand-left-outline' },
  climate: { filled: 'thermometer', outline: 'thermometer-outline' },
  cleanliness: { filled: 'sparkles', outline: 'sparkles-outline' },
  other: { filled: 'ellipsis-horizontal', outline: 'ellipsis-horizontal' },
};
