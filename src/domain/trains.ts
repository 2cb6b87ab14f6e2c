import type { TFunction } from 'i18next';

import type { Schema } from '../lib/apiTypes';
import { type Delay, formatSpokenDelay, getDelay } from './delay';
import { formatTime } from './time';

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

/** Returns "Train 745" or "Bus 7800". */
export function formatTrainName(train: Pick<Train, 'number' | 'category'>, t: TFunction): string {
  return t(train.category === 'bus' ? 'trains.busTitle' : 'trains.trainTitle', {
    number: train.number,
  });
}

/** Returns the train's state in one line, such as "Next stop Ivanić Grad at 16:25". */
export function formatTrainState(train: Train, delay: Delay, t: TFunction): string {
  if (train.state === 'finished') return t('trains.finished');
  return t(`trains.state.${train.state}`, {
    station: train.nextStationName,
    time: formatTime(getNextStopTime(train, delay) ?? train.schedDep),
  });
}

/** Returns "Train 745 to Vukovar", which starts a screen reader's sentence. */
export function formatSpokenDirection(
  { category, number, destinationName }: Pick<Train, 'category' | 'number' | 'destinationName'>,
  t: TFunction,
): string {
  return t(category === 'bus' ? 'timetable.spokenBus' : 'timetable.spokenTrain', {
    number,
    destination: destinationName,
  });
}

/** Returns what a screen reader speaks for a train: "Train 745 to Vukovar, 25 minutes late". */
export function formatSpokenTrain(train: Train, delay: Delay, t: TFunction): string {
  const name = formatSpokenDirection(train, t);
  return hasDelayBadge(train, delay) ? `${name}, ${formatSpokenDelay(delay, t)}` : name;
}
