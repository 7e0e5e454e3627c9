import Big from 'big.js';
import { code as findCurrency } from 'currency-codes';
import { z } from 'zod';

import { countDaysBetween } from './dates';
import { type CalendarDate, currencyCodeSchema, editorDateSchema } from './primitives';

export const PIVOT_CURRENCY = 'USD';
const MAX_FRESH_RATE_AGE_DAYS = 2;

export const rateSchema = z.object({
  base: currencyCodeSchema,
  quote: currencyCodeSchema,
  rate: z.coerce.number().positive(),
  asOf: editorDateSchema,
});
export type Rate = z.infer<typeof rateSchema>;

/** A rate kept as a fraction, so that a conversion divides and rounds only once. */
interface ExchangeRatio {
  numerator: Big;
  denominator: Big;
  asOf: CalendarDate;
}

interface Conversion {
  amount: string;
  unitRate: string;
  /** `null` when both currencies are the same. */
  asOf: CalendarDate | null;
}

/** ISO 4217 digits. `Intl` differs for AFN, COP, PKR and others. */
export function getMinorUnits(currency: string): number {
  return findCurrency(currency)?.digits ?? 2;
}

export function roundToMinorUnits(amount: Big | string, currency: string): string {
  return new Big(amount).toFixed(getMinorUnits(currency), Big.roundHalfUp);
}

/** Adds trailing zeros and never rounds, so that the amount shows exactly as it was understood. */
export function padToMinorUnits(amount: string, currency: string): string {
  const rounded = roundToMinorUnits(amount, currency);
  return new Big(rounded).eq(amount) ? rounded : amount;
}

function findPairRatio(rates: Rate[], from: string, to: string): ExchangeRatio | null {
  const direct = rates.find(({ base, quote }) => base === from && quote === to);
  if (direct) return { numerator: new Big(direct.rate), denominator: new Big(1), asOf: direct.asOf };
  const inverse = rates.find(({ base, quote }) => base === to && quote === from);
  return inverse ? { numerator: new Big(1), denominator: new Big(inverse.rate), asOf: inverse.asOf } : null;
}

function findPivotRatio(rates: Rate[], from: string, to: string): ExchangeRatio | null {
  const first = findPairRatio(rates, from, PIVOT_CURRENCY);
  const second = findPairRatio(rates, PIVOT_CURRENCY, to);
  if (!first || !second) return null;
  return {
    numerator: first.numerator.times(second.numerator),
    denominator: first.denominator.times(second.denominator),
    asOf: first.asOf < second.asOf ? first.asOf : second.asOf,
  };
}

/** Returns `null` when `rates` hold no direct, inverse or through-USD pair. */
export function convertAmount(amount: string, from: string, to: string, rates: Rate[]): Conversion | null {
  if (from === to) return { amount: roundToMinorUnits(amount, to), unitRate: '1', asOf: null };
  const ratio = findPairRatio(rates, from, to) ?? findPivotRatio(rates, from, to);
  if (!ratio) return null;
  return {
    amount: roundToMinorUnits(ratio.numerator.times(amount).div(ratio.denominator), to),
    unitRate: ratio.numerator.div(ratio.denominator).prec(6).toFixed(),
    asOf: ratio.asOf,
  };
}

export function isRateStale(asOf: CalendarDate, today: CalendarDate): boolean {
  return countDaysBetween(asOf, today) > MAX_FRESH_RATE_AGE_DAYS;
}
