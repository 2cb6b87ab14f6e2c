import type { TFunction } from 'i18next';

import { formatSpokenDelay } from '../../domain/delay';
import { formatTime } from '../../domain/time';
import { formatSpokenDirection } from '../../domain/trains';
import { getArrivalDayOffset, type TripStatus } from '../../domain/trips';

/** Returns the sentence that a screen reader speaks for a trip. Empty `details` are left out. */
export function formatSpokenTrip(
  status: TripStatus,
  hasDelay: boolean,
  details: (string | null)[],
  t: TFunction,
): string {
  const arrivalKey = getArrivalDayOffset(status) > 0 ? 'spokenNextDayArrival' : 'spokenArrival';
  const parts = [
    formatSpokenDirection(status.trip, t),
    t('timetable.spokenDeparture', { time: formatTime(status.departureAt) }),
    hasDelay && formatSpokenDelay(status.departureDelay, t),
    t(`timetable.${arrivalKey}`, { time: formatTime(status.arrivalAt) }),
    ...details,
  ];
  return parts.filter(Boolean).join(', ');
}
