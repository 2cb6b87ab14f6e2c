import { combineDateAndTime, getDate, getMinuteDifference } from '../../domain/time';
import {
  getTripStatuses,
  isUpcomingTrip,
  splitTrips,
  type Trip,
  type TripStatus,
} from '../../domain/trips';

export type ResultRow =
  | {
      kind: 'trip';
      key: string;
      status: TripStatus;
      isToday: boolean;
      minutesToDeparture: number | null;
    }
  | { kind: 'noMoreTrips'; key: string }
  | { kind: 'dateHeading'; key: string; date: string };

interface TimetableDay {
  date: string;
  trips: readonly Trip[];
}

interface ResultInput {
  day: TimetableDay;
  /** Null when `day` is the last searchable date. */
  nextDay: TimetableDay | null;
  /** Without it, the list starts at the first trip that has not departed. */
  time: string | undefined;
  /** How many trips before the start the user has revealed. */
  earlierTripCount: number;
  now: number;
}

export function getResultRows({ day, nextDay, time, earlierTripCount, now }: ResultInput): {
  rows: ResultRow[];
  hasEarlierTrips: boolean;
} {
  const today = getDate(now);
  const statuses = getTripStatuses(day.trips, now);
  const nextDayStatuses = getTripStatuses(nextDay?.trips ?? [], now);
  const nextTrip =
    day.date === today ? [...statuses, ...nextDayStatuses].find(isUpcomingTrip) : undefined;

  function createTripRows(date: string, tripStatuses: TripStatus[]): ResultRow[] {
    return tripStatuses.map((status) => ({
      kind: 'trip',
      key: `${date}/${status.trip.tripId}/${status.trip.schedDep}`,
      status,
      isToday: date === today,
      minutesToDeparture: status === nextTrip ? getMinuteDifference(now, status.departureAt) : null,
    }));
  }

  const { earlier, later } = splitTrips(statuses, time ? combineDateAndTime(day.date, time) : null);
  const hiddenTripCount = Math.max(0, earlier.length - earlierTripCount);
  const rows = createTripRows(day.date, [...earlier.slice(hiddenTripCount), ...later]);
  if (later.length === 0) rows.push({ kind: 'noMoreTrips', key: 'noMoreTrips' });
  if (nextDay) {
    rows.push(
      { kind: 'dateHeading', key: nextDay.date, date: nextDay.date },
      ...createTripRows(nextDay.date, nextDayStatuses),
    );
  }
  return { rows, hasEarlierTrips: hiddenTripCount > 0 };
}
