import { STATIONS } from '../dev/fakeApi/timetableRoutes';
import { buildTrain } from '../dev/fakeApi/trainRoutes';
import {
  findTrainsByNumber,
  findTrainsByStation,
  parseTrainNumber,
} from '../src/domain/trainSearch';

const DEPARTURE = '2026-10-27T15:30:00+01:00';

const getNumbers = (trains) => trains.map(({ number }) => number);

it.each([
  ['523', '523'],
  [' 523 ', '523'],
  ['IC 523', '523'],
  ['vlak 0523', '523'],
  ['0', '0'],
  ['Karlovac', null],
  ['', null],
])('parses "%s" as the train number %s', (searchText, expected) => {
  expect(parseTrainNumber(searchText)).toBe(expected);
});

it('lists the exact number once, before the running trains that start with it', () => {
  const [exact, longer, other] = ['74', '745', '174'].map((number) =>
    buildTrain(number, DEPARTURE),
  );

  expect(getNumbers(findTrainsByNumber([other, longer, exact], [exact], '74'))).toEqual([
    '74',
    '745',
  ]);
});

it('finds a train by a station between its ends, ignoring diacritics', () => {
  const trains = [
    buildTrain('702', DEPARTURE),
    buildTrain('790', DEPARTURE, { stationIds: ['a', STATIONS.cakovec.id, 'b'] }),
  ];

  expect(getNumbers(findTrainsByStation(trains, Object.values(STATIONS), 'CAKOVEC'))).toEqual([
    '790',
  ]);
});

it('lists a train once when several of its stations match', () => {
  const trains = [buildTrain('702', DEPARTURE)];

  expect(findTrainsByStation(trains, Object.values(STATIONS), 'k')).toHaveLength(1);
});
