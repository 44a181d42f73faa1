import { toLocalDate } from '@/domain/calendarDate';
import type { FileStore, ServerConnection } from '@/services/device/types';

import { ApiClient } from '../server/apiClient';
import { createRandomUuid } from '../server/randomValues';
import type { SitePlan } from './planTypes';
import type { SeedContext } from './scaffoldRecorder';
import { scheduleSiteHistory } from './scheduleSiteHistory';
import { sitePlans } from './sitePlans';
import { samplePeople, testLogins, type SamplePerson } from './testLogins';
import { Timeline, WORKING_DAY_RULES } from './timeline';

export { testLogins };

const SETUP_DAY = 16;
const SETUP_HOUR = 9;

export interface SeedOptions {
  /** Resolves to the code in the invitation that was just mailed to `email`. */
  readMailedCode(email: string): Promise<string>;
  files: FileStore;
}

async function isSeeded(client: ApiClient): Promise<boolean> {
  const { email, password } = testLogins.qualified_person;
  return (await client.send('login', { body: { email, password } })).status === 200;
}

async function registerPeople(client: ApiClient): Promise<SeedContext['clients']> {
  const register = async (person: SamplePerson) =>
    client.withToken((await client.call('register', { body: samplePeople[person] })).token);
  return {
    qualified_person: await register('qualified_person'),
    site_manager: await register('site_manager'),
    foreman: await register('foreman'),
    painter: await register('painter'),
  };
}

async function createSiteWithTeam(
  { clients }: SeedContext,
  plan: SitePlan,
  options: SeedOptions,
): Promise<string> {
  const owner = clients[plan.owner];
  const site = await owner.call('createSite', {
    body: { ...plan.fields, ...WORKING_DAY_RULES, client_id: createRandomUuid() },
  });
  for (const person of plan.invitees) {
    const { email, role } = samplePeople[person];
    const { joined } = await owner.call('inviteMember', {
      path: { site_id: site.id },
      body: { email, role },
    });
    if (!joined)
      await clients[person].call('acceptInvitation', { body: { code: await options.readMailedCode(email) } });
  }
  return site.id;
}

/** Writes three weeks of a firm's work, up to `now`, through the API. Does nothing when the test logins exist. */
export async function seedSampleData(
  server: ServerConnection,
  now: Date,
  options: SeedOptions,
): Promise<void> {
  const client = new ApiClient(server);
  if (await isSeeded(client)) return;

  const timeline = new Timeline(now);
  const setupTime = toLocalDate(timeline.getDate(SETUP_DAY));
  setupTime.setHours(SETUP_HOUR);
  const context = { clients: await registerPeople(client.atTime(setupTime)), files: options.files };
  for (const plan of sitePlans) {
    const siteId = await createSiteWithTeam(context, plan, options);
    scheduleSiteHistory({ context, timeline, siteId, plan });
  }
  await timeline.run();
}
