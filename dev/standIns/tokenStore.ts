import type { TokenStore } from '@/services/device/types';

import type { KeyValueStore } from './keyValueStore';

const TOKEN_KEY = 'session';

export interface TokenStoreStandIn extends TokenStore {
  /** While set, `read` rejects, as the keychain does before the first unlock. */
  isLocked: boolean;
}

export function createTokenStoreStandIn(store: KeyValueStore<string>): TokenStoreStandIn {
  const tokenStore: TokenStoreStandIn = {
    isLocked: false,
    async read() {
      if (tokenStore.isLocked) throw new Error('token store is locked');
      return (await store.get(TOKEN_KEY)) ?? null;
    },
    write: (value) => store.set(TOKEN_KEY, value),
    clear: () => store.delete(TOKEN_KEY),
  };
  return tokenStore;
}
