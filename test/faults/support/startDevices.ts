import { Device } from './Device';
import { createConversation } from './server';

/** Returns the running devices of two new members who may message each other. */
export async function startDevices() {
  const { conversationId, memberIds } = await createConversation();
  const devices = memberIds.map((memberId) => new Device(memberId, conversationId));
  await Promise.all(devices.map((device) => device.powerOn()));
  return devices;
}
