import * as fc from 'fast-check';

import { TOPICS } from '../../../models/content';
import { listMentorFilterKeys, toMentorFilterKey } from '../../../models/mentors';
import { assertProperty } from '../support/properties';

const COUNTRIES = ['CA', 'DE'];
const LANGUAGES = ['en', 'uk', 'zh-Hant'];

describe("a mentor's filter keys", () => {
  it('keep the format that stored mentor cards hold', () => {
    expect(listMentorFilterKeys({ countries: ['DE'], languages: ['uk'], expertise: ['work'] })).toEqual([
      'DE|*|*',
      'DE|*|work',
      'DE|uk|*',
      'DE|uk|work',
    ]);
  });

  it("include a filter's key exactly when the offer satisfies the filter", () => {
    const offerArbitrary = fc.record({
      countries: fc.subarray(COUNTRIES),
      languages: fc.subarray(LANGUAGES),
      expertise: fc.subarray([...TOPICS]),
    });
    const filterArbitrary = fc.record({
      countryCode: fc.constantFrom(...COUNTRIES),
      language: fc.constantFrom(null, ...LANGUAGES),
      topic: fc.constantFrom(null, ...TOPICS),
    });
    assertProperty(
      fc.property(offerArbitrary, filterArbitrary, (offer, filter) => {
        const isMatch =
          offer.countries.includes(filter.countryCode) &&
          (filter.language === null || offer.languages.includes(filter.language)) &&
          (filter.topic === null || offer.expertise.includes(filter.topic));
        expect(listMentorFilterKeys(offer).includes(toMentorFilterKey(filter))).toBe(isMatch);
      }),
    );
  });
});
