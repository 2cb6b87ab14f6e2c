/** Moves trains on by their last known times while the server cannot say where they are. */
import type { Schema } from '../lib/apiTypes';
import { MINUTE_MS, toTimestamp } from './time';
import type { Train, TrainDetail } from './trains';
import { applyTrainStatus } from './trainStatus';

/** A response up to this age is shown as it is. */
const MAX_RESPONSE_AGE_MS = 2 * MINUTE_MS;
/** A summary has only the delay at the next stop, which can grow before the destination. */
const ARRIVAL_MARGIN_MS = 30 * MINUTE_MS;

function hasEnded(train: Train, updatedAt: number, now: number): boolean {
  const arrivalAt = toTimestamp(train.schedArr) + (train.delayMin ?? 0) * MINUTE_MS;
  return now > Math.max(arrivalAt, updatedAt) + ARRIVAL_MARGIN_MS;
}

/**
 * Returns a list of running trains from `updatedAt` without those that have ended since. An
 * outdated list with none left says nothing about the present, so it becomes undefined.
 */
export function removeEndedTrains(
  trains: Train[],
  updatedAt: number,
  now: number,
): Train[] | undefined {
  if (now - updatedAt <= MAX_RESPONSE_AGE_MS) return trains;
  const remainingTrains = trains.filter((train) => !hasEnded(train, updatedAt, now));
  return remainingTrains.length > 0 ? remainingTrains : undefined;
}

/** Returns a run from `updatedAt` as finished once it has ended. A cancellation stays. */
export function finishEndedTrain(train: Train, updatedAt: number, now: number): Train {
  const isFinished = train.state !== 'cancelled' && hasEnded(train, updatedAt, now);
  return isFinished ? { ...train, state: 'finished' } : train;
}

function getLastKnownTime(stop: Schema<'StopTime'>): number {
  return toTimestamp(stop.expDep ?? stop.schedDep ?? stop.expArr ?? stop.schedArr ?? 0);
}

/** Returns a train from `updatedAt` with the state and the next stop that are due at `now`. */
export function advanceTrain(train: TrainDetail, updatedAt: number, now: number): TrainDetail {
  const remainingStops = train.stops.filter(({ passed, cancelled }) => !passed && !cancelled);
  const [knownNextStop] = remainingStops;
  if (!knownNextStop || now - updatedAt <= MAX_RESPONSE_AGE_MS) return train;

  // After a feed outage the times are scheduled ones, and a late train is overdue at its next stop.
  const overdueMs = Math.max(0, updatedAt - getLastKnownTime(knownNextStop));
  const nextStop = remainingStops.find((stop) => getLastKnownTime(stop) + overdueMs >= now);
  if (nextStop === knownNextStop) return train;

  const advancedTrain = applyTrainStatus(train, {
    ...train,
    state: nextStop ? 'running' : 'finished',
    nextStationId: nextStop?.stationId ?? null,
    delayMin: (nextStop ?? remainingStops.at(-1))?.delayMin ?? null,
  });
  const passedShare =
    advancedTrain.stops.findLastIndex(({ passed }) => passed) / (train.stops.length - 1);
  return { ...advancedTrain, progress: Math.max(train.progress, passedShare) };
}
