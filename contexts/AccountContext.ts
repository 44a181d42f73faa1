import { createContext, use } from 'react';
import type { StoreApi } from 'zustand';

import type { Account } from '@/services/account';
import type { SnapshotState } from '@/stores/snapshotStore';

export interface AccountContextValue {
  account: Account;
  snapshotStore: StoreApi<SnapshotState>;
}

export const AccountContext = createContext<AccountContextValue | null>(null);

export function useAccountContext(): AccountContextValue {
  const value = use(AccountContext);
  if (!value) throw new Error('useAccountContext was called outside AccountContext');
  return value;
}

export function useAccount(): Account {
  return useAccountContext().account;
}
