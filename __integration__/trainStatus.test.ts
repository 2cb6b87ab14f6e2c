import { buildTrain } from '../dev/fakeApi/trainRoutes';
import { applyTrainStatus } from '../src/domain/trainStatus';

const TRAIN = buildTrain('702', '2026-10-27T15:30:00+01:00');

function applyChanges(changes) {
  const { tripId, state, delayMin, liveUpdatedAt, lat, lon, positionAt, nextStationId } = TRAIN;
  const status = { tripId, state, delayMin, liveUpdatedAt, lat, lon, positionAt, nextStationId };
  return applyTrainStatus(TRAIN, { ...status, ...changes });
}

it('keeps the stops when only the position changes', () => {
  expect(applyChanges({ lat: 45.6 })).toEqual({ ...TRAIN, lat: 45.6 });
});

it('shows a new delay in the header and at the next stop alike', () => {
  const train = applyChanges({ delayMin: 12 });

  expect(train.nextExpTime).toBe('2026-10-27T15:42:00.000Z');
  expect(train.stops[1].expArr).toBe(train.nextExpTime);
});

it('marks the stops before a new next stop as passed', () => {
  const { stops } = applyChanges({ nextStationId: 'rijeka' });

  expect(stops.map(({ passed }) => passed)).toEqual([true, true, false]);
});

it('clears the next stop of a cancelled train', () => {
  const train = applyChanges({ state: 'cancelled', nextStationId: null });

  expect(train.nextStationName).toBeNull();
  expect(train.stops.every(({ cancelled }) => cancelled)).toBe(true);
});

it('serves the stops again when a cancellation is withdrawn', () => {
  const cancelledTrain = applyChanges({ state: 'cancelled', nextStationId: null });

  const { stops } = applyTrainStatus(cancelledTrain, { ...TRAIN, state: 'running' });

  expect(stops.map(({ cancelled }) => cancelled)).toEqual([false, false, false]);
});
