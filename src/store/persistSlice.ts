import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import type { Decoder } from 'decoders';
import { persistReducer } from 'redux-persist';

/** Raise it, and add a tested migration, whenever the stored shape of a slice changes. */
const STORAGE_VERSION = 1;

/**
 * Stores a slice under its own AsyncStorage key. Stored state that fails `schema` is ignored, so
 * one corrupt entry resets one slice and cannot crash the app.
 */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  schema: Decoder<State>,
): Reducer<State> {
  const reducer = persistReducer(
    {
      key: slice.name,
      version: STORAGE_VERSION,
      storage: AsyncStorage,
      // The default timeout overwrites stored state with the initial state after a slow read.
      timeout: 0,
      migrate: async (storedState) => (schema.decode(storedState).ok ? storedState : undefined),
    },
    slice.reducer,
  );
  return reducer as unknown as Reducer<State>;
}
