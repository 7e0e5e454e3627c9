/** The part of AsyncStorage that the app's services use. */
export function createMemoryStorage() {
  const texts = new Map();
  return {
    getAllKeys: async () => [...texts.keys()],
    multiGet: async (keys) => keys.map((key) => [key, texts.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, text]) => texts.set(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => texts.delete(key)),
  };
}
