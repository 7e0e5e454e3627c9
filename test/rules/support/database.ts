import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { deleteApp, getApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATORS } from '../../../dev/emulatorConfig';
import { setEmulatorEnvironment } from '../../../dev/stack/emulatorApi';

import { buildAccount, INITIAL_DOCUMENTS, PAST_DATE, SERVER_TIME } from './documents';

/** No trigger runs in this project, so only the tests change its data. */
const RULES_PROJECT_ID = 'demo-firstfoot-rules';

function buildSession(uid, sessionKey = buildAccount(uid).sessionKey, provider = 'custom') {
  return { uid, claims: { sessionKey, firebase: { sign_in_provider: provider } } };
}

/** The invalid sessions have the owner's uid, which is the case most likely to pass by mistake. */
const SESSIONS_BY_ACTOR = {
  guest: null,
  owner: buildSession('owner'),
  partner: buildSession('partner'),
  other: buildSession('other'),
  authOnlyUser: { uid: 'owner', claims: { firebase: { sign_in_provider: 'password' } } },
  passwordUserWithKey: buildSession('owner', undefined, 'password'),
  staleSession: buildSession('owner', 'replaced-key'),
};

let environment;
const clientsByActor = new Map();

export function getClient(actor) {
  if (!clientsByActor.has(actor)) {
    const session = SESSIONS_BY_ACTOR[actor];
    const context =
      session === null
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(session.uid, session.claims);
    clientsByActor.set(actor, context.firestore());
  }
  return clientsByActor.get(actor);
}

function replaceServerTimes(data) {
  return Object.fromEntries(
    Object.entries(data).map(([field, value]) => [field, value === SERVER_TIME ? PAST_DATE : value]),
  );
}

/** Merges fields into documents as the server, past the rules. A `null` value deletes the document. */
export async function seedDocuments(dataByPath) {
  const batch = getFirestore().batch();
  for (const [path, data] of Object.entries(dataByPath)) {
    if (data === null) batch.delete(getFirestore().doc(path));
    else batch.set(getFirestore().doc(path), replaceServerTimes(data), { merge: true });
  }
  await batch.commit();
}

/** Registers the hooks that start each test of the calling file with `initialDocuments`. */
export function setUpDatabase(initialDocuments = INITIAL_DOCUMENTS) {
  beforeAll(async () => {
    // The SDK logs every refused write.
    setLogLevel('silent');
    setEmulatorEnvironment(RULES_PROJECT_ID);
    initializeApp({ projectId: RULES_PROJECT_ID });
    environment = await initializeTestEnvironment({
      projectId: RULES_PROJECT_ID,
      firestore: { ...EMULATORS.firestore, rules: readFileSync('firestore.rules', 'utf8') },
    });
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await seedDocuments(initialDocuments);
  });

  afterAll(async () => {
    await environment.cleanup();
    await getFirestore().terminate();
    await deleteApp(getApp());
  });
}
