import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import type { FavouriteTrain } from '../../domain/favourites';
import { useServices } from '../../services/context';
import { useLiveQueryOptions } from '../app/useLiveQueryOptions';
import { getTrainRunsQueryOptions, type TrainsResponse } from '../trains/useTrainsQuery';

export interface TodaysRuns {
  train: FavouriteTrain;
  query: UseQueryResult<TrainsResponse>;
}

export function useTodaysRuns(trains: FavouriteTrain[], today: string): TodaysRuns[] {
  const { api } = useServices();
  const liveOptions = useLiveQueryOptions();
  const queries = useQueries({
    queries: trains.map(({ trainNumber }) => ({
      ...getTrainRunsQueryOptions(api, trainNumber, today),
      ...liveOptions,
    })),
  });
  return trains.flatMap((train, index) => {
    const query = queries[index];
    return query ? { train, query } : [];
  });
}
