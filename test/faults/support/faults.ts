import { waitForStoredText } from './server';

function isPending(device, text) {
  return device.listEntries('pending').some(({ writes }) => writes[0].data.text === text);
}

/** Returns whether the device still waits for an answer although the server holds the message. */
export async function queueAndDropResponse(device, text, attachments) {
  device.proxy.dropResponsesAfter(text);
  await device.queueMessage(text, attachments);
  await waitForStoredText(device, text);
  return isPending(device, text);
}

/** Each queues `text`, injects its fault, recovers, and returns whether the fault hit an unconfirmed write. */
export const FAULT_INJECTORS = {
  async cutConnection(device, text) {
    await device.queueMessage(text);
    const hasHit = device.proxy.cutConnections() > 0 && isPending(device, text);
    await device.restoreConnection();
    return hasHit;
  },

  async restartApp(device, text) {
    await device.queueMessage(text);
    const hasHit = isPending(device, text);
    await device.restartApp();
    return hasHit;
  },

  // Here the SDK repeats the write.
  async dropResponseAndReconnect(device, text) {
    const hasHit = await queueAndDropResponse(device, text);
    device.proxy.cutConnections();
    await device.restoreConnection();
    return hasHit;
  },

  // Here the outbox repeats the write.
  async dropResponseAndRestart(device, text) {
    const hasHit = await queueAndDropResponse(device, text);
    await device.restartApp();
    return hasHit;
  },
};
