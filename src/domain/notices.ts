import type { Schema } from '../lib/apiTypes';
import { HOUR_MS, toTimestamp } from './time';

const LATEST_NOTICE_COUNT = 3;
const MAX_CHECK_AGE_MS = HOUR_MS;
const PHASE_ORDER = ['active', 'upcoming', 'expired'] as const;

export type Notice = Schema<'Notice'>;
export type NoticePeriod = Schema<'NoticePeriod'>;
export type NoticePhase = (typeof PHASE_ORDER)[number];
export type NoticeFilter = 'active' | 'all';

/** Returns the period that is in force at `now`, or else the next one. */
export function findRemainingPeriod(notice: Notice, now: number): NoticePeriod | undefined {
  return notice.periods.find(({ validTo }) => validTo === null || now <= toTimestamp(validTo));
}

/**
 * Reads `periods` instead of the server's `active`, which goes out of date in the cache. Between
 * two periods a notice is upcoming.
 */
export function getNoticePhase(notice: Notice, now: number): NoticePhase {
  const period = findRemainingPeriod(notice, now);
  if (!period) return 'expired';
  return toTimestamp(period.validFrom) <= now ? 'active' : 'upcoming';
}

/** Orders notices as active, upcoming, expired, and in each group the most recently seen first. */
function sortNotices(notices: readonly Notice[], now: number): Notice[] {
  const getRank = (notice: Notice): number => PHASE_ORDER.indexOf(getNoticePhase(notice, now));
  return [...notices].sort(
    (a, b) => getRank(a) - getRank(b) || toTimestamp(b.firstSeenAt) - toTimestamp(a.firstSeenAt),
  );
}

/** Returns the 3 unexpired notices that were first seen most recently, active ones first. */
export function getLatestNotices(notices: readonly Notice[], now: number): Notice[] {
  return sortNotices(notices, now)
    .filter((notice) => getNoticePhase(notice, now) !== 'expired')
    .slice(0, LATEST_NOTICE_COUNT);
}

/** Returns the notices that pass `filter`, in order, with `firstNoticeId` moved to the top. */
export function filterNotices(
  notices: readonly Notice[],
  filter: NoticeFilter,
  now: number,
  firstNoticeId?: string,
): Notice[] {
  return sortNotices(notices, now)
    .filter((notice) => filter === 'all' || getNoticePhase(notice, now) === 'active')
    .sort((a, b) => Number(b.id === firstNoticeId) - Number(a.id === firstNoticeId));
}

/** Returns true when the operator's page was last read more than an hour before `now`. */
export function isNoticeCheckStale(checkedAt: string, now: number): boolean {
  return now - toTimestamp(checkedAt) > MAX_CHECK_AGE_MS;
}
