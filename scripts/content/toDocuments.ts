import { type DocumentData, Timestamp } from 'firebase-admin/firestore';

import { PACK_COLLECTIONS } from '../../models/content';

import type { Content } from './loadContent';

/** Returns every document's data by its Firestore path. */
export function toDocuments({ packs, globalScamArticles }: Content): Map<string, DocumentData> {
  const documents = new Map<string, DocumentData>();

  function addDocument(collection: string, { id, ...data }: DocumentData): void {
    if (data.lastReviewedAt) data.lastReviewedAt = Timestamp.fromDate(new Date(`${data.lastReviewedAt}T12:00Z`));
    documents.set(`${collection}/${id}`, data);
  }

  for (const pack of packs) {
    addDocument('countries', { ...pack.country, id: pack.country.code });
    for (const collection of PACK_COLLECTIONS) pack[collection].forEach((item) => addDocument(collection, item));
  }
  globalScamArticles.forEach((article) => addDocument('scamArticles', article));
  return documents;
}
