import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { matchFields } from '../../../models/querySpec';

import { getClient, seedDocuments } from './database';

/** Any error but a refusal is rethrown, so that a malformed request cannot pass for a denied one. */
async function getVerdict(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') return 'denied';
    throw error;
  }
}

export function tryGet(actor, path) {
  return getVerdict(getDocFromServer(doc(getClient(actor), path)));
}

export function tryList(actor, collectionPath, fields = {}) {
  const filters = matchFields(fields).map((filter) => where(...filter));
  return getVerdict(getDocsFromServer(query(collection(getClient(actor), collectionPath), ...filters)));
}

/** Removes the stored document first, so that the rules judge a create. An `undefined` override omits a field. */
export async function tryCreate(actor, { path, data }, overrides = {}) {
  await seedDocuments({ [path]: null });
  const fields = Object.entries({ ...data, ...overrides }).filter(([, value]) => value !== undefined);
  return getVerdict(setDoc(doc(getClient(actor), path), Object.fromEntries(fields)));
}

export function tryUpdate(actor, { path, data, edit = data }, overrides = {}) {
  return getVerdict(updateDoc(doc(getClient(actor), path), { ...edit, ...overrides }));
}

export function tryDelete(actor, path) {
  return getVerdict(deleteDoc(doc(getClient(actor), path)));
}

/** Returns which of create, update and delete the rules allow on `sample`. */
export async function listAllowedWrites(actor, sample) {
  const create = await tryCreate(actor, sample);
  await seedDocuments({ [sample.path]: sample.data });
  const update = await tryUpdate(actor, sample);
  return listAllowedNames({ create, update, delete: await tryDelete(actor, sample.path) });
}

/** Returns which of get and list the rules allow. The list is filtered by `listFields`. */
export async function listAllowedReads(actor, { path, data, listFields }) {
  await seedDocuments({ [path]: data });
  const collectionPath = path.slice(0, path.lastIndexOf('/'));
  const [get, list] = await Promise.all([tryGet(actor, path), tryList(actor, collectionPath, listFields)]);
  return listAllowedNames({ get, list });
}

function listAllowedNames(verdictsByName) {
  return Object.keys(verdictsByName).filter((name) => verdictsByName[name] === 'allowed');
}
