import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import type { FavouriteRoute } from '../../domain/favourites';
import { findNextDepartures, type NextDepartures } from '../../domain/nextDepartures';
import { getDate } from '../../domain/time';
import { addOvernightTrips } from '../../domain/trips';
import { useServices } from '../../services/context';
import { usePreviousDayTrips } from '../timetable/usePreviousDayTrips';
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
  const today = getDate(now);
  const getOptions = useTimetableQueryOptions(today);
  const previousDayTrips = usePreviousDayTrips(routes, today);

  const searches = routes.map((route, index) => {
    function getTimetable(date: string): Timetable | undefined {
      const state = client.getQueryState<Timetable>(getOptions({ ...route, date }).queryKey);
      if (!state?.data || date !== today) return state?.data;
      const day = { trips: state.data.trips, updatedAt: state.dataUpdatedAt };
      return { ...state.data, trips: addOvernightTrips(day, previousDayTrips[index] ?? [], now) };
    }
    return { route, ...findNextDepartures(getTimetable, now) };
  });
  const days = searches.flatMap(({ route, dates }) => dates.map((date) => ({ route, date })));
  const queries = useQueries({
    queries: days.map(({ route, date }) => getOptions({ ...route, date })),
  });

  return searches.map((search) => ({
    ...search,
    queries: queries.filter((_, index) => days[index]?.route === search.route),
  }));
}
