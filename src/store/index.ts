import { combineReducers, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { PERSIST, REGISTER, REHYDRATE } from 'redux-persist';

import { alertsReducer } from './alertsSlice';
import { favouriteEditsReducer } from './favouriteEditsSlice';
import { preferencesReducer } from './preferencesSlice';
import { reportDraftReducer } from './reportDraftSlice';
import { searchReducer } from './searchSlice';
import { sessionReducer } from './sessionSlice';

const rootReducer = combineReducers({
  alerts: alertsReducer,
  favouriteEdits: favouriteEditsReducer,
  preferences: preferencesReducer,
  reportDraft: reportDraftReducer,
  search: searchReducer,
  session: sessionReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;

export function createStore(): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        serializableCheck: { ignoredActions: [PERSIST, REGISTER, REHYDRATE] },
      }),
  });
}

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
