import type { TFunction } from 'i18next';

import type { Tone } from '../theme';
import { MINUTE_MS, toTimestamp } from './time';

const MAX_LIVE_AGE_MS = 10 * MINUTE_MS;
const MAX_MINOR_DELAY_MINUTES = 5;
const MAX_MODERATE_DELAY_MINUTES = 20;

/** Minutes behind schedule (negative when early). A primitive, so memoised rows compare it by value. */
export type Delay = number | 'cancelled' | 'unknown';

export interface LiveFields {
  delayMin: number | null;
  liveUpdatedAt: string | null;
  cancelled: boolean;
}

/** Returns true when a live value from `updatedAt` is recent enough to show. */
export function isLiveValueFresh(updatedAt: string | null, now: number): boolean {
  return updatedAt !== null && now - toTimestamp(updatedAt) <= MAX_LIVE_AGE_MS;
}

/** A cancellation outranks a delay and never expires. A stale delay is unknown. */
export function getDelay({ delayMin, liveUpdatedAt, cancelled }: LiveFields, now: number): Delay {
  if (cancelled) return 'cancelled';
  return delayMin !== null && isLiveValueFresh(liveUpdatedAt, now) ? delayMin : 'unknown';
}

export function getDelayTone(delay: Delay): Exclude<Tone, 'primary'> {
  if (delay === 'unknown') return 'neutral';
  if (delay === 'cancelled' || delay > MAX_MODERATE_DELAY_MINUTES) return 'danger';
  return delay > MAX_MINOR_DELAY_MINUTES ? 'warning' : 'success';
}

export function formatDelay(delay: Delay, t: TFunction): string {
  if (typeof delay === 'string') return t(`delay.${delay}`);
  if (delay < 0) return t('delay.early');
  return delay === 0 ? t('delay.onTime') : t('delay.late', { minutes: delay });
}

/** Returns the delay as a screen reader speaks it: "3 minutes late". */
export function formatSpokenDelay(delay: Delay, t: TFunction): string {
  if (typeof delay === 'string' || delay === 0) return formatDelay(delay, t);
  return t(delay > 0 ? 'delay.spokenLate' : 'delay.spokenEarly', { count: Math.abs(delay) });
}
