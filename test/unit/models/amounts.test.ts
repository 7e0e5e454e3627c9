import * as fc from 'fast-check';

import { parseAmount, typedCountSchema } from '../../../models/amounts';
import { assertProperty } from '../support/properties';
import { listErrorCodes } from '../support/schemaErrors';

describe.each(['.', ','])('parseAmount with the decimal separator "%s"', (separator) => {
  it.each([
    ['12,50', '12.5'],
    ['12.50', '12.5'],
    [' 50 ', '50'],
    ['.5', '0.5'],
    ['12,', '12'],
    ['0.500', '0.5'],
    ['1,234.56', '1234.56'],
    ['1.234,56', '1234.56'],
    ['1 234,56', '1234.56'],
    ['1’234.56', '1234.56'],
    ['12,34,567', '1234567'],
    ['١٢٫٥٠', '12.5'],
    ['١٬٢٣٤', '1234'],
    ['１２．５', '12.5'],
  ])('reads %j as %s', (input, amount) => {
    expect(parseAmount(input, separator)).toEqual({ amount });
  });

  it.each(['1,2,3', '', '.', '-5', '1e3', '12 50', '1,234,56', '€5', '9'.repeat(25)])(
    'refuses %j',
    (input) => {
      expect(parseAmount(input, separator)).toEqual({ error: 'invalid-amount' });
    },
  );

  it.each([`1${separator}500`, '١٫٥٠٠'])('asks about %s, which may mean fifteen hundred', (input) => {
    expect(parseAmount(input, separator)).toEqual({ error: 'ambiguous-amount' });
  });

  it('reads three decimals that do not end in zero', () => {
    expect(parseAmount(`1${separator}005`, separator)).toEqual({ amount: '1.005' });
  });

  it('reads a price in the notation of any common locale', () => {
    const localeArbitrary = fc.constantFrom('en', 'de', 'fr', 'uk', 'de-CH', 'en-IN', 'ar-EG', 'fa');
    assertProperty(
      fc.property(fc.nat(), localeArbitrary, (cents, locale) => {
        const input = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
        expect(parseAmount(input, separator)).toEqual({ amount: String(cents / 100) });
      }),
    );
  });
});

it.each([
  ['1,500', '.'],
  ['1.500', ','],
])('reads %s as 1500 where the decimal separator is "%s"', (input, separator) => {
  expect(parseAmount(input, separator)).toEqual({ amount: '1500' });
});

describe('typedCountSchema', () => {
  it.each(['3', ' 3 ', '٣'])('reads %j', (input) => {
    expect(typedCountSchema.parse(input)).toBe(3);
  });

  it.each(['', '2.5', '-1', 'two'])('refuses %j', (input) => {
    expect(listErrorCodes(typedCountSchema, input)).toEqual(['invalid-count']);
  });
});
