import * as fc from 'fast-check';

import { matchesCountry } from '../../../models/countries';
import {
  foldText,
  getPrevailingDirection,
  getTextDirection,
  isolateLeftToRight,
  matchesQuery,
  truncateText,
} from '../../../models/text';
import { assertProperty, unicodeTextArbitrary } from '../support/properties';

describe('folding', () => {
  it.each([
    ['BÜRGERAMT', 'Bürgeramt'],
    ['burgeramt', 'Bürgeramt'],
    ['اقامه', 'إِقامة'],
    ['saglik', 'sağlık'],
    ['istanbul', 'İstanbul'],
    ['strasse', 'Straße'],
    ['lodz', 'Łódź'],
    ['d’ivoire', "Côte d'Ivoire"],
    ["в'єтнам", 'Вʼєтнам'],
    ['ΙΣ', 'Ισπανία'],
    ['visa', '𝐕𝐈𝐒𝐀'],
  ])('finds %s in %s', (query, text) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  it('gives the same result for composed and decomposed text', () => {
    assertProperty(
      fc.property(unicodeTextArbitrary, (text) => {
        expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
      }),
    );
  });

  it('is idempotent', () => {
    assertProperty(
      fc.property(unicodeTextArbitrary, (text) => {
        expect(foldText(foldText(text))).toBe(foldText(text));
      }),
    );
  });

  it.each([
    [' germ ', true],
    ['allemagne', true],
    ['deutsch', true],
    ['canada', false],
  ])('the query %j matches Germany: %s', (query, expected) => {
    expect(
      matchesCountry({ code: 'DE', name: 'Germany', aliases: ['Deutschland'] }, 'Allemagne', query),
    ).toBe(expected);
  });
});

describe('direction', () => {
  it.each([
    ['فردا Anmeldung دارم', 'rtl'],
    ['1. 👋 مرحبا', 'rtl'],
    ['שלום', 'rtl'],
    ['Register your address', 'ltr'],
    ['Permit means إقامة', 'ltr'],
    ['112', 'ltr'],
    ['', 'ltr'],
  ])('of %j is %s', (text, expected) => {
    expect(getTextDirection(text)).toBe(expected);
  });

  it('of an article follows most of its lines', () => {
    expect(getPrevailingDirection(['Anmeldung هو التسجيل', 'احجز موعدا', 'أحضر جوازك'])).toBe('rtl');
  });

  it.each([
    ['rtl', '\u2066116 117\u2069'],
    ['ltr', '116 117'],
  ])('of a phone number stays left to right in %s text', (direction, expected) => {
    expect(isolateLeftToRight('116 117', direction)).toBe(expected);
  });
});

it('truncates text without splitting a surrogate pair', () => {
  expect(truncateText('a😀b', 2)).toBe('a😀');
});
