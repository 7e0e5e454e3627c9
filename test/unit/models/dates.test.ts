import * as fc from 'fast-check';

import { addToDate, getToday, optionalTypedDateSchema, parseTypedDate } from '../../../models/dates';
import { assertProperty, calendarDateArbitrary } from '../support/properties';
import { listErrorCodes } from '../support/schemaErrors';

describe('addToDate', () => {
  it.each([
    ['2027-03-01', 2, 'weeks', '2027-03-15'],
    ['2027-01-31', 1, 'months', '2027-02-28'],
    ['2028-01-31', 1, 'months', '2028-02-29'],
    ['2027-03-01', -6, 'months', '2026-09-01'],
  ])('moves %s by %i %s to %s', (date, amount, unit, expected) => {
    expect(addToDate(date, amount, unit)).toBe(expected);
  });
});

describe('getToday', () => {
  it.each([
    ['America/St_Johns', '2027-06-02T02:29Z', '2027-06-01'],
    ['America/St_Johns', '2027-06-02T02:30Z', '2027-06-02'],
    ['Europe/Berlin', '2027-01-15T22:30Z', '2027-01-15'],
    ['Europe/Berlin', '2027-07-15T22:30Z', '2027-07-16'],
    ['Australia/Sydney', '2027-12-31T13:00Z', '2028-01-01'],
  ])('in %s at %s is %s', (timeZone, instant, expected) => {
    expect(getToday(timeZone, Date.parse(instant))).toBe(expected);
  });
});

describe('parseTypedDate', () => {
  it.each([
    '2027-03-15',
    ' 2027/3/15 ',
    '20270315',
    '15.03.2027',
    '15. 3. 2027.',
    '3/15/2027',
    '٢٠٢٧-٠٣-١٥',
    '2027–03–15',
  ])('reads %j as 15 March', (input) => {
    expect(parseTypedDate(input)).toBe('2027-03-15');
  });

  it('refuses a date whose day and month could be swapped', () => {
    expect(parseTypedDate('01/03/2027')).toBeNull();
  });

  it('reads a date whose day and month are equal', () => {
    expect(parseTypedDate('3/03/2027')).toBe('2027-03-03');
  });

  it.each(['', 'tomorrow', '2027-02-29', '2027-13-01', '13/13/2027', '15/03/27', '0027-03-15'])(
    'refuses %j',
    (input) => {
      expect(parseTypedDate(input)).toBeNull();
    },
  );

  it('never reads a day-first or month-first date as another day', () => {
    assertProperty(
      fc.property(calendarDateArbitrary, (date) => {
        const [year, month, day] = date.split('-');
        expect([date, null]).toContain(parseTypedDate(`${day}/${month}/${year}`));
        expect([date, null]).toContain(parseTypedDate(`${month}/${day}/${year}`));
      }),
    );
  });
});

describe('optionalTypedDateSchema', () => {
  it('reads a blank field as no date', () => {
    expect(optionalTypedDateSchema.parse('  ')).toBeNull();
  });

  it('reports an unreadable date', () => {
    expect(listErrorCodes(optionalTypedDateSchema, 'soon')).toEqual(['invalid-date']);
  });
});
