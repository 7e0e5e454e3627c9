import * as flagSvgs from 'country-flag-icons/string/3x2';

import type { CountryPack, ScamArticle } from '../../models/content';
import { countryCodeSchema } from '../../models/primitives';

import { ContentReader } from './ContentReader';
import {
  benefitFileSchema,
  countryFileSchema,
  glossaryFileSchema,
  guideFileSchema,
  journeyFileSchema,
  scamFileSchema,
} from './fileSchemas';
import { findReferenceProblems } from './findReferenceProblems';

const GLOBAL_SCOPE = 'global';
const COUNTRY_ENTRY_NAMES = ['country.yaml', 'glossary.yaml', 'journey.yaml', 'guides', 'benefits', 'scams'];

export interface Content {
  /** Each pack holds only its own country's scam articles. */
  packs: CountryPack[];
  globalScamArticles: ScamArticle[];
}

function readPack(reader: ContentReader, countryCode: string): CountryPack[] {
  if (!countryCodeSchema.safeParse(countryCode).success) {
    reader.problems.push(`${countryCode}: directory name: Expected an ISO 3166-1 alpha-2 code or "global"`);
    return [];
  }
  reader.checkEntryNames(countryCode, COUNTRY_ENTRY_NAMES);
  const toId = (slug: string): string => `${countryCode}-${slug}`;
  const country = reader.readYaml(`${countryCode}/country.yaml`, countryFileSchema);
  const guides = reader.readArticles(countryCode, 'guides', guideFileSchema);
  const benefits = reader.readArticles(countryCode, 'benefits', benefitFileSchema);
  const scamArticles = reader.readArticles(countryCode, 'scams', scamFileSchema);
  const terms = reader.readYaml(`${countryCode}/glossary.yaml`, glossaryFileSchema);
  const steps = reader.readYaml(`${countryCode}/journey.yaml`, journeyFileSchema);
  if (!country || !terms || !steps) return [];

  const flagSvg = (flagSvgs as Record<string, string | undefined>)[countryCode] ?? null;
  return [
    {
      country: { ...country, code: countryCode, flagSvg, contentVersion: '' },
      guides: guides.map((guide) => ({ ...guide, countryCode, related: guide.related.map(toId) })),
      benefits: benefits.map(({ body, ...benefit }) => ({ ...benefit, countryCode, howToApply: body })),
      scamArticles: scamArticles.map((article) => ({ ...article, countryCode })),
      glossaryTerms: terms.map((term) => ({
        ...term,
        id: toId(term.term.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '-')),
        countryCode,
        guide: term.guide && toId(term.guide),
      })),
      journeySteps: steps.map((step, order) => ({
        ...step,
        id: toId(step.id),
        countryCode,
        order,
        waitsFor: step.waitsFor.map(toId),
        guide: toId(step.guide),
      })),
    },
  ];
}

function readGlobalScamArticles(reader: ContentReader): ScamArticle[] {
  reader.checkEntryNames(GLOBAL_SCOPE, ['scams']);
  const articles = reader.readArticles(GLOBAL_SCOPE, 'scams', scamFileSchema);
  return articles.map((article) => ({ ...article, countryCode: null }));
}

/**
 * Loads the directories named in `scopes` (country codes or "global"), or all of them when it is empty.
 * Throws one error that lists each invalid file with its field.
 */
export function loadContent(rootDirectory: string, scopes: string[] = []): Content {
  const reader = new ContentReader(rootDirectory);
  const selectedScopes = scopes.length > 0 ? scopes : reader.listEntries('.');
  if (selectedScopes.length === 0) throw new Error(`No content found in ${rootDirectory}`);

  const packs = selectedScopes.filter((scope) => scope !== GLOBAL_SCOPE).flatMap((code) => readPack(reader, code));
  const globalScamArticles = selectedScopes.includes(GLOBAL_SCOPE) ? readGlobalScamArticles(reader) : [];

  // An invalid guide would also be reported at every reference to it, so references are checked last.
  const problems = reader.problems.length > 0 ? reader.problems : packs.flatMap(findReferenceProblems);
  if (problems.length > 0) throw new Error(`Invalid content in ${rootDirectory}:\n${problems.join('\n')}`);

  return { packs, globalScamArticles };
}
