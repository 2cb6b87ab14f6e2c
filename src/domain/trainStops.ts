import type { Schema } from '../lib/apiTypes';
import { type Delay, isLiveValueFresh } from './delay';
import { getMinuteDifference } from './time';
import type { TrainDetail } from './trains';

const MIN_DISPLAYED_WAIT_MINUTES = 2;

type StopTime = Schema<'StopTime'>;

export interface PassengerStations {
  fromStationId?: string;
  toStationId?: string;
}

export interface DisplayedTime {
  scheduledAt: string;
  displayedAt: string;
  delay: Delay;
}

export interface StopStatus {
  stop: StopTime;
  phase: 'passed' | 'next' | 'upcoming';
  /** The train runs, but does not call here. */
  isSkipped: boolean;
  passengerRole: 'boarding' | 'alighting' | null;
  /** At least one of the two is set, and both are for a wait of 2 minutes or more. */
  arrival: DisplayedTime | null;
  departure: DisplayedTime | null;
}

function getStopTimes(
  stop: StopTime,
  isLive: boolean,
  isBoarding: boolean,
): Pick<StopStatus, 'arrival' | 'departure'> {
  function getTime(scheduledAt: string | null, expectedAt: string | null): DisplayedTime | null {
    if (scheduledAt === null) return null;
    if (stop.cancelled) return { scheduledAt, displayedAt: scheduledAt, delay: 'cancelled' };
    if (!isLive || !expectedAt) return { scheduledAt, displayedAt: scheduledAt, delay: 'unknown' };
    const delay = getMinuteDifference(scheduledAt, expectedAt);
    return { scheduledAt, displayedAt: expectedAt, delay };
  }

  const arrival = getTime(stop.schedArr, stop.expArr);
  const departure = getTime(stop.schedDep, stop.expDep);
  if (!arrival || !departure) return { arrival, departure };

  const waitMinutes = Math.max(
    getMinuteDifference(arrival.scheduledAt, departure.scheduledAt),
    getMinuteDifference(arrival.displayedAt, departure.displayedAt),
  );
  if (waitMinutes >= MIN_DISPLAYED_WAIT_MINUTES && !stop.cancelled) return { arrival, departure };
  // A boarding passenger sees the departure, as in the timetable result.
  return isBoarding ? { arrival: null, departure } : { arrival, departure: null };
}

/** A train can call at a station twice, so this picks the closest pair of calls in order. */
function findPassengerIndexes(
  stops: StopTime[],
  { fromStationId, toStationId }: PassengerStations,
): { fromIndex: number; toIndex: number } {
  const stationIds: (string | undefined)[] = stops.map(({ stationId }) => stationId);
  const toIndex = stationIds.indexOf(toStationId, stationIds.indexOf(fromStationId) + 1);
  return { fromIndex: stationIds.lastIndexOf(fromStationId, toIndex), toIndex };
}

export function getStopStatuses(
  train: TrainDetail,
  passengerStations: PassengerStations,
  now: number,
): StopStatus[] {
  const isLive = isLiveValueFresh(train.liveUpdatedAt, now);
  const { fromIndex, toIndex } = findPassengerIndexes(train.stops, passengerStations);
  const nextIndex = train.stops.findIndex(
    ({ stationId, passed }) => stationId === train.nextStationId && !passed,
  );

  function getPhase(stop: StopTime, index: number): StopStatus['phase'] {
    if (stop.passed) return 'passed';
    return index === nextIndex && train.state === 'running' ? 'next' : 'upcoming';
  }

  function getPassengerRole(index: number): StopStatus['passengerRole'] {
    if (index === fromIndex) return 'boarding';
    return index === toIndex ? 'alighting' : null;
  }

  return train.stops.map((stop, index) => ({
    stop,
    phase: getPhase(stop, index),
    isSkipped: stop.cancelled && train.state !== 'cancelled',
    passengerRole: getPassengerRole(index),
    ...getStopTimes(stop, isLive, index === fromIndex),
  }));
}

/** Returns the stop that the list opens at: the next stop, else the passenger's, else the first. */
export function getInitialStopIndex(statuses: StopStatus[]): number {
  const nextIndex = statuses.findIndex(({ phase }) => phase === 'next');
  if (nextIndex >= 0) return nextIndex;
  return Math.max(
    0,
    statuses.findIndex(({ passengerRole }) => passengerRole === 'boarding'),
  );
}
