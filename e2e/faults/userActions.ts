import type { OutboxEntry } from '@/domain/mutations';
import type { SiteOverview } from '@/domain/overview';
import { getSitePermissions } from '@/domain/permissions';
import { discardOutboxItem, retryOutboxItem } from '@/services/outboxService';
import { editProfile } from '@/services/profileService';
import { createScaffold, dismantleScaffold, editScaffold } from '@/services/scaffoldService';
import { createSite, editSite } from '@/services/siteService';

import type { Phone } from './phone';
import {
  checkScaffold,
  closeOpenDefect,
  inspectScaffold,
  reportDefect,
  reportScaffoldEvent,
  type ScaffoldContext,
} from './recordActions';
import { describeChange, describeMarkedRecord } from './savedRecords';
import type { World } from './world';

interface UserAction {
  name: string;
  weight: number;
  run(): Promise<unknown>;
}

export function listFailedEntries(phone: Phone): OutboxEntry[] {
  return phone.snapshot.outbox.filter((entry) => entry.state === 'failed');
}

/** The user gives up the item's failed records, so the assertions stop expecting them. */
export function discardItem(phone: Phone, groupId: string): Promise<void> {
  for (const { mutation } of listFailedEntries(phone).filter((entry) => entry.groupId === groupId)) {
    phone.savedRecords = phone.savedRecords.filter(
      (record) => !record.outboxPattern.test(JSON.stringify(mutation)),
    );
    if (mutation.kind === 'create_defect') phone.oracle.forgetBlock(mutation.recordId);
    if (mutation.kind === 'report_event')
      mutation.body.targets.forEach((target) => phone.oracle.forgetBlock(target.client_id));
  }
  return discardOutboxItem(phone.account, groupId);
}

function defineMarkedSave(
  world: World,
  phone: Phone,
  kind: 'site' | 'scaffold' | 'edit',
  save: (marker: string) => Promise<unknown>,
): UserAction['run'] {
  return async () => {
    const marker = world.createMarker();
    await save(marker);
    phone.savedRecords.push(describeMarkedRecord(kind, marker));
  };
}

function listScaffoldActions(context: ScaffoldContext, { site }: SiteOverview): UserAction[] {
  const { world, phone, overview } = context;
  const { canInspect, canDismantle } = getSitePermissions(site, phone.profile.id);
  const { id } = overview.scaffold;
  const saveEdit = defineMarkedSave(world, phone, 'edit', (marker) => {
    const configuration = world.random.drawBoolean(0.3)
      ? { scaffold_class: world.random.drawInteger(3, 4) }
      : {};
    return editScaffold(phone.account, id, { location_text: marker, ...configuration });
  });
  async function dismantle(): Promise<void> {
    await dismantleScaffold(phone.account, id);
    phone.savedRecords.push(describeChange('dismantling', id, 'dismantle_scaffold', id));
  }
  return [
    { name: 'daily check', weight: 10, run: () => checkScaffold(context) },
    { name: 'red defect', weight: 6, run: () => reportDefect(context, 'red') },
    { name: 'event', weight: 6, run: () => reportScaffoldEvent(context) },
    {
      name: 'closing',
      weight: overview.openDefects.length > 0 ? 40 : 0,
      run: () => closeOpenDefect(context),
    },
    { name: 'qualified inspection', weight: canInspect ? 32 : 0, run: () => inspectScaffold(context) },
    { name: 'scaffold edit', weight: 8, run: saveEdit },
    { name: 'dismantling', weight: canDismantle ? 1 : 0, run: dismantle },
  ];
}

function listSiteActions(world: World, phone: Phone, siteOverview: SiteOverview): UserAction[] {
  const { account, snapshot } = phone;
  const { site, scaffolds } = siteOverview;
  const { canEditSite, canArchive } = getSitePermissions(site, phone.profile.id);
  const saveEdit = (changes: { archived?: boolean }) =>
    defineMarkedSave(world, phone, 'edit', (marker) =>
      editSite(account, site.id, { address: marker, ...changes }),
    );
  if (site.archived)
    return [{ name: 'site edit', weight: canArchive ? 30 : 0, run: saveEdit({ archived: false }) }];

  const saveScaffold = defineMarkedSave(world, phone, 'scaffold', (marker) =>
    createScaffold(account, {
      site_id: site.id,
      label: marker,
      scaffold_class: 3,
      load_kn_m2: 2,
      erected_on: snapshot.today,
    }),
  );
  const standing = scaffolds.filter((overview) => overview.status !== 'dismantled');
  return [
    { name: 'new scaffold', weight: standing.length > 0 ? 3 : 30, run: saveScaffold },
    { name: 'site edit', weight: canEditSite ? 4 : 0, run: saveEdit({}) },
    { name: 'site edit', weight: canArchive ? 1 : 0, run: saveEdit({ archived: true }) },
    ...(standing.length > 0
      ? listScaffoldActions({ world, phone, overview: world.random.pickItem(standing) }, siteOverview)
      : []),
  ];
}

function listOutboxActions(world: World, phone: Phone): UserAction[] {
  const failedEntries = listFailedEntries(phone);
  if (failedEntries.length === 0) return [];
  const { groupId } = world.random.pickItem(failedEntries);
  return [
    { name: 'retry', weight: 8, run: () => retryOutboxItem(phone.account, groupId) },
    { name: 'discard', weight: 3, run: () => discardItem(phone, groupId) },
  ];
}

/** Does one of the things that the phone's screens offer at this moment. */
export async function runUserAction(world: World, phone: Phone): Promise<void> {
  const { account, snapshot } = phone;
  const sites = snapshot.sites.filter((site) => site.isDownloaded);
  const actions: UserAction[] = [
    {
      name: 'new site',
      weight: 2,
      run: defineMarkedSave(world, phone, 'site', (name) => createSite(account, { name })),
    },
    {
      name: 'profile edit',
      weight: 2,
      run: defineMarkedSave(world, phone, 'edit', (company) => editProfile(account, { company })),
    },
    ...listOutboxActions(world, phone),
    ...(sites.length > 0 ? listSiteActions(world, phone, world.random.pickItem(sites)) : []),
  ];
  const action = world.random.pickItem(
    actions.flatMap((candidate) => Array<UserAction>(candidate.weight).fill(candidate)),
  );
  world.logEvent(action.name, phone.name);
  await action.run();
}
