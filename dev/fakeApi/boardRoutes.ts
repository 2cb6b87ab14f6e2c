import type { Schema } from '../../src/lib/apiTypes';
import { type FakeApi, Refusal } from './FakeApi';
import { STATIONS } from './timetableRoutes';

/** Builds the call of a Čakovec to Rijeka train. With `delayMin`, the live feed reports it now. */
export function buildBoardRow(
  number: string,
  schedTime: string,
  overrides: Partial<Schema<'BoardRow'>> = {},
): Schema<'BoardRow'> {
  const runDate = schedTime.slice(0, 10);
  const { delayMin = null } = overrides;
  const isLive = delayMin !== null;
  return {
    tripId: `${runDate}_${number}`,
    number,
    category: 'regional',
    runDate,
    originId: STATIONS.cakovec.id,
    originName: STATIONS.cakovec.name,
    destinationId: STATIONS.rijeka.id,
    destinationName: STATIONS.rijeka.name,
    schedTime,
    expTime: isLive ? new Date(Date.parse(schedTime) + delayMin * 60_000).toISOString() : null,
    delayMin,
    liveUpdatedAt: isLive ? new Date().toISOString() : null,
    track: null,
    cancelled: false,
    ...overrides,
  };
}

/** The board of every station. */
export type FakeBoard = Omit<Schema<'BoardResponse'>, 'station'>;

export function addBoardRoutes(api: FakeApi): FakeBoard {
  const data: FakeBoard = { departures: [], arrivals: [], liveDataAvailable: true };
  api.handle('get', '/stations/{id}/board', ({ params }) => {
    const station = Object.values(STATIONS).find(({ id }) => id === params.id);
    if (!station) throw new Refusal(404, 'station_not_found');
    return { station, ...data };
  });
  return data;
}
