import { marked } from 'marked';
import { z } from 'zod';

import {
  benefitSchema,
  countrySchema,
  dueRuleSchema,
  emergencyNumberSchema,
  glossaryTermSchema,
  guideSchema,
  journeyStepSchema,
  scamArticleSchema,
  sourceSchema,
} from '../../models/content';
import { calendarDateSchema, createTextSchema } from '../../models/primitives';

// Files are held to stricter rules than documents: an unknown field in a file is a typo,
// while a document that an editor made in the console should open whenever it can.

export const slugSchema = z
  .string()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected lower-case letters, digits and hyphens');

/** `Intl.supportedValuesOf` is no use here: it lists Europe/Kiev, for example, and not Europe/Kyiv. */
function isTimeZoneName(timeZone: string): boolean {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone.includes('/');
  } catch {
    return false;
  }
}

const timeZoneSchema = z.string().refine(isTimeZoneName, 'Expected an IANA time zone name');

/** The app would show these tokens as their source text, or lose their content. */
const UNSUPPORTED_TOKEN_TYPES = ['table', 'image', 'html', 'code'];

function checkMarkdown(body: string, context: z.RefinementCtx): void {
  marked.walkTokens(marked.lexer(body), ({ type, raw }) => {
    if (UNSUPPORTED_TOKEN_TYPES.includes(type)) {
      context.addIssue(`Unsupported markdown (${type}): ${raw.trim().split('\n')[0]}`);
    }
  });
}

const articleFileShape = {
  title: createTextSchema(80),
  summary: createTextSchema(200),
  sources: z.array(sourceSchema.strict()).min(1),
  lastReviewedAt: calendarDateSchema,
};

const derivedFields = { id: true, countryCode: true } as const;

export const countryFileSchema = countrySchema
  .omit({ code: true, flagSvg: true, contentVersion: true })
  .extend({ timeZones: z.tuple([timeZoneSchema], timeZoneSchema), emergencyNumbers: z.array(emergencyNumberSchema.strict()).min(1) })
  .strict();

export const guideFileSchema = guideSchema.omit(derivedFields).extend({ ...articleFileShape, body: guideSchema.shape.body.superRefine(checkMarkdown) }).strict();

export const benefitFileSchema = benefitSchema
  .omit({ ...derivedFields, howToApply: true })
  .extend({ ...articleFileShape, body: benefitSchema.shape.howToApply.superRefine(checkMarkdown) })
  .strict();

export const scamFileSchema = scamArticleSchema.omit(derivedFields).extend({ ...articleFileShape, body: scamArticleSchema.shape.body.superRefine(checkMarkdown) }).strict();

export const glossaryFileSchema = z.array(glossaryTermSchema.omit(derivedFields).strict());

const dueRuleFileSchema = dueRuleSchema.safeExtend({ source: sourceSchema.strict().nullable().default(null) }).strict();

export const journeyFileSchema = z.array(
  journeyStepSchema.omit({ countryCode: true, order: true }).extend({ id: slugSchema, due: dueRuleFileSchema.nullable().default(null) }).strict(),
);
