import * as d from 'decoders';

import { i18n } from '../i18n';
import type { Schema } from '../lib/apiTypes';
import type { FormValues } from '../lib/formResolver';
import { formatDateTime, formatDuration } from './dateLabels';
import { HOUR_MS, MINUTE_MS, toTimestamp } from './time';

export type Report = Schema<'ReportRow'>;
export type ReportType = Schema<'ReportType'>;

export const REPORT_TYPES = [
  'crowded',
  'seats_free',
  'delay_cause',
  'stopped',
  'climate',
  'cleanliness',
  'other',
] as const satisfies ReportType[];

export const MAX_REPORT_LENGTH = 140;
const MAX_CURRENT_AGE_MS = 3 * HOUR_MS;

/** Counts as the server does: Unicode code points, after trimming, with CRLF as one. */
export function getReportLength(text: string): number {
  return [...text.trim().replaceAll('\r\n', '\n')].length;
}

export const reportFormSchema = {
  type: d.oneOf(REPORT_TYPES),
  text: d.string.refine(
    (text) => getReportLength(text) <= MAX_REPORT_LENGTH,
    'report_text_too_long',
  ),
};

export type ReportForm = FormValues<typeof reportFormSchema>;

export function isReportOutdated(createdAt: string, now: number): boolean {
  return now - toTimestamp(createdAt) > MAX_CURRENT_AGE_MS;
}

/** Returns "just now" or "11 min ago", and the time of day once the report is outdated. */
export function formatReportAge(createdAt: string, now: number): string {
  if (isReportOutdated(createdAt, now)) return formatDateTime(createdAt, now);
  const minutes = Math.floor((now - toTimestamp(createdAt)) / MINUTE_MS);
  return minutes < 1
    ? i18n.t('reports.justNow')
    : i18n.t('reports.ago', { duration: formatDuration(minutes) });
}

export function removeReport(reports: Report[], reportId: string): Report[] {
  return reports.filter(({ id }) => id !== reportId);
}

/**
 * Adds or updates a report, newest first. A /ws message lacks `isOwn` and `isFlagged`, so a report
 * that is already listed keeps its values of those.
 */
export function upsertReport(reports: Report[], report: Schema<'Report'> | Report): Report[] {
  const listedReport = reports.find(({ id }) => id === report.id);
  return [
    { isOwn: false, isFlagged: false, ...listedReport, ...report },
    ...removeReport(reports, report.id),
  ].sort((first, second) => toTimestamp(second.createdAt) - toTimestamp(first.createdAt));
}

/** Returns "2:05". */
export function formatWaitTime(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
