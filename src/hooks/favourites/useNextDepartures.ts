import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import type { FavouriteRoute } from '../../domain/favourites';
import { findNextDepartures, type NextDepartures } from '../../domain/nextDepartures';
import { getDate } from '../../domain/time';
import { useServices } from '../../services/context';
import { type Timetable, useTimetableQueryOptions } from '../timetable/useTimetableQuery';

export interface RouteDepartures extends NextDepartures {
  route: FavouriteRoute;
  /** One query for each of `dates`. */
  queries: UseQueryResult<Timetable>[];
}

/**
 * Returns the next departures of each route. The cached days decide which further day is needed,
 * and each needed day is observed, so its arrival renders again and continues the search.
 */
export function useNextDepartures(routes: FavouriteRoute[], now: number): RouteDepartures[] {
  const { client } = useServices().queryCache;
  const getOptions = useTimetableQueryOptions(getDate(now));

  const searches = routes.map((route) => ({
    route,
    ...findNextDepartures(
      (date) => client.getQueryData<Timetable>(getOptions({ ...route, date }).queryKey),
      now,
    ),
  }));
  const days = searches.flatMap(({ route, dates }) => dates.map((date) => ({ route, date })));
  const queries = useQueries({
    queries: days.map(({ route, date }) => getOptions({ ...route, date })),
  });

  return searches.map((search) => ({
    ...search,
    queries: queries.filter((_, index) => days[index]?.route === search.route),
  }));
}
