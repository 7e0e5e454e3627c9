/** An AsyncStorage double that can fill up, which the library's own mock cannot. */
class MemoryStorage {
  entries = new Map<string, string>();
  capacityBytes = Infinity;

  resetEntries(entries = {}) {
    this.entries = new Map(Object.entries(entries));
    this.capacityBytes = Infinity;
  }

  countUsedBytes() {
    return [...this.entries.values()].reduce((sum, text) => sum + Buffer.byteLength(text), 0);
  }

  limitFreeBytes(byteCount) {
    this.capacityBytes = this.countUsedBytes() + byteCount;
  }

  listKeysContaining(text) {
    return [...this.entries.keys()].filter((key) => key.includes(text));
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async multiGet(keys) {
    return keys.map((key) => [key, this.entries.get(key) ?? null]);
  }

  /** Not atomic: the pairs before a failure stay written. */
  async multiSet(pairs) {
    for (const [key, text] of pairs) {
      const addedBytes = Buffer.byteLength(text) - Buffer.byteLength(this.entries.get(key) ?? '');
      if (this.countUsedBytes() + addedBytes > this.capacityBytes)
        throw new Error('database or disk is full');
      // Native storage holds UTF-8, in which half of a surrogate pair becomes U+FFFD.
      this.entries.set(key, Buffer.from(text).toString());
    }
  }

  async multiRemove(keys) {
    keys.forEach((key) => this.entries.delete(key));
  }
}

export const memoryStorage = new MemoryStorage();
