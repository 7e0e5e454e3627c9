import MiniSearch, { type SearchOptions } from 'minisearch';

import type { Benefit, CountryPack, GlossaryTerm, Guide, ScamArticle } from '../content';
import { splitIntoWords, toSearchTerm } from './terms';

export const MAX_QUERY_LENGTH = 200;
const MAX_ARTICLE_COUNT = 12;
const MAX_DEFINITION_COUNT = 2;
const FIELD_BOOSTS = { title: 2.5, keywords: 2, questions: 2, summary: 1, body: 0.8 };

export interface ArticleMatch {
  kind: 'guide' | 'benefit' | 'scam';
  article: Guide | Benefit | ScamArticle;
}

export interface SearchResults {
  articles: ArticleMatch[];
  definitions: GlossaryTerm[];
}

function getBodyText(article: ArticleMatch['article']): string {
  if ('howToApply' in article) return [...article.eligibility, article.howToApply].join(' ');
  return 'redFlags' in article ? [article.body, ...article.redFlags].join(' ') : article.body;
}

function toSearchTerms(text: string): string[] {
  return splitIntoWords(text).flatMap((word) => toSearchTerm(word) ?? []);
}

/** Full-text search over one country pack. It runs on the device and keeps no query. */
export class SearchIndex {
  private readonly entries: ArticleMatch[];
  private readonly glossaryByName = new Map<string, GlossaryTerm>();
  private readonly vocabulary = new Set<string>();
  private readonly index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: toSearchTerms,
    processTerm: (term) => {
      this.vocabulary.add(term);
      return term;
    },
  });

  private readonly searchOptions: SearchOptions = {
    boost: FIELD_BOOSTS,
    processTerm: (term) => term,
    // Only a word that no article uses is treated as a typo or as unfinished.
    fuzzy: (term) => (this.vocabulary.has(term) || term.length < 4 ? false : 0.3),
    maxFuzzy: 2,
    prefix: (term, index, terms) =>
      index === terms.length - 1 && term.length > 1 && !this.vocabulary.has(term),
  };

  private constructor(pack: CountryPack) {
    this.entries = [
      ...pack.guides.map((article): ArticleMatch => ({ kind: 'guide', article })),
      ...pack.benefits.map((article): ArticleMatch => ({ kind: 'benefit', article })),
      ...pack.scamArticles.map((article): ArticleMatch => ({ kind: 'scam', article })),
    ];
    for (const entry of pack.glossaryTerms) {
      for (const name of [entry.term, ...entry.aliases])
        this.glossaryByName.set(toSearchTerms(name).join(' '), entry);
    }
  }

  /** Indexes in chunks, so that typing stays responsive meanwhile. */
  static async build(pack: CountryPack): Promise<SearchIndex> {
    const searchIndex = new SearchIndex(pack);
    const documents = searchIndex.entries.map(({ article }, id) => ({
      ...article,
      id,
      body: getBodyText(article),
    }));
    await searchIndex.index.addAllAsync(documents);
    return searchIndex;
  }

  search(query: string): SearchResults {
    const text = query.slice(0, MAX_QUERY_LENGTH);
    const matches = this.index.search(text, this.searchOptions).slice(0, MAX_ARTICLE_COUNT);
    return {
      articles: matches.flatMap(({ id }) => this.entries[id] ?? []),
      definitions: this.findDefinitions(text),
    };
  }

  private findDefinitions(query: string): GlossaryTerm[] {
    const phrase = ` ${toSearchTerms(query).join(' ')} `;
    const matches = [...this.glossaryByName].filter(([name]) => name !== '' && phrase.includes(` ${name} `));
    return [...new Set(matches.map(([, entry]) => entry))].slice(0, MAX_DEFINITION_COUNT);
  }
}
