import MiniSearch from 'minisearch';

import type { CountryPack, GlossaryTerm } from '../content';
import { type ArticleMatch, FIELD_BOOSTS, listArticles, toDocumentFields } from './articleDocuments';
import { GlossaryIndex } from './GlossaryIndex';
import { QueryParser } from './QueryParser';
import { rankArticles } from './ranking';
import { Vocabulary } from './Vocabulary';

export type { ArticleMatch };

export const MAX_QUERY_LENGTH = 200;
const MAX_ARTICLE_COUNT = 12;
const MAX_DEFINITION_COUNT = 2;
const INDEXING_CHUNK_SIZE = 10;
const BM25_PARAMETERS = { k: 1.8, b: 0.6, d: 0 };

export interface SearchResults {
  articles: ArticleMatch[];
  definitions: GlossaryTerm[];
}

/** Full-text search over one country pack. It runs on the device and keeps no query. */
export class SearchIndex {
  private readonly articles: ArticleMatch[];
  private readonly glossary: GlossaryIndex;
  private readonly queryParser: QueryParser;
  private readonly vocabulary = new Vocabulary();
  // Documents and queries arrive as finished terms.
  private readonly index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
    searchOptions: { boost: FIELD_BOOSTS, bm25: BM25_PARAMETERS },
  });

  private constructor(pack: CountryPack) {
    this.articles = listArticles(pack);
    this.glossary = new GlossaryIndex(pack.glossaryTerms, this.vocabulary);
    this.queryParser = new QueryParser(this.vocabulary, pack.country);
  }

  /** Indexes in chunks, so that typing stays responsive meanwhile. */
  static async build(pack: CountryPack): Promise<SearchIndex> {
    const searchIndex = new SearchIndex(pack);
    const { articles, index, vocabulary } = searchIndex;
    for (const [id, match] of articles.entries()) {
      if (id % INDEXING_CHUNK_SIZE === 0) await new Promise((resolve) => setTimeout(resolve, 0));
      index.add({ id, ...toDocumentFields(match, pack.glossaryTerms, vocabulary) });
    }
    return searchIndex;
  }

  search(query: string): SearchResults {
    const text = query.slice(0, MAX_QUERY_LENGTH);
    const parsedQuery = this.queryParser.parse(text);
    return {
      articles: rankArticles(parsedQuery, (term) => this.scoreTerm(term)).slice(0, MAX_ARTICLE_COUNT),
      definitions: this.glossary.findEntries(text, parsedQuery.termsByWord).slice(0, MAX_DEFINITION_COUNT),
    };
  }

  private scoreTerm(term: string): { match: ArticleMatch; score: number }[] {
    return this.index.search(term).flatMap(({ id, score }) => {
      const match = this.articles[id];
      return match ? { match, score } : [];
    });
  }
}
