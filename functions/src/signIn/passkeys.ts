import { randomUUID } from 'node:crypto';

import {
  type AuthenticationResponseJSON,
  generateAuthenticationOptions,
  generateRegistrationOptions,
  type RegistrationResponseJSON,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { z } from 'zod';

import type { PasskeyChallenge } from '../../../models/calls';
import { MINUTE_MS } from '../../../models/dates';
import { AppError } from '../../../models/errors';
import { profileSchema } from '../../../models/member';
import { timestampSchema } from '../../../models/primitives';
import type { PasskeyProof } from '../../../models/signIn';
import type { RelyingParty } from '../providers/types';
import { getRef, parseSnapshot, requireDocument, runTransaction } from '../shared/database';

import { addMethod, getMethodRef } from './methods';

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

const storedChallengeSchema = z.object({ challenge: z.string(), expiresAt: timestampSchema });
const storedPasskeySchema = z.object({ memberId: z.string(), publicKey: z.base64(), counter: z.int() });

function refusePasskey(): never {
  throw new AppError('passkey-failed');
}

async function storeChallenge(options: { challenge: string }): Promise<PasskeyChallenge> {
  const challengeId = randomUUID();
  await getRef(`passkeyChallenges/${challengeId}`).set({
    challenge: options.challenge,
    expiresAt: new Date(Date.now() + CHALLENGE_LIFETIME_MS),
  });
  return { challengeId, options };
}

function consumeChallenge(challengeId: string): Promise<string> {
  const challengeRef = getRef(`passkeyChallenges/${challengeId}`);
  return runTransaction(async (transaction) => {
    const stored = parseSnapshot(await transaction.get(challengeRef), storedChallengeSchema);
    if (!stored || stored.expiresAt <= Date.now()) refusePasskey();
    transaction.delete(challengeRef);
    return stored.challenge;
  });
}

export async function createRegistrationChallenge(
  party: RelyingParty,
  memberId: string,
): Promise<PasskeyChallenge> {
  const { displayName } = requireDocument(await getRef(`users/${memberId}`).get(), profileSchema);
  const options = await generateRegistrationOptions({
    rpName: 'Firstfoot',
    rpID: party.id,
    userName: displayName,
    userDisplayName: displayName,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return storeChallenge(options);
}

export async function registerPasskey(
  party: RelyingParty,
  memberId: string,
  proof: PasskeyProof,
): Promise<void> {
  const { registrationInfo } = await verifyRegistrationResponse({
    response: proof.credential as unknown as RegistrationResponseJSON,
    expectedChallenge: await consumeChallenge(proof.challengeId),
    expectedOrigin: party.origins,
    expectedRPID: party.id,
  }).catch(refusePasskey);
  if (!registrationInfo) refusePasskey();

  const { id, publicKey, counter } = registrationInfo.credential;
  await addMethod(memberId, getMethodRef('passkey', id), {
    kind: 'passkey',
    address: null,
    publicKey: Buffer.from(publicKey).toString('base64'),
    counter,
  });
}

export async function createSignInChallenge(party: RelyingParty): Promise<PasskeyChallenge> {
  // The callable protocol would send the omitted fields as null, which WebAuthn does not accept.
  const emptyFields = { allowCredentials: [], extensions: {} };
  return storeChallenge(
    await generateAuthenticationOptions({ rpID: party.id, userVerification: 'required', ...emptyFields }),
  );
}

/** Returns the id of the member who owns the passkey. */
export async function verifyPasskey(party: RelyingParty, proof: PasskeyProof): Promise<string> {
  const expectedChallenge = await consumeChallenge(proof.challengeId);
  const methodRef = getMethodRef('passkey', proof.credential.id);
  const passkey = parseSnapshot(await methodRef.get(), storedPasskeySchema) ?? refusePasskey();

  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: proof.credential as unknown as AuthenticationResponseJSON,
    expectedChallenge,
    expectedOrigin: party.origins,
    expectedRPID: party.id,
    credential: {
      id: proof.credential.id,
      publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64')),
      counter: passkey.counter,
    },
  }).catch(refusePasskey);
  if (!verified) refusePasskey();

  await methodRef.update({ counter: authenticationInfo.newCounter });
  return passkey.memberId;
}
