import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { queryByFields } from '../../../models/querySpec';
import { forEachMatch } from '../shared/bulkWrites';
import { createMemberCallable } from '../shared/callable';
import { getRef } from '../shared/database';

import { finishDeletion } from './finishDeletion';

export const deletionFunctions = {
  deleteAccount: createMemberCallable('deleteAccount', {
    schema: z.object({ shouldErasePosts: z.boolean() }),
    allowsInactiveAccount: true,
    async handle({ shouldErasePosts }, { memberId }) {
      await getRef(`accounts/${memberId}`).update({ status: 'deleting', shouldErasePosts });
      await finishDeletion(memberId);
    },
  }),

  resumeDeletions: onSchedule('every 60 minutes', () =>
    forEachMatch(queryByFields('accounts', { status: 'deleting' }), ({ id }) => finishDeletion(id)),
  ),
};
