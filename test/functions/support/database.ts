import { FieldValue, getFirestore } from 'firebase-admin/firestore';

export const SERVER_TIME = FieldValue.serverTimestamp();

async function fetchFromEmulator(apiPrefix, suffix, init) {
  const rootPath = `projects/${process.env.GCLOUD_PROJECT}/databases/(default)/documents`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/${apiPrefix}/${rootPath}${suffix}`,
    { ...init, headers: { Authorization: 'Bearer owner' } },
  );
  if (!response.ok) throw new Error(`The emulator answered ${response.status}: ${await response.text()}`);
  return response.json();
}

export function clearDatabase() {
  return fetchFromEmulator('emulator/v1', '', { method: 'DELETE' });
}

/** Returns the raw fields of every document by path, at any depth and under missing parents too. */
export async function dumpDatabase() {
  const body = JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } });
  const rows = await fetchFromEmulator('v1', ':runQuery', { method: 'POST', body });
  const documents = rows.flatMap((row) => row.document ?? []);
  return new Map(documents.map(({ name, fields = {} }) => [name.split('/documents/')[1], fields]));
}

export async function readData(path) {
  return (await getFirestore().doc(path).get()).data();
}

export async function readField(path, field) {
  return (await getFirestore().doc(path).get()).get(field);
}

export async function readCollection(path) {
  const { docs } = await getFirestore().collection(path).get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

export function writeData(path, data) {
  return getFirestore().doc(path).set(data, { merge: true });
}

export async function addData(collectionPath, data) {
  return (await getFirestore().collection(collectionPath).add(data)).id;
}

export function deleteData(path) {
  return getFirestore().doc(path).delete();
}
