import type { PostCollection, ReplyForm, ThreadForm, TipForm } from '../../models/community';

import { saveWrites } from './firebase/writes';

type PostDraft = { id: string; isNew: boolean; authorId: string } & (
  | { collection: 'tips'; form: TipForm; parent: { countryCode: string } }
  | { collection: 'threads'; form: ThreadForm; parent: { countryCode: string } }
  | { collection: 'replies'; form: ReplyForm; parent: { threadId: string } }
);

const INITIAL_TOTALS: Record<PostCollection, object> = {
  tips: { votes: 0 },
  threads: { replyCount: 0 },
  replies: {},
};

export async function savePost({ collection, id, isNew, authorId, form, parent }: PostDraft): Promise<void> {
  const path = `${collection}/${id}`;
  if (isNew) {
    const data = { ...form, ...parent, ...INITIAL_TOTALS[collection], authorId, status: 'visible' };
    const timestampFields = collection === 'threads' ? ['createdAt', 'lastActivityAt'] : ['createdAt'];
    if ((await saveWrites([{ operation: 'create', path, data, timestampFields }])) === 'written') return;
  }
  await saveWrites([{ operation: 'merge', path, data: form, timestampFields: ['editedAt'] }]);
}

export async function deletePost({ collection, id }: Pick<PostDraft, 'collection' | 'id'>): Promise<void> {
  await saveWrites([{ operation: 'delete', path: `${collection}/${id}` }]);
}
