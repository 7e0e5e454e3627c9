import type { ArticleMatch } from './articleDocuments';
import { SCAM_CUES } from './lexicon/scamCues';
import type { Clause, ParsedQuery } from './QueryParser';
import { toTerms } from './terms';

// Below 1, so that matching more of the query counts for more than matching one word in every field.
const SCORE_EXPONENT = 0.75;
// The readings of one word are alternatives: the best counts in full and the others by this share.
const ALTERNATIVE_SHARE = 0.25;
const MIN_SHARE_OF_BEST_SCORE = 0.4;
// Scam articles and "Start here" guides name many subjects that another article explains.
const SCAM_WEIGHT = { withCue: 1.1, withoutCue: 0.78 };
const START_HERE_WEIGHT = 0.92;
const SCAM_CUE_TERMS = new Set(toTerms(SCAM_CUES));

/** Returns the BM25 score of each article that holds `term`. */
type TermScorer = (term: string) => { match: ArticleMatch; score: number }[];

function scoreClause(clause: Clause, scoreTerm: TermScorer): Map<ArticleMatch, number> {
  const scores = new Map<ArticleMatch, number>();
  for (const { term, weight } of clause) {
    for (const { match, score } of scoreTerm(term)) {
      const previous = scores.get(match) ?? 0;
      const current = weight * score ** SCORE_EXPONENT;
      scores.set(match, Math.max(previous, current) + ALTERNATIVE_SHARE * Math.min(previous, current));
    }
  }
  return scores;
}

function getArticleWeight({ kind, article }: ArticleMatch, hasScamCue: boolean): number {
  if (kind === 'scam') return hasScamCue ? SCAM_WEIGHT.withCue : SCAM_WEIGHT.withoutCue;
  return 'startHereFor' in article && article.startHereFor !== null ? START_HERE_WEIGHT : 1;
}

/**
 * Returns the articles that match well, best first. Scores are summed here because MiniSearch multiplies
 * by the number of matched terms, which favours an article that holds many of a sentence's minor words.
 */
export function rankArticles({ clauses, termsByWord }: ParsedQuery, scoreTerm: TermScorer): ArticleMatch[] {
  const totals = new Map<ArticleMatch, number>();
  for (const clause of clauses) {
    scoreClause(clause, scoreTerm).forEach((score, match) =>
      totals.set(match, (totals.get(match) ?? 0) + score),
    );
  }

  const hasScamCue = termsByWord.some(([term = '']) => SCAM_CUE_TERMS.has(term));
  const results = [...totals]
    .map(([match, total]) => ({ match, score: total * getArticleWeight(match, hasScamCue) }))
    .sort((first, second) => second.score - first.score);
  const minScore = (results[0]?.score ?? 0) * MIN_SHARE_OF_BEST_SCORE;
  return results.filter(({ score }) => score >= minScore).map(({ match }) => match);
}
