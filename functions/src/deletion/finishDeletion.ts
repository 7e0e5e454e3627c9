import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { queryBlocksOf, queryConversationsOf, queryReportsOf, queryTiesOf } from '../../../models/queries';
import { queryByFields } from '../../../models/querySpec';
import { deleteMatches, forEachMatch, updateMatches } from '../shared/bulkWrites';
import { getRef } from '../shared/database';

import { deleteListingData } from './deleteListingData';
import { leaveConversation } from './leaveConversation';

async function anonymizePosts(authorId: string, shouldEraseText: boolean): Promise<void> {
  const replyFields = shouldEraseText ? { authorId: null, body: '' } : { authorId: null };
  const titledPostFields = shouldEraseText ? { ...replyFields, title: '' } : replyFields;
  await Promise.all([
    updateMatches(queryByFields('tips', { authorId }), titledPostFields),
    updateMatches(queryByFields('threads', { authorId }), titledPostFields),
    updateMatches(queryByFields('replies', { authorId }), replyFields),
  ]);
}

/** A reported text stays, with no author, until an editor decides. A reported profile goes with the profile. */
async function anonymizeModerationEntries(authorId: string): Promise<void> {
  await deleteMatches(queryByFields('moderationQueue', { authorId, targetType: 'member' }));
  await updateMatches(queryByFields('moderationQueue', { authorId }), { authorId: null, thumbnail: null });
}

/**
 * Deletes an account whose status is `deleting`, and ignores any other. Every step can be repeated, so an
 * interrupted run is resumed by calling this again. Source documents go before the data that triggers derive
 * from them, so that a late event cannot bring anything back.
 */
export async function finishDeletion(memberId: string): Promise<void> {
  const account = await getRef(`accounts/${memberId}`).get();
  if (account.get('status') !== 'deleting') return;

  // The mentor card goes first, so that nobody can send a request after the requests are deleted.
  await getRef(`mentors/${memberId}`).delete();
  await Promise.all([
    anonymizePosts(memberId, account.get('shouldErasePosts') === true),
    deleteListingData(memberId),
    deleteMatches(queryByFields('mentorRequests', { fromId: memberId })),
    deleteMatches(queryByFields('mentorRequests', { mentorId: memberId })),
  ]);
  await deleteMatches(queryTiesOf(memberId));
  await forEachMatch(queryConversationsOf(memberId), (reference) => leaveConversation(reference, memberId));
  await getFirestore().recursiveDelete(getRef(`users/${memberId}`));
  await Promise.all([
    anonymizeModerationEntries(memberId),
    deleteMatches(queryBlocksOf(memberId)),
    deleteMatches(queryReportsOf(memberId)),
    deleteMatches(queryByFields('signInMethods', { memberId })),
    getRef(`memberCards/${memberId}`).delete(),
    getRef(`memberPhotos/${memberId}`).delete(),
  ]);

  // Unlike deleteUser, deleteUsers succeeds when the user is already gone.
  const { errors } = await getAuth().deleteUsers([memberId]);
  if (errors[0]) throw errors[0].error;
  await account.ref.delete();
}
