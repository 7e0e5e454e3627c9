import { getFirestore } from 'firebase-admin/firestore';

import { setBackend } from '../../../src/services/firebase/backend';

import { getClient } from './database';

/** Makes the app's services send their requests as `actor`. */
export function connectServicesAs(actor) {
  setBackend({ firestore: getClient(actor) });
}

export async function readStoredData(path) {
  return (await getFirestore().doc(path).get()).data();
}
