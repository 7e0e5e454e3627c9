import { reconnectFirestore } from '../services/firebase/reconnect';

import { api } from './api/api';
import type { AppThunk } from './createStore';

/** Restarts the connection, which resumes the outbox and the listeners, and reloads every query in use. */
export function resynchronize(): AppThunk {
  return async (dispatch) => {
    await reconnectFirestore();
    dispatch(api.internalActions.onOnline());
  };
}
