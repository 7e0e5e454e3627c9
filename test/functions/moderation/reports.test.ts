import { events, resetBackend } from '../support/backend';
import { createChatClient } from '../support/chats';
import { deleteData, readCollection, readField, writeData } from '../support/database';
import { DELIVERY_MODES } from '../support/deliveryModes';
import { createMembers } from '../support/members';
import { createTip } from '../support/posts';
import { addReport, deliverReports } from '../support/reports';
import { PUBLIC_TARGETS, THREE_REPORTERS } from '../support/reportTargets';
import { applyToJob, createJob } from '../support/requests';

let author, recipient;

beforeEach(async () => {
  await resetBackend();
  [author, recipient] = await createMembers('Amara', 'Hugo');
});

it.each(PUBLIC_TARGETS)(
  'hides a $type at the third report',
  async ({ type, collection, status, createTarget }) => {
    const id = await createTarget(author);
    await deliverReports(['first', 'second'], type, id);
    expect(await readField(`${collection}/${id}`, 'status')).toBe(status);

    await deliverReports(['third'], type, id);
    expect(await readField(`${collection}/${id}`, 'status')).toBe('hidden');
  },
);

describe.each(DELIVERY_MODES)('when events arrive $mode', ({ runWrites }) => {
  it('two reports stay two', async () => {
    const id = await createTip(author);
    await runWrites([() => addReport('first', 'tip', id), () => addReport('second', 'tip', id)]);
    expect(await readCollection('moderationQueue')).toMatchObject([{ reportCount: 2 }]);
    expect(await readField(`tips/${id}`, 'status')).toBe('visible');
  });

  it('a report that is deleted with its account stops counting', async () => {
    const id = await createTip(author);
    await runWrites([
      () => addReport('first', 'tip', id),
      () => addReport('second', 'tip', id),
      () => deleteData(`users/first/reports/tip_${id}`),
    ]);
    expect(await readCollection('moderationQueue')).toMatchObject([{ reportCount: 1 }]);
  });
});

it('queues the text as it was at the first report', async () => {
  const id = await createTip(author, { title: 'Cheap visas', body: 'Pay me first' });
  await deliverReports(['first'], 'tip', id);
  await writeData(`tips/${id}`, { body: 'Edited' });
  await deliverReports(['second'], 'tip', id);
  expect(await readCollection('moderationQueue')).toMatchObject([
    {
      status: 'open',
      decision: null,
      targetPath: `tips/${id}`,
      authorId: author.id,
      text: 'Cheap visas\n\nPay me first',
      reasons: ['scam', 'scam'],
    },
  ]);
});

it('does not count reports of another type of target with the same id', async () => {
  const id = await createTip(author);
  await deliverReports(['first', 'second'], 'thread', id);
  await deliverReports(['first'], 'tip', id);
  expect(await readCollection('moderationQueue')).toMatchObject([{ targetType: 'tip', reportCount: 1 }]);
});

it('queues a member reported three times without suspending them', async () => {
  await deliverReports(THREE_REPORTERS, 'member', author.id);
  expect(await readCollection('moderationQueue')).toMatchObject([{ text: 'Amara', reportCount: 3 }]);
  expect(await readField(`accounts/${author.id}`, 'status')).toBe('active');
});

describe.each([
  ['application', 'I bake.'],
  ['message', 'Send a gift card'],
])('a private %s', (type, text) => {
  let reportAs;

  beforeEach(async () => {
    const applicationId = await applyToJob(author, await createJob(recipient));
    await events.deliver();
    const chat = createChatClient(author, recipient);
    const target = type === 'message' ? [await chat.sendMessage(text), chat.id] : [applicationId];
    reportAs = (reporterIds) => deliverReports(reporterIds, type, ...target);
  });

  it("is queued at its recipient's report", async () => {
    await reportAs([recipient.id]);
    expect(await readCollection('moderationQueue')).toMatchObject([{ text, authorId: author.id }]);
  });

  it("is not queued at a third member's report", async () => {
    await reportAs(['stranger']);
    expect(await readCollection('moderationQueue')).toEqual([]);
  });

  it("does not count a third member's report beside its recipient's", async () => {
    await reportAs(['stranger', recipient.id]);
    expect(await readCollection('moderationQueue')).toMatchObject([{ reportCount: 1 }]);
  });
});
