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

it('combines a date and a time in Zagreb', () => {
  expect(combineDateAndTime('2026-07-10', '22:15')).toBe(Date.parse('2026-07-10T20:15:00Z'));
});

it("adds calendar days across the device's own DST change", () => {
  expect(addDaysToDate('2026-11-01', 1)).toBe('2026-11-02');
});

it('detects a device outside the Croatian offset', () => {
  expect(isDeviceOnCroatianTime(Date.parse('2026-10-27T12:00:00Z'))).toBe(false);
});
