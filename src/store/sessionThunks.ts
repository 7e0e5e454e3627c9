import { getAnsweredFields } from '../../models/journey';
import { endAuthSession } from '../services/firebase/auth';
import { callFunction } from '../services/firebase/callFunction';
import { replaceFirestoreClient } from '../services/firebase/reconnect';
import { clearCache } from '../services/storage/cache';

import { api } from './api/api';
import type { AppThunk } from './createStore';
import { updateMove } from './journeyThunks';
import { openOutbox, queueMemberWrites } from './outboxThunks';
import { clearPersonalState, setPreferences } from './preferencesSlice';
import { setProblem } from './problemSlice';

export function selectCountry(countryCode: string): AppThunk {
  return async (dispatch, getState) => {
    dispatch(setPreferences({ countryCode }));
    if (!getState().preferences.memberId) return;
    await dispatch(
      queueMemberWrites({ operation: 'merge', path: '', data: { selectedCountry: countryCode } }),
    );
  };
}

/** Turns the guest into a member. What they chose as a guest wins over what the account holds. */
export function beginSession(memberId: string, profileCountry: string | null): AppThunk {
  return async (dispatch, getState) => {
    const { countryCode, guestMoves } = getState().preferences;
    dispatch(openOutbox(memberId));
    dispatch(setPreferences({ memberId, countryCode: countryCode ?? profileCountry }));
    if (countryCode && countryCode !== profileCountry) await dispatch(selectCountry(countryCode));
    for (const [code, move] of Object.entries(guestMoves))
      await dispatch(updateMove(code, getAnsweredFields(move)));
    dispatch(setPreferences({ guestMoves: {} }));
  };
}

/** Drops an Auth session that never became a member's, such as a first sign-in left at the name step. */
export function abandonSignIn(): AppThunk {
  return async (_dispatch, getState) => {
    if (!getState().preferences.memberId) await endAuthSession();
  };
}

/** Phones are shared, so nothing personal stays. Country packs, the country and the language do. */
export function endSession(): AppThunk {
  return async (dispatch, _getState, resources) => {
    const { outbox } = resources;
    resources.outbox = null;
    const cleanups = [outbox?.closeAndErase(), replaceFirestoreClient(), endAuthSession()];
    dispatch(clearPersonalState());
    dispatch(api.util.resetApiState());
    await Promise.all([...cleanups, clearCache(['browsed', 'personal'])]);
  };
}

/** Handles a session that the server no longer accepts. */
export function expireSession(): AppThunk {
  return async (dispatch, getState) => {
    if (!getState().preferences.memberId) return;
    dispatch(setProblem('sessionEnded'));
    await dispatch(endSession());
  };
}

/** Not an RTK Query mutation: the account's listener can end the session first, which would abort one. */
export function deleteAccount(shouldErasePosts: boolean): AppThunk {
  return async (dispatch) => {
    await callFunction('deleteAccount', { shouldErasePosts });
    await dispatch(endSession());
  };
}

export function clearDevice(): AppThunk {
  return async (dispatch) => {
    dispatch(setPreferences({ countryCode: null }));
    await dispatch(endSession());
    await clearCache();
  };
}
