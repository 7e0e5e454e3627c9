import { HOUR_MS } from '../../../models/dates';
import { findFirstUnread, listDisplayedMessages } from '../../../models/messageHistory';
import { comparePositions, getMessageKind } from '../../../models/messaging';
import { buildMessage, listIds } from '../support/builders';

function buildQueuedMessage(id, deviceTime) {
  return { ...buildMessage(id, deviceTime, { senderId: 'ana' }), status: 'pending' };
}

function listOldestFirst(sources) {
  return listDisplayedMessages({
    confirmed: [],
    deleted: [],
    queued: [],
    otherReadThrough: null,
    ...sources,
  }).reverse();
}

describe('listDisplayedMessages', () => {
  it('shows one sent bubble for a message that is both queued and confirmed', () => {
    expect(
      listOldestFirst({ confirmed: [buildMessage('a', 2)], queued: [buildQueuedMessage('a', 1)] }),
    ).toMatchObject([{ id: 'a', status: 'sent' }]);
  });

  it('shows messages queued offline after one that the server received meanwhile', () => {
    const queued = [1, 2, 3].map((number) => buildQueuedMessage(String(number), number));
    expect(listIds(listOldestFirst({ confirmed: [buildMessage('x', 9)], queued }))).toEqual([
      'x',
      '1',
      '2',
      '3',
    ]);
  });

  it("shows a question before its answer when the asker's clock is an hour fast", () => {
    const confirmed = [buildMessage('answer', 2), buildMessage('question', 1)];
    const queued = [buildQueuedMessage('question', HOUR_MS)];
    expect(listIds(listOldestFirst({ confirmed, queued }))).toEqual(['question', 'answer']);
  });

  it('marks messages as read up to the marker, also when their times tie', () => {
    const confirmed = ['c', 'b', 'a'].map((id) => buildMessage(id, 1));
    const messages = listOldestFirst({ confirmed, otherReadThrough: { id: 'b', sentAt: 1 } });
    expect(messages.map(({ status }) => status)).toEqual(['read', 'read', 'sent']);
  });

  it('replaces a loaded message with its deletion', () => {
    const deleted = [buildMessage('a', 1, { text: '', deletedAt: 5 })];
    expect(listOldestFirst({ confirmed: [buildMessage('a', 1)], deleted })).toMatchObject(deleted);
  });
});

it.each([
  [null, 'a'],
  [{ id: 'a', sentAt: 1 }, 'c'],
  [{ id: 'c', sentAt: 3 }, undefined],
])('after the marker %j the first unread incoming message is %s', (marker, expected) => {
  const messages = [buildMessage('c', 3), buildMessage('b', 2, { senderId: 'ana' }), buildMessage('a', 1)];
  expect(findFirstUnread(messages, 'ana', marker)?.id).toBe(expected);
});

it('orders equal times by the bytes of the id, as Firestore does', () => {
  const messages = [buildMessage('a', 2), buildMessage('B', 2), buildMessage('z', 1)];
  expect(listIds(messages.sort(comparePositions))).toEqual(['z', 'B', 'a']);
});

it.each([
  [{}, 'text'],
  [{ guideId: 'DE-asylum' }, 'guide'],
  [{ thumbnail: 'AAAA' }, 'photo'],
  [{ deletedAt: 0 }, 'deleted'],
])('the kind of a message with %j is %s', (fields, expected) => {
  expect(getMessageKind(buildMessage('a', 1, fields))).toBe(expected);
});
