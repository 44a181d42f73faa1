import { screen } from '@testing-library/react-native';

import { buildScaffoldLink } from '@/domain/appLinks';
import { runSyncNow } from '@/services/sync/syncLoop';
import type { NewScaffold, Role } from '@/types/records';

import { addScaffold, releaseScaffold } from './accountActions';
import { pressButtons, pressControl } from './formActions';
import { createTestDevice, renderApp, type TestDevice } from './renderApp';
import { addMember } from './testServer';

export type ScaffoldDevice = TestDevice & { siteId: string; scaffoldId: string };

/** A qualified person's phone with "North façade" on "Schulstraße Neubau", released until 18.01.2027 and in sync. */
export async function createReleasedDevice(fields?: Partial<NewScaffold>): Promise<ScaffoldDevice> {
  const phone = await createTestDevice();
  const ids = await addScaffold(phone.account, fields);
  await releaseScaffold(phone.account, ids.scaffoldId);
  await runSyncNow(phone.account);
  return { ...phone, ...ids };
}

/** The phone of a foreman who has joined the site of `owner`. */
export async function createForemanDevice(owner: ScaffoldDevice): Promise<ScaffoldDevice> {
  const foreman = await createTestDevice('foreman', undefined, owner.server);
  await addMember(owner.server, owner.user, owner.siteId, foreman.user);
  await runSyncNow(foreman.account);
  return { ...owner, ...foreman };
}

/** Changes the role on the server only, so that it refuses unsent records which the new role may not make. */
export async function setOwnRole({ user, account, siteId }: ScaffoldDevice, role: Role): Promise<void> {
  await user.api.call('changeMemberRole', { path: { site_id: siteId, user_id: account.id }, body: { role } });
}

export async function openSiteDetail(phone: TestDevice): Promise<void> {
  await renderApp(phone);
  await pressControl(/^Schulstraße Neubau/);
  await screen.findByRole('button', { name: 'Export PDF' });
}

export async function openScaffoldDetail(phone: ScaffoldDevice): Promise<void> {
  await renderApp(phone, buildScaffoldLink(phone.scaffoldId));
  await screen.findByTestId('status-banner');
}

export async function pressMenuAction(name: string | RegExp): Promise<void> {
  await pressButtons('More actions', name);
}
