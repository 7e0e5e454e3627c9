import { getRef } from '../../functions/src/shared/database';

import { queueAndDropResponse } from './support/faults';
import { connectAdmin, disconnectAdmin, readStoredTexts, waitForInboxEntry } from './support/server';
import { startDevices } from './support/startDevices';
import { TEST_TIMEOUT_MS } from './support/waitUntil';

jest.setTimeout(TEST_TIMEOUT_MS);

const HOUR_MS = 3_600_000;

let sender;
let recipient;

beforeAll(connectAdmin);
afterAll(disconnectAdmin);

beforeEach(async () => {
  [sender, recipient] = await startDevices();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all([sender.powerOff(), recipient.powerOff()]);
});

async function expectBothToShow(texts) {
  for (const device of [sender, recipient]) {
    await Promise.all(texts.map((text) => device.waitForConfirmedMessage(text)));
    expect(device.listBubbleTexts()).toEqual(texts);
  }
}

describe('a lost answer', () => {
  it.each([
    ['text', {}],
    ['photo', { photo: { image: '/9j/image', thumbnail: '/9j/thumbnail' } }],
  ])('leaves one sent and unread %s message after a restart', async (_kind, attachments) => {
    expect(await queueAndDropResponse(sender, 'Did this arrive?', attachments)).toBe(true);

    await sender.restartApp();
    await sender.waitForOutbox();

    expect(sender.entries).toMatchObject([{ status: 'sent' }]);
    expect(sender.listBubbles()).toMatchObject([{ text: 'Did this arrive?', status: 'sent' }]);
    expect((await waitForInboxEntry(recipient, (entry) => entry.lastMessage)).unreadCount).toBe(1);
  });
});

describe('message order', () => {
  it('shows one bubble for a message that is both in the outbox and in a snapshot', async () => {
    await sender.sendMessage('Hello');
    await sender.waitForConfirmedMessage('Hello');

    expect(sender.entries).toHaveLength(1);
    expect(sender.listBubbleTexts()).toEqual(['Hello']);
  });

  it("puts the question first when the asker's clock is an hour fast", async () => {
    const getRealTime = Date.now;
    const fastClock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + HOUR_MS);
    await sender.sendMessage('Question');
    fastClock.mockRestore();

    await recipient.sendMessage('Answer');

    await expectBothToShow(['Question', 'Answer']);
  });

  it('puts messages queued offline after one that was sent meanwhile', async () => {
    sender.proxy.cutConnections();
    for (const text of ['1', '2', '3']) await sender.queueMessage(text);
    await recipient.sendMessage('x');

    await sender.restoreConnection();

    await expectBothToShow(['x', '1', '2', '3']);
  });

  it('keeps stored messages first when storage could not be read at start', async () => {
    sender.proxy.cutConnections();
    await sender.queueMessage('1');
    jest.spyOn(sender.storage, 'multiGet').mockRejectedValueOnce(new Error('database is locked'));
    await sender.restartApp();

    for (const text of ['2', '3']) await sender.queueMessage(text);

    await expectBothToShow(['1', '2', '3']);
  });
});

describe('a refused message', () => {
  const getBlockRef = () => getRef(`users/${recipient.memberId}/blocks/${sender.memberId}`);

  beforeEach(async () => {
    await getBlockRef().set({ blockedId: sender.memberId });
    await sender.sendMessage('Hello');
  });

  it('shows as failed, also after a restart', async () => {
    await sender.restartApp();

    expect(sender.listBubbles()).toMatchObject([{ text: 'Hello', status: 'failed' }]);
    expect(await readStoredTexts(sender)).toEqual([]);
  });

  it('is delivered by a retry once the chat has reopened', async () => {
    await waitForInboxEntry(sender, (entry) => !entry.isOpen);
    await getBlockRef().delete();
    await waitForInboxEntry(sender, (entry) => entry.isOpen);

    await sender.outbox.retryEntry(sender.listEntries('failed')[0].sequence);

    await expectBothToShow(['Hello']);
  });
});

describe('a message queued before sign-out', () => {
  it('is neither sent nor shown when another member signs in on the device', async () => {
    sender.proxy.cutConnections();
    await sender.queueMessage('Unsent');
    await sender.signOut();

    await sender.signIn(recipient.memberId);
    await sender.restoreConnection();
    await sender.sendMessage('From the next member');

    await expectBothToShow(['From the next member']);
    expect(await sender.storage.getAllKeys()).toEqual([]);
  });
});
