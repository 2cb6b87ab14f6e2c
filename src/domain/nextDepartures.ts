import type { Schema } from '../lib/apiTypes';
import { addDaysToDate, combineDateAndTime, getDate, toTimestamp } from './time';
import { MAX_DAYS_AHEAD } from './timetableSearch';
import { getTripStatuses, isUpcomingTrip, type Trip, type TripStatus } from './trips';

export const NEXT_DEPARTURE_COUNT = 2;

type Timetable = Schema<'TimetableResponse'>;

export interface NextDepartures {
  departures: TripStatus[];
  /** The cancelled trips that would have left before the last of `departures`. */
  cancellations: TripStatus[];
  /** The notices that affect a remaining trip of today, or one of `departures`. */
  noticeIds: string[];
  /** The dates that the search needed, in order. Only the last one can be missing. */
  dates: string[];
}

function getNextSearchDate(date: string, timetable: Timetable): string | null {
  return timetable.trips.length > 0 ? addDaysToDate(date, 1) : timetable.nextDate;
}

function isBefore(status: TripStatus, timestamp: number): boolean {
  return toTimestamp(status.departureAt) < timestamp;
}

/**
 * Reads a route's days, starting today, until it has the next departures. It stops early at a date
 * for which `getTimetable` returns undefined.
 */
export function findNextDepartures(
  getTimetable: (date: string) => Timetable | undefined,
  now: number,
): NextDepartures {
  const today = getDate(now);
  const lastDate = addDaysToDate(today, MAX_DAYS_AHEAD);
  const dates: string[] = [];
  const trips: Trip[] = [];

  let date: string | null = today;
  while (date !== null && date <= lastDate) {
    // A train delayed past midnight can leave after the first trains of `date`.
    const dateStartAt = combineDateAndTime(date, '00:00');
    const earlierDepartures = getTripStatuses(trips, now).filter(
      (status) => isUpcomingTrip(status) && isBefore(status, dateStartAt),
    );
    if (earlierDepartures.length >= NEXT_DEPARTURE_COUNT) break;

    dates.push(date);
    const timetable = getTimetable(date);
    if (!timetable) break;
    trips.push(...timetable.trips);
    date = getNextSearchDate(date, timetable);
  }

  const remaining = getTripStatuses(trips, now).filter(({ phase }) => phase === 'upcoming');
  const departures = remaining.filter(isUpcomingTrip).slice(0, NEXT_DEPARTURE_COUNT);
  const lastDeparture = departures.at(-1);
  const lastDepartureAt = lastDeparture ? toTimestamp(lastDeparture.departureAt) : Infinity;
  const tomorrowStartAt = combineDateAndTime(addDaysToDate(today, 1), '00:00');
  return {
    departures,
    cancellations: remaining.filter(
      (status) => !isUpcomingTrip(status) && isBefore(status, lastDepartureAt),
    ),
    noticeIds: remaining
      .filter((status) => isBefore(status, tomorrowStartAt) || departures.includes(status))
      .flatMap(({ trip }) => trip.noticeIds),
    dates,
  };
}
