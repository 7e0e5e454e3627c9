import { z } from 'zod';

import { voteSchema } from '../../models/community';
import { journeyItemSchema, moveSchema } from '../../models/journey';
import {
  blockSchema,
  memberCardSchema,
  type ProfileForm,
  profileSchema,
  savedItemSchema,
} from '../../models/member';
import { photoDocumentSchema } from '../../models/photos';
import { queryByFields } from '../../models/querySpec';
import { reportSchema } from '../../models/reports';
import { watchDocument, watchDocuments } from '../services/firebase/listeners';
import { fetchDocument, fetchVisibleDocument } from '../services/firebase/reads';
import { setProfilePhoto, updateProfile } from '../services/profile';

import { api } from './api/api';
import { defineCachedQuery } from './api/cachedQuery';
import { createLiveListSchema, defineLiveQuery } from './api/liveQuery';
import { defineMutation } from './api/requests';

/** The subcollections of a profile that the member writes through the outbox. */
export const MEMBER_COLLECTION_SCHEMAS = {
  savedItems: savedItemSchema,
  moves: moveSchema.extend({ id: z.string() }),
  journeyItems: journeyItemSchema,
  votes: voteSchema,
  blocks: blockSchema,
  reports: reportSchema,
};
export type MemberCollectionName = keyof typeof MEMBER_COLLECTION_SCHEMAS;

interface MemberCollectionArg {
  memberId: string;
  name: MemberCollectionName;
}

export const {
  useProfileQuery,
  useMemberCollectionQuery,
  useMemberCardQuery,
  usePhotoQuery,
  useUpdateProfileMutation,
  useSetProfilePhotoMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    profile: build.query(
      defineLiveQuery({
        schema: profileSchema.nullable(),
        retention: 'personal',
        getKey: (memberId: string) => `profile/${memberId}`,
        watch: (memberId, observer) => watchDocument(`users/${memberId}`, profileSchema, observer),
      }),
    ),
    memberCollection: build.query(
      defineLiveQuery({
        schema: createLiveListSchema<{ id: string }>(z.looseObject({ id: z.string() })),
        retention: 'personal',
        getKey: ({ memberId, name }: MemberCollectionArg) => `${name}/${memberId}`,
        watch: ({ memberId, name }, observer) =>
          watchDocuments<{ id: string }>(
            queryByFields(`users/${memberId}/${name}`),
            MEMBER_COLLECTION_SCHEMAS[name],
            observer,
          ),
      }),
    ),
    memberCard: build.query(
      defineCachedQuery({
        schema: memberCardSchema.nullable(),
        getKey: (memberId: string) => `memberCard/${memberId}`,
        fetch: (memberId) => fetchDocument(`memberCards/${memberId}`, memberCardSchema),
      }),
    ),
    photo: build.query(
      defineCachedQuery({
        schema: photoDocumentSchema.nullable(),
        isImmutable: true,
        getKey: ({ path, version = '' }: { path: string; version?: string }) => `photo/${path}/${version}`,
        fetch: ({ path }) => fetchVisibleDocument(path, photoDocumentSchema),
      }),
    ),
    updateProfile: build.mutation(
      defineMutation(({ memberId, form }: { memberId: string; form: ProfileForm }) =>
        updateProfile(memberId, form),
      ),
    ),
    setProfilePhoto: build.mutation(
      defineMutation(({ memberId, image }: { memberId: string; image: string | null }) =>
        setProfilePhoto(memberId, image),
      ),
    ),
  }),
});
