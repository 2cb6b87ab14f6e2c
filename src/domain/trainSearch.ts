import { type SearchableStation, searchStations } from './stationSearch';
import type { Train } from './trains';

/** Returns the train number in "523", " 523 ", "IC 523" or "vlak 0523", and null for other text. */
export function parseTrainNumber(searchText: string): string | null {
  return /^\D*0*(\d{1,12})\s*$/.exec(searchText)?.[1] ?? null;
}

/** Lists today's `runs` of `number` first, then the running trains whose number starts with it. */
export function findTrainsByNumber(runningTrains: Train[], runs: Train[], number: string): Train[] {
  const runIds = new Set(runs.map(({ tripId }) => tripId));
  return [
    ...runs,
    ...runningTrains.filter(
      (train) => train.number.startsWith(number) && !runIds.has(train.tripId),
    ),
  ];
}

/** Lists the trains that call at a matching station, those of the best match first. */
export function findTrainsByStation(
  trains: Train[],
  stations: readonly SearchableStation[],
  searchText: string,
): Train[] {
  const matches = searchStations(stations, searchText).flatMap(({ id }) =>
    trains.filter(({ stationIds }) => stationIds.includes(id)),
  );
  return [...new Set(matches)];
}
