import { seedDocuments, setUpDatabase } from './support/database';
import { SAMPLES } from './support/documents';
import { listAllowedWrites, tryCreate, tryDelete, tryGet, tryList, tryUpdate } from './support/operations';

setUpDatabase();

function hideSample({ path }) {
  return seedDocuments({ [path]: { status: 'hidden' } });
}

describe.each(['tip', 'thread', 'reply', 'job', 'stay'])('a hidden %s', (name) => {
  const sample = SAMPLES[name];
  const [collectionPath] = sample.path.split('/');

  beforeEach(() => hideSample(sample));

  it('cannot be read by another member', async () => {
    expect(await tryGet('other', sample.path)).toBe('denied');
    expect(await tryList('other', collectionPath)).toBe('denied');
    expect(await tryList('other', collectionPath, { status: 'hidden' })).toBe('denied');
  });

  it('cannot be restored by its owner', async () => {
    expect(await tryUpdate('owner', sample, { status: sample.data.status })).toBe('denied');
  });

  it('cannot be changed or deleted before an editor has seen it', async () => {
    expect(await tryUpdate('owner', sample)).toBe('denied');
    expect(await tryDelete('owner', sample.path)).toBe('denied');
  });
});

it.each(['job', 'stay'])('a hidden %s stays readable to its owner', async (name) => {
  await hideSample(SAMPLES[name]);

  expect(await tryGet('owner', SAMPLES[name].path)).toBe('allowed');
});

it.each(['job', 'stay'])('a closed %s stays readable to a guest', async (name) => {
  await seedDocuments({ [SAMPLES[name].path]: { status: 'closed' } });

  expect(await tryGet('guest', SAMPLES[name].path)).toBe('allowed');
});

it("a hidden stay's photos cannot be read", async () => {
  await hideSample(SAMPLES.stay);

  expect(await tryGet('other', SAMPLES.stayPhoto.path)).toBe('denied');
});

it("a hidden stay's photos cannot be changed", async () => {
  await hideSample(SAMPLES.stay);

  expect(await listAllowedWrites('owner', SAMPLES.stayPhoto)).toEqual([]);
});

it('a hidden thread takes no reply', async () => {
  await hideSample(SAMPLES.thread);

  expect(await tryCreate('owner', SAMPLES.reply)).toBe('denied');
});

it('an unpublished guide cannot be read', async () => {
  await seedDocuments({ 'guides/draft': { countryCode: 'CA', published: false } });

  expect(await tryGet('owner', 'guides/draft')).toBe('denied');
  expect(await tryList('owner', 'guides', { countryCode: 'CA' })).toBe('denied');
});

it.each(['mentorRequests', 'applications', 'bookings', 'signInMethods'])(
  'a member cannot list the %s of everyone',
  async (collectionPath) => {
    expect(await tryList('owner', collectionPath)).toBe('denied');
  },
);
