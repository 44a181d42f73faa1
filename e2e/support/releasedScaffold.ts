import type { NewInspection } from '@/types/records';

import type { Api } from './api';

/** A qualified person and their site with the released scaffold "North façade". */
export async function createReleasedScaffold(api: Api, releaseFields?: Partial<NewInspection>) {
  const account = await api.createAccount();
  const site = await account.createSite();
  const scaffold = await account.createScaffold(site);
  await account.releaseScaffold(scaffold, releaseFields);
  return { account, site, scaffold };
}
