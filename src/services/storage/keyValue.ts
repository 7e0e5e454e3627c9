import AsyncStorage from '@react-native-async-storage/async-storage';

/** Names the format of everything on the device. Changing a stored shape needs a new prefix and a migration. */
const FORMAT_PREFIX = 'firstfoot/v1/';

export async function readTexts(keys: string[]): Promise<(string | null)[]> {
  if (keys.length === 0) return [];
  return (await AsyncStorage.multiGet(keys.map((key) => FORMAT_PREFIX + key))).map(([, text]) => text);
}

export function writeTexts(entries: [key: string, text: string][]): Promise<void> {
  return AsyncStorage.multiSet(entries.map(([key, text]) => [FORMAT_PREFIX + key, text]));
}

export async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => FORMAT_PREFIX + key));
}

export async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(FORMAT_PREFIX + prefix))
    .map((key) => key.slice(FORMAT_PREFIX.length));
}

/** Returns `undefined` for a missing or corrupt entry. */
export function parseStoredJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
