import type { Schema } from '../lib/apiTypes';
import { MINUTE_MS, toTimestamp } from './time';
import type { TrainDetail } from './trains';

type Stop = Schema<'StopTime'>;

function addDelay(time: string | null, delayMin: number | null): string | null {
  if (time === null || delayMin === null) return null;
  return new Date(toTimestamp(time) + delayMin * MINUTE_MS).toISOString();
}

function delayStop(stop: Stop, delayMin: number | null): Stop {
  const expArr = addDelay(stop.schedArr, delayMin);
  return { ...stop, delayMin, expArr, expDep: addDelay(stop.schedDep, delayMin) };
}

/**
 * Returns `train` after a `status` message. The message describes only the next stop, so the later
 * stops keep their times until the next fetch.
 */
export function applyTrainStatus(train: TrainDetail, status: Schema<'TrainStatus'>): TrainDetail {
  const { nextStationId, delayMin, state } = status;
  if (nextStationId === train.nextStationId && delayMin === train.delayMin) {
    return { ...train, ...status };
  }

  const isNextStop = ({ stationId }: Stop): boolean => stationId === nextStationId;
  // A train can call at one station twice.
  const nextStop =
    train.stops.find((stop) => isNextStop(stop) && !stop.passed) ??
    train.stops.findLast(isNextStop);
  if (!nextStop) {
    const noNextStop = { nextStationName: null, nextSchedTime: null, nextExpTime: null };
    const stops = train.stops.map((stop) => ({
      ...stop,
      passed: stop.passed || state === 'finished',
      cancelled: stop.cancelled || state === 'cancelled',
    }));
    return { ...train, ...status, ...noNextStop, stops };
  }

  const nextSchedTime =
    nextStationId === train.nextStationId
      ? train.nextSchedTime
      : (nextStop.schedArr ?? nextStop.schedDep);
  return {
    ...train,
    ...status,
    nextStationName: nextStop.stationName,
    nextSchedTime,
    nextExpTime: addDelay(nextSchedTime, delayMin),
    stops: train.stops.map((stop) => ({
      ...(stop === nextStop ? delayStop(stop, delayMin) : stop),
      passed: stop.seq < nextStop.seq,
      // A withdrawn cancellation had marked every stop.
      cancelled: stop.cancelled && train.state !== 'cancelled',
    })),
  };
}
