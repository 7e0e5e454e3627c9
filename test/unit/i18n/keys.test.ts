import { ERROR_CODES } from '../../../models/errors';
import { INTERFACE_LANGUAGES } from '../../../models/languages';

import { getPluralCategory, listEmptyKeys, readTexts, stripPluralSuffix } from './support/locales';

const englishKeys = Object.keys(readTexts('en'));
const plainKeys = englishKeys.filter((key) => !getPluralCategory(key));
const pluralBaseKeys = [...new Set(englishKeys.filter(getPluralCategory).map(stripPluralSuffix))];

describe.each(INTERFACE_LANGUAGES)('the %s locale', (language) => {
  const texts = readTexts(language);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const pluralKeys = pluralBaseKeys.flatMap((key) =>
    pluralCategories.map((category) => `${key}_${category}`),
  );
  const listMissingKeys = (keys: string[]) => keys.filter((key) => !(key in texts));

  it('has every English key', () => {
    expect(listMissingKeys(plainKeys)).toEqual([]);
  });

  it('has every plural form of the language', () => {
    expect(listMissingKeys(pluralKeys)).toEqual([]);
  });

  it('has no extra key', () => {
    const expectedKeys = new Set([...plainKeys, ...pluralKeys]);

    expect(Object.keys(texts).filter((key) => !expectedKeys.has(key))).toEqual([]);
  });

  it('has no empty text', () => {
    expect(listEmptyKeys(texts)).toEqual([]);
  });

  it('has a text for every error code', () => {
    expect(listMissingKeys(ERROR_CODES.map((code) => `errors.${code}`))).toEqual([]);
  });
});
