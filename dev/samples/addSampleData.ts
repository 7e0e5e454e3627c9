import { getRef } from '../../functions/src/shared/database';

import { addCommunityPosts } from './community';
import { addListings } from './listings';
import { addMember, SAMPLE_MEMBERS } from './members';
import { addMentorChat, addMentorRequest } from './mentoring';

/** Runs once per data directory, so that a developer's later changes are kept. Triggers derive the rest. */
export async function addSampleData(): Promise<void> {
  const marker = await getRef('development/sampleData').get();
  if (marker.exists) return;

  const [amiraId, danielId, olenaId, priyaId] = await Promise.all(
    SAMPLE_MEMBERS.map(({ email, profile }) => addMember(email, profile)),
  );
  await addListings(priyaId);
  await addCommunityPosts(amiraId, olenaId);
  await addMentorChat(amiraId, danielId);
  await addMentorRequest({
    fromId: priyaId,
    mentorId: danielId,
    status: 'pending',
    message: 'Could you tell me how you built a credit history?',
  });
  await marker.ref.set({ addedAt: new Date() });
}
