import * as fc from 'fast-check';

export function assertProperty(property) {
  fc.assert(property, { seed: 20270108, numRuns: 200 });
}

export const calendarDateArbitrary = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2035-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

export const unicodeTextArbitrary = fc.string({ unit: 'grapheme', maxLength: 40 });
