import { INTERFACE_LANGUAGES } from '../../../models/languages';

import { getPluralCategory, readTexts, stripPluralSuffix } from './support/locales';

const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, index) => index);
const englishTexts = readTexts('en');

/** A form that stands for one count may spell it out. Ukrainian `one` also covers 21, and French `one` 0. */
function canOmitCount(language: string, key: string) {
  const category = getPluralCategory(key);
  if (category !== 'one' && category !== 'two') return false;
  const pluralRules = new Intl.PluralRules(language);
  return SAMPLE_COUNTS.filter((count) => pluralRules.select(count) === category).length === 1;
}

/** Also lists each stray brace, so that a malformed placeholder differs from the English one. */
function listPlaceholders(text: string, isCountOptional: boolean) {
  const placeholders: string[] = text.match(/\{\{[^{}]*\}\}|[{}]/g) ?? [];
  return placeholders.filter((placeholder) => !(isCountOptional && placeholder === '{{count}}')).sort();
}

describe.each(INTERFACE_LANGUAGES)('the %s locale', (language) => {
  it('keeps the placeholders of each English text', () => {
    const changedEntries = Object.entries(readTexts(language)).filter(([key, text]) => {
      const englishKey = getPluralCategory(key) ? `${stripPluralSuffix(key)}_other` : key;
      const isCountOptional = canOmitCount(language, key);
      const expected = listPlaceholders(englishTexts[englishKey] ?? '', isCountOptional);
      return listPlaceholders(text, isCountOptional).join() !== expected.join();
    });

    expect(changedEntries).toEqual([]);
  });
});
