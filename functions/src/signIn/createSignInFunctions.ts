import { z } from 'zod';

import { AppError } from '../../../models/errors';
import { codeProofSchema, codeRequestSchema, passkeyProofSchema } from '../../../models/signIn';
import { requireProvider } from '../providers/requireProvider';
import type { Providers } from '../providers/types';
import { type Callables, createOpenCallable } from '../shared/callable';

import { createSessionToken, findMemberId, findOrCreateMemberId } from './accounts';
import { consumeCode } from './codes';
import { createSignInChallenge, verifyPasskey } from './passkeys';
import { sendCode } from './sendCode';

type SignInCallables = Callables<
  'getSignInOptions' | 'requestSignInCode' | 'signInWithCode' | 'startPasskeySignIn' | 'signInWithPasskey'
>;

/** A caller who already has a session is confirming it, and must not end up in another account. */
export function createSignInFunctions(providers: Providers): SignInCallables {
  return {
    getSignInOptions: createOpenCallable('getSignInOptions', {
      schema: z.null(),
      hourlyLimit: 600,
      handle: async () => ({
        email: providers.mailer !== null,
        phone: providers.sms !== null,
        passkey: providers.relyingParty !== null,
      }),
    }),

    requestSignInCode: createOpenCallable('requestSignInCode', {
      schema: codeRequestSchema,
      // A shelter or a campus puts many people behind one IP address.
      hourlyLimit: 60,
      handle: (input) => sendCode(providers, input),
    }),

    signInWithCode: createOpenCallable('signInWithCode', {
      schema: codeProofSchema,
      async handle(proof, session) {
        await consumeCode(proof);
        if (!session) return createSessionToken(await findOrCreateMemberId(proof.contact));
        if ((await findMemberId(proof.contact)) !== session.memberId) throw new AppError('wrong-account');
        return createSessionToken(session.memberId);
      },
    }),

    startPasskeySignIn: createOpenCallable('startPasskeySignIn', {
      schema: z.null(),
      handle: () => createSignInChallenge(requireProvider(providers.relyingParty)),
    }),

    signInWithPasskey: createOpenCallable('signInWithPasskey', {
      schema: passkeyProofSchema,
      async handle(proof, session) {
        const memberId = await verifyPasskey(requireProvider(providers.relyingParty), proof);
        if (session && session.memberId !== memberId) throw new AppError('wrong-account');
        return createSessionToken(memberId);
      },
    }),
  };
}
