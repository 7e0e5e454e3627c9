import { type Account, accountSchema } from '../../models/member';

import { startAuthSession } from './firebase/auth';
import { callFunction } from './firebase/callFunction';
import { type Unsubscribe, watchDocument } from './firebase/listeners';
import { reconnectFirestore } from './firebase/reconnect';
import { toErrorInfo } from './firebase/toErrorInfo';

let pendingRenewal: Promise<void> | null = null;

/** Removing a method ends every session, this one too, so the server answers with a new token for it. */
export async function removeSignInMethod(methodId: string): Promise<void> {
  pendingRenewal = callFunction('removeSignInMethod', { methodId })
    .then(startAuthSession)
    .then(reconnectFirestore);
  try {
    await pendingRenewal;
  } finally {
    pendingRenewal = null;
  }
}

/** Reports `ended` when the rules refuse the listener: the session key was replaced or the account deleted. */
export function watchAccountStatus(
  memberId: string,
  onStatus: (status: Account['status'] | 'ended') => void,
): Unsubscribe {
  let unsubscribe = watchDocument(`accounts/${memberId}`, accountSchema, {
    onValue: (account) => account && onStatus(account.status),
    async onError(error) {
      if (toErrorInfo(error).code !== 'not-allowed') return;
      if (!pendingRenewal) return onStatus('ended');
      await Promise.allSettled([pendingRenewal]);
      unsubscribe = watchAccountStatus(memberId, onStatus);
    },
  });
  return () => unsubscribe();
}
