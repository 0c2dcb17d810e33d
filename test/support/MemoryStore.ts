/** An in-memory AsyncStorage. Set `isFull` to make writes fail. */
export class MemoryStore {
  entries = new Map();
  isFull = false;

  async getItem(key) {
    return this.entries.get(key) ?? null;
  }

  async setItem(key, value) {
    if (this.isFull) throw new Error('SQLITE_FULL');
    this.entries.set(key, value);
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async multiRemove(keys) {
    keys.forEach((key) => this.entries.delete(key));
  }

  /** What a restarted app finds. The killed app's later writes go to the original. */
  cloneStore() {
    return Object.assign(new MemoryStore(), { entries: new Map(this.entries) });
  }
}
