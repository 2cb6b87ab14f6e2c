import { useMemo } from 'react';

import { searchStations } from '../../domain/stationSearch';
import type { Schema } from '../../lib/apiTypes';
import { useAppSelector } from '../../store';
import { useStationsQuery } from './useStationsQuery';

/** Returns the stations that match `searchText`, starred ones first. */
export function useStationMatches(searchText: string): Schema<'Station'>[] {
  const { data: stations } = useStationsQuery();
  const starredStationIds = useAppSelector((state) => state.preferences.starredStationIds);
  return useMemo(() => {
    const matches = searchStations(stations ?? [], searchText);
    return [
      ...matches.filter(({ id }) => starredStationIds.includes(id)),
      ...matches.filter(({ id }) => !starredStationIds.includes(id)),
    ];
  }, [stations, searchText, starredStationIds]);
}
