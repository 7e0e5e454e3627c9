import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { type Firestore, getFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { authPersistence } from './authPersistence';
import type { Backend } from './backend';

export function createBackend(options: FirebaseOptions, operatorEmail: string): Backend {
  const app = initializeApp(options);
  // Firestore logs being offline as an error. Here it is a normal state, which the screens report.
  setLogLevel('silent');
  // Unlike getAuth, initializeAuth loads no sign-in iframe, so a guest makes no Auth request.
  const auth = initializeAuth(app, { persistence: authPersistence });
  const createFirestore = (): Firestore => getFirestore(app);
  return { auth, firestore: createFirestore(), createFirestore, functions: getFunctions(app), operatorEmail };
}
