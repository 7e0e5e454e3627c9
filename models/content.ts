import { z } from 'zod';

import {
  countryCodeSchema,
  createTextSchema,
  currencyCodeSchema,
  editorDateSchema,
  languageCodeSchema,
} from './primitives';

export const CONTENT_LANGUAGE = 'en';

export const TOPICS = ['arrival', 'housing', 'health', 'banking', 'education', 'work'] as const;
export const MOVERS = ['relocating', 'studying', 'working', 'travelling', 'family', 'startingOver'] as const;
export const AUDIENCES = ['all', 'student', 'worker', 'family', 'refugee'] as const;
export const PHASES = ['beforeYouGo', 'firstDays', 'firstMonth', 'settlingIn'] as const;
export const ANCHORS = ['arrival', 'moveIn', 'workStart', 'studyStart'] as const;

export type Topic = (typeof TOPICS)[number];
export type Mover = (typeof MOVERS)[number];
export type Audience = (typeof AUDIENCES)[number];

/** The collections that make up a country pack, beside the country's own document. */
export const PACK_COLLECTIONS = [
  'guides',
  'benefits',
  'scamArticles',
  'glossaryTerms',
  'journeySteps',
] as const;
export type PackCollection = (typeof PACK_COLLECTIONS)[number];

export function getGlobalScamId(slug: string): string {
  return `global-${slug}`;
}

const lineSchema = createTextSchema(600);
const optionalLinesSchema = z.array(lineSchema).default([]);
const appliesToSchema = createTextSchema(160).nullable().default(null);
const markdownSchema = createTextSchema(20_000);

export const sourceSchema = z.object({
  title: lineSchema,
  url: z.url({ protocol: /^https$/ }),
  publisher: lineSchema,
});
export type Source = z.infer<typeof sourceSchema>;

export const emergencyNumberSchema = z.object({
  number: z.string().regex(/^\+?\d[\d -]*\d$/),
  label: lineSchema,
  kind: z.enum(['emergency', 'help']),
  note: lineSchema.nullable().default(null),
});
export type EmergencyNumber = z.infer<typeof emergencyNumberSchema>;

export const countrySchema = z.object({
  code: countryCodeSchema,
  name: lineSchema,
  aliases: optionalLinesSchema,
  currency: currencyCodeSchema,
  languages: z.array(languageCodeSchema).min(1),
  timeZones: z.tuple([lineSchema], lineSchema),
  emergencyNumbers: z.array(emergencyNumberSchema).min(1),
  flagSvg: z.string().nullable().default(null),
  contentVersion: z.string().default(''),
});
export type Country = z.infer<typeof countrySchema>;

const articleShape = {
  id: z.string(),
  title: createTextSchema(200),
  summary: z.string().default(''),
  movers: z.array(z.enum(MOVERS)).default([]),
  keywords: optionalLinesSchema,
  questions: optionalLinesSchema,
  sources: z.array(sourceSchema),
  lastReviewedAt: editorDateSchema,
};

export const guideSchema = z.object({
  ...articleShape,
  countryCode: countryCodeSchema,
  topic: z.enum(TOPICS),
  appliesTo: appliesToSchema,
  startHereFor: z.enum(MOVERS).nullable().default(null),
  related: optionalLinesSchema,
  body: markdownSchema,
  published: z.boolean().default(true),
});
export type Guide = z.infer<typeof guideSchema>;

export const benefitSchema = z.object({
  ...articleShape,
  countryCode: countryCodeSchema,
  appliesTo: appliesToSchema,
  audience: z.array(z.enum(AUDIENCES)).min(1),
  eligibility: optionalLinesSchema,
  visaWarning: lineSchema.nullable().default(null),
  howToApply: markdownSchema,
});
export type Benefit = z.infer<typeof benefitSchema>;

export const scamArticleSchema = z.object({
  ...articleShape,
  /** `null` marks a global article. */
  countryCode: countryCodeSchema.nullable(),
  lastReviewedAt: editorDateSchema.nullable().default(null),
  redFlags: z.array(lineSchema).min(1),
  steps: z.array(lineSchema).min(1),
  body: z.string().trim().default(''),
});
export type ScamArticle = z.infer<typeof scamArticleSchema>;

export const glossaryTermSchema = z.object({
  id: z.string(),
  countryCode: countryCodeSchema,
  term: createTextSchema(80),
  aliases: optionalLinesSchema,
  definition: lineSchema,
  guide: z.string().nullable().default(null),
});
export type GlossaryTerm = z.infer<typeof glossaryTermSchema>;

export const dueRuleSchema = z
  .object({
    anchor: z.enum(ANCHORS),
    amount: z.int().min(-730).max(730),
    unit: z.enum(['days', 'weeks', 'months']),
    rule: lineSchema,
    legal: z.boolean(),
    source: sourceSchema.nullable().default(null),
  })
  .refine((due) => !due.legal || due.source !== null, {
    path: ['source'],
    message: 'Required when legal is true',
  });
export type DueRule = z.infer<typeof dueRuleSchema>;

export const journeyStepSchema = z.object({
  id: z.string(),
  countryCode: countryCodeSchema,
  order: z.number(),
  title: createTextSchema(120),
  description: lineSchema,
  appliesTo: appliesToSchema,
  movers: z.array(z.enum(MOVERS)).min(1),
  phase: z.enum(PHASES),
  waitsFor: optionalLinesSchema,
  guide: z.string(),
  documents: optionalLinesSchema,
  due: dueRuleSchema.nullable().default(null),
});
export type JourneyStep = z.infer<typeof journeyStepSchema>;

export const countryPackSchema = z.object({
  country: countrySchema,
  guides: z.array(guideSchema),
  benefits: z.array(benefitSchema),
  scamArticles: z.array(scamArticleSchema),
  glossaryTerms: z.array(glossaryTermSchema),
  journeySteps: z.array(journeyStepSchema),
});
export type CountryPack = z.infer<typeof countryPackSchema>;
