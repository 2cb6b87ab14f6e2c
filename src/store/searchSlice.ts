import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { persistSlice } from './persistSlice';

const MAX_RECENT_SEARCHES = 5;

const stationSchema = v.object({ id: v.string(), name: v.string() });
const routeSchema = v.object({ from: stationSchema, to: stationSchema });
const searchSchema = v.object({
  from: v.nullable(stationSchema),
  to: v.nullable(stationSchema),
  recentSearches: v.array(routeSchema),
});

export type SearchStation = v.InferOutput<typeof stationSchema>;
export type SearchRoute = v.InferOutput<typeof routeSchema>;

const initialState: v.InferOutput<typeof searchSchema> = {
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
