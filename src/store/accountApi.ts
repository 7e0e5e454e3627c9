import { z } from 'zod';

import { type Profile, signInMethodSchema } from '../../models/member';
import { queryByFields } from '../../models/querySpec';
import type { CodeProof } from '../../models/signIn';
import { removeSignInMethod } from '../services/account';
import { callFunction } from '../services/firebase/callFunction';
import { fetchDocuments } from '../services/firebase/reads';
import { addPasskey, signInWithPasskey } from '../services/passkeys';
import { createProfile, signInWithToken } from '../services/profile';

import { api } from './api/api';
import { defineCachedQuery } from './api/cachedQuery';
import { defineCall, defineMutation } from './api/requests';

type NewProfile = Pick<Profile, 'displayName' | 'selectedCountry'> & { memberId: string };

export const {
  useSignInOptionsQuery,
  useSignInMethodsQuery,
  useRequestSignInCodeMutation,
  useSignInWithCodeMutation,
  useSignInWithPasskeyMutation,
  useCreateProfileMutation,
  useAddContactMethodMutation,
  useAddPasskeyMutation,
  useRemoveSignInMethodMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    signInOptions: build.query(
      defineCachedQuery({
        schema: z.record(signInMethodSchema.shape.kind, z.boolean()),
        retention: 'content',
        getKey: () => 'signInOptions',
        fetch: () => callFunction('getSignInOptions', null),
      }),
    ),
    signInMethods: build.query(
      defineCachedQuery({
        schema: z.array(signInMethodSchema),
        tag: 'signInMethods',
        getKey: (memberId: string) => `signInMethods/${memberId}`,
        fetch: (memberId) => fetchDocuments(queryByFields('signInMethods', { memberId }), signInMethodSchema),
      }),
    ),
    requestSignInCode: build.mutation(defineCall('requestSignInCode')),
    signInWithCode: build.mutation(
      defineMutation(async (proof: CodeProof) =>
        signInWithToken(await callFunction('signInWithCode', proof)),
      ),
    ),
    signInWithPasskey: build.mutation(defineMutation(signInWithPasskey)),
    createProfile: build.mutation(
      defineMutation(({ memberId, ...fields }: NewProfile) => createProfile(memberId, fields)),
    ),
    addContactMethod: build.mutation(defineCall('addContactMethod', ['signInMethods'])),
    addPasskey: build.mutation(defineMutation(addPasskey, ['signInMethods'])),
    removeSignInMethod: build.mutation({
      ...defineMutation(removeSignInMethod),
      // The rules have refused every listener that the old token opened, so all queries start again.
      onQueryStarted: (_methodId, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          () => void dispatch(api.util.resetApiState()),
          () => undefined,
        ),
    }),
  }),
});
