import { randomUUID } from 'node:crypto';

import { type DocumentSnapshot, getFirestore } from 'firebase-admin/firestore';

import type { PackCollection } from '../../../models/content';
import { createWriteTrigger, type WriteTrigger } from '../shared/trigger';

/** A `null` code marks a global article, which is in every country's pack. */
async function readCountries(countryCodes: Set<string | null>): Promise<DocumentSnapshot[]> {
  // An editor types the code, so it may not be a valid document id.
  const { docs } = await getFirestore().collection('countries').select().get();
  return docs.filter(({ id }) => countryCodes.has(id) || countryCodes.has(null));
}

/** Publishing renews the version in the same commit as the content, so its events need no write. */
function isVersionCurrent(country: DocumentSnapshot, content: DocumentSnapshot): boolean {
  return country.updateTime !== undefined && content.updateTime?.isEqual(country.updateTime) === true;
}

function createVersionTrigger(collection: PackCollection): WriteTrigger {
  return createWriteTrigger<string>(`${collection}/{id}`, async (_params, { before, after }) => {
    const countries = await readCountries(new Set([before.get('countryCode'), after.get('countryCode')]));
    const staleCountries = countries.filter((country) => !isVersionCurrent(country, after));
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
