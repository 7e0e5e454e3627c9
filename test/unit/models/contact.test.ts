import { emailSchema, phoneSchema } from '../../../models/contact';
import { listErrorCodes } from '../support/schemaErrors';

describe('phoneSchema', () => {
  it.each([
    '0049 (30) 1234-5678',
    '+49 30 12345678',
    '+49 (0)30 1234 5678',
    '(+49) 30 12345678',
    '+49 30/1234.5678',
    '+٤٩٣٠١٢٣٤٥٦٧٨',
    '\u202A+49 30 1234\u20115678\u202C',
  ])('reads %j as E.164', (input) => {
    expect(phoneSchema.parse(input)).toBe('+493012345678');
  });

  it.each([
    '',
    '030 12345678',
    '+1 416 555',
    '+999 12345678',
    '+49 30 12345678 ext. 9',
    'call +493012345678',
  ])('refuses %j', (input) => {
    expect(listErrorCodes(phoneSchema, input)).toEqual(['invalid-phone']);
  });
});

describe('emailSchema', () => {
  it.each([' Name@Example.ORG ', 'name＠example.org', '\u200Fname@example.org'])(
    'reads %j as the lower-case address',
    (input) => {
      expect(emailSchema.parse(input)).toBe('name@example.org');
    },
  );

  it.each(["n'diaye@example.org", 'first.last+visa@mail.example.org'])('keeps %s as typed', (input) => {
    expect(emailSchema.parse(input)).toBe(input);
  });

  it.each([
    '',
    'name',
    'name@example',
    'a b@example.org',
    'a@example.org,b@example.org',
    'a@example.org\nBcc: b',
  ])('refuses %j', (input) => {
    expect(listErrorCodes(emailSchema, input)).toEqual(['invalid-email']);
  });
});
