import type { Audience, Benefit, CountryPack, Guide, Mover, Source } from './content';
import { addToDate } from './dates';
import { listPlanSteps } from './plan';
import type { CalendarDate } from './primitives';

interface RankedArticle {
  title: string;
  movers: Mover[];
  startHereFor?: Mover | null;
}

interface PublisherGroup {
  publisher: string;
  sources: Source[];
}

function getRelevance(article: RankedArticle, movers: Mover[]): number {
  if (article.startHereFor) return movers.includes(article.startHereFor) ? 2 : -1;
  // With no kind of move chosen, the articles that serve the most kinds come first.
  if (movers.length === 0) return article.movers.length;
  const matchCount = article.movers.filter((mover) => movers.includes(mover)).length;
  return matchCount === 0 ? 0 : matchCount / article.movers.length;
}

/** Sorts by how specific each article is to `movers`. It never removes one. */
export function rankForMovers<T extends RankedArticle>(articles: T[], movers: Mover[]): T[] {
  return [...articles].sort((a, b) => getRelevance(b, movers) - getRelevance(a, movers));
}

/** The mover's "start here" guide comes first, then guides in the order that their plan needs them. */
export function rankGuides({ guides, journeySteps }: CountryPack, movers: Mover[]): Guide[] {
  const rankedGuides = rankForMovers(guides, movers);
  const guidesById = new Map(guides.map((guide) => [guide.id, guide]));
  const startHereGuides = rankedGuides.filter(
    ({ startHereFor }) => startHereFor && movers.includes(startHereFor),
  );
  const planGuides = listPlanSteps(journeySteps, movers).flatMap((step) => guidesById.get(step.guide) ?? []);
  return [...new Set([...startHereGuides, ...planGuides, ...rankedGuides])];
}

export function filterByAudience(benefits: Benefit[], audience: Audience = 'all'): Benefit[] {
  if (audience === 'all') return benefits;
  return benefits.filter(
    (benefit) => benefit.audience.includes(audience) || benefit.audience.includes('all'),
  );
}

export function isReviewOverdue(lastReviewedAt: CalendarDate, today: CalendarDate): boolean {
  return addToDate(lastReviewedAt, 12, 'months') < today;
}

/** A short fingerprint of the text that a translation depends on. */
export function getGuideVersion({ title, summary, appliesTo, body }: Guide): string {
  let hash = 0;
  for (const character of [title, summary, appliesTo, body].join('\n')) {
    hash = (Math.imul(hash, 31) + (character.codePointAt(0) ?? 0)) >>> 0;
  }
  return hash.toString(36);
}

/** Lists each cited URL once. The publisher with the most pages comes first. */
export function groupSourcesByPublisher(pack: CountryPack): PublisherGroup[] {
  const localScamArticles = pack.scamArticles.filter((article) => article.countryCode !== null);
  const citations = [
    ...[...pack.guides, ...pack.benefits, ...localScamArticles].flatMap((article) => article.sources),
    ...pack.journeySteps.flatMap((step) => step.due?.source ?? []),
  ];
  const groups = new Map<string, PublisherGroup>();
  for (const source of new Map(citations.map((citation) => [citation.url, citation])).values()) {
    const group = groups.get(source.publisher) ?? { publisher: source.publisher, sources: [] };
    group.sources.push(source);
    groups.set(source.publisher, group);
  }
  return [...groups.values()].sort((a, b) => b.sources.length - a.sources.length);
}
