import {
  countryPackSchema,
  type GlossaryTerm,
  type Guide,
  type ScamArticle,
} from '../../../../models/content';
import { SearchIndex } from '../../../../models/search/SearchIndex';

const COUNTRY = {
  code: 'DE',
  name: 'Germany',
  currency: 'EUR',
  languages: ['de'],
  timeZones: ['Europe/Berlin'],
  emergencyNumbers: [{ number: '112', label: 'Ambulance', kind: 'emergency' }],
};
const ARTICLE = { countryCode: 'DE', sources: [], lastReviewedAt: '2027-01-08', body: 'Details.' };

interface PackContent {
  guides?: Partial<Guide>[];
  scamArticles?: Partial<ScamArticle>[];
  glossaryTerms?: Partial<GlossaryTerm>[];
}

/** An article's id is its title. */
export function buildIndex({ guides = [], scamArticles = [], glossaryTerms = [] }: PackContent) {
  const pack = countryPackSchema.parse({
    country: COUNTRY,
    guides: guides.map((guide) => ({ ...ARTICLE, id: guide.title, topic: 'arrival', ...guide })),
    benefits: [],
    scamArticles: scamArticles.map((scam) => ({
      ...ARTICLE,
      id: scam.title,
      redFlags: ['Pressure.'],
      steps: ['Stop.'],
      ...scam,
    })),
    glossaryTerms: glossaryTerms.map((entry) => ({
      id: entry.term,
      countryCode: 'DE',
      definition: 'A definition.',
      ...entry,
    })),
    journeySteps: [],
  });
  return SearchIndex.build(pack);
}

export function buildIndexOfTitles(titles: string[]) {
  return buildIndex({ guides: titles.map((title) => ({ title })) });
}

export function searchTitles(index: SearchIndex, query: string) {
  return index.search(query).articles.map(({ article }) => article.title);
}
