import { createStayFormSchema } from '../../../models/stays';
import { getFieldErrors } from '../support/schemaErrors';

const INPUT = {
  title: 'Room',
  city: 'Berlin',
  timeZone: 'Europe/Berlin',
  currency: 'EUR',
  rules: '',
  nightlyPrice: '45,50',
  capacity: '2',
  photos: [],
};

describe('the stay form', () => {
  const schema = createStayFormSchema(',');

  it('outputs a decimal string and a number', () => {
    expect(schema.parse(INPUT)).toEqual({ ...INPUT, nightlyPrice: '45.5', capacity: 2 });
  });

  it.each([
    [{ nightlyPrice: '1,2,3' }, { nightlyPrice: 'invalid-amount' }],
    [{ nightlyPrice: '1,500' }, { nightlyPrice: 'ambiguous-amount' }],
    [{ nightlyPrice: '45,555' }, { nightlyPrice: 'too-many-decimals' }],
    [{ currency: 'JPY' }, { nightlyPrice: 'too-many-decimals' }],
    [{ capacity: 'two' }, { capacity: 'invalid-count' }],
    [{ capacity: '0' }, { capacity: 'invalid-input' }],
    [{ capacity: '51' }, { capacity: 'invalid-input' }],
  ])('reports %j as %j', (changes, expected) => {
    expect(getFieldErrors(schema, { ...INPUT, ...changes })).toEqual(expected);
  });

  it('refuses a sixth photo', () => {
    const photos = Array(6).fill({ id: 'photo', image: '', thumbnail: '' });
    expect(getFieldErrors(schema, { ...INPUT, photos })).toEqual({ photos: 'invalid-input' });
  });
});
