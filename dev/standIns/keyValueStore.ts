export interface KeyValueStore<Value> {
  get(key: string): Promise<Value | undefined>;
  set(key: string, value: Value): Promise<void>;
  delete(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
  listEntries(): Promise<[string, Value][]>;
}

export function createMemoryStore<Value>(): KeyValueStore<Value> {
  const values = new Map<string, Value>();
  return {
    get: async (key) => values.get(key),
    set: async (key, value) => void values.set(key, value),
    delete: async (key) => void values.delete(key),
    listKeys: async () => [...values.keys()],
    listEntries: async () => [...values],
  };
}
