import { useMemo } from 'react';

import { getDate } from '../../domain/time';
import type { Train } from '../../domain/trains';
import {
  findTrainsByNumber,
  findTrainsByStation,
  parseTrainNumber,
} from '../../domain/trainSearch';
import { getViewState, type ViewState } from '../../domain/viewState';
import { useDebouncedValue } from '../app/useDebouncedValue';
import { useStationsQuery } from '../stations/useStationsQuery';
import { useRunningTrainsQuery, useTrainRunsQuery } from './useTrainsQuery';

const NUMBER_LOOKUP_DELAY_MS = 250;

export interface TrainSearch {
  trains: Train[];
  /** The train number in the search text, if it is one. */
  number: string | null;
  /** Anything but `ready` means that an empty `trains` is not yet the answer. */
  state: ViewState<unknown>;
  refetch: () => Promise<unknown>;
}

/** Filters the running trains. A number also finds its runs that are earlier or later today. */
export function useTrainSearch(searchText: string, now: number): TrainSearch {
  const number = parseTrainNumber(searchText);
  const isTyping = useDebouncedValue(number, NUMBER_LOOKUP_DELAY_MS) !== number;
  const runningQuery = useRunningTrainsQuery(now);
  const runsQuery = useTrainRunsQuery(isTyping ? null : number, getDate(now));
  const stationsQuery = useStationsQuery();
  const isStationSearch = number === null && searchText.trim() !== '';

  const trains = useMemo(() => {
    const runningTrains = runningQuery.data ?? [];
    if (number !== null) {
      return findTrainsByNumber(runningTrains, runsQuery.data?.trains ?? [], number);
    }
    return isStationSearch
      ? findTrainsByStation(runningTrains, stationsQuery.data ?? [], searchText)
      : runningTrains;
  }, [runningQuery.data, runsQuery.data, stationsQuery.data, number, isStationSearch, searchText]);

  const queries = [
    ...(number !== null ? [runsQuery] : []),
    runningQuery,
    ...(isStationSearch ? [stationsQuery] : []),
  ];
  return {
    trains,
    number,
    state: getViewState<unknown>(queries.find(({ data }) => data === undefined) ?? runningQuery),
    refetch: () =>
      Promise.all([
        runningQuery.refetch(),
        number !== null && !isTyping && runsQuery.refetch(),
        stationsQuery.data === undefined && stationsQuery.refetch(),
      ]),
  };
}
