import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as d from 'decoders';

import { persistSlice } from './persistSlice';

const MAX_RECENT_SEARCHES = 5;

const stationSchema = d.object({ id: d.string, name: d.string });
const routeSchema = d.object({ from: stationSchema, to: stationSchema });
const searchSchema = d.object({
  from: d.nullable(stationSchema),
  to: d.nullable(stationSchema),
  recentSearches: d.array(routeSchema),
});

export type SearchStation = d.DecoderType<typeof stationSchema>;
export type SearchRoute = d.DecoderType<typeof routeSchema>;

const initialState: d.DecoderType<typeof searchSchema> = {
  from: null,
  to: null,
  recentSearches: [],
};

const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    setSearchStation(
      state,
      { payload }: PayloadAction<{ field: 'from' | 'to'; station: SearchStation }>,
    ) {
      state[payload.field] = { id: payload.station.id, name: payload.station.name };
    },
    swapSearchStations(state) {
      [state.from, state.to] = [state.to, state.from];
    },
    addRecentSearch(state, { payload: route }: PayloadAction<SearchRoute>) {
      const otherRoutes = state.recentSearches.filter(
        ({ from, to }) => from.id !== route.from.id || to.id !== route.to.id,
      );
      state.recentSearches = [route, ...otherRoutes].slice(0, MAX_RECENT_SEARCHES);
    },
    clearRecentSearches(state) {
      state.recentSearches = [];
    },
  },
});

export const { setSearchStation, swapSearchStations, addRecentSearch, clearRecentSearches } =
  searchSlice.actions;
export const searchReducer = persistSlice(searchSlice, searchSchema);
