import { getStopEventStatus } from '../stopEvent';

const toInstant = (time) => `2026-10-27T${time}+01:00`;
const scheduledEvent = {
  scheduledAt: toInstant('16:00:00'),
  expectedAt: null,
  delayMin: null,
  liveUpdatedAt: null,
  cancelled: false,
};
const lateEvent = {
  ...scheduledEvent,
  expectedAt: toInstant('16:25:00'),
  delayMin: 25,
  liveUpdatedAt: toInstant('16:24:00'),
};
const staleEvent = { ...lateEvent, liveUpdatedAt: toInstant('15:50:00') };

function getPhase(event, time) {
  return getStopEventStatus(event, Date.parse(toInstant(time))).phase;
}

it.each([
  ['16:25:59', 'upcoming'],
  ['16:26:00', 'departed'],
])('at %s, a train expected at 16:25 is %s', (time, expected) => {
  expect(getPhase(lateEvent, time)).toBe(expected);
});

it.each([
  ['16:00:59', 'upcoming'],
  ['16:10:59', 'possiblyDeparted'],
  ['16:11:00', 'departed'],
])('at %s, a 16:00 train without live data is %s', (time, expected) => {
  expect(getPhase(scheduledEvent, time)).toBe(expected);
});

it('keeps a late train listed after its live value expires', () => {
  expect(getPhase(staleEvent, '16:20:00')).toBe('possiblyDeparted');
});

it('displays the scheduled time after the live value expires', () => {
  expect(getStopEventStatus(staleEvent, Date.parse(toInstant('16:20:00'))).displayedAt).toBe(
    toInstant('16:00:00'),
  );
});

it('never marks a cancelled train as possibly departed', () => {
  expect(getPhase({ ...scheduledEvent, cancelled: true }, '16:05:00')).toBe('upcoming');
});
