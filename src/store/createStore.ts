import { type Action, combineSlices, configureStore, type ThunkAction } from '@reduxjs/toolkit';

import type { DeviceState } from '../../models/deviceState';
import type { Outbox } from '../services/Outbox';

import { api } from './api/api';
import { draftsSlice } from './draftsSlice';
import { outboxSlice } from './outboxSlice';
import { preferencesSlice } from './preferencesSlice';
import { problemSlice } from './problemSlice';
import { translationHistorySlice } from './translationHistorySlice';

const rootReducer = combineSlices(
  api,
  draftsSlice,
  outboxSlice,
  preferencesSlice,
  problemSlice,
  translationHistorySlice,
);

/** The signed-in member's long-lived objects, which cannot be kept in the state. */
interface SessionResources {
  outbox: Outbox | null;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppThunk<T = Promise<void>> = ThunkAction<T, RootState, SessionResources, Action>;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- AppStore is derived from it.
export function createStore(deviceState: DeviceState) {
  const extraArgument: SessionResources = { outbox: null };
  return configureStore({
    reducer: rootReducer,
    preloadedState: deviceState,
    // The development-only checks would walk a whole country pack on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default waits for an animation frame before it shows server data.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
