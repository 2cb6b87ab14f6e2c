import { buildTrip, delayTrip } from '../dev/fakeApi/timetableRoutes';
import { findNextDepartures } from '../src/domain/nextDepartures';

const NOW = Date.parse('2026-10-27T16:07:00+01:00');

const buildDay = (trips, nextDate = null) => ({ trips, nextDate, liveDataAvailable: true });
const buildTripAt = (number, localTime, overrides = {}) =>
  buildTrip(number, `2026-10-${localTime}:00+01:00`, overrides);
const search = (days) => findNextDepartures((date) => days[date], NOW);
const getNumbers = (statuses) => statuses.map(({ trip }) => trip.number);

beforeEach(() => jest.useFakeTimers({ now: NOW }));

it('reads only today when two of its trips have not departed', () => {
  const trips = ['15:00', '17:00', '18:00', '19:00'].map((time) => buildTripAt(time, `27T${time}`));

  const { departures, dates } = search({ '2026-10-27': buildDay(trips) });

  expect(getNumbers(departures)).toEqual(['17:00', '18:00']);
  expect(dates).toEqual(['2026-10-27']);
});

it('continues at nextDate after a day without trips', () => {
  const { departures, dates } = search({
    '2026-10-27': buildDay([buildTripAt('1', '27T17:00')]),
    '2026-10-28': buildDay([], '2026-10-30'),
    '2026-10-30': buildDay([buildTripAt('2', '30T06:00')]),
  });

  expect(getNumbers(departures)).toEqual(['1', '2']);
  expect(dates).toEqual(['2026-10-27', '2026-10-28', '2026-10-30']);
});

it('stops at the first date that is not loaded', () => {
  const { dates } = search({ '2026-10-27': buildDay([buildTripAt('1', '27T17:00')]) });

  expect(dates).toEqual(['2026-10-27', '2026-10-28']);
});

it('stops when nextDate is null', () => {
  expect(search({ '2026-10-27': buildDay([]) }).dates).toEqual(['2026-10-27']);
});

it('requests no date beyond today + 30', () => {
  const { dates } = search({
    '2026-10-27': buildDay([], '2026-11-26'),
    '2026-11-26': buildDay([buildTrip('1', '2026-11-26T06:00:00+01:00')]),
  });

  expect(dates.at(-1)).toBe('2026-11-26');
});

it('keeps a trip until its expected departure', () => {
  const trips = [delayTrip(buildTripAt('1', '27T15:50'), 25)];

  expect(getNumbers(search({ '2026-10-27': buildDay(trips) }).departures)).toEqual(['1']);
});

it("orders a trip delayed past midnight after the next day's first trip", () => {
  const { departures } = search({
    '2026-10-27': buildDay([
      buildTripAt('1', '27T22:00'),
      delayTrip(buildTripAt('2', '27T23:55'), 40),
    ]),
    '2026-10-28': buildDay([buildTripAt('3', '28T00:10')]),
  });

  expect(getNumbers(departures)).toEqual(['1', '3']);
});

it('returns a cancelled trip as a cancellation, not as a departure', () => {
  const { departures, cancellations } = search({
    '2026-10-27': buildDay([
      buildTripAt('1', '27T17:00', { cancelled: true }),
      buildTripAt('2', '27T18:00'),
      buildTripAt('3', '27T19:00'),
      buildTripAt('4', '27T20:00', { cancelled: true }),
    ]),
  });

  expect(getNumbers(departures)).toEqual(['2', '3']);
  expect(getNumbers(cancellations)).toEqual(['1']);
});

it('collects the noticeIds of the remaining trips only', () => {
  const { noticeIds } = search({
    '2026-10-27': buildDay([
      buildTripAt('1', '27T09:00', { noticeIds: ['morning'] }),
      buildTripAt('2', '27T17:00'),
      buildTripAt('3', '27T18:00'),
      buildTripAt('4', '27T22:00', { noticeIds: ['night'] }),
    ]),
  });

  expect(noticeIds).toEqual(['night']);
});
