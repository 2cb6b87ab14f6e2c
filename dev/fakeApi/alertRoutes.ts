import type { Alert } from '../../src/domain/alerts';
import type { Schema } from '../../src/lib/apiTypes';
import type { FakeAuth } from './authRoutes';
import type { FakeApi } from './FakeApi';

export function buildDelayAlert(train: Schema<'TrainSummary'>): Schema<'DelayAlert'> {
  return {
    id: `alert-${train.tripId}`,
    kind: 'delay',
    createdAt: new Date().toISOString(),
    tripId: train.tripId,
    trainNumber: train.number,
    originName: train.originName,
    destinationName: train.destinationName,
    delayMin: 12,
  };
}

export interface FakeAlerts {
  /** The unacknowledged alerts of whoever is signed in. */
  pending: Alert[];
}

export function addAlertRoutes(api: FakeApi, auth: FakeAuth): FakeAlerts {
  const data: FakeAlerts = { pending: [] };
  api.handle('get', '/me/alerts', ({ token }) => {
    auth.requireUser(token);
    return { alerts: data.pending };
  });
  api.handle('put', '/me/alerts/{id}/acknowledgement', ({ params }) => {
    data.pending = data.pending.filter(({ id }) => id !== params.id);
  });
  return data;
}
