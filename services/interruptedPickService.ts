import type { Account } from './account';
import { deleteDraft, readDraft, saveDraft } from './draftService';

const OPEN_ROUTES_KEY = 'routes-beneath-picker';

export interface OpenRoute {
  name: string;
  params?: object;
}

/** Android can kill the app while the camera is open, so the open screens are stored until `pick` settles. */
export async function runWithStoredRoutes(
  account: Account,
  routes: OpenRoute[],
  pick: () => Promise<void>,
): Promise<void> {
  await saveDraft(account, OPEN_ROUTES_KEY, routes);
  try {
    await pick();
  } finally {
    await deleteDraft(account, OPEN_ROUTES_KEY);
  }
}

/** Resolves to the screens that were open when the app was killed during a pick, once. */
export async function consumeInterruptedRoutes(account: Account): Promise<OpenRoute[]> {
  const routes = await readDraft<OpenRoute[]>(account, OPEN_ROUTES_KEY);
  if (routes) await deleteDraft(account, OPEN_ROUTES_KEY);
  return routes ?? [];
}
