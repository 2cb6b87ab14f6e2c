import { buildTrip, delayTrip } from '../dev/fakeApi/timetableRoutes';
import { getResultRows } from '../src/features/timetable/getResultRows';

const TODAY = '2026-10-27';

function buildTripAt(number, time, overrides) {
  return buildTrip(number, `${TODAY}T${time}:00+01:00`, overrides);
}

function getTripRows(trips, overrides = {}) {
  const input = {
    day: { date: TODAY, trips },
    nextDay: null,
    time: undefined,
    earlierTripCount: 0,
    now: Date.now(),
  };
  return getResultRows({ ...input, ...overrides }).rows.filter(({ kind }) => kind === 'trip');
}

const getNumbers = (rows) => rows.map(({ status }) => status.trip.number);

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T16:07:00+01:00`) }));

it('starts at the chosen time', () => {
  const trips = [buildTripAt('1', '17:59'), buildTripAt('2', '18:00')];

  expect(getNumbers(getTripRows(trips, { time: '18:00' }))).toEqual(['2']);
});

it('reveals the latest of the earlier trips first', () => {
  const trips = [buildTripAt('1', '06:00'), buildTripAt('2', '07:00'), buildTripAt('3', '18:00')];

  expect(getNumbers(getTripRows(trips, { earlierTripCount: 1 }))).toEqual(['2', '3']);
});

it('orders trips by their expected departure', () => {
  const trips = [delayTrip(buildTripAt('1', '16:00'), 25), buildTripAt('2', '16:15')];

  expect(getNumbers(getTripRows(trips))).toEqual(['2', '1']);
});

it('keeps a late train that was due before midnight', () => {
  jest.setSystemTime(new Date(`${TODAY}T00:05:00+01:00`));
  const trips = [delayTrip(buildTrip('1', '2026-10-26T23:50:00+01:00'), 25)];

  expect(getTripRows(trips)).toMatchObject([{ minutesToDeparture: 10 }]);
});

it('counts down to the first train that is neither cancelled nor possibly departed', () => {
  const trips = [
    buildTripAt('1', '16:02'),
    buildTripAt('2', '16:10', { cancelled: true }),
    buildTripAt('3', '16:20'),
    buildTripAt('4', '16:30'),
  ];

  expect(getTripRows(trips).map((row) => row.minutesToDeparture)).toEqual([null, null, 13, null]);
});
