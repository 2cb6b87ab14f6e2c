import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { persistSlice } from './persistSlice';

const MAX_SHOWN_ALERT_IDS = 200;

/** Prevents a repeat when an alert arrives twice, or when its acknowledgement was lost. */
const alertsSchema = v.object({ shownAlertIds: v.array(v.string()) });

const initialState: v.InferOutput<typeof alertsSchema> = { shownAlertIds: [] };

const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    markAlertShown(state, { payload: alertId }: PayloadAction<string>) {
      state.shownAlertIds = [alertId, ...state.shownAlertIds].slice(0, MAX_SHOWN_ALERT_IDS);
    },
  },
});

export const { markAlertShown } = alertsSlice.actions;
export const alertsReducer = persistSlice(alertsSlice, alertsSchema);
