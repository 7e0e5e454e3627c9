import { events, resetBackend } from '../support/backend';
import { createChatClient } from '../support/chats';
import { deleteData, readCollection, readData, readField, writeData } from '../support/database';
import { createMembers } from '../support/members';
import { createTip } from '../support/posts';
import { decideQueue, deliverReports } from '../support/reports';
import { PUBLIC_TARGETS, THREE_REPORTERS } from '../support/reportTargets';
import { applyToJob, createJob, createStay, startMentoring } from '../support/requests';

let author, recipient;

beforeEach(async () => {
  await resetBackend();
  [author, recipient] = await createMembers('Amara', 'Hugo');
});

describe('restore', () => {
  it.each(PUBLIC_TARGETS)(
    'makes a hidden $type $status again',
    async ({ type, collection, status, createTarget }) => {
      const id = await createTarget(author);
      await deliverReports(THREE_REPORTERS, type, id);
      await decideQueue('restore');
      expect(await readField(`${collection}/${id}`, 'status')).toBe(status);
    },
  );

  it('does not reopen a listing that its owner had closed', async () => {
    const id = await createJob(author, { status: 'closed' });
    await deliverReports(THREE_REPORTERS, 'job', id);
    await decideQueue('restore');
    expect(await readField(`jobs/${id}`, 'status')).toBe('closed');
  });

  it('retires the earlier reports, even when their events come again', async () => {
    const id = await createTip(author);
    await deliverReports(THREE_REPORTERS, 'tip', id);
    await decideQueue('restore');
    await events.replayInReverse();
    await deliverReports(['fourth'], 'tip', id);
    expect(await readField(`tips/${id}`, 'status')).toBe('visible');
    expect(await readCollection('moderationQueue')).toMatchObject([{ status: 'open', reportCount: 1 }]);
  });
});

describe('remove', () => {
  it('hides a post that has one report', async () => {
    const id = await createTip(author);
    await deliverReports(['first'], 'tip', id);
    await decideQueue('remove');
    expect(await readField(`tips/${id}`, 'status')).toBe('hidden');
  });

  it('erases a message with its photo and preview', async () => {
    await startMentoring(author, recipient);
    await events.deliver();
    const chat = createChatClient(author, recipient);
    const id = await chat.sendMessage('Abuse', { thumbnail: '/9j/small' });
    await writeData(`${chat.path}/photos/${id}`, { senderId: author.id, image: '/9j/large' });
    await deliverReports([recipient.id], 'message', id, chat.id);
    await decideQueue('remove');
    expect(await readData(`${chat.path}/messages/${id}`)).toMatchObject({ text: '', thumbnail: null });
    expect(await readCollection(`${chat.path}/photos`)).toEqual([]);
    expect((await chat.readEntry()).lastMessage).toMatchObject({ kind: 'deleted', text: '' });
  });

  it('erases and declines an application', async () => {
    const id = await applyToJob(author, await createJob(recipient));
    await deliverReports([recipient.id], 'application', id);
    await decideQueue('remove');
    expect(await readData(`applications/${id}`)).toMatchObject({ note: '', status: 'declined' });
  });

  it('erases a mentor request, in the chat that quotes it too', async () => {
    const id = await startMentoring(author, recipient, { message: 'Abuse' });
    await deliverReports([recipient.id], 'mentorRequest', id);
    await decideQueue('remove');
    expect(await readData(`mentorRequests/${id}`)).toMatchObject({ message: '', status: 'declined' });
    expect((await createChatClient(recipient, author).readEntry()).reason.note).toBe('');
  });

  it("resets a member's name and photo", async () => {
    await writeData(`users/${author.id}`, { photoVersion: 'v1' });
    await writeData(`memberPhotos/${author.id}`, { image: '/9j/photo' });
    await deliverReports(['first'], 'member', author.id);
    await decideQueue('remove');
    expect(await readData(`memberCards/${author.id}`)).toMatchObject({
      displayName: 'Member',
      photoVersion: null,
    });
    expect(await readCollection('memberPhotos')).toEqual([]);
  });
});

describe('suspend', () => {
  it('suspends the author, hides the target and closes their other listings', async () => {
    const [jobId, stayId] = await Promise.all([createJob(author), createStay(author)]);
    await deliverReports(['first'], 'job', jobId);
    await decideQueue('suspend');
    expect(await readField(`accounts/${author.id}`, 'status')).toBe('suspended');
    expect(await readField(`jobs/${jobId}`, 'status')).toBe('hidden');
    expect(await readField(`stays/${stayId}`, 'status')).toBe('closed');
  });

  it('is not applied again by a late event after an editor has lifted it', async () => {
    await deliverReports(['first'], 'tip', await createTip(author));
    await decideQueue('suspend');
    await writeData(`accounts/${author.id}`, { status: 'active' });
    await events.replayInReverse();
    expect(await readField(`accounts/${author.id}`, 'status')).toBe('active');
  });

  it('does not stop a deletion in progress', async () => {
    await deliverReports(['first'], 'tip', await createTip(author));
    await writeData(`accounts/${author.id}`, { status: 'deleting' });
    await decideQueue('suspend');
    expect(await readField(`accounts/${author.id}`, 'status')).toBe('deleting');
  });
});

describe('the queue entry', () => {
  it.each([
    [' Remove ', { status: 'closed', lastDecision: 'remove', text: '' }],
    ['delete', { status: 'open', error: expect.stringContaining('"delete"') }],
  ])('answers the typed decision "%s"', async (decision, expected) => {
    await deliverReports(['first'], 'tip', await createTip(author));
    await decideQueue(decision);
    expect(await readCollection('moderationQueue')).toMatchObject([{ ...expected, decision: null }]);
  });

  it.each(['restore', 'remove', 'suspend'])(
    'closes on %s without recreating a deleted target',
    async (decision) => {
      const id = await createTip(author);
      await deliverReports(['first'], 'tip', id);
      await deleteData(`tips/${id}`);
      await decideQueue(decision);
      expect(await readCollection('moderationQueue')).toMatchObject([{ status: 'closed' }]);
      expect(await readCollection('tips')).toEqual([]);
    },
  );
});
