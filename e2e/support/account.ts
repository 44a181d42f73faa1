import { randomUUID } from 'node:crypto';

import pictures from '@/dev/sampleData/pictures/pictures.json';
import { ApiClient } from '@/dev/server/apiClient';
import { addDays, toCalendarDate } from '@/domain/calendarDate';
import { getDailyQuestions, getQualifiedSections, type Question } from '@/domain/checklists';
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

import { readMailedCode, server } from './server';

const DEFAULT_RELEASE_DAYS = 7;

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

  private get today(): string {
    return toCalendarDate(this.clock.now());
  }

  private get now(): string {
    return this.clock.now().toISOString();
  }

  /** Every weekday is a working day by default, so that a scenario gives the same result on a Sunday. */
  createSite(fields?: Partial<NewSite>): Promise<Site> {
    const defaults = { name: 'Schulstraße Neubau', working_weekdays: [1, 2, 3, 4, 5, 6, 7] };
    return this.client.call('createSite', { body: { client_id: randomUUID(), ...defaults, ...fields } });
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
    const defaults = { label: 'North façade', scaffold_class: 3, load_kn_m2: 2, erected_on: this.today };
    const body = { client_id: randomUUID(), site_id: site.id, ...defaults, ...fields };
    return this.client.call('createScaffold', { body });
  }

  /** Needs the site role `qualified_person`. */
  releaseScaffold(scaffold: Scaffold, fields?: Partial<NewInspection>): Promise<Inspection> {
    const questions = getQualifiedSections(this.profile.language).flatMap((section) => section.questions);
    return this.createInspection(scaffold, questions, {
      kind: 'qualified',
      result: 'released',
      reason: 'initial',
      next_deadline: addDays(this.today, DEFAULT_RELEASE_DAYS),
      signature_name: this.profile.name,
      ...fields,
    });
  }

  createDailyCheck(scaffold: Scaffold, fields?: Partial<NewInspection>): Promise<Inspection> {
    const questions = getDailyQuestions(null, this.profile.language);
    return this.createInspection(scaffold, questions, { kind: 'daily', result: 'ok', ...fields });
  }

  /** Uploads one photo with it, unless `fields.photos` says otherwise. The default colour is red. */
  async createDefect(scaffold: Scaffold, fields?: Partial<NewDefect>): Promise<Defect> {
    const photo = { client_id: randomUUID(), kind: 'evidence', taken_at: this.now } as const;
    const defect = await this.client.call('createDefect', {
      body: {
        client_id: randomUUID(),
        scaffold_id: scaffold.id,
        description: 'Guardrail missing on lift 3',
        color: 'red',
        due_on: fields?.color === 'yellow' ? addDays(this.today, 3) : null,
        created_at: this.now,
        photos: [photo],
        ...fields,
      },
    });
    if (!fields?.photos) await this.uploadPhoto(defect.id, photo.client_id);
    return defect;
  }

  closeDefect(defect: Defect, remark = 'Guardrail refitted'): Promise<Defect> {
    const body = { client_id: randomUUID(), closed_remark: remark, closed_at: this.now };
    return this.client.call('closeDefect', { path: { defect_id: defect.id }, body });
  }

  reportEvent(scaffold: Scaffold, kind: EventKind, note?: string): Promise<Schemas['EventReportReply']> {
    return this.client.call('reportEvent', {
      body: {
        client_id: randomUUID(),
        site_id: scaffold.site_id,
        kind,
        note,
        occurred_on: this.today,
        reported_at: this.now,
        targets: [{ client_id: randomUUID(), scaffold_id: scaffold.id }],
      },
    });
  }

  private createInspection(
    scaffold: Scaffold,
    questions: Question[],
    fields: Partial<NewInspection> & Pick<NewInspection, 'kind' | 'result'>,
  ): Promise<Inspection> {
    const { scaffold_class, load_kn_m2, width_class } = scaffold;
    return this.client.call('createInspection', {
      body: {
        client_id: randomUUID(),
        scaffold_id: scaffold.id,
        performed_at: this.now,
        performed_on: this.today,
        scaffold_label: scaffold.label,
        configuration: { scaffold_class, load_kn_m2, width_class },
        answers: questions.map(({ key, text }) => ({ key, text, value: 'yes' })),
        ...fields,
      },
    });
  }

  private async uploadPhoto(defectId: string, photoId: string): Promise<void> {
    const form = new FormData();
    form.append('client_id', photoId);
    form.append('defect_id', defectId);
    const bytes = Buffer.from(pictures.guardrailMissing, 'base64');
    form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
    await this.client.call('uploadPhoto', { body: form });
  }
}
