/**
 * Calendar and clock rules, all in Europe/Zagreb. A `date` is yyyy-MM-dd and a `time` is HH:mm.
 *
 * date-fns-tz needs only the numeric Intl fields that Hermes implements, so no polyfill is bundled.
 */
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const TIME_ZONE = 'Europe/Zagreb';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_FORMAT = 'yyyy-MM-dd';
const TIME_FORMAT = 'HH:mm';

/** Epoch milliseconds, or ISO 8601 with an offset. */
export type Instant = number | string;

export function toTimestamp(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

export function getDate(instant: Instant): string {
  return formatInTimeZone(toTimestamp(instant), TIME_ZONE, DATE_FORMAT);
}

export function formatTime(instant: Instant): string {
  return formatInTimeZone(toTimestamp(instant), TIME_ZONE, TIME_FORMAT);
}

export function combineDateAndTime(date: string, time: string): number {
  return fromZonedTime(`${date}T${time}:00`, TIME_ZONE).getTime();
}

export function addDaysToDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), DATE_FORMAT);
}

export function getDayDifference(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** Returns the difference of the two clock readings: seconds are dropped, as in `formatTime`. */
export function getMinuteDifference(from: Instant, to: Instant): number {
  return Math.floor(toTimestamp(to) / MINUTE_MS) - Math.floor(toTimestamp(from) / MINUTE_MS);
}

export function isDeviceOnCroatianTime(now: number): boolean {
  return format(now, TIME_FORMAT) === formatTime(now);
}
