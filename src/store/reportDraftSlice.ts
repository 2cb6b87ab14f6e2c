import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as d from 'decoders';

import { REPORT_TYPES } from '../domain/reports';
import { persistSlice } from './persistSlice';
import { endSession } from './sessionSlice';

const draftSchema = d.object({
  userId: d.string,
  tripId: d.string,
  type: d.optional(d.oneOf(REPORT_TYPES)),
  text: d.string,
  /** Epoch milliseconds until which the server refuses another report. */
  nextPostAt: d.optional(d.number),
});

export type ReportDraft = d.DecoderType<typeof draftSchema>;

const stateSchema = d.object({ draft: d.nullable(draftSchema) });
const initialState: d.DecoderType<typeof stateSchema> = { draft: null };

/** The unposted report. It survives a closed sheet, a restart and an expired session. */
const reportDraftSlice = createSlice({
  name: 'reportDraft',
  initialState,
  reducers: {
    saveReportDraft(state, { payload }: PayloadAction<Omit<ReportDraft, 'nextPostAt'>>) {
      const nextPostAt =
        state.draft?.userId === payload.userId ? state.draft.nextPostAt : undefined;
      state.draft = { ...payload, nextPostAt };
    },
    setNextPostTime(state, { payload }: PayloadAction<number>) {
      if (state.draft) state.draft.nextPostAt = payload;
    },
    clearReportDraft: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(endSession, () => initialState),
});

export const { saveReportDraft, setNextPostTime, clearReportDraft } = reportDraftSlice.actions;
export const reportDraftReducer = persistSlice(reportDraftSlice, stateSchema);
