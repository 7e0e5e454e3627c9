import type { JobForm } from '../../models/jobs';
import type { ListingCollection } from '../../models/listings';
import { type EditableStay, type StayForm, stayPhotoSchema, staySchema } from '../../models/stays';
import type { DocumentWrite } from '../../models/writes';

import { fetchVisibleDocument } from './firebase/reads';
import { withTimeout } from './firebase/withTimeout';
import { commitWrites, saveWrites } from './firebase/writes';

const PHOTO_UPLOAD_TIMEOUT_MS = 60_000;

interface ListingDraft {
  id: string;
  isNew: boolean;
  ownerId: string;
  countryCode: string;
}

type JobDraft = ListingDraft & { form: JobForm };
type StayDraft = ListingDraft & { form: StayForm; storedPhotoIds: string[] };

interface ListingStatusChange {
  collection: ListingCollection;
  id: string;
  status: 'open' | 'closed';
}

async function saveListing(
  collection: ListingCollection,
  { id, isNew, ownerId, countryCode }: ListingDraft,
  fields: Record<string, unknown>,
  photoWrites: DocumentWrite[] = [],
): Promise<void> {
  const path = `${collection}/${id}`;
  const timeoutMs = photoWrites.length > 0 ? PHOTO_UPLOAD_TIMEOUT_MS : undefined;
  const saveWithPhotos = (write: DocumentWrite): ReturnType<typeof commitWrites> =>
    withTimeout(commitWrites([write, ...photoWrites]), timeoutMs);
  if (isNew) {
    const data = { ...fields, ownerId, countryCode, status: 'open' };
    if (
      (await saveWithPhotos({ operation: 'create', path, data, timestampFields: ['createdAt'] })) ===
      'written'
    )
      return;
  }
  await saveWithPhotos({ operation: 'merge', path, data: fields });
}

export function saveJob(draft: JobDraft): Promise<void> {
  return saveListing('jobs', draft, draft.form);
}

export async function fetchEditableStay(stayId: string): Promise<EditableStay | null> {
  const stay = await fetchVisibleDocument(`stays/${stayId}`, staySchema);
  if (!stay) return null;
  const photos = await Promise.all(
    stay.photos.map((photoId) => fetchVisibleDocument(`stays/${stayId}/photos/${photoId}`, stayPhotoSchema)),
  );
  return { ...stay, photos: photos.filter((photo) => photo !== null) };
}

export function saveStay(draft: StayDraft): Promise<void> {
  const { storedPhotoIds } = draft;
  const { photos } = draft.form;
  const photoIds = photos.map(({ id }) => id);
  const getPhotoPath = (photoId: string): string => `stays/${draft.id}/photos/${photoId}`;
  const additions = photos
    .filter(({ id }) => !storedPhotoIds.includes(id))
    .map(({ id, ...data }): DocumentWrite => ({ operation: 'set', path: getPhotoPath(id), data }));
  const removals = storedPhotoIds
    .filter((id) => !photoIds.includes(id))
    .map((id): DocumentWrite => ({ operation: 'delete', path: getPhotoPath(id) }));
  const fields = { ...draft.form, photos: photoIds, thumbnail: photos[0]?.thumbnail ?? null };
  return saveListing('stays', draft, fields, [...additions, ...removals]);
}

export async function setListingStatus({ collection, id, status }: ListingStatusChange): Promise<void> {
  await saveWrites([{ operation: 'merge', path: `${collection}/${id}`, data: { status } }]);
}
