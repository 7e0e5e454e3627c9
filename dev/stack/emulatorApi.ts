import { getEmulatorAddress, PROJECT_ID } from '../emulatorConfig';

/** Points the Admin SDK, in this process and its children, at the emulators. */
export function setEmulatorEnvironment(projectId: string = PROJECT_ID): void {
  Object.assign(process.env, {
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: getEmulatorAddress('firestore'),
    FIREBASE_AUTH_EMULATOR_HOST: getEmulatorAddress('auth'),
    // Stops Google's libraries from looking for a cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
  });
}

export function postToCallable(name: string, data: unknown = null): Promise<Response> {
  return fetch(`http://${getEmulatorAddress('functions')}/${PROJECT_ID}/us-central1/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data }),
  });
}

/** For bulk writes that need no trigger. Their events would otherwise queue ahead of every callable. */
export async function withoutTriggers(write: () => Promise<unknown>): Promise<void> {
  const hubUrl = `http://${getEmulatorAddress('hub')}/functions`;
  await fetch(`${hubUrl}/disableBackgroundTriggers`, { method: 'PUT' });
  try {
    await write();
  } finally {
    await fetch(`${hubUrl}/enableBackgroundTriggers`, { method: 'PUT' });
  }
}
