import { signInCodeSchema } from '../../../models/signIn';
import { listErrorCodes } from '../support/schemaErrors';

describe('signInCodeSchema', () => {
  it.each([
    '456789',
    '٤٥٦٧٨٩',
    '۴۵۶۷۸۹',
    '४५६७८९',
    '４５６７８９',
    ' 456 789\n',
    '456-789',
    '456789.',
    '\u200E456789',
  ])('reads %j as 456789', (input) => {
    expect(signInCodeSchema.parse(input)).toBe('456789');
  });

  it('keeps leading zeros', () => {
    expect(signInCodeSchema.parse('000123')).toBe('000123');
  });

  it.each(['', '45678', '4567890', '45678O'])('refuses %j', (input) => {
    expect(listErrorCodes(signInCodeSchema, input)).toEqual(['invalid-code']);
  });
});
