import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { getBackend } from './backend';

let pendingReconnect: Promise<void> | null = null;

/** Restarts Firestore's streams. After an outage the SDK would otherwise back off for up to a minute. */
export function reconnectFirestore(): Promise<void> {
  const { firestore } = getBackend();
  pendingReconnect ??= disableNetwork(firestore)
    .then(() => enableNetwork(firestore))
    .finally(() => {
      pendingReconnect = null;
    });
  return pendingReconnect;
}
