import MiniSearch from 'minisearch';

import { type DocumentFields, FIELD_BOOSTS } from './articleDocuments';

const BM25_PARAMETERS = { k: 1.8, b: 0.6, d: 0 };
// Below 1, so that matching more of the query counts for more than matching one word in every field.
const SCORE_EXPONENT = 0.75;
// Only common terms are slow to score, and caching no others bounds the cache and keeps rare words out of it.
const MIN_CACHED_MATCH_COUNT = 50;

/** Scores single terms against articles, whose ids run from 0 in the order of `addDocument`. */
export class TermIndex {
  private readonly scoresByCommonTerm = new Map<string, Float32Array>();
  // Documents and queries arrive as finished terms.
  private readonly index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
    searchOptions: { boost: FIELD_BOOSTS, bm25: BM25_PARAMETERS },
  });

  addDocument(fields: DocumentFields): void {
    this.index.add({ ...fields, id: this.index.documentCount });
    this.scoresByCommonTerm.clear();
  }

  /** Returns the score of every article by id, with 0 where `term` is absent. */
  getScores(term: string): Float32Array {
    const cachedScores = this.scoresByCommonTerm.get(term);
    if (cachedScores) return cachedScores;

    const results = this.index.search(term);
    const scores = new Float32Array(this.index.documentCount);
    for (const { id, score } of results) scores[id] = score ** SCORE_EXPONENT;
    if (results.length >= MIN_CACHED_MATCH_COUNT) this.scoresByCommonTerm.set(term, scores);
    return scores;
  }
}
