import * as fc from 'fast-check';

import {
  areRangesOverlapping,
  createBookingFormSchema,
  findBookingProblems,
  getBookingTotal,
  hasCheckInPassed,
  isBookingActive,
} from '../../../models/bookings';
import { addToDate } from '../../../models/dates';
import { assertProperty } from '../support/properties';
import { getFieldErrors } from '../support/schemaErrors';

const STAY = { capacity: 2, timeZone: 'America/Vancouver' };
const FIRST_TO_FIFTH_JUNE = { checkIn: '2027-06-01', checkOut: '2027-06-05' };

describe('check-in', () => {
  const booking = { ...FIRST_TO_FIFTH_JUNE, guests: 2 };

  it('is accepted for 1 June at 20:00 in Vancouver, when it is 2 June in UTC', () => {
    expect(findBookingProblems(booking, STAY, Date.parse('2027-06-01T20:00-07:00'))).toEqual([]);
  });

  it('is in the past from midnight in Vancouver', () => {
    expect(findBookingProblems(booking, STAY, Date.parse('2027-06-02T00:00-07:00'))).toEqual([
      { field: 'checkIn', code: 'date-in-past' },
    ]);
  });
});

describe('the booking form', () => {
  const schema = createBookingFormSchema(STAY);
  const input = { ...FIRST_TO_FIFTH_JUNE, guests: '2' };

  beforeAll(() => {
    jest.useFakeTimers({ now: Date.parse('2027-05-01T12:00Z') });
  });
  afterAll(() => {
    jest.useRealTimers();
  });

  it('outputs calendar dates and a number', () => {
    expect(schema.parse({ ...input, checkIn: '2027/6/1' })).toEqual({ ...FIRST_TO_FIFTH_JUNE, guests: 2 });
  });

  it.each([
    [{ guests: '3' }, { guests: 'over-capacity' }],
    [{ guests: '0' }, { guests: 'invalid-count' }],
    [{ guests: '' }, { guests: 'invalid-count' }],
    [{ checkIn: '' }, { checkIn: 'invalid-date' }],
    [{ checkOut: '2027-06-01' }, { checkOut: 'check-out-not-after-check-in' }],
    [{ checkOut: '2028-06-01' }, { checkOut: 'stay-too-long' }],
    [
      { checkOut: '2027-05-30', guests: '3' },
      { checkOut: 'check-out-not-after-check-in', guests: 'over-capacity' },
    ],
  ])('reports %j as %j', (changes, expected) => {
    expect(getFieldErrors(schema, { ...input, ...changes })).toEqual(expected);
  });
});

describe('overlap', () => {
  it.each([
    ['2027-06-03', '2027-06-06', true],
    ['2027-06-05', '2027-06-08', false],
    ['2027-05-28', '2027-06-01', false],
  ])('of %s to %s with 1 to 5 June is %s', (checkIn, checkOut, expected) => {
    expect(areRangesOverlapping(FIRST_TO_FIFTH_JUNE, { checkIn, checkOut })).toBe(expected);
  });

  it('holds exactly when two stays share a night', () => {
    const nightsArbitrary = fc
      .tuple(fc.nat(12), fc.integer({ min: 1, max: 6 }))
      .map(([offset, length]) =>
        Array.from({ length }, (_, index) => addToDate('2027-05-25', offset + index, 'days')),
      );
    const toRange = (nights) => ({ checkIn: nights[0], checkOut: addToDate(nights.at(-1), 1, 'days') });
    assertProperty(
      fc.property(nightsArbitrary, nightsArbitrary, (first, second) => {
        const sharesNight = first.some((night) => second.includes(night));
        expect(areRangesOverlapping(toRange(first), toRange(second))).toBe(sharesNight);
      }),
    );
  });
});

describe('cancellation', () => {
  it.each([
    ['2027-06-01T23:59-07:00', false],
    ['2027-06-02T00:00-07:00', true],
  ])('at %s is too late: %s', (instant, expected) => {
    expect(hasCheckInPassed({ ...FIRST_TO_FIFTH_JUNE, ...STAY }, Date.parse(instant))).toBe(expected);
  });

  it.each([
    ['requested', true],
    ['confirmed', true],
    ['declined', false],
    ['cancelled', false],
  ])('applies to a %s booking: %s', (status, expected) => {
    expect(isBookingActive({ status })).toBe(expected);
  });
});

it.each([
  ['19.99', 'EUR', '79.96'],
  ['4500', 'JPY', '18000'],
])('totals 4 nights at %s %s as %s', (nightlyPrice, currency, expected) => {
  expect(getBookingTotal(FIRST_TO_FIFTH_JUNE, { nightlyPrice, currency })).toBe(expected);
});
