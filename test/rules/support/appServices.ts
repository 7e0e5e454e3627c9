import { getFirestore } from 'firebase-admin/firestore';

import { getClient } from './database';
import { setBackend } from '../../../src/services/firebase/backend';

/** Makes the app's services send their requests as `actor`. */
export function connectServicesAs(actor) {
  setBackend({ firestore: getClient(actor) });
}

export async function readStoredData(path) {
  return (await getFirestore().doc(path).get()).data();
}
