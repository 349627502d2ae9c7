/** A folder that needs no disk, so that nothing in a run depends on real time. */
export function memoryFolder() {
  const files = new Map();
  return {
    write: async (name, bytes) => void files.set(name, bytes),
    read: async (name) => files.get(name) ?? null,
    uriOf: async (name) => (files.has(name) ? name : null),
    list: async () => [...files.keys()],
    remove: async (name) => void files.delete(name),
    removeAll: async () => files.clear(),
  };
}
