import { ApiClient } from '@/dev/server/apiClient';
import type { Profile, Role } from '@/types/records';

import {
  buildNewScaffold,
  buildNewSite,
  buildRegistration,
  buildRelease,
  PASSWORD,
} from '../support/requestBodies';
import type { World } from './world';

const ROLES: Role[] = ['qualified_person', 'site_manager', 'foreman'];

/** The phones' users: a foreman, and two qualified persons who can contradict each other. */
const INITIAL_ROLES: Role[] = ['qualified_person', 'qualified_person', 'foreman'];

export interface ServerSite {
  id: string;
  owner_id: string;
  archived: boolean;
  member_ids: string[];
}

/** The three users and what they do outside the outbox, where the app needs a connection: managing members. */
export class Team {
  private constructor(
    private readonly world: World,
    readonly profiles: Profile[],
  ) {}

  /** Registers the users and gives them one site with two released scaffolds. */
  static async create(world: World): Promise<Team> {
    const client = new ApiClient(world.server);
    const profiles = [];
    for (const role of INITIAL_ROLES)
      profiles.push((await client.call('register', { body: buildRegistration({ role }) })).profile);
    const team = new Team(world, profiles);
    // A verified address joins at once, without a mailed code.
    await world.backend.query('UPDATE users SET email_verified = true WHERE id = ANY($1)', [team.userIds]);
    await team.createSharedSite();
    return team;
  }

  get userIds(): string[] {
    return this.profiles.map((profile) => profile.id);
  }

  listSites(): Promise<ServerSite[]> {
    return this.world.backend.query<ServerSite>(
      `SELECT id, owner_id, archived_at IS NOT NULL AS archived,
         ARRAY(SELECT user_id::text FROM site_members WHERE site_id = sites.id) AS member_ids
       FROM sites WHERE owner_id = ANY($1) ORDER BY id`,
      [this.userIds],
    );
  }

  /** Opens a session that no fault has touched. */
  async signIn(userId: string): Promise<ApiClient> {
    const client = new ApiClient(this.world.server);
    const email = this.profiles.find((profile) => profile.id === userId)?.email ?? '';
    return client.withToken((await client.call('login', { body: { email, password: PASSWORD } })).token);
  }

  async expireSessions(userId: string): Promise<void> {
    await this.world.backend.query('UPDATE sessions SET expires_at = created_at WHERE user_id = $1', [
      userId,
    ]);
  }

  async changeMembership(): Promise<void> {
    const { random } = this.world;
    const site = random.pickItem(await this.listSites());
    const candidates = this.profiles.filter((profile) => profile.id !== site.owner_id);
    const formerMembers = candidates.filter((profile) => !site.member_ids.includes(profile.id));
    const change =
      formerMembers.length > 0 && random.drawBoolean(0.8)
        ? 'invitation'
        : random.pickWeighted({ 'role change': 4, removal: 4, 'ownership transfer': 1 });
    const { id: user_id, email } = random.pickItem(change === 'invitation' ? formerMembers : candidates);
    if (change !== 'invitation' && !site.member_ids.includes(user_id)) return;

    const role = random.pickItem(ROLES);
    const path = { site_id: site.id, user_id };
    const owner = await this.signIn(site.owner_id);
    this.world.logEvent(change, `phone ${this.userIds.indexOf(user_id)} on site ${site.id}`);
    if (change === 'invitation') await owner.call('inviteMember', { path, body: { email, role } });
    else if (change === 'role change') await owner.call('changeMemberRole', { path, body: { role } });
    else if (change === 'removal') await owner.call('removeMember', { path });
    else await owner.call('transferOwnership', { path, body: { user_id } });
  }

  private async createSharedSite(): Promise<void> {
    const { random } = this.world;
    const owner = await this.signIn(String(this.userIds[0]));
    const site = await owner.call('createSite', { body: buildNewSite({ client_id: random.drawUuid() }) });
    for (const { email, role } of this.profiles.slice(1)) {
      await owner.call('inviteMember', { path: { site_id: site.id }, body: { email, role } });
    }
    for (const label of ['North façade', 'East façade']) {
      const now = new Date(this.world.timeMs);
      const scaffold = await owner.call('createScaffold', {
        body: buildNewScaffold(site.id, { client_id: random.drawUuid(), label }, now),
      });
      await owner.call('createInspection', {
        body: buildRelease(scaffold, { client_id: random.drawUuid() }, now),
      });
    }
  }
}
