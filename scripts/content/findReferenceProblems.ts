import { type CountryPack, type JourneyStep, PHASES } from '../../models/content';

function isInCycle(step: JourneyStep, stepsById: Map<string, JourneyStep>): boolean {
  // A Set iterator also visits the ids that are added during the loop.
  const reachableIds = new Set(step.waitsFor);
  for (const id of reachableIds) {
    stepsById.get(id)?.waitsFor.forEach((prerequisiteId) => reachableIds.add(prerequisiteId));
  }
  return reachableIds.has(step.id);
}

function findDuplicateIds(documents: { id: string }[]): string[] {
  const ids = documents.map(({ id }) => id);
  return ids.filter((id, index) => ids.indexOf(id) !== index);
}

function findStepProblems(step: JourneyStep, stepsById: Map<string, JourneyStep>): string[] {
  const problems = isInCycle(step, stepsById) ? ['The step is part of a cycle'] : [];
  for (const id of step.waitsFor) {
    const prerequisite = stepsById.get(id);
    if (!prerequisite) {
      problems.push(`Unknown step ${id}`);
    } else if (PHASES.indexOf(prerequisite.phase) > PHASES.indexOf(step.phase)) {
      problems.push(`Step ${id} is in a later phase`);
    }
  }
  return problems;
}

export function findReferenceProblems(pack: CountryPack): string[] {
  const { code } = pack.country;
  const guidesById = new Map(pack.guides.map((guide) => [guide.id, guide]));
  const publishedGuides = pack.guides.filter((guide) => guide.published);
  const stepsById = new Map(pack.journeySteps.map((step) => [step.id, step]));
  const getSlug = (id: string): string => id.slice(code.length + 1);
  const problems: string[] = [];

  function checkGuideId(location: string, guideId: string | null): void {
    if (guideId === null) return;
    const guide = guidesById.get(guideId);
    if (!guide) problems.push(`${location}: Unknown guide ${guideId}`);
    else if (!guide.published) problems.push(`${location}: Guide ${guideId} is not published`);
  }

  for (const guide of publishedGuides) {
    const file = `guides/${getSlug(guide.id)}.md`;
    guide.related.forEach((id) => checkGuideId(`${file}: related`, id));
    const firstGuide = publishedGuides.find((other) => other.startHereFor === guide.startHereFor);
    if (guide.startHereFor && firstGuide !== guide) {
      problems.push(`${file}: startHereFor: ${firstGuide?.id} is already the guide for ${guide.startHereFor}`);
    }
  }
  for (const term of pack.glossaryTerms) {
    checkGuideId(`glossary.yaml: ${term.term}.guide`, term.guide);
  }
  for (const step of pack.journeySteps) {
    const location = `journey.yaml: ${getSlug(step.id)}`;
    checkGuideId(`${location}.guide`, step.guide);
    problems.push(...findStepProblems(step, stepsById).map((problem) => `${location}.waitsFor: ${problem}`));
  }
  problems.push(
    ...findDuplicateIds(pack.journeySteps).map((id) => `journey.yaml: id: Duplicate ${getSlug(id)}`),
    ...findDuplicateIds(pack.glossaryTerms).map((id) => `glossary.yaml: term: Duplicate ${getSlug(id)}`),
  );
  return problems.map((problem) => `${code}/${problem}`);
}
