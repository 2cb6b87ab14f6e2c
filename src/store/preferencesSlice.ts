import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as d from 'decoders';

import { type Language, LANGUAGES } from '../i18n';
import { persistSlice } from './persistSlice';

const preferencesSchema = d.object({
  /** `null` follows the device. */
  language: d.nullable(d.oneOf(LANGUAGES)),
  starredStationIds: d.array(d.string),
});

const initialState: d.DecoderType<typeof preferencesSchema> = {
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
