import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { hr } from 'date-fns/locale/hr';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../i18n';
import { formatTime, getDate, getDayDifference, type Instant } from './time';

const DATE_PATTERNS = {
  weekday: { en: 'EEE', hr: 'EEE' },
  dayOfMonth: { en: 'd', hr: 'd' },
  short: { en: 'd\u00A0MMM', hr: 'd.\u00A0M.' },
  medium: { en: 'EEE d MMM', hr: 'EEE d.\u00A0M.' },
  long: { en: 'EEEE d MMMM', hr: 'EEEE, d. MMMM' },
};

/** Formats a yyyy-MM-dd date in the current language: "27 Oct", "Tue 27 Oct" and so on. */
export function formatDate(date: string, style: keyof typeof DATE_PATTERNS): string {
  const patterns = DATE_PATTERNS[style];
  return i18n.language === 'hr'
    ? format(parseISO(date), patterns.hr, { locale: hr })
    : format(parseISO(date), patterns.en, { locale: enUS });
}

/** Returns "Today, 27 Oct", "Tomorrow, 28 Oct", "Yesterday, 26 Oct" or "Thu 29 Oct". */
export function formatRelativeDate(date: string, today: string): string {
  const dayNames: Record<number, string> = {
    [-1]: i18n.t('common.yesterday'),
    0: i18n.t('common.today'),
    1: i18n.t('common.tomorrow'),
  };
  const dayName = dayNames[getDayDifference(today, date)];
  return dayName ? `${dayName}, ${formatDate(date, 'short')}` : formatDate(date, 'medium');
}

/** Returns "15:42" on the current date, and "26 Oct 15:42" on any other. */
export function formatDateTime(instant: Instant, now: number): string {
  const date = getDate(instant);
  const time = formatTime(instant);
  return date === getDate(now)
    ? time
    : i18n.t('common.dateAndTime', { date: formatDate(date, 'short'), time });
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('common.minutes', { minutes });
  if (minutes === 0) return i18n.t('common.hours', { hours });
  return i18n.t('common.hoursAndMinutes', { hours, minutes });
}

/** Returns "in 8 min", or "now" from the minute of the event on. */
export function formatCountdown(minutes: number): string {
  return minutes > 0
    ? i18n.t('common.countdown', { duration: formatDuration(minutes) })
    : i18n.t('common.countdownNow');
}
