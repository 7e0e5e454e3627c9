import { getFirestore } from 'firebase-admin/firestore';

import { publishDocuments } from '../../../scripts/content/publishDocuments';
import { toDocuments } from '../../../scripts/content/toDocuments';

import { readCollection } from './database';

export function buildGuide(id, fields = {}) {
  return {
    id,
    countryCode: id.slice(0, 2),
    topic: 'banking',
    title: 'Open an account',
    summary: 'What banks ask for.',
    body: '## Steps\n\n1. Bring your **passport**.',
    sources: [],
    lastReviewedAt: '2027-01-07',
    published: true,
    ...fields,
  };
}

/** Publishes the packs of Canada and Germany, holding `guides`. */
export function publishContent(guides, globalScamArticles = []) {
  const packs = ['CA', 'DE'].map((code) => ({
    country: { code, contentVersion: '' },
    guides: guides.filter(({ countryCode }) => countryCode === code),
    benefits: [],
    scamArticles: [],
    glossaryTerms: [],
    journeySteps: [],
  }));
  return publishDocuments(getFirestore(), toDocuments({ packs, globalScamArticles }));
}

/** Returns the codes of the countries that have a new content version after `action`. */
export async function listRenewedCountries(action) {
  const previousVersions = (await readCollection('countries')).map(({ contentVersion }) => contentVersion);
  await action();
  const countries = await readCollection('countries');
  return countries
    .filter(({ contentVersion }) => !previousVersions.includes(contentVersion))
    .map(({ id }) => id);
}
