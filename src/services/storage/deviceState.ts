import { type DeviceState, deviceStateSchema } from '../../../models/deviceState';

import { parseStoredJson, readTexts } from './keyValue';

export const DEVICE_STATE_KEYS = deviceStateSchema.keyof().options;

export async function readDeviceState(): Promise<DeviceState> {
  const texts = await readTexts(DEVICE_STATE_KEYS);
  return deviceStateSchema.parse(
    Object.fromEntries(DEVICE_STATE_KEYS.map((key, index) => [key, parseStoredJson(texts[index])])),
  );
}
