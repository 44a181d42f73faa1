import { createStore, del, entries, get, keys, set } from 'idb-keyval';

import type { KeyValueStore } from '@/dev/standIns/keyValueStore';

export function createIndexedDbStore<Value>(name: string): KeyValueStore<Value> {
  const store = createStore(`standfest-${name}`, name);
  return {
    get: (key) => get<Value>(key, store),
    set: (key, value) => set(key, value, store),
    delete: (key) => del(key, store),
    listKeys: () => keys<string>(store),
    listEntries: () => entries<string, Value>(store),
  };
}
