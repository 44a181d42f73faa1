import { useEffect } from 'react';
import { create } from 'zustand';

import { type AppLink, parseAppLink } from '@/domain/appLinks';
import type { LinkSource } from '@/services/device/types';
import { logError } from '@/utils/logError';

/** A link waits here until a navigator can open it, which may be after a sign-in. */
export const usePendingLinkStore = create<{ link: AppLink | null }>(() => ({ link: null }));

export function clearPendingLink(): void {
  usePendingLinkStore.setState({ link: null });
}

function receiveUrl(url: string | null): void {
  const link = url === null ? null : parseAppLink(url);
  if (link) usePendingLinkStore.setState({ link });
}

export function useIncomingLinks(links: LinkSource): void {
  useEffect(() => {
    links.getInitialUrl().then(receiveUrl).catch(logError);
    return links.subscribe(receiveUrl);
  }, [links]);
  useEffect(() => clearPendingLink, []);
}
