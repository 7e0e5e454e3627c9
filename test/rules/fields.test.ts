import { FULL_PHOTO, THUMBNAIL } from '../../models/photos';

import { setUpDatabase } from './support/database';
import { buildJpeg, FUTURE_DATE, PAST_DATE, SAMPLES, SERVER_TIME } from './support/documents';
import { tryCreate, tryUpdate } from './support/operations';

setUpDatabase();

const SAMPLE_NAMES = Object.keys(SAMPLES);
/** Every field of these is optional, because the app merges them one at a time. */
const MERGED_SAMPLE_NAMES = ['move', 'chatState'];

/** Returns the fields of `sample` that a create may set to `value`. */
async function listFieldsAccepting(sample, value) {
  const fields = [];
  for (const field of Object.keys(sample.data)) {
    if ((await tryCreate('owner', sample, { [field]: value })) === 'allowed') fields.push(field);
  }
  return fields;
}

function listServerTimeFields(part) {
  return SAMPLE_NAMES.flatMap((name) =>
    Object.entries(SAMPLES[name][part] ?? {})
      .filter(([, value]) => value === SERVER_TIME)
      .map(([field]) => [name, field]),
  );
}

describe('field lists', () => {
  it.each(SAMPLE_NAMES)('refuses a %s with an unknown field', async (name) => {
    expect(await tryUpdate('owner', SAMPLES[name], { isAdmin: true })).toBe('denied');
    expect(await tryCreate('owner', SAMPLES[name], { isAdmin: true })).toBe('denied');
  });

  it.each(SAMPLE_NAMES.filter((name) => !MERGED_SAMPLE_NAMES.includes(name)))(
    'refuses a new %s with any field missing',
    async (name) => {
      expect(await listFieldsAccepting(SAMPLES[name], undefined)).toEqual([]);
    },
  );
});

describe('types and values', () => {
  it.each(SAMPLE_NAMES)('refuses a new %s with a map in any field', async (name) => {
    expect(await listFieldsAccepting(SAMPLES[name], { key: 'value' })).toEqual([]);
  });

  it.each([
    ['profile', { homeCountry: 'Canada' }],
    ['profile', { languages: ['English'] }],
    ['profile', { languages: ['en,fr'] }],
    ['profile', { languages: ['ar', 'de', 'en', 'es', 'fa', 'fr', 'hi', 'uk', 'zh'] }],
    ['profile', { photoVersion: '../other' }],
    ['memberPhoto', { image: 'https://example.org/photo.jpg' }],
    ['savedItem', { itemId: 'guide2' }],
    ['move', { movers: ['refugee'] }],
    ['move', { arrival: '1 June' }],
    ['move', { arrival: '2027-02-29' }],
    ['move', { isChecklistStarted: 'yes' }],
    ['journeyItem', { done: 1 }],
    ['journeyItem', { doneAt: FUTURE_DATE }],
    ['journeyItem', { createdAt: 5 }],
    ['journeyItem', { templateId: 'anotherStep' }],
    ['vote', { tipId: 'tip1' }],
    ['block', { blockedId: 'partner' }],
    ['report', { reason: 'dislike' }],
    ['report', { targetId: 'tip1' }],
    ['report', { conversationId: 'chat1' }],
    ['tip', { topic: 'weather' }],
    ['reply', { threadId: 'missing' }],
    ['job', { type: 'gig' }],
    ['job', { closesAt: '2027-13-01' }],
    ['job', { closesAt: '2027-04-31' }],
    ['job', { timeZone: 'Europe/Berlin' }],
    ['job', { countryCode: 'ZZ' }],
    ['stay', { nightlyPrice: 45.5 }],
    ['stay', { nightlyPrice: '-1' }],
    ['stay', { currency: 'cad' }],
    ['stay', { capacity: 0 }],
    ['stay', { capacity: 1.5 }],
    ['stay', { capacity: 51 }],
    ['stay', { photos: [1] }],
    ['stay', { photos: ['a', 'b', 'c', 'd', 'e', 'f'] }],
    ['message', { replyToId: 'a/b' }],
    ['message', { text: ' ', thumbnail: null }],
    ['message', { thumbnail: 'https://example.org/photo.jpg' }],
    ['chatState', { isAccepted: 'yes' }],
  ])('refuses a %s with %j', async (name, overrides) => {
    expect(await tryUpdate('owner', SAMPLES[name], overrides)).toBe('denied');
    expect(await tryCreate('owner', SAMPLES[name], overrides)).toBe('denied');
  });

  it.each(['2028-02-29', '2027-08-09', '2027-12-31'])('accepts the date %s', async (arrival) => {
    expect(await tryCreate('owner', SAMPLES.move, { arrival })).toBe('allowed');
  });

  it.each([
    ['memberPhoto', 'image', THUMBNAIL.maxBase64Length],
    ['stay', 'thumbnail', THUMBNAIL.maxBase64Length],
    ['stayPhoto', 'thumbnail', THUMBNAIL.maxBase64Length],
    ['stayPhoto', 'image', FULL_PHOTO.maxBase64Length],
    ['message', 'thumbnail', THUMBNAIL.maxBase64Length],
    ['chatPhoto', 'image', FULL_PHOTO.maxBase64Length],
  ])('limits the %s %s to %i characters', async (name, field, maxLength) => {
    expect(await tryCreate('owner', SAMPLES[name], { [field]: buildJpeg(maxLength) })).toBe('allowed');
    expect(await tryCreate('owner', SAMPLES[name], { [field]: buildJpeg(maxLength + 1) })).toBe('denied');
  });
});

describe('server timestamps', () => {
  it.each(listServerTimeFields('data'))(
    "refuses a new %s with the device's time in %s",
    async (name, field) => {
      expect(await tryCreate('owner', SAMPLES[name], { [field]: PAST_DATE })).toBe('denied');
      expect(await tryCreate('owner', SAMPLES[name], { [field]: FUTURE_DATE })).toBe('denied');
    },
  );

  it.each(listServerTimeFields('edit'))(
    "refuses an edited %s with the device's time in %s",
    async (name, field) => {
      expect(await tryUpdate('owner', SAMPLES[name], { [field]: PAST_DATE })).toBe('denied');
    },
  );
});
