import { z } from 'zod';

import { idSchema } from '../../../models/primitives';
import { codeProofSchema, passkeyProofSchema } from '../../../models/signIn';
import { requireProvider } from '../providers/requireProvider';
import type { Providers } from '../providers/types';
import { type Callables, createMemberCallable } from '../shared/callable';
import { requireRecentSignIn } from '../shared/session';

import { createSessionToken } from './accounts';
import { consumeCode } from './codes';
import { addMethod, getMethodRef, removeMethod } from './methods';
import { createRegistrationChallenge, registerPasskey } from './passkeys';

type MethodCallables = Callables<
  'addContactMethod' | 'startPasskeyRegistration' | 'addPasskeyMethod' | 'removeSignInMethod'
>;

export function createMethodFunctions({ relyingParty }: Providers): MethodCallables {
  return {
    addContactMethod: createMemberCallable('addContactMethod', {
      schema: codeProofSchema,
      async handle({ contact, code }, session) {
        requireRecentSignIn(session);
        await consumeCode({ contact, code });
        await addMethod(session.memberId, getMethodRef(contact.kind, contact.address), contact);
      },
    }),

    startPasskeyRegistration: createMemberCallable('startPasskeyRegistration', {
      schema: z.null(),
      handle(_input, session) {
        requireRecentSignIn(session);
        return createRegistrationChallenge(requireProvider(relyingParty), session.memberId);
      },
    }),

    addPasskeyMethod: createMemberCallable('addPasskeyMethod', {
      schema: passkeyProofSchema,
      handle(proof, session) {
        requireRecentSignIn(session);
        return registerPasskey(requireProvider(relyingParty), session.memberId, proof);
      },
    }),

    removeSignInMethod: createMemberCallable('removeSignInMethod', {
      schema: z.object({ methodId: idSchema }),
      async handle({ methodId }, session) {
        requireRecentSignIn(session);
        await removeMethod(session.memberId, methodId);
        return createSessionToken(session.memberId);
      },
    }),
  };
}
