import type { Schema } from '../lib/apiTypes';
import { type Delay, getDelay } from './delay';
import { getStopEventStatus, type StopEventStatus } from './stopEvent';
import { getDate, getDayDifference, getMinuteDifference, toTimestamp } from './time';

export type Trip = Schema<'Trip'>;

/** A trip with the times and delays that hold at one moment. */
export interface TripStatus {
  trip: Trip;
  phase: StopEventStatus['phase'];
  departureAt: string;
  departureDelay: Delay;
  arrivalAt: string;
  arrivalDelay: Delay;
}

function getTripStatus(trip: Trip, now: number): TripStatus {
  const departure = getStopEventStatus(
    { ...trip, scheduledAt: trip.schedDep, expectedAt: trip.expDep },
    now,
  );
  const arrivalDelay = getDelay({ ...trip, delayMin: trip.arrivalDelayMin }, now);
  const arrivalAt =
    typeof arrivalDelay === 'number' ? (trip.expArr ?? trip.schedArr) : trip.schedArr;
  return {
    trip,
    phase: departure.phase,
    departureAt: departure.displayedAt,
    departureDelay: departure.delay,
    arrivalAt,
    arrivalDelay,
  };
}

/** Returns the trips in the order in which they leave. */
export function getTripStatuses(trips: readonly Trip[], now: number): TripStatus[] {
  return trips
    .map((trip) => getTripStatus(trip, now))
    .sort((a, b) => toTimestamp(a.departureAt) - toTimestamp(b.departureAt));
}

/** Returns true for a trip that a passenger can still count on. */
export function isUpcomingTrip({ phase, departureDelay }: TripStatus): boolean {
  return phase === 'upcoming' && departureDelay !== 'cancelled';
}

export function getDurationMinutes({
  trip,
  departureAt,
  departureDelay,
  arrivalAt,
  arrivalDelay,
}: TripStatus): number {
  // One expected and one scheduled time would make the journey look shorter or longer than it is.
  const isFullyLive = typeof departureDelay === 'number' && typeof arrivalDelay === 'number';
  return isFullyLive
    ? getMinuteDifference(departureAt, arrivalAt)
    : getMinuteDifference(trip.schedDep, trip.schedArr);
}

/** Returns how many calendar days after the departure the trip arrives. */
export function getArrivalDayOffset({ departureAt, arrivalAt }: TripStatus): number {
  return getDayDifference(getDate(departureAt), getDate(arrivalAt));
}

/** Splits a day's trips at `startAt`, or, when it is null, into departed and remaining ones. */
export function splitTrips(
  statuses: readonly TripStatus[],
  startAt: number | null,
): { earlier: TripStatus[]; later: TripStatus[] } {
  const isEarlier = ({ phase, departureAt }: TripStatus): boolean =>
    startAt === null ? phase === 'departed' : toTimestamp(departureAt) < startAt;
  return {
    earlier: statuses.filter(isEarlier),
    later: statuses.filter((status) => !isEarlier(status)),
  };
}

/**
 * Returns today's trips. When they were downloaded before midnight, it adds the previous day's
 * trips that have not left, as a newer response would.
 */
export function addOvernightTrips(
  { trips, updatedAt }: { trips: Trip[]; updatedAt: number },
  previousDayTrips: readonly Trip[],
  now: number,
): Trip[] {
  if (getDate(updatedAt) >= getDate(now)) return trips;
  const overnightTrips = getTripStatuses(previousDayTrips, now)
    .filter(({ phase }) => phase !== 'departed')
    .map(({ trip }) => trip);
  return [...overnightTrips, ...trips];
}
