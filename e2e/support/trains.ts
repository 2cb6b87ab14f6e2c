import type { Schema } from '../../src/lib/apiTypes';
import { createApiClient } from './clients';

type Train = Schema<'TrainSummary'>;

/** Returns a running train that matches `predicate` and will not finish during the test. */
export async function findRunningTrain(predicate: (train: Train) => boolean): Promise<Train> {
  const { data } = await createApiClient().GET('/trains');
  const [train] = (data?.trains ?? [])
    .filter(predicate)
    .sort((a, b) => Date.parse(b.schedArr) - Date.parse(a.schedArr));
  if (!train) throw new Error(`no running train matches predicate=${predicate}`);
  return train;
}
