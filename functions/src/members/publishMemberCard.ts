import { type MemberCard, profileSchema } from '../../../models/member';
import { listMentorFilterKeys, type MentorOffer } from '../../../models/mentors';
import { getRef, parseSnapshot, runTransaction } from '../shared/database';

/** Copies the public parts of a private profile to the member's card and, for a mentor, to the mentor list. */
export function publishMemberCard(memberId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const [profileSnapshot, account] = await transaction.getAll(
      getRef(`users/${memberId}`),
      getRef(`accounts/${memberId}`),
    );
    const profile = parseSnapshot(profileSnapshot, profileSchema);
    if (!profile) return;

    const card: MemberCard = {
      displayName: profile.displayName,
      photoVersion: profile.photoVersion,
      badges: profile.badges.map(({ kind }) => kind),
    };
    transaction.set(getRef(`memberCards/${memberId}`), card);

    const mentorRef = getRef(`mentors/${memberId}`);
    if (!profile.isMentor || account?.get('status') !== 'active') {
      transaction.delete(mentorRef);
      return;
    }
    const offer: MentorOffer = {
      languages: profile.languages,
      expertise: profile.mentorExpertise,
      countries: profile.mentorCountries,
    };
    transaction.set(mentorRef, {
      ...card,
      ...offer,
      filterKeys: listMentorFilterKeys(offer),
      joinedAt: new Date(profile.createdAt),
    });
  });
}
