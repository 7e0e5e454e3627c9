import { getFirestore } from 'firebase-admin/firestore';

import { LISTING_COLLECTIONS } from '../../../models/listings';
import { querySavesOf } from '../../../models/queries';
import { queryByFields } from '../../../models/querySpec';
import { deleteMatches, forEachMatch, updateMatches } from '../shared/bulkWrites';

/** Copies of a listing's title are emptied too, because a title can hold its owner's name. */
export async function deleteListingData(memberId: string): Promise<void> {
  for (const collection of LISTING_COLLECTIONS) {
    await forEachMatch(queryByFields(collection, { ownerId: memberId }), async (listingRef) => {
      await updateMatches(querySavesOf(listingRef.id), { title: '' });
      await getFirestore().recursiveDelete(listingRef.collection('photos'));
      await listingRef.delete();
    });
  }
  const ownerFields = { ownerId: null, title: '' };
  await Promise.all([
    deleteMatches(queryByFields('applications', { applicantId: memberId })),
    updateMatches(queryByFields('applications', { ownerId: memberId }), { ...ownerFields, status: 'closed' }),
    updateMatches(queryByFields('bookings', { ownerId: memberId }), { ...ownerFields, status: 'cancelled' }),
    updateMatches(queryByFields('bookings', { guestId: memberId }), { guestId: null, status: 'cancelled' }),
  ]);
}
