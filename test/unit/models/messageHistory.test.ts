import * as fc from 'fast-check';

import { EMPTY_HISTORY, mergeNewestPage, mergeOlderPage } from '../../../models/messageHistory';
import { buildMessage } from '../support/builders';
import { assertProperty } from '../support/properties';

/** Messages are numbered from 1. The page holds up to `size` of them, from `newestNumber` down. */
function buildPage(newestNumber, size = 3) {
  const numbers = Array.from({ length: Math.min(size, newestNumber) }, (_, index) => newestNumber - index);
  return {
    messages: numbers.map((number) => buildMessage(`m${number}`, number)),
    hasOlder: numbers.length === size,
  };
}

describe('mergeNewestPage', () => {
  it('keeps older messages that the page overlaps', () => {
    expect(mergeNewestPage(buildPage(6), buildPage(7))).toEqual(buildPage(7, 4));
  });

  it('drops older messages when a gap may lie between', () => {
    expect(mergeNewestPage(buildPage(6), buildPage(20))).toEqual(buildPage(20));
  });

  it('drops messages that the server removed when the page is the whole conversation', () => {
    const page = { messages: [buildMessage('m6', 6)], hasOlder: false };
    expect(mergeNewestPage(buildPage(6), page)).toEqual(page);
  });
});

describe('mergeOlderPage', () => {
  it('appends the page at its cursor', () => {
    expect(mergeOlderPage(buildPage(9), { id: 'm7', sentAt: 7 }, buildPage(6))).toEqual(buildPage(9, 6));
  });

  it('ignores a page that arrives after the history was replaced', () => {
    expect(mergeOlderPage(buildPage(20), { id: 'm7', sentAt: 7 }, buildPage(6))).toEqual(buildPage(20));
  });
});

it('holds the newest messages with no gap or duplicate after any mix of snapshots and paging', () => {
  const eventArbitrary = fc.record({ newMessageCount: fc.nat(5), loadsOlderPage: fc.boolean() });
  assertProperty(
    fc.property(fc.array(eventArbitrary, { minLength: 1 }), (events) => {
      let history = EMPTY_HISTORY;
      let messageCount = 1;
      for (const { newMessageCount, loadsOlderPage } of events) {
        messageCount += newMessageCount;
        history = mergeNewestPage(history, buildPage(messageCount));
        const cursor = history.messages.at(-1);
        if (loadsOlderPage) history = mergeOlderPage(history, cursor, buildPage(cursor.sentAt - 1));
      }
      const expectedCount = history.hasOlder ? history.messages.length : messageCount;
      expect(history.messages).toEqual(buildPage(messageCount, expectedCount).messages);
    }),
  );
});
