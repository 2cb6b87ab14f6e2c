import type { Schema } from '../lib/apiTypes';
import { type Delay, getDelay } from './delay';

export type Train = Schema<'TrainSummary'>;
export type TrainDetail = Schema<'TrainDetail'>;

/** Returns the delay at the train's next stop. */
export function getTrainDelay(train: Train, now: number): Delay {
  return getDelay({ ...train, cancelled: train.state === 'cancelled' }, now);
}

/** Returns the expected time at the next stop while `delay` is known, else the scheduled one. */
export function getNextStopTime(train: Train, delay: Delay): string | null {
  return (typeof delay === 'number' ? train.nextExpTime : null) ?? train.nextSchedTime;
}

/** Before departure and after arrival, a missing live value is normal and needs no badge. */
export function hasDelayBadge(train: Train, delay: Delay): boolean {
  return delay !== 'unknown' || train.state === 'running';
}
