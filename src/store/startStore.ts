import { AppState } from 'react-native';

import { isDeviceOnline, watchConnection } from '../services/device/connection';
import { watchAuthSession } from '../services/firebase/auth';
import { DEVICE_STATE_KEYS, readDeviceState } from '../services/storage/deviceState';
import { writeDurably } from '../services/storage/writeDurably';

import { resynchronize } from './connectionThunks';
import { type AppStore, createStore } from './createStore';
import { openOutbox } from './outboxThunks';
import { setProblem } from './problemSlice';
import { abandonSignIn, expireSession } from './sessionThunks';

function persistDeviceState(store: AppStore): void {
  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    for (const key of DEVICE_STATE_KEYS) {
      if (state[key] === previousState[key]) continue;
      writeDurably(key, state[key]).catch(() => store.dispatch(setProblem('storageFull')));
    }
    previousState = state;
  });
}

function followAuthSession(store: AppStore): void {
  let isRestoredSession = true;
  watchAuthSession((authMemberId) => {
    const { memberId } = store.getState().preferences;
    if (memberId && authMemberId !== memberId) void store.dispatch(expireSession());
    if (isRestoredSession && authMemberId) void store.dispatch(abandonSignIn());
    isRestoredSession = false;
  });
}

function resynchronizeAfterInterruptions(store: AppStore): void {
  let wasOnline = isDeviceOnline();
  watchConnection(() => {
    if (isDeviceOnline() && !wasOnline) void store.dispatch(resynchronize());
    wasOnline = isDeviceOnline();
  });

  // The connection flag can be stale after time in the background, so it is not consulted here.
  let previousAppState = AppState.currentState;
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && previousAppState === 'background') void store.dispatch(resynchronize());
    previousAppState = appState;
  });
}

/** Builds the store from what the device holds. It waits for no request. */
export async function startStore(): Promise<AppStore> {
  const store = createStore(await readDeviceState());
  const { memberId } = store.getState().preferences;
  if (memberId) store.dispatch(openOutbox(memberId));
  persistDeviceState(store);
  followAuthSession(store);
  resynchronizeAfterInterruptions(store);
  return store;
}
