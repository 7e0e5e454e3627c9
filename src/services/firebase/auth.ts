import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import type { SessionToken } from '../../../models/calls';

import { getBackend } from './backend';
import type { Unsubscribe } from './listeners';
import { withTimeout } from './withTimeout';

// The server allows ten minutes. The rest is left for receiving and typing a code.
const RECENT_SIGN_IN_MS = 5 * 60_000;

/** Returns the member's id. */
export async function startAuthSession({ token }: SessionToken): Promise<string> {
  return (await withTimeout(signInWithCustomToken(getBackend().auth, token))).user.uid;
}

export function endAuthSession(): Promise<void> {
  return signOut(getBackend().auth);
}

export function watchAuthSession(onChange: (memberId: string | null) => void): Unsubscribe {
  return onAuthStateChanged(getBackend().auth, (user) => onChange(user?.uid ?? null));
}

export function hasRecentSignIn(): boolean {
  const lastSignInTime = getBackend().auth.currentUser?.metadata.lastSignInTime;
  return lastSignInTime !== undefined && Date.now() - Date.parse(lastSignInTime) < RECENT_SIGN_IN_MS;
}
