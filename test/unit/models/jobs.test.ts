import { isJobOpen, jobFormSchema } from '../../../models/jobs';
import { getFieldErrors } from '../support/schemaErrors';

const JOB = {
  title: 'Baker',
  employer: 'Corner Bakery',
  city: 'Vancouver',
  timeZone: 'America/Vancouver',
  type: 'part',
  description: 'Early shifts.',
  closesAt: '2027-06-01',
};
const END_OF_CLOSING_DAY = Date.parse('2027-06-01T23:59:59.999-07:00');

describe('isJobOpen', () => {
  it("is true through the closing day in the job's time zone", () => {
    expect(isJobOpen({ ...JOB, status: 'open' }, END_OF_CLOSING_DAY)).toBe(true);
  });

  it('is false after the closing day', () => {
    expect(isJobOpen({ ...JOB, status: 'open' }, END_OF_CLOSING_DAY + 1)).toBe(false);
  });

  it.each(['closed', 'hidden'])('is false for a %s job', (status) => {
    expect(isJobOpen({ ...JOB, status }, END_OF_CLOSING_DAY)).toBe(false);
  });
});

describe('the job form', () => {
  beforeAll(() => {
    jest.useFakeTimers({ now: END_OF_CLOSING_DAY });
  });
  afterAll(() => {
    jest.useRealTimers();
  });

  it('accepts today as the closing date', () => {
    expect(jobFormSchema.parse(JOB)).toEqual(JOB);
  });

  it.each([
    ['2027-05-31', 'date-in-past'],
    ['2027-06-31', 'invalid-date'],
    ['', 'invalid-date'],
  ])('reports the closing date %j as %s', (closesAt, code) => {
    expect(getFieldErrors(jobFormSchema, { ...JOB, closesAt })).toEqual({ closesAt: code });
  });
});
