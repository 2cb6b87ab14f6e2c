import { buildTrain, delayTrain } from '../dev/fakeApi/trainRoutes';
import { formatTime, MINUTE_MS } from '../src/domain/time';
import { getInitialStopIndex, getStopStatuses } from '../src/domain/trainStops';

const NOW = Date.parse('2026-10-27T16:07:00+01:00');
const TRAIN = buildTrain('702', '2026-10-27T15:30:00+01:00');

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function changeMiddleStop(changes, train = TRAIN) {
  return { ...train, stops: train.stops.with(1, { ...train.stops[1], ...changes }) };
}

function getMiddleStopTimes(train, passengerStations = {}, now = NOW) {
  const { arrival, departure } = getStopStatuses(train, passengerStations, now)[1];
  return [arrival, departure].map((time) => time && formatTime(time.displayedAt));
}

it('divides the stops into passed, next and upcoming', () => {
  const phases = getStopStatuses(TRAIN, {}, NOW).map(({ phase }) => phase);

  expect(phases).toEqual(['passed', 'next', 'upcoming']);
});

it('shows the arrival and the departure for a wait of 2 minutes', () => {
  const train = changeMiddleStop({ schedDep: '2026-10-27T16:32:00+01:00' });

  expect(getMiddleStopTimes(train)).toEqual(['16:30', '16:32']);
});

it('shows only the arrival for a wait of 1 minute', () => {
  const train = changeMiddleStop({ schedDep: '2026-10-27T16:31:00+01:00' });

  expect(getMiddleStopTimes(train)).toEqual(['16:30', null]);
});

it('shows the departure of a short wait where the passenger boards', () => {
  const train = changeMiddleStop({ schedDep: '2026-10-27T16:31:00+01:00' });

  expect(getMiddleStopTimes(train, { fromStationId: 'karlovac' })).toEqual([null, '16:31']);
});

it('shows the expected time while the live value is fresh', () => {
  expect(getMiddleStopTimes(delayTrain(TRAIN, 25))).toEqual(['16:55', null]);
});

it('returns to the scheduled time when the live value is older than 10 minutes', () => {
  expect(getMiddleStopTimes(delayTrain(TRAIN, 25), {}, NOW + 11 * MINUTE_MS)).toEqual([
    '16:30',
    null,
  ]);
});

it.each([
  ['running', true],
  ['cancelled', false],
])('for a cancelled stop of a %s train, isSkipped is %s', (state, expected) => {
  const train = changeMiddleStop({ cancelled: true }, { ...TRAIN, state });

  expect(getStopStatuses(train, {}, NOW)[1].isSkipped).toBe(expected);
});

it("marks one call each when the train calls at the passenger's station twice", () => {
  const stops = ['a', 'b', 'a', 'c', 'a'].map((stationId) => ({ ...TRAIN.stops[1], stationId }));

  const statuses = getStopStatuses(
    { ...TRAIN, stops },
    { fromStationId: 'a', toStationId: 'c' },
    NOW,
  );

  expect(statuses.map(({ passengerRole }) => passengerRole)).toEqual([
    null,
    null,
    'boarding',
    'alighting',
    null,
  ]);
});

it.each([
  ['running', { fromStationId: 'rijeka' }, 1],
  ['scheduled', { fromStationId: 'rijeka' }, 2],
  ['scheduled', {}, 0],
])('opens a %s train with %j at index %i', (state, passengerStations, expected) => {
  const statuses = getStopStatuses({ ...TRAIN, state }, passengerStations, NOW);

  expect(getInitialStopIndex(statuses)).toBe(expected);
});
