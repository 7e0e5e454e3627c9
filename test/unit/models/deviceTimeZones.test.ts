/** @jest-environment ./test/unit/support/TimeZoneEnvironment.ts */
import * as fc from 'fast-check';

import { areRangesOverlapping, countNights } from '../../../models/bookings';
import {
  addToDate,
  countDaysBetween,
  DAY_MS,
  getToday,
  HOUR_MS,
  toCalendarDate,
  toLocalDate,
} from '../../../models/dates';
import { assertProperty, calendarDateArbitrary } from '../support/properties';

const NOW = Date.parse('2027-06-01T13:00Z');

describe.each([
  { timeZone: 'America/Toronto', today: '2027-06-01', shortDay: '2027-03-14', longDay: '2027-11-07' },
  { timeZone: 'Pacific/Auckland', today: '2027-06-02', shortDay: '2027-09-26', longDay: '2027-04-04' },
  // Daylight saving starts at midnight here, so the short day has no 00:00.
  { timeZone: 'America/Santiago', today: '2027-06-01', shortDay: '2027-09-05', longDay: '2027-04-03' },
])('on a device in $timeZone', ({ timeZone, today, shortDay, longDay }) => {
  beforeAll(() => globalThis.setDeviceTimeZone(timeZone));

  it("takes today from the device's time zone", () => {
    expect(getToday(undefined, NOW)).toBe(today);
  });

  it("takes a listing's today from the listing's time zone", () => {
    expect(getToday('America/Vancouver', Date.parse('2027-06-02T05:00Z'))).toBe('2027-06-01');
  });

  it('shows a stay from 2027-06-01 to 2027-06-05 as 1 to 5 June', () => {
    expect(toLocalDate('2027-06-01').toDateString()).toBe('Tue Jun 01 2027');
    expect(toLocalDate('2027-06-05').toDateString()).toBe('Sat Jun 05 2027');
  });

  it('counts 4 nights from 1 to 5 June', () => {
    expect(countNights({ checkIn: '2027-06-01', checkOut: '2027-06-05' })).toBe(4);
  });

  it("reads the date picker's 23:59 as the same day", () => {
    expect(toCalendarDate(new Date(2027, 5, 5, 23, 59, 59))).toBe('2027-06-05');
  });

  it.each([
    [23, shortDay],
    [25, longDay],
  ])('counts the %i hours of %s as one night', (hourCount, checkIn) => {
    const checkOut = addToDate(checkIn, 1, 'days');
    expect((toLocalDate(checkOut).getTime() - toLocalDate(checkIn).getTime()) / HOUR_MS).toBe(hourCount);
    expect(countNights({ checkIn, checkOut })).toBe(1);
  });

  it('fits back-to-back stays around the start of daylight saving', () => {
    const earlier = { checkIn: '2027-01-01', checkOut: shortDay };
    expect(areRangesOverlapping(earlier, { checkIn: shortDay, checkOut: '2027-12-01' })).toBe(false);
  });

  it('adds and counts days exactly as UTC arithmetic does', () => {
    assertProperty(
      fc.property(calendarDateArbitrary, fc.integer({ min: -730, max: 730 }), (date, dayCount) => {
        const expected = new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
        expect(addToDate(date, dayCount, 'days')).toBe(expected);
        expect(countDaysBetween(date, expected)).toBe(dayCount);
      }),
    );
  });
});
