import * as fc from 'fast-check';

import { getDomain, toDialUrl } from '../../../models/links';
import { splitAtLinks } from '../../../models/linkSegments';
import { assertProperty, unicodeTextArbitrary } from '../support/properties';

function listUrls(text) {
  return splitAtLinks(text).flatMap(({ url }) => url ?? []);
}

describe('splitAtLinks', () => {
  it.each([
    '(see https://example.org/visa).',
    'Is it https://example.org/visa?',
    'Try example.org/visa, then call',
    'افتح https://example.org/visa، ثم',
    'هل هو https://example.org/visa؟',
    '«https://example.org/visa»',
    '„https://example.org/visa“',
    '见 https://example.org/visa。好',
  ])('ends the link at "visa" in %s', (text) => {
    expect(listUrls(text)).toEqual(['https://example.org/visa']);
  });

  it.each([
    'https://example.org/Visa_(document)',
    'https://example.org/?a=1&b=2#c',
    'https://example.org/Bürgeramt',
  ])('keeps %s whole', (url) => {
    expect(listUrls(`See ${url} today`)).toEqual([url]);
  });

  it.each(['javascript:alert(1)', 'file:///notes.txt', 'ftp://example.org', 'name@example.org', '12.50'])(
    'leaves %s as plain text',
    (text) => {
      expect(listUrls(text)).toEqual([]);
    },
  );

  it('neither loses nor changes any text', () => {
    const partsArbitrary = fc.array(
      fc.oneof(unicodeTextArbitrary, fc.constantFrom(' ', '\n', '،', 'https://example.org/a')),
    );
    assertProperty(
      fc.property(partsArbitrary, (parts) => {
        expect(
          splitAtLinks(parts.join(''))
            .map(({ text }) => text)
            .join(''),
        ).toBe(parts.join(''));
      }),
    );
  });
});

it.each([
  ['https://www.example.org/visa', 'example.org'],
  ['https://bank.example@evil.example/', 'evil.example'],
  ['https://\u0430pple.example', 'xn--pple-43d.example'],
])('shows the domain of %s as %s', (url, expected) => {
  expect(getDomain(url)).toBe(expected);
});

it.each([
  ['112', 'tel:112'],
  ['000', 'tel:000'],
  ['116 117', 'tel:116117'],
  ['+1 800-555-0100', 'tel:+18005550100'],
])('dials %s as %s', (number, expected) => {
  expect(toDialUrl(number)).toBe(expected);
});
