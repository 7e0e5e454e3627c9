import { AppError } from '../../models/errors';
import type { DocumentWrite } from '../../models/writes';
import { buildMessageWrites, type OutgoingMessage } from '../services/messages';
import { Outbox } from '../services/Outbox';

import type { AppThunk } from './createStore';
import { setDraft } from './draftsSlice';
import { setOutboxEntries } from './outboxSlice';
import { setProblem } from './problemSlice';

export function openOutbox(memberId: string): AppThunk<void> {
  return (dispatch, _getState, resources) => {
    resources.outbox ??= new Outbox(memberId, {
      onChange: (entries) => dispatch(setOutboxEntries(entries)),
      onChangeRefused: () => dispatch(setProblem('changeRefused')),
    });
  };
}

function withOutbox(run: (outbox: Outbox, memberId: string) => Promise<void>): AppThunk {
  return async (_dispatch, getState, { outbox }) => {
    const { memberId } = getState().preferences;
    if (!outbox || !memberId) throw new AppError('sign-in-required');
    await run(outbox, memberId);
  };
}

/** Queues writes to the member's own documents. Each `path` is relative to their profile, and '' is the profile. */
export function queueMemberWrites(...writes: DocumentWrite[]): AppThunk {
  return withOutbox((outbox, memberId) => {
    const toFullPath = (path: string): string => (path ? `users/${memberId}/${path}` : `users/${memberId}`);
    return outbox.enqueue(
      'change',
      writes.map((write) => ({ ...write, path: toFullPath(write.path) })),
    );
  });
}

export function queueMessage(message: Omit<OutgoingMessage, 'senderId'>): AppThunk {
  return withOutbox((outbox, senderId) =>
    outbox.enqueue('message', buildMessageWrites({ ...message, senderId })),
  );
}

/** Empties the draft at once, so that a second tap sends nothing, and puts it back if it cannot be queued. */
export function queueDraft(conversationId: string, replyToId?: string): AppThunk {
  return async (dispatch, getState) => {
    const getDraft = (): string => getState().drafts[conversationId] ?? '';
    const draft = getDraft();
    if (draft.trim() === '') return;
    const queued = dispatch(queueMessage({ conversationId, replyToId, text: draft.trim() }));
    dispatch(setDraft({ conversationId, text: '' }));
    await queued.catch((error: unknown) => {
      dispatch(setDraft({ conversationId, text: draft + getDraft() }));
      throw error;
    });
  };
}

export function retryOutboxEntry(sequence: number): AppThunk {
  return withOutbox((outbox) => outbox.retryEntry(sequence));
}

export function discardOutboxEntry(sequence: number): AppThunk {
  return withOutbox((outbox) => outbox.discardEntry(sequence));
}
