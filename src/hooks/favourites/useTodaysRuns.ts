import { useQueries } from '@tanstack/react-query';

import type { FavouriteTrain } from '../../domain/favourites';
import { getDate, toTimestamp } from '../../domain/time';
import type { Train } from '../../domain/trains';
import { getViewState, type ViewState } from '../../domain/viewState';
import { useServices } from '../../services/context';
import { useLiveQueryOptions } from '../app/useLiveQueryOptions';
import { getTrainRunsQueryOptions, type TrainsQuery } from '../trains/useTrainsQuery';

export interface TodaysRun {
  train: FavouriteTrain;
  /** The data is null when the number does not run today. */
  state: ViewState<Train | null>;
  query: TrainsQuery;
}

/** A response from an earlier date says nothing about today, unless its run is still under way. */
function getRunState(query: TrainsQuery, now: number): ViewState<Train | null> {
  const run = query.data && (query.data.trains[0] ?? null);
  const isCurrent =
    getDate(query.dataUpdatedAt) === getDate(now) || (run && toTimestamp(run.schedArr) >= now);
  const { dataUpdatedAt, error, failureReason } = query;
  return getViewState({ data: isCurrent ? run : undefined, dataUpdatedAt, error, failureReason });
}

export function useTodaysRuns(trains: FavouriteTrain[], now: number): TodaysRun[] {
  const { api } = useServices();
  const liveOptions = useLiveQueryOptions();
  const queries = useQueries({
    queries: trains.map(({ trainNumber }) => ({
      ...getTrainRunsQueryOptions(api, trainNumber),
      ...liveOptions,
    })),
  });
  return trains.flatMap((train, index) => {
    const query = queries[index];
    return query ? { train, state: getRunState(query, now), query } : [];
  });
}
