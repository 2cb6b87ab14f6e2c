import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as d from 'decoders';

import { persistSlice } from './persistSlice';

const MAX_SHOWN_ALERT_IDS = 200;

/** Prevents a repeat when an alert arrives twice, or when its acknowledgement was lost. */
const alertsSchema = d.object({ shownAlertIds: d.array(d.string) });

const initialState: d.DecoderType<typeof alertsSchema> = { shownAlertIds: [] };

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
