/** AsyncStorage's get, set and remove, on a map. */
export function createMemoryStorage(items = new Map()) {
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, text) {
      items.set(key, text);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
