import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { type Language, LANGUAGES } from '../i18n';
import { persistSlice } from './persistSlice';

const preferencesSchema = v.object({
  /** `null` follows the device. */
  language: v.nullable(v.picklist(LANGUAGES)),
  starredStationIds: v.array(v.string()),
});

const initialState: v.InferOutput<typeof preferencesSchema> = {
  language: null,
  starredStationIds: [],
};

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setLanguage(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    toggleStarredStation(state, { payload: stationId }: PayloadAction<string>) {
      state.starredStationIds = state.starredStationIds.includes(stationId)
        ? state.starredStationIds.filter((id) => id !== stationId)
        : [...state.starredStationIds, stationId];
    },
  },
});

export const { setLanguage, toggleStarredStation } = preferencesSlice.actions;
export const preferencesReducer = persistSlice(preferencesSlice, preferencesSchema);
