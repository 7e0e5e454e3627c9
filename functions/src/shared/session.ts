import type { CallableRequest } from 'firebase-functions/https';

import { MINUTE_MS } from '../../../models/dates';
import { AppError } from '../../../models/errors';
import { type Account, accountSchema } from '../../../models/member';

import { readDocument } from './database';

const RECENT_SIGN_IN_MS = 10 * MINUTE_MS;

export interface Session {
  memberId: string;
  status: Account['status'];
  signedInAt: number;
}

/** Applies the same test as `hasSession` in the security rules. */
export async function findSession({ auth }: CallableRequest<unknown>): Promise<Session | null> {
  if (auth?.token.firebase.sign_in_provider !== 'custom') return null;
  const account = await readDocument(`accounts/${auth.uid}`, accountSchema);
  if (!account || account.sessionKey !== auth.token.sessionKey) return null;
  return { memberId: auth.uid, status: account.status, signedInAt: auth.token.auth_time * 1000 };
}

export function requireRecentSignIn(session: Session): void {
  if (Date.now() - session.signedInAt > RECENT_SIGN_IN_MS) throw new AppError('recent-sign-in-required');
}
