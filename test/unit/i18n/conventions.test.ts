import { INTERFACE_LANGUAGES, LANGUAGE_INFO } from '../../../models/languages';

import { readTexts } from './support/locales';

/** Five tab labels share a screen that is 320 points wide. */
const MAX_TAB_LABEL_LENGTH = 9;
const APP_NAME = 'Firstfoot';

describe.each(INTERFACE_LANGUAGES)('the %s locale', (language) => {
  const texts = readTexts(language);

  it('has tab labels that fit a small phone', () => {
    const longLabels = Object.entries(texts).filter(
      ([key, text]) => key.startsWith('tabs.') && text.length > MAX_TAB_LABEL_LENGTH,
    );

    expect(longLabels).toEqual([]);
  });

  it('keeps the app name in Latin letters', () => {
    const entriesWithoutName = Object.entries(readTexts('en')).filter(
      ([key, englishText]) => englishText.includes(APP_NAME) && !texts[key]?.includes(APP_NAME),
    );

    expect(entriesWithoutName).toEqual([]);
  });

  it('writes example amounts with the decimal separator of the language', () => {
    const { decimalSeparator } = LANGUAGE_INFO[language];

    expect(texts['errors.invalid-amount']).toContain(`12${decimalSeparator}50`);
    expect(texts['errors.ambiguous-amount']).toContain(`1${decimalSeparator}5`);
  });

  it('writes the example date as year-month-day', () => {
    expect(texts['errors.invalid-date']).toContain('2027-03-15');
  });

  it('uses only Western digits', () => {
    expect(Object.values(texts).filter((text) => /(?![0-9])\p{Nd}/u.test(text))).toEqual([]);
  });
});

it.each([
  ['en', 'YYYY-MM-DD'],
  ['es', 'AAAA-MM-DD'],
  ['fr', 'AAAA-MM-JJ'],
  ['de', 'JJJJ-MM-TT'],
  ['uk', 'РРРР-ММ-ДД'],
  ['ar', 'سنة-شهر-يوم'],
] as const)('the %s date placeholder reads year-month-day', (language, expected) => {
  expect(readTexts(language)['form.datePlaceholder']).toBe(expected);
});

// After Arabic letters, the bidirectional algorithm would display 2027-03-15 as 15-03-2027.
it('the Arabic example date follows a left-to-right mark', () => {
  expect(readTexts('ar')['errors.invalid-date']).toContain('\u200E2027-03-15');
});
