import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Stores one kind of provider record. The provider's own memory adapter warns at every start. */
export function createMemoryAdapter(): Adapter {
  const records = new Map<string, AdapterPayload>();
  const findRecord = (field: 'uid' | 'userCode', value: string) =>
    Promise.resolve(
      [...records.values()].find(record => record[field] === value),
    );
  return {
    upsert: (id, record) => Promise.resolve(void records.set(id, record)),
    find: id => Promise.resolve(records.get(id)),
    findByUid: uid => findRecord('uid', uid),
    findByUserCode: userCode => findRecord('userCode', userCode),
    // A deleted authorization code is refused like a consumed one.
    consume: id => Promise.resolve(void records.delete(id)),
    destroy: id => Promise.resolve(void records.delete(id)),
    revokeByGrantId(grantId) {
      for (const [id, record] of records) {
        if (record.grantId === grantId) {
          records.delete(id);
        }
      }
      return Promise.resolve();
    },
  };
}
