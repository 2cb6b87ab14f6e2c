import { act } from '@testing-library/react-native';

import { buildRide } from '../../dev/fakeApi/rideRoutes';
import { buildTrain } from '../../dev/fakeApi/trainRoutes';
import type { Schema } from '../../src/lib/apiTypes';
import { advanceTime, device } from './app';
import { launchSignedIn } from './auth';

/** Running from Zagreb to Rijeka, where it is due at 17:30. Its next stop is Karlovac. */
export const TRAIN = buildTrain('702', '2026-10-27T15:30:00+01:00');
export const TRAIN_PATH = `train/${TRAIN.tripId}`;
export const REPORTS_PATH = `${TRAIN_PATH}?tab=reports`;

beforeEach(() => {
  device.backend.trains.runs = [TRAIN];
});

/** Starts the app as a user with an active ride on `TRAIN`. */
export async function launchWithActiveRide(path = TRAIN_PATH) {
  device.backend.rides.activeRidesByUserId.set('user-ana', buildRide(TRAIN));
  await launchSignedIn(path);
}

/** Sends a /ws message to the app. */
export async function sendServerMessage(message: Schema<'ServerMessage'>) {
  await act(async () => device.backend.socketServer.broadcast(message));
  await advanceTime();
}
