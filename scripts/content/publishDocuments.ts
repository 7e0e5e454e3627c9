import { createHash, randomUUID } from 'node:crypto';

import stringify from 'fast-json-stable-stringify';
import type { DocumentData, Firestore, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { PACK_COLLECTIONS } from '../../models/content';

/** Holds the hash of each document as it was last published, which is how a console edit is recognised. */
const LEDGER_COLLECTION = 'publishedContent';

interface PublishResult {
  changedPaths: string[];
  /** Documents that an editor changed or deleted in the console, and that were left as they are. */
  skippedPaths: string[];
}

function hashDocument(data: DocumentData | undefined): string | undefined {
  if (!data) return undefined;
  return createHash('sha256')
    .update(stringify({ ...data, contentVersion: undefined }))
    .digest('hex');
}

async function readCollections(
  firestore: Firestore,
  transaction: Transaction,
  names: string[],
): Promise<QueryDocumentSnapshot[]> {
  const snapshots = await Promise.all(names.map((name) => transaction.get(firestore.collection(name))));
  return snapshots.flatMap(({ docs }) => docs);
}

/** Writes, in one transaction, the documents whose files changed, and deletes those whose files are gone. */
export function publishDocuments(firestore: Firestore, documents: Map<string, DocumentData>): Promise<PublishResult> {
  return firestore.runTransaction(async (transaction) => {
    const stored = await readCollections(firestore, transaction, ['countries', ...PACK_COLLECTIONS]);
    const ledger = await readCollections(firestore, transaction, [LEDGER_COLLECTION]);
    const currentData = new Map(stored.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
    const publishedHashes = new Map<string, string>(ledger.map((entry) => [entry.get('path'), entry.get('hash')]));
    const result: PublishResult = { changedPaths: [], skippedPaths: [] };
    const changedCountryCodes = new Set<string | null>();

    for (const path of new Set([...documents.keys(), ...publishedHashes.keys()])) {
      const data = documents.get(path);
      const fileHash = hashDocument(data);
      const storedHash = hashDocument(currentData.get(path));
      if (storedHash !== fileHash && storedHash !== publishedHashes.get(path)) {
        result.skippedPaths.push(path);
        continue;
      }
      if (fileHash === publishedHashes.get(path)) continue;

      const ledgerRef = firestore.collection(LEDGER_COLLECTION).doc(path.replace('/', ':'));
      changedCountryCodes.add((data ?? currentData.get(path))?.countryCode);
      result.changedPaths.push(path);
      if (data) {
        const version = path.startsWith('countries/') ? { contentVersion: randomUUID() } : {};
        transaction.set(firestore.doc(path), { ...data, ...version }).set(ledgerRef, { path, hash: fileHash });
      } else {
        transaction.delete(firestore.doc(path)).delete(ledgerRef);
      }
    }

    for (const { id, ref } of stored.filter((snapshot) => snapshot.ref.parent.id === 'countries')) {
      const hasPackChanged = changedCountryCodes.has(id) || changedCountryCodes.has(null);
      if (hasPackChanged && !result.changedPaths.includes(ref.path)) {
        transaction.update(ref, { contentVersion: randomUUID() });
      }
    }
    return result;
  });
}
