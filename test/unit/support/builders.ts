import { guideSchema, journeyStepSchema } from '../../../models/content';
import { journeyItemSchema, moveSchema } from '../../../models/journey';
import { messageSchema } from '../../../models/messaging';

export function listIds(documents) {
  return documents.map(({ id }) => id);
}

export function buildSource(overrides = {}) {
  return { title: 'Registration Act', url: 'https://example.org/act', publisher: 'Ministry', ...overrides };
}

export function buildGuide(id, overrides = {}) {
  return guideSchema.parse({
    id,
    countryCode: 'DE',
    topic: 'arrival',
    title: id,
    body: 'Text.',
    sources: [],
    lastReviewedAt: '2027-01-08',
    ...overrides,
  });
}

export function buildDueRule(overrides = {}) {
  return {
    anchor: 'moveIn',
    amount: 2,
    unit: 'weeks',
    rule: 'Within 2 weeks.',
    legal: true,
    source: buildSource(),
    ...overrides,
  };
}

export function buildStep(id, overrides = {}) {
  return journeyStepSchema.parse({
    id,
    countryCode: 'DE',
    order: 0,
    title: id,
    description: 'Text.',
    movers: ['studying'],
    phase: 'firstDays',
    guide: 'guide',
    ...overrides,
  });
}

export function buildMove(overrides = {}) {
  return moveSchema.parse({ movers: ['studying'], isChecklistStarted: true, ...overrides });
}

export function buildOwnItem(id, overrides = {}) {
  return journeyItemSchema.parse({ id, countryCode: 'DE', title: id, ...overrides });
}

export function buildStepItem(stepId, overrides) {
  return buildOwnItem(stepId, { templateId: stepId, ...overrides });
}

export function buildMessage(id, sentAt, overrides = {}) {
  return messageSchema.parse({ id, sentAt, senderId: 'ben', text: id, ...overrides });
}

export function buildHistoryEntry(id) {
  return { id, sourceLang: 'en', targetLang: 'es', sourceText: 'Hello', resultText: 'Hola', createdAt: 1 };
}
