import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Keeps one oidc-provider model in `payloads`. The provider itself checks each payload's expiry. */
export function createOidcAdapter(payloads: Map<string, AdapterPayload>): Adapter {
  return {
    async upsert(id, payload) {
      payloads.set(id, payload);
    },
    find: async (id) => payloads.get(id),
    findByUid: async (uid) => [...payloads.values()].find((payload) => payload.uid === uid),
    findByUserCode: async (userCode) =>
      [...payloads.values()].find((payload) => payload.userCode === userCode),
    async consume(id) {
      const payload = payloads.get(id);
      if (payload) payload.consumed = Math.floor(Date.now() / 1000);
    },
    async destroy(id) {
      payloads.delete(id);
    },
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloads) {
        if (payload.grantId === grantId) payloads.delete(id);
      }
    },
  };
}
