import type { RateFeed } from '../../functions/src/providers/types';
import { getToday } from '../../models/dates';

/** Round sample values per US dollar. They are not market rates. One euro is 1.10 dollars. */
const SAMPLE_RATES = {
  EUR: 1 / 1.1,
  CAD: 1.38,
  GBP: 0.78,
  AUD: 1.52,
  AFN: 70,
  BDT: 120,
  BRL: 5.5,
  CHF: 0.85,
  CNY: 7.2,
  COP: 4100,
  EGP: 49,
  ETB: 135,
  INR: 86,
  IQD: 1310,
  JOD: 0.709,
  JPY: 150,
  KES: 129,
  KRW: 1380,
  MAD: 9.5,
  MXN: 19,
  NGN: 1550,
  PHP: 57,
  PKR: 280,
  PLN: 3.8,
  TRY: 40,
  UAH: 41.5,
  VND: 25500,
  ZAR: 18,
};

export const sampleRateFeed: RateFeed = {
  fetchUsdRates: async () =>
    Object.entries(SAMPLE_RATES).map(([quote, rate]) => ({ base: 'USD', quote, rate, asOf: getToday() })),
};
