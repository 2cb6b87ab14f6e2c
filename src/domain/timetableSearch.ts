import { addDaysToDate, getDayDifference } from './time';

export const MAX_DAYS_AHEAD = 30;

export interface RouteDay {
  fromStationId: string;
  toStationId: string;
  date: string;
}

type ValidationCode = 'same_station' | 'date_out_of_range';

export function getSearchableDates(today: string): string[] {
  return Array.from({ length: MAX_DAYS_AHEAD + 1 }, (_, index) => addDaysToDate(today, index));
}

/** Applies the server's rules on the device, and returns the server's code for a breach. */
export function validateSearch(search: RouteDay, today: string): ValidationCode | null {
  if (search.fromStationId === search.toStationId) return 'same_station';
  // A link can carry any value as the date, including ISO 8601 forms that the server refuses.
  if (!/^\d{4}-\d{2}-\d{2}$/.test(search.date)) return 'date_out_of_range';
  const daysAhead = getDayDifference(today, search.date);
  return daysAhead >= 0 && daysAhead <= MAX_DAYS_AHEAD ? null : 'date_out_of_range';
}

/** Returns `time` if it is HH:mm. A link can carry any text in its place. */
export function parseSearchTime(time: string | undefined): string | undefined {
  return time !== undefined && /^([01]\d|2[0-3]):[0-5]\d$/.test(time) ? time : undefined;
}
