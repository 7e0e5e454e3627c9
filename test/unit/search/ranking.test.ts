import { buildIndex, buildIndexOfTitles, searchTitles } from './support/buildIndex';

describe('ranking', () => {
  it('puts a match in the keywords above a match in the body', async () => {
    const index = await buildIndex({
      guides: [
        { title: 'Moving', body: 'Deposit details.' },
        { title: 'Renting', keywords: ['deposit'] },
      ],
    });
    expect(searchTitles(index, 'deposit')[0]).toBe('Renting');
  });

  it('prefers words that stand together', async () => {
    const index = await buildIndex({
      guides: [
        { title: 'Apart', keywords: ['credit score', 'health card'] },
        { title: 'Together', keywords: ['credit card', 'health score'] },
      ],
    });
    expect(searchTitles(index, 'credit card')[0]).toBe('Together');
  });

  it.each(['no insurance', 'i dont have insurance', 'I don’t have insurance'])(
    'reads the negation in "%s"',
    async (query) => {
      const index = await buildIndexOfTitles(['Care with insurance', 'Care without insurance']);
      expect(searchTitles(index, query)[0]).toBe('Care without insurance');
    },
  );

  it.each(['Berlin', 'Germany'])('weighs the subject above the place name %s', async (placeName) => {
    const index = await buildIndexOfTitles([`Trams in ${placeName}`, 'Opening a bank account']);
    expect(searchTitles(index, `bank in ${placeName}`)[0]).toBe('Opening a bank account');
  });

  it.each([
    ['how do i book an appointment', 'Book an appointment at the town hall'],
    ['a stranger will book an appointment', 'Booked appointments for sale'],
  ])('answers "%s" with "%s" first', async (query, expectedTitle) => {
    const index = await buildIndex({
      guides: [{ title: 'Book an appointment at the town hall' }],
      scamArticles: [{ title: 'Booked appointments for sale' }],
    });
    expect(searchTitles(index, query)[0]).toBe(expectedTitle);
  });

  it('puts a "Start here" guide below a guide that matches equally', async () => {
    const index = await buildIndex({
      guides: [{ title: 'Tax overview', startHereFor: 'working' }, { title: 'Tax return' }],
    });
    expect(searchTitles(index, 'tax')).toEqual(['Tax return', 'Tax overview']);
  });

  it('drops a result that is far weaker than the best', async () => {
    const index = await buildIndex({
      guides: [{ title: 'Open a bank account' }, { title: 'Pharmacies', body: 'They open at nine.' }],
    });
    expect(searchTitles(index, 'open bank account')).toEqual(['Open a bank account']);
  });

  it('returns at most 12 articles', async () => {
    const index = await buildIndexOfTitles(Array.from({ length: 25 }, (_, number) => `Visa ${number}`));
    expect(searchTitles(index, 'visa')).toHaveLength(12);
  });
});
