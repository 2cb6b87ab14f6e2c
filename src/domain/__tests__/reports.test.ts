import { formatReportAge, getReportLength, upsertReport } from '../reports';

const NOW = Date.parse('2026-10-27T16:07:00+01:00');

it.each([
  ['  čćž \n', 3],
  ['🚆🚆', 2],
  ['👩‍👧', 3],
  ['a\r\nb', 3],
])('counts the code points of %j as the server does', (text, expected) => {
  expect(getReportLength(text)).toBe(expected);
});

it.each([
  ['2026-10-27T16:07:20+01:00', 'just now'],
  ['2026-10-27T14:56:00+01:00', '1 h 11 min ago'],
  ['2026-10-27T12:40:00+01:00', '12:40'],
])('formats the age of createdAt=%s', (createdAt, expected) => {
  expect(formatReportAge(createdAt, NOW)).toBe(expected);
});

it('inserts a restored report by its time', () => {
  const newer = { id: 'newer', createdAt: '2026-10-27T16:00:00+01:00' };
  const restored = { id: 'restored', createdAt: '2026-10-27T15:00:00+01:00' };

  expect(upsertReport([newer], restored).map(({ id }) => id)).toEqual(['newer', 'restored']);
});
