import * as fc from 'fast-check';

import { parseAmount } from '../../../models/amounts';
import {
  convertAmount,
  isRateStale,
  padToMinorUnits,
  rateSchema,
  roundToMinorUnits,
} from '../../../models/money';
import { assertProperty } from '../support/properties';

function buildRate(base, quote, rate, asOf = '2027-01-08') {
  return { base, quote, rate, asOf };
}

const RATES = [buildRate('EUR', 'USD', 1.1), buildRate('USD', 'JPY', 150, '2027-01-05')];

describe('convertAmount', () => {
  it('multiplies by a direct rate', () => {
    expect(convertAmount('50', 'EUR', 'USD', RATES)).toEqual({
      amount: '55.00',
      unitRate: '1.1',
      asOf: '2027-01-08',
    });
  });

  it.each(['12,50', '12.50'])('converts %s EUR to 13.75 USD', (input) => {
    expect(convertAmount(parseAmount(input, '.').amount, 'EUR', 'USD', RATES).amount).toBe('13.75');
  });

  it('rounds 1.005 up, where binary floating point would round down', () => {
    expect(convertAmount('1.005', 'EUR', 'USD', [buildRate('EUR', 'USD', 1)]).amount).toBe('1.01');
  });

  it('divides by an inverse rate', () => {
    expect(convertAmount('55', 'USD', 'EUR', RATES)).toMatchObject({ amount: '50.00', unitRate: '0.909091' });
  });

  it('prefers a direct rate to an inverse one', () => {
    expect(convertAmount('50', 'EUR', 'USD', [buildRate('USD', 'EUR', 0.5), ...RATES]).amount).toBe('55.00');
  });

  it('converts through USD without rounding the intermediate amount', () => {
    expect(convertAmount('0.05', 'EUR', 'JPY', RATES).amount).toBe('8');
  });

  it.each([
    ['EUR', 'JPY'],
    ['JPY', 'EUR'],
  ])('gives the older date from %s to %s through USD', (from, to) => {
    expect(convertAmount('1', from, to, RATES).asOf).toBe('2027-01-05');
  });

  it('needs no rate for the same currency', () => {
    expect(convertAmount('5', 'CAD', 'CAD', [])).toEqual({ amount: '5.00', unitRate: '1', asOf: null });
  });

  it('returns null when no rate connects the currencies', () => {
    expect(convertAmount('5', 'EUR', 'NGN', RATES)).toBeNull();
  });

  it('agrees with integer arithmetic through USD', () => {
    const basisPoints = fc.integer({ min: 1, max: 500_000_000 });
    assertProperty(
      fc.property(fc.nat(), basisPoints, basisPoints, (amount, fromRate, toRate) => {
        const rates = [buildRate('USD', 'NGN', fromRate / 10_000), buildRate('USD', 'JPY', toRate / 10_000)];
        const roundedHalfUp =
          (2n * BigInt(amount) * BigInt(toRate) + BigInt(fromRate)) / (2n * BigInt(fromRate));
        expect(convertAmount(String(amount), 'NGN', 'JPY', rates).amount).toBe(String(roundedHalfUp));
      }),
    );
  });
});

describe('minor units', () => {
  it.each([
    ['JPY', '1235'],
    ['EUR', '1234.57'],
    ['AFN', '1234.57'],
    ['COP', '1234.57'],
    ['PKR', '1234.57'],
    ['XCG', '1234.57'],
    ['IQD', '1234.568'],
  ])('rounds 1234.5678 %s to %s', (currency, expected) => {
    expect(roundToMinorUnits('1234.5678', currency)).toBe(expected);
  });

  it.each([
    ['12.5', 'EUR', '12.50'],
    ['1.005', 'EUR', '1.005'],
    ['12.5', 'JPY', '12.5'],
  ])('echoes %s %s as %s', (amount, currency, expected) => {
    expect(padToMinorUnits(amount, currency)).toBe(expected);
  });
});

describe('rates', () => {
  it.each([
    ['2027-01-09', false],
    ['2027-01-06', false],
    ['2027-01-05', true],
  ])('on 8 January, a rate of %s is stale: %s', (asOf, expected) => {
    expect(isRateStale(asOf, '2027-01-08')).toBe(expected);
  });

  it("reads a rate as an editor's text with a console timestamp", () => {
    const asOf = { toMillis: () => Date.parse('2027-01-08T12:00Z') };
    expect(rateSchema.parse(buildRate('EUR', 'USD', '1.10', asOf))).toEqual(RATES[0]);
  });

  it.each([0, -1, '1,10', '', null, Infinity])('refuses the rate %p', (rate) => {
    expect(rateSchema.safeParse(buildRate('EUR', 'USD', rate)).success).toBe(false);
  });
});
