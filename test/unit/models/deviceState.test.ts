import * as fc from 'fast-check';

import { DEFAULT_PREFERENCES, deviceStateSchema } from '../../../models/deviceState';
import { EMPTY_MOVE } from '../../../models/journey';
import { buildHistoryEntry, buildMove, listIds } from '../support/builders';
import { assertProperty } from '../support/properties';

describe('deviceStateSchema', () => {
  it('gives a new device a guest with no country', () => {
    expect(deviceStateSchema.parse({})).toEqual({
      preferences: {
        countryCode: null,
        language: null,
        readingLanguage: null,
        memberId: null,
        guestMoves: {},
      },
      drafts: {},
      translationHistory: [],
    });
  });

  it('keeps the other preferences when one is corrupt', () => {
    const { preferences } = deviceStateSchema.parse({
      preferences: { countryCode: 'CA', language: 7, memberId: 'ana' },
    });
    expect(preferences).toEqual({ ...DEFAULT_PREFERENCES, countryCode: 'CA', memberId: 'ana' });
  });

  it("keeps another country's move when one is corrupt", () => {
    const { preferences } = deviceStateSchema.parse({
      preferences: { guestMoves: { CA: 'corrupt', DE: buildMove() } },
    });
    expect(preferences.guestMoves).toEqual({ CA: EMPTY_MOVE, DE: buildMove() });
  });

  it('keeps the other drafts when one is corrupt', () => {
    expect(deviceStateSchema.parse({ drafts: { first: null, second: 'Hello' } }).drafts).toEqual({
      first: '',
      second: 'Hello',
    });
  });

  it('keeps the other translations when one is corrupt', () => {
    const translationHistory = [buildHistoryEntry('a'), { id: 'corrupt' }, buildHistoryEntry('b')];
    expect(listIds(deviceStateSchema.parse({ translationHistory }).translationHistory)).toEqual(['a', 'b']);
  });

  it('opens whatever JSON its parts hold', () => {
    const stateArbitrary = fc.record({
      preferences: fc.jsonValue(),
      drafts: fc.jsonValue(),
      translationHistory: fc.jsonValue(),
    });
    assertProperty(
      fc.property(stateArbitrary, (state) => {
        expect(deviceStateSchema.safeParse(state).success).toBe(true);
      }),
    );
  });
});
