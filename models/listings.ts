import { z } from 'zod';

import { countryCodeSchema, createTextSchema, timestampSchema } from './primitives';

export const MAX_LISTING_TITLE_LENGTH = 120;
export const MAX_LISTING_NAME_LENGTH = 80;
export const MAX_LISTING_TEXT_LENGTH = 5000;

export const LISTING_COLLECTIONS = ['jobs', 'stays'] as const;
export type ListingCollection = (typeof LISTING_COLLECTIONS)[number];

export const listingFormShape = {
  title: createTextSchema(MAX_LISTING_TITLE_LENGTH),
  city: createTextSchema(MAX_LISTING_NAME_LENGTH),
  /** The listing's dates are judged in this IANA time zone. */
  timeZone: z.string().min(1),
};

export const listingShape = {
  ...listingFormShape,
  id: z.string(),
  countryCode: countryCodeSchema,
  ownerId: z.string(),
  status: z.enum(['open', 'closed', 'hidden']),
  createdAt: timestampSchema,
};
