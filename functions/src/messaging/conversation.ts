import { z } from 'zod';

import { participantSchema, tieReasonSchema } from '../../../models/messaging';
import { timestampSchema } from '../../../models/primitives';
import { hashParts } from '../shared/database';

export const conversationSchema = z.object({
  /** Holds one id once the other member has deleted their account. */
  memberIds: z.array(z.string()),
  participants: z.array(participantSchema),
  reason: tieReasonSchema,
  isOpen: z.boolean(),
  createdAt: timestampSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

export function getConversationId(memberIds: string[]): string {
  return hashParts(...[...memberIds].sort());
}
