import type { TFunction } from 'i18next';

import { formatDate } from './dateLabels';
import { findRemainingPeriod, getNoticePhase, type Notice, type NoticePeriod } from './notices';
import { getDate } from './time';

/** Returns the title without its dates, with en dashes between stations and spaced slashes. */
export function formatNoticeHeading(notice: Notice): string {
  return notice.heading.replaceAll(' - ', ' – ').replace(/ ?\/ ?/g, ' / ');
}

function formatValidity(notice: Notice, now: number, t: TFunction): string {
  const period = findRemainingPeriod(notice, now);
  if (period && getNoticePhase(notice, now) === 'upcoming') {
    return t('notices.from', { date: formatDate(getDate(period.validFrom), 'short') });
  }
  if (notice.validTo === null) return t('notices.untilFurtherNotice');
  const lastDate = getDate(notice.validTo);
  const date = formatDate(lastDate, 'short');
  if (!period) return t('notices.ended', { date });
  return lastDate === getDate(now) ? t('notices.today') : t('notices.until', { date });
}

/** Returns "Replacement buses · until 30 Oct". */
export function formatNoticeSummary(notice: Notice, now: number, t: TFunction): string {
  return `${t(`notices.kind.${notice.kind}`)} · ${formatValidity(notice, now, t)}`;
}

/** Returns "Mon 2 Nov – Fri 6 Nov", one date for a single day, or the start of an open period. */
export function formatNoticePeriod({ validFrom, validTo }: NoticePeriod, t: TFunction): string {
  const start = formatDate(getDate(validFrom), 'medium');
  const end =
    validTo === null ? t('notices.untilFurtherNotice') : formatDate(getDate(validTo), 'medium');
  return start === end ? start : `${start} – ${end}`;
}
