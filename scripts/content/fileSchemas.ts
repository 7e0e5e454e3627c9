import { z } from 'zod';

import {
  benefitSchema,
  countrySchema,
  glossaryTermSchema,
  guideSchema,
  journeyStepSchema,
  scamArticleSchema,
} from '../../models/content';
import { calendarDateSchema, createTextSchema } from '../../models/primitives';

// Files are held to stricter rules than documents: an unknown field in a file is a typo,
// while a document that an editor made in the console should open whenever it can.

export const slugSchema = z
  .string()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected lower-case letters, digits and hyphens');

const timeZoneSchema = z
  .string()
  .refine((name) => Intl.supportedValuesOf('timeZone').includes(name), 'Expected an IANA time zone name');

const articleFileShape = {
  title: createTextSchema(80),
  summary: createTextSchema(200),
  sources: guideSchema.shape.sources.min(1),
  lastReviewedAt: calendarDateSchema,
};

const derivedFields = { id: true, countryCode: true } as const;

export const countryFileSchema = countrySchema
  .omit({ code: true, flagSvg: true, contentVersion: true })
  .extend({ timeZones: z.tuple([timeZoneSchema], timeZoneSchema) })
  .strict();

export const guideFileSchema = guideSchema.omit(derivedFields).extend(articleFileShape).strict();

export const benefitFileSchema = benefitSchema
  .omit({ ...derivedFields, howToApply: true })
  .extend({ ...articleFileShape, body: benefitSchema.shape.howToApply })
  .strict();

export const scamFileSchema = scamArticleSchema.omit(derivedFields).extend(articleFileShape).strict();

export const glossaryFileSchema = z.array(glossaryTermSchema.omit(derivedFields).strict());

export const journeyFileSchema = z.array(
  journeyStepSchema.omit({ countryCode: true, order: true }).extend({ id: slugSchema }).strict(),
);
