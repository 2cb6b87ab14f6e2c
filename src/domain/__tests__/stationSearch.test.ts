import { searchStations, splitNameByMatch } from '../stationSearch';

const STATIONS = Object.entries({
  'Zagreb Klara': 50,
  'Zagreb Glavni kolodvor': 900,
  'Zagreb Zapadni Kolodvor': 400,
  Čakovec: 80,
  'Čakovec Buzovec': 90,
  Đakovo: 20,
  'Nova Kapela-Batrina': 60,
  Karlovac: 200,
  Lovinac: 5,
}).map(([name, departureCount]) => ({ id: name, name, departureCount }));

function findNames(query) {
  return searchStations(STATIONS, query).map(({ name }) => name);
}

it.each([
  ['cakovec', 'Čakovec'],
  ['  ČAKOVEC ', 'Čakovec'],
  ['C\u030Cakovec', 'Čakovec'],
  ['dakovo', 'Đakovo'],
  ['djakovo', 'Đakovo'],
  ['glavni zagreb', 'Zagreb Glavni kolodvor'],
  ['zagreb gk', 'Zagreb Glavni kolodvor'],
  ['Zagreb Gl. kol.', 'Zagreb Glavni kolodvor'],
  ['nova kapela - batrina', 'Nova Kapela-Batrina'],
])('ranks first for "%s" the station %s', (query, expected) => {
  expect(findNames(query)[0]).toBe(expected);
});

it('ranks a prefix match above a busier station that only contains the query', () => {
  expect(findNames('lov')).toEqual(['Lovinac', 'Karlovac']);
});

it('ranks equal matches by departureCount', () => {
  expect(findNames('zagr')).toEqual([
    'Zagreb Glavni kolodvor',
    'Zagreb Zapadni Kolodvor',
    'Zagreb Klara',
  ]);
});

it('lists every station for a blank query', () => {
  expect(findNames(' ')).toHaveLength(STATIONS.length);
});

it('finds nothing for a query without letters or digits', () => {
  expect(findNames('.*')).toEqual([]);
});

it('marks the matched prefix of a name with diacritics', () => {
  expect(splitNameByMatch('Čakovec', 'cak')).toEqual([
    { text: 'Čak', isMatch: true },
    { text: 'ovec', isMatch: false },
  ]);
});
