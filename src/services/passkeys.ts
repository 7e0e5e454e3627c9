import type { create, get } from 'react-native-passkeys';

import { AppError } from '../../models/errors';
import type { PasskeyProof } from '../../models/signIn';

import { callFunction } from './firebase/callFunction';
import { type SignInResult, signInWithToken } from './profile';

/** The JSON round trip drops the credential's methods, which a callable cannot carry. */
async function readCredential(prompt: Promise<object | null>): Promise<PasskeyProof['credential']> {
  const credential = await prompt.catch(() => null);
  if (!credential) throw new AppError('passkey-failed');
  return JSON.parse(JSON.stringify(credential));
}

export async function signInWithPasskey(): Promise<SignInResult> {
  const passkeys = await import('react-native-passkeys');
  const { challengeId, options } = await callFunction('startPasskeySignIn', null);
  const credential = await readCredential(passkeys.get(options as Parameters<typeof get>[0]));
  return signInWithToken(await callFunction('signInWithPasskey', { challengeId, credential }));
}

export async function addPasskey(): Promise<void> {
  const passkeys = await import('react-native-passkeys');
  const { challengeId, options } = await callFunction('startPasskeyRegistration', null);
  const credential = await readCredential(passkeys.create(options as Parameters<typeof create>[0]));
  await callFunction('addPasskeyMethod', { challengeId, credential });
}
