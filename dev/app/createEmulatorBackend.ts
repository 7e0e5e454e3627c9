import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { Backend } from '../../src/services/firebase/backend';
import { createBackend } from '../../src/services/firebase/createBackend';
import { EMULATORS, getEmulatorAddress, PROJECT_ID } from '../emulatorConfig';

export function createEmulatorBackend(firestorePort: number = EMULATORS.firestore.port): Backend {
  const backend = createBackend({ apiKey: 'emulator', projectId: PROJECT_ID }, 'operator@example.org');
  connectAuthEmulator(backend.auth, `http://${getEmulatorAddress('auth')}`, { disableWarnings: true });
  connectFunctionsEmulator(backend.functions, EMULATORS.functions.host, EMULATORS.functions.port);

  function createFirestore() {
    const firestore = backend.createFirestore();
    connectFirestoreEmulator(firestore, EMULATORS.firestore.host, firestorePort);
    return firestore;
  }
  return { ...backend, firestore: createFirestore(), createFirestore };
}
