import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { type GenericSchema, is } from 'valibot';

/** Raise it, and add a tested migration, whenever the stored shape of a slice changes. */
const STORAGE_VERSION = 1;

/**
 * Stores a slice under its own AsyncStorage key. Stored state that fails `schema` is ignored, so
 * one corrupt entry resets one slice and cannot crash the app.
 */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  schema: GenericSchema<State>,
): Reducer<State> {
  const reducer = persistReducer(
    {
      key: slice.name,
      version: STORAGE_VERSION,
      storage: AsyncStorage,
      // The default timeout overwrites stored state with the initial state after a slow read.
      timeout: 0,
      migrate: async (storedState) => (is(schema, storedState) ? storedState : undefined),
    },
    slice.reducer,
  );
  return reducer as unknown as Reducer<State>;
}
