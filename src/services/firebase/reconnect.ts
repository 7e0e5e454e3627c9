import { disableNetwork, enableNetwork, terminate } from 'firebase/firestore';

import { getBackend } from './backend';

const SHARED_RECONNECT_WINDOW_MS = 2000;

let lastReconnect = { startedAt: 0, completion: Promise.resolve() };

/** Restarts Firestore's streams. After an outage the SDK would otherwise back off for up to a minute. */
export function reconnectFirestore(): Promise<void> {
  const { firestore } = getBackend();
  lastReconnect = {
    startedAt: Date.now(),
    completion: disableNetwork(firestore).then(() => enableNetwork(firestore)),
  };
  return lastReconnect.completion;
}

/** Reads that fail together share one reconnect, because a second one would fail their retries. */
export function reconnectUnlessRecent(): Promise<void> {
  const isRecent = Date.now() - lastReconnect.startedAt < SHARED_RECONNECT_WINDOW_MS;
  return isRecent ? lastReconnect.completion : reconnectFirestore();
}

/** Drops the SDK's own queue of unsent writes, which it would send when the same member next signed in. */
export function replaceFirestoreClient(): Promise<void> {
  const backend = getBackend();
  const termination = terminate(backend.firestore);
  backend.firestore = backend.createFirestore();
  return termination;
}
