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
  ride_too_far: 'You need to be within 2 km of the train or a station on its current stretch.',
  train_not_departed: 'You can confirm your ride from 15 minutes before it departs.',
  train_finished: "It has reached its last stop, so rides can't be confirmed any more.",
  train_cancelled: "A ride can't be confirmed on a cancelled train.",
  train_not_found: "This train isn't in the timetable any more.",
  ride_expired: 'Rides close 30 minutes after the train is due at its last stop.',
  user_suspended: "You can't confirm rides or post reports for now.",
  ride_required: "Your ride on this train has ended, so you can't post any more.",
  display_name_required: 'Choose a display name in Profile before you post.',
  report_too_soon: 'You can post once every 3 minutes. Please wait; your draft is kept.',
  report_limit_reached: "You've posted 10 reports on this ride, which is the limit.",
  report_text_too_long: 'Use at most 140 characters',
  report_text_invalid: "The text has hidden characters that can't be posted. Try typing it again.",
  report_not_found: 'This report is no longer available.',
  own_report: "You can't flag your own report.",
} satisfies Partial<Record<ErrorCode, string>>;
