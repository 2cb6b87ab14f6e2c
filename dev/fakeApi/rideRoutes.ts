import type { Schema } from '../../src/lib/apiTypes';
import type { FakeAuth } from './authRoutes';
import { type FakeApi, Refusal } from './FakeApi';
import type { FakeTrains } from './trainRoutes';

type Ride = Schema<'Ride'>;

export function buildRide(train: Schema<'TrainSummary'>): Ride {
  return {
    id: `ride-${train.tripId}`,
    tripId: train.tripId,
    runDate: train.runDate,
    trainNumber: train.number,
    destinationName: train.destinationName,
    state: 'active',
    confirmedAt: new Date().toISOString(),
    expiresAt: new Date(Date.parse(train.schedArr) + 30 * 60_000).toISOString(),
  };
}

export interface FakeRides {
  activeRidesByUserId: Map<string, Ride>;
}

/** Any position is accepted; a test scripts the refusals. */
export function addRideRoutes(api: FakeApi, auth: FakeAuth, trains: FakeTrains): FakeRides {
  const rides = new Map<string, Ride>();
  api.handle('get', '/me/ride', ({ token }) => ({
    ride: rides.get(auth.requireUser(token).id) ?? null,
  }));
  api.handle('delete', '/me/ride', ({ token }) => void rides.delete(auth.requireUser(token).id));
  api.handle('post', '/rides', ({ token, body }) => {
    const train = trains.runs.find(({ tripId }) => tripId === body.tripId);
    if (!train) throw new Refusal(404, 'train_not_found');
    const ride = buildRide(train);
    rides.set(auth.requireUser(token).id, ride);
    return ride;
  });
  return { activeRidesByUserId: rides };
}
