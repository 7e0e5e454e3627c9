import type { Benefit, CountryPack, GlossaryTerm, Guide, ScamArticle } from '../content';

import { toPairTerms } from './terms';
import type { Vocabulary } from './Vocabulary';

/** Each of the first four fields includes the one before it, so a word of the title scores in all four. */
export const FIELD_BOOSTS = { title: 0.15, keywords: 0.4, metadata: 0.4, fullText: 1, pairs: 1 };

export type DocumentFields = Record<keyof typeof FIELD_BOOSTS, string>;

export interface ArticleMatch {
  kind: 'guide' | 'benefit' | 'scam';
  article: Guide | Benefit | ScamArticle;
}

export function listArticles(pack: CountryPack): ArticleMatch[] {
  return [
    ...pack.guides.map((article): ArticleMatch => ({ kind: 'guide', article })),
    ...pack.benefits.map((article): ArticleMatch => ({ kind: 'benefit', article })),
    ...pack.scamArticles.map((article): ArticleMatch => ({ kind: 'scam', article })),
  ];
}

function getBodyLines(article: ArticleMatch['article']): string[] {
  if ('howToApply' in article) return [...article.eligibility, article.visaWarning ?? '', article.howToApply];
  return 'redFlags' in article
    ? [article.body, ...article.redFlags]
    : [article.appliesTo ?? '', article.body];
}

/** Returns each field as space-separated terms, and adds the article's words to `vocabulary`. */
export function toDocumentFields(
  { kind, article }: ArticleMatch,
  glossaryTerms: GlossaryTerm[],
  vocabulary: Vocabulary,
): DocumentFields {
  const glossaryNames = glossaryTerms
    .filter(({ guide }) => guide === article.id)
    .flatMap(({ term, aliases }) => [term, ...aliases]);
  const kindName = kind === 'guide' ? '' : kind;

  const titleTerms = vocabulary.addText(article.title);
  const keywordLines = [titleTerms, ...article.keywords.map((keyword) => vocabulary.addText(keyword))];
  const lines = [...keywordLines, ...article.questions.map((question) => vocabulary.addText(question))];
  const metadataTerms = [
    ...lines.flat(),
    ...vocabulary.addText([article.summary, kindName, ...glossaryNames].join(' ')),
  ];
  return {
    title: titleTerms.join(' '),
    keywords: keywordLines.flat().join(' '),
    metadata: metadataTerms.join(' '),
    fullText: [...metadataTerms, ...vocabulary.addText(getBodyLines(article).join(' '))].join(' '),
    pairs: lines.flatMap(toPairTerms).join(' '),
  };
}
