import { FULL_PHOTO, THUMBNAIL } from '../../models/photos';
import { MAX_STAY_PHOTO_COUNT } from '../../models/stays';
import { commitWrites, createId } from '../../src/services/firebase/writes';
import { fetchEditableStay, saveJob, saveStay, setListingStatus } from '../../src/services/listings';

import { connectServicesAs, readStoredData } from './support/appServices';
import { setUpDatabase } from './support/database';
import { buildJpeg, SAMPLES } from './support/documents';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

setUpDatabase();
beforeEach(() => connectServicesAs('owner'));

const newDraft = { id: 'listing1', isNew: true, ownerId: 'owner', countryCode: 'CA', storedPhotoIds: [] };
const listingForm = { title: 'First', city: 'Toronto', timeZone: 'America/Toronto' };
const jobForm = {
  ...listingForm,
  employer: 'Bakery',
  type: 'part',
  description: 'Bread',
  closesAt: '2999-01-01',
};
const stayForm = { ...listingForm, nightlyPrice: '0', currency: 'CAD', capacity: 50, rules: '', photos: [] };

function buildLargestPhotos() {
  return Array.from({ length: MAX_STAY_PHOTO_COUNT }, () => ({
    id: createId(),
    image: buildJpeg(FULL_PHOTO.maxBase64Length),
    thumbnail: buildJpeg(THUMBNAIL.maxBase64Length),
  }));
}

describe.each([
  ['jobs', saveJob, jobForm],
  ['stays', saveStay, stayForm],
])('a listing in %s', (collection, saveListing, form) => {
  const path = `${collection}/listing1`;

  beforeEach(() => saveListing({ ...newDraft, form }));

  it.each([
    ['a repeated create', true, 'First'],
    ['a repeated create with a changed title', true, 'Second'],
    ['an edit', false, 'Second'],
  ])('accepts %s', async (_name, isNew, title) => {
    await saveListing({ ...newDraft, isNew, form: { ...form, title } });

    expect(await readStoredData(path)).toMatchObject({ ...form, title, status: 'open' });
  });

  it('can be closed, closed again and reopened', async () => {
    for (const status of ['closed', 'closed', 'open']) {
      await setListingStatus({ collection, id: 'listing1', status });
      expect(await readStoredData(path)).toMatchObject({ status });
    }
  });
});

describe('a stay with five full-size photos', () => {
  it('is created in one batch', async () => {
    const photos = buildLargestPhotos();
    await saveStay({ ...newDraft, form: { ...stayForm, photos } });

    expect((await fetchEditableStay('listing1')).photos).toEqual(photos);
  });

  it('has all five replaced in one batch', async () => {
    const [oldPhotos, photos] = [buildLargestPhotos(), buildLargestPhotos()];
    const storedPhotoIds = oldPhotos.map(({ id }) => id);
    await saveStay({ ...newDraft, form: { ...stayForm, photos: oldPhotos } });

    await saveStay({ ...newDraft, isNew: false, storedPhotoIds, form: { ...stayForm, photos } });

    expect((await fetchEditableStay('listing1')).photos).toEqual(photos);
    expect(await readStoredData(`stays/listing1/photos/${storedPhotoIds[0]}`)).toBeUndefined();
  });
});

// After `superseded`, saveStay uploads every photo again.
it.each([
  [['photo1'], 'written'],
  [['photo2'], 'superseded'],
])('a repeated create with the photos %j counts as %s', async (photos, expectedResult) => {
  const { createdAt, ...data } = SAMPLES.stay.data;
  const write = { operation: 'create', path: SAMPLES.stay.path, timestampFields: ['createdAt'] };

  expect(await commitWrites([{ ...write, data: { ...data, photos } }])).toBe(expectedResult);
});
