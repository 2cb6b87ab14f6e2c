import { createSelector, createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import * as d from 'decoders';

import { FAVOURITE_EDIT_TYPES, type FavouriteEdit, favouriteSchema } from '../domain/favourites';
import { persistSlice } from './persistSlice';
import { endSession } from './sessionSlice';

const queuedEditSchema = d.object({
  type: d.oneOf(FAVOURITE_EDIT_TYPES),
  favourite: favouriteSchema,
  id: d.string,
  /** Only this account sees or sends the edit. */
  userId: d.string,
});
const favouriteEditsSchema = d.object({ queue: d.array(queuedEditSchema) });

export type QueuedEdit = d.DecoderType<typeof queuedEditSchema>;
type FavouriteEditsState = d.DecoderType<typeof favouriteEditsSchema>;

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
