import type { ErrorCode } from '../../lib/apiError';

/** Texts by API error code. A code without a text reads as `unknown`. */
export const errors = {
  unknown: 'Something went wrong on our side. Please try again.',
  network: "Can't reach Peron. Check your connection and try again.",
  timeout: 'Peron is taking too long to answer. Please try again.',
  same_station: 'Choose two different stations',
  date_out_of_range: 'Choose a date from today to 30 days ahead',
  station_not_found: "We don't know this station. It may have been renamed.",
  timetable_not_published: "The timetable for this date hasn't been published yet.",
} satisfies Partial<Record<ErrorCode, string>>;
