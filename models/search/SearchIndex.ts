import type { CountryPack, GlossaryTerm } from '../content';

import { type ArticleMatch, listArticles, toDocumentFields } from './articleDocuments';
import { GlossaryIndex } from './GlossaryIndex';
import { QueryParser } from './QueryParser';
import { rankArticles } from './ranking';
import { TermIndex } from './TermIndex';
import { Vocabulary } from './Vocabulary';

export type { ArticleMatch };

export const MAX_QUERY_LENGTH = 200;
const MAX_ARTICLE_COUNT = 12;
const MAX_DEFINITION_COUNT = 2;
const INDEXING_CHUNK_SIZE = 10;

interface SearchResults {
  articles: ArticleMatch[];
  definitions: GlossaryTerm[];
}

/** Full-text search over one country pack. It runs on the device and keeps no query. */
export class SearchIndex {
  private readonly articles: ArticleMatch[];
  private readonly glossary: GlossaryIndex;
  private readonly queryParser: QueryParser;
  private readonly vocabulary = new Vocabulary();
  private readonly termIndex = new TermIndex();

  private constructor(pack: CountryPack) {
    this.articles = listArticles(pack);
    this.glossary = new GlossaryIndex(pack.glossaryTerms, this.vocabulary);
    this.queryParser = new QueryParser(this.vocabulary, pack.country);
  }

  /** Indexes in chunks, so that typing stays responsive meanwhile. */
  static async build(pack: CountryPack): Promise<SearchIndex> {
    const searchIndex = new SearchIndex(pack);
    const { articles, termIndex, vocabulary } = searchIndex;
    for (const [id, match] of articles.entries()) {
      if (id % INDEXING_CHUNK_SIZE === 0) await new Promise((resolve) => setTimeout(resolve, 0));
      termIndex.addDocument(toDocumentFields(match, pack.glossaryTerms, vocabulary));
    }
    return searchIndex;
  }

  search(query: string): SearchResults {
    const text = query.slice(0, MAX_QUERY_LENGTH);
    const parsedQuery = this.queryParser.parse(text);
    const articles = rankArticles(this.articles, parsedQuery, this.termIndex);
    return {
      articles: articles.slice(0, MAX_ARTICLE_COUNT),
      definitions: this.glossary.findEntries(text, parsedQuery.termsByWord).slice(0, MAX_DEFINITION_COUNT),
    };
  }
}
