import {
  benefitSchema,
  type CountryPack,
  countrySchema,
  glossaryTermSchema,
  guideSchema,
  journeyStepSchema,
  scamArticleSchema,
} from '../../models/content';
import { AppError } from '../../models/errors';
import { queryByFields } from '../../models/querySpec';

import { fetchDocument, fetchDocuments } from './firebase/reads';

/** Costs one read while `currentPack` has the server's content version. */
export async function fetchCountryPack(countryCode: string, currentPack?: CountryPack): Promise<CountryPack> {
  // The version is read before the content, so an edit in between is caught by the next refresh.
  const country = await fetchDocument(`countries/${countryCode}`, countrySchema);
  if (!country) throw new AppError('not-found');
  if (currentPack?.country.contentVersion === country.contentVersion) return { ...currentPack, country };

  const [guides, benefits, localScams, globalScams, glossaryTerms, journeySteps] = await Promise.all([
    fetchDocuments(queryByFields('guides', { countryCode, published: true }), guideSchema),
    fetchDocuments(queryByFields('benefits', { countryCode }), benefitSchema),
    fetchDocuments(queryByFields('scamArticles', { countryCode }), scamArticleSchema),
    fetchDocuments(queryByFields('scamArticles', { countryCode: null }), scamArticleSchema),
    fetchDocuments(queryByFields('glossaryTerms', { countryCode }), glossaryTermSchema),
    fetchDocuments(queryByFields('journeySteps', { countryCode }), journeyStepSchema),
  ]);
  return {
    country,
    guides,
    benefits,
    scamArticles: [...localScams, ...globalScams],
    glossaryTerms,
    journeySteps,
  };
}
