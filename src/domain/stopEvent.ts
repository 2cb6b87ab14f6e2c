import { type Delay, getDelay, type LiveFields } from './delay';
import { getMinuteDifference } from './time';

const UNKNOWN_DELAY_GRACE_MINUTES = 10;

/** A departure or an arrival of one train at one station, as the API reports it. */
export interface StopEvent extends LiveFields {
  scheduledAt: string;
  expectedAt: string | null;
}

export interface StopEventStatus {
  delay: Delay;
  /** The expected time while the live value is fresh, otherwise the scheduled time. */
  displayedAt: string;
  phase: 'upcoming' | 'possiblyDeparted' | 'departed';
}

/**
 * A train stays listed through the minute of its expected time. Without a fresh live value it
 * stays 10 minutes beyond its last known time, as possibly departed.
 */
export function getStopEventStatus(event: StopEvent, now: number): StopEventStatus {
  const delay = getDelay(event, now);
  const lastKnownAt = event.expectedAt ?? event.scheduledAt;
  const displayedAt = typeof delay === 'number' ? lastKnownAt : event.scheduledAt;

  if (getMinuteDifference(displayedAt, now) <= 0) return { delay, displayedAt, phase: 'upcoming' };

  const graceMinutes = typeof delay === 'number' ? 0 : UNKNOWN_DELAY_GRACE_MINUTES;
  if (getMinuteDifference(lastKnownAt, now) > graceMinutes) {
    return { delay, displayedAt, phase: 'departed' };
  }
  return { delay, displayedAt, phase: delay === 'cancelled' ? 'upcoming' : 'possiblyDeparted' };
}
