import { i18n } from '../../i18n';
import { formatDelay, getDelay, getDelayTone } from '../delay';

const NOW = Date.parse('2026-10-27T16:07:00+01:00');
const liveFields = { delayMin: 4, liveUpdatedAt: '2026-10-27T15:57:00+01:00', cancelled: false };

it('keeps a live value that is 10 minutes old', () => {
  expect(getDelay(liveFields, NOW)).toBe(4);
});

it('returns "unknown" for a live value older than 10 minutes', () => {
  expect(getDelay(liveFields, NOW + 1)).toBe('unknown');
});

it('returns "unknown", not zero, for a null delayMin', () => {
  expect(getDelay({ ...liveFields, delayMin: null }, NOW)).toBe('unknown');
});

it('keeps a cancellation after its live value expires', () => {
  expect(getDelay({ ...liveFields, cancelled: true }, NOW + 86_400_000)).toBe('cancelled');
});

it.each([
  [-2, 'early'],
  [0, 'On time'],
  [25, '+25 min'],
  ['unknown', 'no live data'],
  ['cancelled', 'Cancelled'],
])('formats delay=%s as "%s"', (delay, expected) => {
  expect(formatDelay(delay, i18n.t)).toBe(expected);
});

it.each([
  [5, 'success'],
  [6, 'warning'],
  [20, 'warning'],
  [21, 'danger'],
])('gives delay=%i the tone %s', (delay, expected) => {
  expect(getDelayTone(delay)).toBe(expected);
});
