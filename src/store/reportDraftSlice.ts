import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { REPORT_TYPES } from '../domain/reports';
import { persistSlice } from './persistSlice';
import { endSession } from './sessionSlice';

const draftSchema = v.object({
  userId: v.string(),
  tripId: v.string(),
  type: v.optional(v.picklist(REPORT_TYPES)),
  text: v.string(),
  /** Epoch milliseconds until which the server refuses another report. */
  nextPostAt: v.optional(v.number()),
});

export type ReportDraft = v.InferOutput<typeof draftSchema>;

const stateSchema = v.object({ draft: v.nullable(draftSchema) });
const initialState: v.InferOutput<typeof stateSchema> = { draft: null };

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
