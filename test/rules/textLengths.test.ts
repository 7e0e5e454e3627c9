import {
  MAX_POST_TITLE_LENGTH,
  MAX_REPLY_LENGTH,
  MAX_THREAD_LENGTH,
  MAX_TIP_LENGTH,
} from '../../models/community';
import { MAX_ITEM_TITLE_LENGTH } from '../../models/journey';
import {
  MAX_LISTING_NAME_LENGTH,
  MAX_LISTING_TEXT_LENGTH,
  MAX_LISTING_TITLE_LENGTH,
} from '../../models/listings';
import { MAX_NAME_LENGTH } from '../../models/member';
import { MAX_MESSAGE_LENGTH } from '../../models/messaging';
import { createTextSchema } from '../../models/primitives';

import { setUpDatabase } from './support/database';
import { SAMPLES } from './support/documents';
import { tryCreate } from './support/operations';

setUpDatabase();

/** One, two and four bytes in UTF-8. The emoji is also two UTF-16 units. */
const CHARACTERS = ['a', 'ع', '😀'];

function getSchemaVerdict(text, maxLength) {
  return createTextSchema(maxLength).safeParse(text).success ? 'allowed' : 'denied';
}

describe.each([
  ['profile', 'displayName', MAX_NAME_LENGTH],
  ['journeyItem', 'title', MAX_ITEM_TITLE_LENGTH],
  ['tip', 'title', MAX_POST_TITLE_LENGTH],
  ['tip', 'body', MAX_TIP_LENGTH],
  ['thread', 'title', MAX_POST_TITLE_LENGTH],
  ['thread', 'body', MAX_THREAD_LENGTH],
  ['reply', 'body', MAX_REPLY_LENGTH],
  ['job', 'title', MAX_LISTING_TITLE_LENGTH],
  ['job', 'city', MAX_LISTING_NAME_LENGTH],
  ['job', 'employer', MAX_LISTING_NAME_LENGTH],
  ['job', 'description', MAX_LISTING_TEXT_LENGTH],
  ['stay', 'rules', MAX_LISTING_TEXT_LENGTH],
  ['message', 'text', MAX_MESSAGE_LENGTH],
])('the %s %s, limited to %i characters', (name, field, maxLength) => {
  it.each(CHARACTERS)('has the limit of the zod schema for a text of %s', async (character) => {
    for (const [length, expectedVerdict] of [
      [maxLength, 'allowed'],
      [maxLength + 1, 'denied'],
    ]) {
      const text = character.repeat(length);
      expect(getSchemaVerdict(text, maxLength)).toBe(expectedVerdict);
      expect(await tryCreate('owner', SAMPLES[name], { [field]: text })).toBe(expectedVerdict);
    }
  });
});

// A name that the rules accept and the schema refuses would make every trigger that reads the profile fail.
it.each([
  ['nothing', ''],
  ['ASCII white space', ' \t\n\v\f\r'],
  ['a no-break space', '\u00a0'],
  ['an ideographic space', '\u3000'],
  ['a line separator', '\u2028'],
  ['a byte order mark', '\ufeff'],
])('refuses a name of %s, as the zod schema does', async (_name, displayName) => {
  expect(getSchemaVerdict(displayName, MAX_NAME_LENGTH)).toBe('denied');
  expect(await tryCreate('owner', SAMPLES.profile, { displayName })).toBe('denied');
});

it.each(["N'Diaye", '李'])('accepts the name %s', async (displayName) => {
  expect(await tryCreate('owner', SAMPLES.profile, { displayName })).toBe('allowed');
});
