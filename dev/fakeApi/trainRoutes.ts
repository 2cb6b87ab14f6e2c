import type { Schema } from '../../src/lib/apiTypes';
import { type FakeApi, Refusal } from './FakeApi';
import { STATIONS } from './timetableRoutes';

type Train = Schema<'TrainDetail'>;

const ROUTE = [STATIONS.zagreb, STATIONS.karlovac, STATIONS.rijeka];
const MINUTES_BETWEEN_STOPS = 60;

function addMinutes(time: string, minutes: number): string {
  return new Date(Date.parse(time) + minutes * 60_000).toISOString();
}

/**
 * Builds a running train without live data. It left Zagreb at `schedDep`, and is due in Karlovac,
 * its next stop, one hour later and in Rijeka two hours later.
 */
export function buildTrain(
  number: string,
  schedDep: string,
  overrides: Partial<Train> = {},
): Train {
  const runDate = schedDep.slice(0, 10);
  const tripId = `${runDate}_${number}`;
  const getStopTime = (index: number): string =>
    addMinutes(schedDep, index * MINUTES_BETWEEN_STOPS);
  return {
    tripId,
    number,
    category: 'fast',
    runDate,
    state: 'running',
    originId: STATIONS.zagreb.id,
    originName: STATIONS.zagreb.name,
    destinationId: STATIONS.rijeka.id,
    destinationName: STATIONS.rijeka.name,
    schedDep,
    schedArr: getStopTime(2),
    delayMin: null,
    liveUpdatedAt: null,
    lat: 45.65,
    lon: 15.76,
    positionAt: null,
    progress: 0.2,
    nextStationId: STATIONS.karlovac.id,
    nextStationName: STATIONS.karlovac.name,
    nextSchedTime: getStopTime(1),
    nextExpTime: null,
    stationIds: ROUTE.map(({ id }) => id),
    reportCount: 0,
    noticeIds: [],
    liveDataAvailable: true,
    stops: ROUTE.map(({ id, name, lat, lon }, index) => ({
      tripId,
      seq: index,
      stationId: id,
      stationName: name,
      lat,
      lon,
      schedArr: index === 0 ? null : getStopTime(index),
      schedDep: index === ROUTE.length - 1 ? null : getStopTime(index),
      expArr: null,
      expDep: null,
      delayMin: null,
      track: null,
      passed: index === 0,
      cancelled: false,
    })),
    ...overrides,
  };
}

/** Returns `train` as the live feed reports it now, `delayMin` minutes late at every stop. */
export function delayTrain(train: Train, delayMin: number): Train {
  const addDelay = (time: string | null): string | null => time && addMinutes(time, delayMin);
  const updatedAt = new Date().toISOString();
  return {
    ...train,
    delayMin,
    liveUpdatedAt: updatedAt,
    positionAt: updatedAt,
    nextExpTime: addDelay(train.nextSchedTime),
    stops: train.stops.map((stop) => ({
      ...stop,
      expArr: addDelay(stop.schedArr),
      expDep: addDelay(stop.schedDep),
      delayMin,
    })),
  };
}

export interface FakeTrains {
  /** Today's runs, in any state. */
  runs: Train[];
  liveDataAvailable: boolean;
}

export function addTrainRoutes(api: FakeApi): FakeTrains {
  const data: FakeTrains = { runs: [], liveDataAvailable: true };
  api.handle('get', '/trains', ({ params }) => ({
    trains: data.runs.filter(({ number, state }) =>
      params.number ? number === params.number : state === 'running',
    ),
    liveDataAvailable: data.liveDataAvailable,
  }));
  api.handle('get', '/trains/{tripId}', ({ params }) => {
    const train = data.runs.find(({ tripId }) => tripId === params.tripId);
    if (!train) throw new Refusal(404, 'train_not_found');
    return { ...train, liveDataAvailable: data.liveDataAvailable };
  });
  return data;
}
