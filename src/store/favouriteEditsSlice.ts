import { createSelector, createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { type FavouriteEdit, favouriteEditSchema } from '../domain/favourites';
import { persistSlice } from './persistSlice';
import { endSession } from './sessionSlice';

const queuedEditSchema = v.object({
  ...favouriteEditSchema.entries,
  id: v.string(),
  /** Only this account sees or sends the edit. */
  userId: v.string(),
});
const favouriteEditsSchema = v.object({ queue: v.array(queuedEditSchema) });

export type QueuedEdit = v.InferOutput<typeof queuedEditSchema>;
type FavouriteEditsState = v.InferOutput<typeof favouriteEditsSchema>;

const initialState: FavouriteEditsState = { queue: [] };

/** The edits that the server has not answered yet, oldest first. */
const favouriteEditsSlice = createSlice({
  name: 'favouriteEdits',
  initialState,
  reducers: {
    enqueueFavouriteEdit: {
      prepare: (userId: string, edit: FavouriteEdit) => ({
        payload: { ...edit, id: nanoid(), userId },
      }),
      reducer(state, { payload: edit }: PayloadAction<QueuedEdit>) {
        state.queue.push(edit);
      },
    },
    dequeueFavouriteEdit(state, { payload: editId }: PayloadAction<string>) {
      state.queue = state.queue.filter(({ id }) => id !== editId);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(endSession, (state, { payload }) => {
      state.queue = state.queue.filter(({ userId }) => userId !== payload.userId);
    }),
});

export const selectFavouriteEdits = createSelector(
  [
    (state: { favouriteEdits: FavouriteEditsState }) => state.favouriteEdits.queue,
    (_state, userId: string | undefined) => userId,
  ],
  (queue, userId) => queue.filter((edit) => edit.userId === userId),
);

export const { enqueueFavouriteEdit, dequeueFavouriteEdit } = favouriteEditsSlice.actions;
export const favouriteEditsReducer = persistSlice(favouriteEditsSlice, favouriteEditsSchema);
