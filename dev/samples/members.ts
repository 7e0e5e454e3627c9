import { getRef } from '../../functions/src/shared/database';
import { findOrCreateMemberId } from '../../functions/src/signIn/accounts';
import type { Profile } from '../../models/member';

interface SampleMember {
  email: string;
  role: string;
  profile: Partial<Profile>;
}

export const SAMPLE_MEMBERS: SampleMember[] = [
  {
    email: 'amira@example.org',
    role: 'a newcomer who has a mentor and a chat',
    profile: { displayName: 'Amira', homeCountry: 'EG', languages: ['ar', 'en'] },
  },
  {
    email: 'daniel@example.org',
    role: "Amira's mentor, with one open request",
    profile: {
      displayName: 'Daniel',
      languages: ['en', 'es', 'fr'],
      isMentor: true,
      mentorExpertise: ['arrival', 'banking', 'work'],
      mentorCountries: ['CA', 'US', 'FR'],
    },
  },
  {
    email: 'olena@example.org',
    role: 'a mentor',
    profile: {
      displayName: 'Olena',
      selectedCountry: 'DE',
      languages: ['uk', 'de', 'en'],
      isMentor: true,
      mentorExpertise: ['housing', 'health', 'education'],
      mentorCountries: ['DE', 'CA', 'GB', 'AU'],
    },
  },
  {
    email: 'priya@example.org',
    role: 'owns the sample jobs and stays',
    profile: { displayName: 'Priya', languages: ['hi', 'en'] },
  },
];

/** Creates the documents that a first sign-in would, and returns the member's id. */
export async function addMember(email: string, profile: Partial<Profile>): Promise<string> {
  const memberId = await findOrCreateMemberId({ kind: 'email', address: email });
  await getRef(`users/${memberId}`).set({
    selectedCountry: 'CA',
    homeCountry: null,
    languages: [],
    photoVersion: null,
    ...profile,
    createdAt: new Date(),
    acceptedRulesAt: new Date(),
  });
  return memberId;
}
