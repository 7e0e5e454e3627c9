import { events, resetBackend } from '../support/backend';
import { deleteData, readCollection, readData, readField, writeData } from '../support/database';
import { DELIVERY_MODES } from '../support/deliveryModes';
import { createMembers } from '../support/members';
import { addVote, createReply, createThread, createTip, removeVote } from '../support/posts';

let author, reader;

beforeEach(async () => {
  await resetBackend();
  [author, reader] = await createMembers('Amara', 'Bao');
});

describe.each(DELIVERY_MODES)('when events arrive $mode', ({ runWrites }) => {
  it('a tip counts the votes that remain', async () => {
    const tipId = await createTip(author);
    await runWrites([
      () => addVote('first', tipId),
      () => addVote('second', tipId),
      () => addVote('third', tipId),
      () => removeVote('first', tipId),
    ]);
    expect(await readField(`tips/${tipId}`, 'votes')).toBe(2);
  });

  it('a thread takes its count and last activity from its visible replies', async () => {
    const threadId = await createThread(author);
    const visibleId = await createReply(reader, threadId);
    const hiddenId = await createReply(reader, threadId);
    const deletedId = await createReply(reader, threadId);
    await runWrites([
      () => writeData(`replies/${visibleId}`, { body: 'Edited' }),
      () => writeData(`replies/${hiddenId}`, { status: 'hidden' }),
      () => deleteData(`replies/${deletedId}`),
    ]);
    expect(await readData(`threads/${threadId}`)).toMatchObject({
      replyCount: 1,
      lastActivityAt: await readField(`replies/${visibleId}`, 'createdAt'),
    });
  });
});

it('deletes the votes of a deleted tip', async () => {
  const tipId = await createTip(author);
  await addVote(reader.id, tipId);
  await events.deliver();
  await deleteData(`tips/${tipId}`);
  await events.deliver();
  expect(await readCollection(`users/${reader.id}/votes`)).toEqual([]);
});

it('deletes the replies of a deleted thread, except those hidden by moderation', async () => {
  const threadId = await createThread(author);
  await createReply(reader, threadId);
  const hiddenId = await createReply(reader, threadId, { status: 'hidden' });
  await events.deliver();
  await deleteData(`threads/${threadId}`);
  await events.deliver();
  expect(await readCollection('replies')).toMatchObject([{ id: hiddenId }]);
});
