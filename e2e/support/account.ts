import { ApiClient } from '@/dev/server/apiClient';
import { answerYes } from '@/dev/testing/answers';
import { addDays, toCalendarDate } from '@/domain/calendarDate';
import { getDailyQuestions, getQualifiedSections } from '@/domain/checklists';
import type { Clock } from '@/services/device/types';
import type {
  Defect,
  EventKind,
  Inspection,
  NewDefect,
  NewInspection,
  NewScaffold,
  NewSite,
  Profile,
  Role,
  Scaffold,
  Schemas,
  Site,
} from '@/types/records';

import {
  buildClosing,
  buildDailyCheck,
  buildEventReport,
  buildNewDefect,
  buildNewScaffold,
  buildNewSite,
  buildPhotoForm,
  buildRelease,
} from './requestBodies';
import { readMailedCode, server } from './server';

const YELLOW_DEFECT_DAYS = 3;

/** Creates records on the server directly, as a signed-in user at the test's current time. */
export class Account {
  constructor(
    readonly session: Schemas['Session'],
    readonly password: string,
    private readonly clock: Clock,
  ) {}

  get profile(): Profile {
    return this.session.profile;
  }

  /** For any other operation: `account.client.call('editSite', { path, body })`. */
  get client(): ApiClient {
    return new ApiClient(server).withToken(this.session.token).atTime(this.clock.now());
  }

  /** Every weekday is a working day by default, so that a scenario gives the same result on a Sunday. */
  createSite(fields?: Partial<NewSite>): Promise<Site> {
    const body = buildNewSite({ working_weekdays: [1, 2, 3, 4, 5, 6, 7], ...fields });
    return this.client.call('createSite', { body });
  }

  /** Invites `member` and, for an unverified address, enters the mailed code for them. */
  async addMember(site: Site, member: Account, role: Role = member.profile.role): Promise<void> {
    const { email } = member.profile;
    const { joined } = await this.client.call('inviteMember', {
      path: { site_id: site.id },
      body: { email, role },
    });
    if (!joined)
      await member.client.call('acceptInvitation', { body: { code: await readMailedCode(email) } });
  }

  createScaffold(site: Site, fields?: Partial<NewScaffold>): Promise<Scaffold> {
    return this.client.call('createScaffold', { body: buildNewScaffold(site.id, fields, this.clock.now()) });
  }

  /** Needs the site role `qualified_person`. */
  releaseScaffold(scaffold: Scaffold, fields?: Partial<NewInspection>): Promise<Inspection> {
    const { language, name } = this.profile;
    const answers = answerYes(getQualifiedSections(language).flatMap((section) => section.questions));
    const body = buildRelease(scaffold, { answers, signature_name: name, ...fields }, this.clock.now());
    return this.client.call('createInspection', { body });
  }

  createDailyCheck(scaffold: Scaffold, fields?: Partial<NewInspection>): Promise<Inspection> {
    const answers = answerYes(getDailyQuestions(null, this.profile.language));
    const body = buildDailyCheck(scaffold, { answers, ...fields }, this.clock.now());
    return this.client.call('createInspection', { body });
  }

  /** Uploads one photo with it, unless `fields.photos` says otherwise. The default colour is red. */
  async createDefect(scaffold: Scaffold, fields?: Partial<NewDefect>): Promise<Defect> {
    const now = this.clock.now();
    const due_on = fields?.color === 'yellow' ? addDays(toCalendarDate(now), YELLOW_DEFECT_DAYS) : null;
    const body = buildNewDefect(scaffold.id, { due_on, ...fields }, now);
    const defect = await this.client.call('createDefect', { body });
    for (const photo of fields?.photos ? [] : defect.photos) {
      await this.client.call('uploadPhoto', { body: buildPhotoForm(defect.id, photo.id) });
    }
    return defect;
  }

  closeDefect(defect: Defect, remark = 'Guardrail refitted'): Promise<Defect> {
    const body = buildClosing({ closed_remark: remark }, this.clock.now());
    return this.client.call('closeDefect', { path: { defect_id: defect.id }, body });
  }

  reportEvent(scaffold: Scaffold, kind: EventKind, note?: string): Promise<Schemas['EventReportReply']> {
    const body = buildEventReport(scaffold.site_id, [scaffold.id], { kind, note }, this.clock.now());
    return this.client.call('reportEvent', { body });
  }
}
