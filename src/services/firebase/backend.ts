import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  /** Returns a new client once `firestore` has been terminated. */
  createFirestore(): Firestore;
  functions: Functions;
  /** Where people reach whoever runs this backend. */
  operatorEmail: string;
}

let currentBackend: Backend | null = null;

export function setBackend(backend: Backend): void {
  currentBackend = backend;
}

export function getBackend(): Backend {
  if (!currentBackend) throw new Error('The entry point must call setBackend before any service is used');
  return currentBackend;
}
