import { add } from 'date-fns/add';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { withErrorCode } from './errors';
import { type CalendarDate, calendarDateSchema } from './primitives';
import { normalizeTypedInput } from './text';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Reads the day in the device's time zone. */
export function toCalendarDate(date: Date | number): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns local midnight. `new Date('2027-06-01')` would give 31 May west of Greenwich. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** Asks `Intl` for numeric fields only. @date-fns/tz would need `Intl` polyfills and zone data on Hermes. */
export function getToday(timeZone?: string, now: number = Date.now()): CalendarDate {
  if (!timeZone) return toCalendarDate(now);
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [month, day, year] = new Intl.DateTimeFormat('en-US', options).format(now).split('/');
  return `${year}-${month}-${day}`;
}

export function addToDate(
  date: CalendarDate,
  amount: number,
  unit: 'days' | 'weeks' | 'months',
): CalendarDate {
  return toCalendarDate(add(toLocalDate(date), { [unit]: amount }));
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}

function orderDateParts([first = '', second = '', third = '']: string[]): string[] {
  if (first.length === 4) return [first, second, third];
  if (Number(first) > 12 || Number(first) === Number(second)) return [third, second, first];
  return Number(second) > 12 ? [third, first, second] : [];
}

/** Returns `null` for an invalid date, and for one such as 01/03/2027 whose day and month could be swapped. */
export function parseTypedDate(input: string): CalendarDate | null {
  const text = normalizeTypedInput(input);
  const match = /^(\d{4})(\d\d)(\d\d)$/.exec(text) ?? /^(\d+)[-./ ]+(\d+)[-./ ]+(\d+)\.?$/.exec(text);
  const parts = match ? orderDateParts(match.slice(1)) : [];
  const date = parts.map((part) => part.padStart(2, '0')).join('-');
  return /^(19|20)/.test(date) && calendarDateSchema.safeParse(date).success ? date : null;
}

export const typedDateSchema = z.string().transform((input, context) => {
  const date = parseTypedDate(input);
  if (date) return date;
  context.addIssue({ code: 'custom', ...withErrorCode('invalid-date') });
  return z.NEVER;
});

export const optionalTypedDateSchema = z
  .string()
  .transform((input) => input.trim() || null)
  .pipe(typedDateSchema.nullable());
