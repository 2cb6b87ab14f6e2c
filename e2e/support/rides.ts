import { expect, type Page } from '@playwright/test';

import { getPositionNorthOf } from '../../dev/positions';
import type { Schema } from '../../src/lib/apiTypes';
import { createAccount, signInNewUser } from './accounts';
import { createApiClient } from './clients';
import { updateDeviceSettings } from './device';
import { findRunningTrain } from './trains';

type Train = Schema<'TrainSummary'>;
type Api = ReturnType<typeof createApiClient>;

export function findRideableTrain(): Promise<Train> {
  return findRunningTrain(({ delayMin }) => delayMin !== null);
}

/** Moves the simulated phone `distanceKm` from the train. The page must have opened the app. */
export async function placePhone(page: Page, train: Train, distanceKm: number): Promise<void> {
  const position = getPositionNorthOf({ lat: train.lat!, lon: train.lon! }, distanceKm);
  await updateDeviceSettings(page, { position });
}

async function confirmRide(api: Api, { tripId, lat, lon }: Train): Promise<void> {
  const { error } = await api.POST('/rides', { body: { tripId, lat: lat!, lon: lon! } });
  expect(error).toBeUndefined();
}

/** Signs a new user in, with an active ride on `train`. Call it before `page.goto`. */
export async function signInPassenger(page: Page, train: Train) {
  const account = await signInNewUser(page);
  await confirmRide(account.api, train);
  return account;
}

/** Posts a report on `train` through the API, as a new passenger. */
export async function postReportAsPassenger(train: Train, body: Schema<'ReportRequest'>) {
  const { api } = await createAccount({ displayName: 'Ivana' });
  await confirmRide(api, train);
  const params = { path: { tripId: train.tripId } };
  const { data, error } = await api.POST('/trains/{tripId}/reports', { params, body });
  expect(error).toBeUndefined();
  return data!;
}
