import { INTERFACE_LANGUAGES } from '../../../models/languages';

import { listEmptyKeys, readNames, TRANSLATED_LANGUAGES } from './support/locales';

describe('the country, language and currency names', () => {
  it.each(TRANSLATED_LANGUAGES)('have the same codes in %s as in English', (language) => {
    expect(Object.keys(readNames(language)).sort()).toEqual(Object.keys(readNames('en')).sort());
  });

  it.each(INTERFACE_LANGUAGES)('are never empty in %s', (language) => {
    expect(listEmptyKeys(readNames(language))).toEqual([]);
  });
});
