import type { ArticleMatch } from './articleDocuments';
import { SCAM_CUES } from './lexicon/scamCues';
import type { Clause, ParsedQuery } from './QueryParser';
import type { TermIndex } from './TermIndex';
import { toTerms } from './terms';

// The readings of one word are alternatives: the best counts in full and the others by this share.
const ALTERNATIVE_SHARE = 0.25;
// One rare word can lift the wrong article far above the rest, so the leading rows have a lower threshold.
const LEADING_ROW_COUNT = 3;
const MIN_SHARE_OF_BEST_SCORE = { leading: 0.2, trailing: 0.4 };
// Scam articles, "Start here" guides and benefits name subjects that another guide explains.
const SCAM_WEIGHT = { withCue: 1.1, withoutCue: 0.78 };
const START_HERE_WEIGHT = 0.92;
const BENEFIT_WEIGHT = 0.95;
const SCAM_CUE_TERMS = new Set(toTerms(SCAM_CUES));

function sumClauseScores(clauses: Clause[], articleCount: number, termIndex: TermIndex): Float32Array {
  const totals = new Float32Array(articleCount);
  for (const clause of clauses) {
    const bestScores = new Float32Array(articleCount);
    for (const { term, weight } of clause) {
      termIndex.getScores(term).forEach((score, id) => {
        if (score === 0) return;
        const weightedScore = weight * score;
        const bestScore = bestScores[id] ?? 0;
        const overlap = Math.min(bestScore, weightedScore);
        totals[id] = (totals[id] ?? 0) + weightedScore - (1 - ALTERNATIVE_SHARE) * overlap;
        bestScores[id] = Math.max(bestScore, weightedScore);
      });
    }
  }
  return totals;
}

function getArticleWeight({ kind, article }: ArticleMatch, hasScamCue: boolean): number {
  if (kind === 'scam') return hasScamCue ? SCAM_WEIGHT.withCue : SCAM_WEIGHT.withoutCue;
  if (kind === 'benefit') return BENEFIT_WEIGHT;
  return 'startHereFor' in article && article.startHereFor !== null ? START_HERE_WEIGHT : 1;
}

/**
 * Returns the articles that match well, best first. Scores are summed here because MiniSearch multiplies
 * by the number of matched terms, which favours an article that holds many of a sentence's minor words.
 */
export function rankArticles(
  articles: ArticleMatch[],
  query: ParsedQuery,
  termIndex: TermIndex,
): ArticleMatch[] {
  const totals = sumClauseScores(query.clauses, articles.length, termIndex);
  const hasScamCue = query.termsByWord.some(([term = '']) => SCAM_CUE_TERMS.has(term));
  const results = articles
    .map((match, id) => ({ match, score: (totals[id] ?? 0) * getArticleWeight(match, hasScamCue) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
  const bestScore = results[0]?.score ?? 0;
  const { leading, trailing } = MIN_SHARE_OF_BEST_SCORE;
  return results
    .filter(({ score }, rank) => score >= bestScore * (rank < LEADING_ROW_COUNT ? leading : trailing))
    .map(({ match }) => match);
}
