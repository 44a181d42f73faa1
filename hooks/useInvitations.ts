import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import type { Account } from '@/services/account';
import { listInvitations } from '@/services/teamService';
import type { Invitation } from '@/types/records';

import { type Query, useLocalQuery } from './useLocalQuery';

/** Invitations are not synced. The server is asked when the site changes and when the screen regains focus. */
export function useInvitations(siteId: string): Query<Invitation[]> {
  const navigation = useNavigation();
  const load = useCallback((account: Account) => listInvitations(account, siteId), [siteId]);
  const query = useLocalQuery(load, siteId);
  useEffect(() => navigation.addListener('focus', query.retry), [navigation, query.retry]);
  return query;
}
