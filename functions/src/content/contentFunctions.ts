import { randomUUID } from 'node:crypto';

import { type DocumentSnapshot, getFirestore } from 'firebase-admin/firestore';

import type { PackCollection } from '../../../models/content';
import { getRef } from '../shared/database';
import { createWriteTrigger, type WriteTrigger } from '../shared/trigger';

/** A `null` code marks a global article, which is in every country's pack. */
async function readCountries(countryCodes: Set<string | null>): Promise<DocumentSnapshot[]> {
  if (countryCodes.has(null)) return (await getFirestore().collection('countries').get()).docs;
  return Promise.all([...countryCodes].filter(Boolean).map((code) => getRef(`countries/${code}`).get()));
}

/** Publishing renews the version in the same commit as the content, so its events need no write. */
function isVersionCurrent(country: DocumentSnapshot, content: DocumentSnapshot): boolean {
  return country.updateTime !== undefined && content.updateTime?.isEqual(country.updateTime) === true;
}

function createVersionTrigger(collection: PackCollection): WriteTrigger {
  return createWriteTrigger<string>(`${collection}/{id}`, async (_params, { before, after }) => {
    const countries = await readCountries(new Set([before.get('countryCode'), after.get('countryCode')]));
    const staleCountries = countries.filter((country) => country.exists && !isVersionCurrent(country, after));
    await Promise.all(staleCountries.map(({ ref }) => ref.update({ contentVersion: randomUUID() })));
  });
}

export const contentFunctions = {
  onGuideWritten: createVersionTrigger('guides'),
  onBenefitWritten: createVersionTrigger('benefits'),
  onScamArticleWritten: createVersionTrigger('scamArticles'),
  onGlossaryTermWritten: createVersionTrigger('glossaryTerms'),
  onJourneyStepWritten: createVersionTrigger('journeySteps'),
};
