import Big from 'big.js';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { z } from 'zod';

import { typedCountSchema } from './amounts';
import { countDaysBetween, getToday, toLocalDate, typedDateSchema } from './dates';
import { type ErrorCode, withErrorCode } from './errors';
import { roundToMinorUnits } from './money';
import {
  type CalendarDate,
  calendarDateSchema,
  currencyCodeSchema,
  idSchema,
  timestampSchema,
} from './primitives';
import type { Stay } from './stays';

const MAX_NIGHT_COUNT = 365;

/** The nights from `checkIn` up to, and not including, `checkOut`. */
interface DateRange {
  checkIn: CalendarDate;
  checkOut: CalendarDate;
}

type BookingForm = DateRange & { guests: number };
type BookingLimits = Pick<Stay, 'capacity' | 'timeZone'>;

interface BookingProblem {
  field: keyof BookingForm;
  code: ErrorCode;
}

export const bookingInputSchema = z.object({
  stayId: idSchema,
  checkIn: calendarDateSchema,
  checkOut: calendarDateSchema,
  guests: z.int(),
});

export const bookingChangeSchema = z.object({
  id: idSchema,
  status: z.enum(['confirmed', 'declined', 'cancelled']),
});

/** Holds the stay's title, time zone and total as they were at the request. */
export const bookingSchema = bookingInputSchema.extend({
  id: z.string(),
  title: z.string(),
  timeZone: z.string(),
  total: z.string(),
  currency: currencyCodeSchema,
  // Either id is null once that member has deleted their account.
  ownerId: z.string().nullable(),
  guestId: z.string().nullable(),
  status: z.enum(['requested', 'confirmed', 'declined', 'cancelled']),
  createdAt: timestampSchema,
});
export type Booking = z.infer<typeof bookingSchema>;

export function countNights({ checkIn, checkOut }: DateRange): number {
  return countDaysBetween(checkIn, checkOut);
}

export function getBookingTotal(range: DateRange, stay: Pick<Stay, 'nightlyPrice' | 'currency'>): string {
  return roundToMinorUnits(new Big(stay.nightlyPrice).times(countNights(range)), stay.currency);
}

export function areRangesOverlapping(a: DateRange, b: DateRange): boolean {
  return areIntervalsOverlapping(
    { start: toLocalDate(a.checkIn), end: toLocalDate(a.checkOut) },
    { start: toLocalDate(b.checkIn), end: toLocalDate(b.checkOut) },
  );
}

export function findBookingProblems(
  booking: BookingForm,
  stay: BookingLimits,
  now: number = Date.now(),
): BookingProblem[] {
  const problems: BookingProblem[] = [];
  const nightCount = countNights(booking);
  if (booking.checkIn < getToday(stay.timeZone, now))
    problems.push({ field: 'checkIn', code: 'date-in-past' });
  if (nightCount < 1) problems.push({ field: 'checkOut', code: 'check-out-not-after-check-in' });
  if (nightCount > MAX_NIGHT_COUNT) problems.push({ field: 'checkOut', code: 'stay-too-long' });
  if (booking.guests < 1) problems.push({ field: 'guests', code: 'invalid-count' });
  if (booking.guests > stay.capacity) problems.push({ field: 'guests', code: 'over-capacity' });
  return problems;
}

export function createBookingFormSchema(
  stay: BookingLimits,
): z.ZodType<BookingForm, Record<keyof BookingForm, string>> {
  return z
    .object({ checkIn: typedDateSchema, checkOut: typedDateSchema, guests: typedCountSchema })
    .superRefine((booking, context) => {
      for (const { field, code } of findBookingProblems(booking, stay)) {
        context.addIssue({ code: 'custom', path: [field], ...withErrorCode(code) });
      }
    });
}

export function isBookingActive({ status }: Pick<Booking, 'status'>): boolean {
  return status === 'requested' || status === 'confirmed';
}

/** The day of check-in itself has not passed, so a guest can still cancel on it. */
export function hasCheckInPassed(
  booking: Pick<Booking, 'checkIn' | 'timeZone'>,
  now: number = Date.now(),
): boolean {
  return booking.checkIn < getToday(booking.timeZone, now);
}
