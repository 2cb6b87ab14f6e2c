import type { Schema } from '../../src/lib/apiTypes';
import type { FakeApi } from './FakeApi';

export const STATIONS = {
  zagreb: {
    id: 'zagreb-glavni-kolodvor',
    name: 'Zagreb Glavni kolodvor',
    lat: 45.8047,
    lon: 15.9787,
    departureCount: 900,
  },
  karlovac: { id: 'karlovac', name: 'Karlovac', lat: 45.5003, lon: 15.5467, departureCount: 200 },
  rijeka: { id: 'rijeka', name: 'Rijeka', lat: 45.3302, lon: 14.4302, departureCount: 90 },
  cakovec: { id: 'cakovec', name: 'Čakovec', lat: 46.3831, lon: 16.4328, departureCount: 80 },
} satisfies Record<string, Schema<'Station'>>;

/** Builds a one-hour trip that departs at `schedDep`, without live data. */
export function buildTrip(
  number: string,
  schedDep: string,
  overrides: Partial<Schema<'Trip'>> = {},
): Schema<'Trip'> {
  const runDate = schedDep.slice(0, 10);
  return {
    tripId: `${runDate}_${number}`,
    number,
    category: 'regional',
    runDate,
    destinationId: STATIONS.rijeka.id,
    destinationName: STATIONS.rijeka.name,
    schedDep,
    schedArr: new Date(Date.parse(schedDep) + 3_600_000).toISOString(),
    expDep: null,
    expArr: null,
    delayMin: null,
    arrivalDelayMin: null,
    liveUpdatedAt: null,
    cancelled: false,
    reportCount: 0,
    noticeIds: [],
    ...overrides,
  };
}

/** Returns `trip` as the live feed reports it now, `delayMin` minutes late at both stations. */
export function delayTrip(trip: Schema<'Trip'>, delayMin: number): Schema<'Trip'> {
  const addDelay = (time: string): string =>
    new Date(Date.parse(time) + delayMin * 60_000).toISOString();
  return {
    ...trip,
    expDep: addDelay(trip.schedDep),
    expArr: addDelay(trip.schedArr),
    delayMin,
    arrivalDelayMin: delayMin,
    liveUpdatedAt: new Date().toISOString(),
  };
}

export interface FakeTimetable {
  stations: Schema<'Station'>[];
  /** The trips of every route, by date. */
  tripsByDate: Record<string, Schema<'Trip'>[]>;
  nextDate: string | null;
  liveDataAvailable: boolean;
}

export function addTimetableRoutes(api: FakeApi): FakeTimetable {
  const data: FakeTimetable = {
    stations: Object.values(STATIONS),
    tripsByDate: {},
    nextDate: null,
    liveDataAvailable: true,
  };
  api.handle('get', '/stations', () => ({ stations: data.stations }));
  api.handle('get', '/timetable', ({ params }) => ({
    trips: data.tripsByDate[params.date ?? ''] ?? [],
    nextDate: data.nextDate,
    liveDataAvailable: data.liveDataAvailable,
  }));
  return data;
}
