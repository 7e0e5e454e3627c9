import type { SessionToken } from '../../models/calls';
import { type Profile, type ProfileForm, profileSchema } from '../../models/member';
import type { DocumentWrite } from '../../models/writes';

import { startAuthSession } from './firebase/auth';
import { fetchDocument } from './firebase/reads';
import { createId, saveWrites } from './firebase/writes';

export interface SignInResult {
  memberId: string;
  /** `null` on a first sign-in. */
  profile: Profile | null;
}

export async function signInWithToken(token: SessionToken): Promise<SignInResult> {
  const memberId = await startAuthSession(token);
  return { memberId, profile: await fetchDocument(`users/${memberId}`, profileSchema) };
}

export async function createProfile(
  memberId: string,
  fields: Pick<Profile, 'displayName' | 'selectedCountry'>,
): Promise<void> {
  await saveWrites([
    {
      operation: 'create',
      path: `users/${memberId}`,
      data: { ...fields, homeCountry: null, languages: [], photoVersion: null },
      timestampFields: ['createdAt', 'acceptedRulesAt'],
    },
  ]);
}

export async function updateProfile(memberId: string, form: ProfileForm): Promise<void> {
  await saveWrites([{ operation: 'merge', path: `users/${memberId}`, data: form }]);
}

/** A `null` image removes the photo. */
export async function setProfilePhoto(memberId: string, image: string | null): Promise<void> {
  const path = `memberPhotos/${memberId}`;
  const photoWrite: DocumentWrite = image
    ? { operation: 'set', path, data: { image } }
    : { operation: 'delete', path };
  const photoVersion = image ? createId() : null;
  await saveWrites([photoWrite, { operation: 'merge', path: `users/${memberId}`, data: { photoVersion } }]);
}
