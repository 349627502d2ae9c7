import type { Adapter, AdapterPayload } from "oidc-provider";

/** Keeps one kind of the provider's data. The built-in store prints a warning at every start. */
export function memoryStore(): Adapter {
  const entries = new Map<string, AdapterPayload>();

  return {
    upsert: async (id, payload) => void entries.set(id, payload),
    find: async (id) => entries.get(id),
    findByUid: async (uid) => [...entries.values()].find((entry) => entry.uid === uid),
    findByUserCode: async () => undefined,
    consume: async (id) => void entries.set(id, { ...entries.get(id), consumed: true }),
    destroy: async (id) => void entries.delete(id),
    async revokeByGrantId(grantId) {
      for (const [id, entry] of entries) if (entry.grantId === grantId) entries.delete(id);
    },
  };
}
