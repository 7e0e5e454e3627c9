import * as fc from 'fast-check';

import { FAULT_INJECTORS } from './support/faults';
import {
  connectAdmin,
  disconnectAdmin,
  drainTriggerQueue,
  readInboxEntry,
  readStoredTexts,
  waitForInboxEntry,
} from './support/server';
import { startDevices } from './support/startDevices';
import { TEST_TIMEOUT_MS } from './support/waitUntil';

jest.setTimeout(TEST_TIMEOUT_MS);

const SEED = 20270108;
const ROUND_COUNT = 10;
const MESSAGES_PER_ROUND = 25;
const MESSAGES_PER_SENDER = ROUND_COUNT * MESSAGES_PER_ROUND;
const FAULT_NAMES = Object.keys(FAULT_INJECTORS);
const DEVICE_INDEXES = [0, 1];

// Each round has one fault. Drawing ten from three of each kind leaves no kind out.
const scheduleArbitrary = fc.record({
  faultNames: fc.shuffledSubarray([...FAULT_NAMES, ...FAULT_NAMES, ...FAULT_NAMES], {
    minLength: ROUND_COUNT,
    maxLength: ROUND_COUNT,
  }),
  faultIndexes: fc.array(fc.nat(MESSAGES_PER_ROUND - 1), { minLength: ROUND_COUNT, maxLength: ROUND_COUNT }),
});
const schedules = fc.sample(scheduleArbitrary, { seed: SEED, numRuns: 2, unbiased: true });

const textsByDevice = ['first', 'second'].map((sender) =>
  Array.from({ length: MESSAGES_PER_SENDER }, (_, index) => `Message ${index} from the ${sender} member`),
);

/** Returns the names of the faults that hit an unconfirmed write. */
async function runSchedule(device, texts, { faultNames, faultIndexes }) {
  const hitFaultNames = [];
  for (const [round, faultName] of faultNames.entries()) {
    const roundTexts = texts.slice(round * MESSAGES_PER_ROUND, (round + 1) * MESSAGES_PER_ROUND);
    for (const [index, text] of roundTexts.entries()) {
      if (index !== faultIndexes[round]) await device.queueMessage(text);
      else if (await FAULT_INJECTORS[faultName](device, text)) hitFaultNames.push(faultName);
    }
    await device.waitForOutbox();
  }
  return hitFaultNames;
}

let devices = [];
let hitFaultNamesByDevice;
let storedTexts;
let unreadCountsBeforeReading;

beforeAll(async () => {
  connectAdmin();
  devices = await startDevices();
  hitFaultNamesByDevice = await Promise.all(
    devices.map((device, index) => runSchedule(device, textsByDevice[index], schedules[index])),
  );
  await drainTriggerQueue();
  storedTexts = await readStoredTexts(devices[0]);
  unreadCountsBeforeReading = (await Promise.all(devices.map(readInboxEntry))).map(
    (entry) => entry.unreadCount,
  );

  for (const device of devices) {
    await device.waitForConfirmedMessage(storedTexts.at(-1));
    await device.loadAllOlderMessages();
  }
});

afterAll(async () => {
  await Promise.all(devices.map((device) => device.powerOff()));
  await disconnectAdmin();
});

describe('500 messages sent through cut connections, lost answers and restarts', () => {
  it('stores each message exactly once', () => {
    expect([...storedTexts].sort()).toEqual(textsByDevice.flat().sort());
  });

  describe.each(DEVICE_INDEXES)('device %i', (index) => {
    it('was hit by every scheduled fault', () => {
      expect(hitFaultNamesByDevice[index]).toEqual(schedules[index].faultNames);
    });

    it('was hit by each kind of fault', () => {
      expect(new Set(hitFaultNamesByDevice[index])).toEqual(new Set(FAULT_NAMES));
    });

    it('has its messages stored in the order that it queued them', () => {
      const ownTexts = textsByDevice[index];
      expect(storedTexts.filter((text) => ownTexts.includes(text))).toEqual(ownTexts);
    });

    it("shows every message once, in the server's order", () => {
      expect(devices[index].listBubbleTexts()).toEqual(storedTexts);
    });

    it('keeps no pending or failed entry in storage', async () => {
      expect(await devices[index].storage.getAllKeys()).toEqual([]);
    });

    it('has every incoming message counted as unread', () => {
      expect(unreadCountsBeforeReading[index]).toBe(MESSAGES_PER_SENDER);
    });

    it('has only the messages after its read marker counted as unread', async () => {
      const device = devices[index];
      const readCount = [100, 237][index];
      const marker = device.listBubbles().filter(({ senderId }) => senderId !== device.memberId)[
        readCount - 1
      ];

      await device.markReadThrough(marker);

      const entry = await waitForInboxEntry(device, ({ readThrough }) => readThrough?.id === marker.id);
      expect(entry.unreadCount).toBe(MESSAGES_PER_SENDER - readCount);
    });
  });
});
