import {
  addDaysToDate,
  combineDateAndTime,
  formatTime,
  getDate,
  getMinuteDifference,
  isDeviceOnCroatianTime,
} from '../time';

it('reads the date in Zagreb while the device is still on the previous one', () => {
  expect(getDate('2026-10-27T23:30:00Z')).toBe('2026-10-28');
});

it.each([
  ['2026-03-29T00:59:00Z', '01:59'],
  ['2026-03-29T01:00:00Z', '03:00'],
  ['2026-10-25T00:30:00Z', '02:30'],
  ['2026-10-25T01:30:00Z', '02:30'],
])('formats %s as %s on a DST night', (instant, expected) => {
  expect(formatTime(instant)).toBe(expected);
});

it.each([
  ['2026-03-29T01:30:00+01:00', '2026-03-29T03:30:00+02:00', 60],
  ['2026-10-25T01:30:00+02:00', '2026-10-25T03:30:00+01:00', 180],
])('measures elapsed minutes from %s to %s', (from, to, expected) => {
  expect(getMinuteDifference(from, to)).toBe(expected);
});

it("formats a time that the device's own DST change skips", () => {
  expect(formatTime('2026-03-08T02:30:00+01:00')).toBe('02:30');
});

it('calls Intl once for all the times of one hour', () => {
  formatTime('2026-06-01T10:00:00Z');
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');

  formatTime('2026-06-01T10:59:00Z');

  expect(formatToParts).not.toHaveBeenCalled();
});

it.each([
  ['2026-07-10', '22:15', '2026-07-10T22:15:00+02:00'],
  ['2026-03-29', '01:59', '2026-03-29T01:59:00+01:00'],
  ['2026-03-29', '02:30', '2026-03-29T03:30:00+02:00'],
  ['2026-03-29', '03:00', '2026-03-29T03:00:00+02:00'],
  ['2026-10-25', '02:30', '2026-10-25T02:30:00+02:00'],
  ['2026-10-25', '03:00', '2026-10-25T03:00:00+01:00'],
])('combines %s and %s into %s', (date, time, expected) => {
  expect(combineDateAndTime(date, time)).toBe(Date.parse(expected));
});

it("adds calendar days across the device's own DST change", () => {
  expect(addDaysToDate('2026-11-01', 1)).toBe('2026-11-02');
});

it('detects a device outside the Croatian offset', () => {
  expect(isDeviceOnCroatianTime(Date.parse('2026-10-27T12:00:00Z'))).toBe(false);
});
