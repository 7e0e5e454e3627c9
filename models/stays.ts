import { z } from 'zod';

import { type DecimalSeparator, parseAmount, typedCountSchema } from './amounts';
import { withErrorCode } from './errors';
import { listingFormShape, listingShape, MAX_LISTING_TEXT_LENGTH } from './listings';
import { getMinorUnits } from './money';
import { currencyCodeSchema } from './primitives';

export const MAX_STAY_PHOTO_COUNT = 5;
const MAX_CAPACITY = 50;

const capacitySchema = z.int().min(1).max(MAX_CAPACITY);
const priceSchema = z.string().regex(/^\d{1,12}(\.\d{1,4})?$/);

const stayShape = { currency: currencyCodeSchema, rules: z.string().trim().max(MAX_LISTING_TEXT_LENGTH) };

export const staySchema = z.object({
  ...listingShape,
  ...stayShape,
  /** A decimal string, so that totals are exact. */
  nightlyPrice: priceSchema,
  capacity: capacitySchema,
  /** Ids in the stay's `photos` subcollection. `thumbnail` shows the first. */
  photos: z.array(z.string()),
  thumbnail: z.string().nullable(),
});
export type Stay = z.infer<typeof staySchema>;

export const stayPhotoSchema = z.object({ id: z.string(), image: z.string(), thumbnail: z.string() });
export type StayPhoto = z.infer<typeof stayPhotoSchema>;

export type EditableStay = Omit<Stay, 'photos'> & { photos: StayPhoto[] };

type TypedField = 'title' | 'city' | 'timeZone' | 'currency' | 'rules' | 'nightlyPrice' | 'capacity';
export type StayForm = Pick<EditableStay, TypedField | 'photos'>;
export type StayFormInput = Record<TypedField, string> & Pick<EditableStay, 'photos'>;

export function createStayFormSchema(decimalSeparator: DecimalSeparator): z.ZodType<StayForm, StayFormInput> {
  const typedPriceSchema = z.string().transform((input, context) => {
    const parsed = parseAmount(input, decimalSeparator);
    if ('amount' in parsed) return parsed.amount;
    context.addIssue({ code: 'custom', ...withErrorCode(parsed.error) });
    return z.NEVER;
  });
  return z
    .object({
      ...listingFormShape,
      ...stayShape,
      nightlyPrice: typedPriceSchema.pipe(priceSchema),
      capacity: typedCountSchema.pipe(capacitySchema),
      photos: z.array(stayPhotoSchema).max(MAX_STAY_PHOTO_COUNT),
    })
    .refine((stay) => (stay.nightlyPrice.split('.')[1] ?? '').length <= getMinorUnits(stay.currency), {
      path: ['nightlyPrice'],
      ...withErrorCode('too-many-decimals'),
    });
}
