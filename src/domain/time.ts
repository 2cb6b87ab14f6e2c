/** Calendar and clock rules, all in Europe/Zagreb. A `date` is yyyy-MM-dd and a `time` is HH:mm. */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const TIME_ZONE = 'Europe/Zagreb';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_FORMAT = 'yyyy-MM-dd';
const TIME_FORMAT = 'HH:mm';
const SUMMER_OFFSET_MS = 2 * HOUR_MS;

/** Epoch milliseconds, or ISO 8601 with an offset. */
export type Instant = number | string;

export function toTimestamp(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

const hourFormat = new Intl.DateTimeFormat('en-US', { timeZone: TIME_ZONE, hour: 'numeric' });
const offsetsByHour = new Map<number, number>();

/** Intl is a native call on Hermes, so it runs once for each hour: DST changes on the hour. */
function getOffsetMs(timestamp: number): number {
  const hourIndex = Math.floor(timestamp / HOUR_MS);
  let offsetMs = offsetsByHour.get(hourIndex);
  if (offsetMs === undefined) {
    const localHour = parseInt(hourFormat.format(timestamp), 10);
    // The offset is 1 or 2 hours, so modulo 12 it is the same for a 12-hour and a 24-hour format.
    offsetMs = ((localHour - new Date(timestamp).getUTCHours() + 24) % 12) * HOUR_MS;
    offsetsByHour.set(hourIndex, offsetMs);
  }
  return offsetMs;
}

/** Returns yyyy-MM-ddTHH:mm in Zagreb, whatever the device's zone and its own DST changes. */
function formatWallClock(instant: Instant): string {
  const timestamp = toTimestamp(instant);
  return new Date(timestamp + getOffsetMs(timestamp)).toISOString().slice(0, 16);
}

export function getDate(instant: Instant): string {
  return formatWallClock(instant).slice(0, DATE_FORMAT.length);
}

export function formatTime(instant: Instant): string {
  return formatWallClock(instant).slice(-TIME_FORMAT.length);
}

/** A time that DST skips moves one hour later, and a repeated one means its first occurrence. */
export function combineDateAndTime(date: string, time: string): number {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  return wallClock - getOffsetMs(wallClock - SUMMER_OFFSET_MS);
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
