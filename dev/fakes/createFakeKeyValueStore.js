export function createFakeKeyValueStore({ items, writeFaults, onChange }) {
  async function write(change) {
    await writeFaults.beforeWrite();
    change();
    await onChange?.();
  }

  return {
    getItem: async key => items.get(key) ?? null,
    setItem: (key, value) => write(() => items.set(key, value)),
    removeItem: key => write(() => items.delete(key)),
  };
}
