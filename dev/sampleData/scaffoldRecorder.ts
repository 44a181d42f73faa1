import { toCalendarDate } from '@/domain/calendarDate';
import { getDailyQuestions, getQualifiedSections } from '@/domain/checklists';
import { deriveDailyResult } from '@/domain/inspectionRules';
import type { FileStore } from '@/services/device/types';
import type { Answer, CalendarDate, NewInspection, PhotoDeclaration, PhotoKind } from '@/types/records';

import type { ApiClient } from '../server/apiClient';
import { createRandomUuid } from '../server/randomValues';
import { decodeDataUri } from '../standIns/dataUri';
import pictures from './pictures/pictures.json';
import type { DefectPlan, PictureName, ReleasePlan, ScaffoldPlan } from './planTypes';
import { testLogins, type SamplePerson } from './testLogins';

const UPLOAD_PATH = 'sample-data/upload.jpg';

export interface SeedContext {
  clients: Record<SamplePerson, ApiClient>;
  files: FileStore;
}

function declarePhoto(kind: PhotoKind, time: Date): PhotoDeclaration {
  return { client_id: createRandomUuid(), kind, taken_at: time.toISOString() };
}

/** Pushes the records of one scaffold, each as the person who would write it. */
export class ScaffoldRecorder {
  readonly scaffoldId = createRandomUuid();
  /** The next release acknowledges all of them. */
  readonly blockIds: string[] = [];
  private readonly defectIds = new Map<DefectPlan, string>();

  constructor(
    private readonly context: SeedContext,
    readonly siteId: string,
    readonly plan: ScaffoldPlan,
  ) {}

  async erect(time: Date): Promise<void> {
    await this.getClient('site_manager', time).call('createScaffold', {
      body: {
        ...this.plan.fields,
        client_id: this.scaffoldId,
        site_id: this.siteId,
        erected_on: toCalendarDate(time),
      },
    });
  }

  async release(time: Date, { reason, conditions }: ReleasePlan, deadline: CalendarDate): Promise<void> {
    const answers = getQualifiedSections('en').flatMap((section) =>
      section.questions.map(({ key, text }): Answer => ({
        key,
        text,
        value: this.isApplicable(section.key) ? 'yes' : 'na',
      })),
    );
    await this.getClient('qualified_person', time).call('createInspection', {
      body: {
        ...this.describeInspection(createRandomUuid(), time),
        kind: 'qualified',
        answers,
        result: conditions ? 'conditional' : 'released',
        reason,
        next_deadline: deadline,
        remarks: conditions,
        signature_name: testLogins.qualified_person.name,
        acknowledged_block_ids: this.blockIds,
      },
    });
  }

  async check(
    time: Date,
    person: SamplePerson,
    finding?: { defect: DefectPlan; dueOn?: CalendarDate },
  ): Promise<void> {
    const inspectionId = createRandomUuid();
    const defectId = finding && (await this.reportDefect(time, inspectionId, finding.defect, finding.dueOn));
    const answers = getDailyQuestions(null, 'en').map(({ key, text }): Answer =>
      key === finding?.defect.questionKey
        ? { key, text, value: 'no', defect_id: defectId }
        : { key, text, value: 'yes' },
    );
    await this.getClient(person, time).call('createInspection', {
      body: {
        ...this.describeInspection(inspectionId, time),
        kind: 'daily',
        answers,
        result: deriveDailyResult(answers),
      },
    });
  }

  async closeDefect(time: Date, defect: DefectPlan, remark: string, picture?: PictureName): Promise<void> {
    const defectId = this.defectIds.get(defect);
    if (!defectId) throw new Error(`defect "${defect.description}" is closed before it is reported`);
    const proof = declarePhoto('proof', time);
    await this.getClient('foreman', time).call('closeDefect', {
      path: { defect_id: defectId },
      body: {
        client_id: createRandomUuid(),
        closed_remark: remark,
        closed_at: time.toISOString(),
        proof_photo: picture && proof,
      },
    });
    if (picture) await this.uploadPicture(time, defectId, proof.client_id, picture);
  }

  async dismantle(time: Date): Promise<void> {
    await this.getClient('site_manager', time).call('dismantleScaffold', {
      path: { scaffold_id: this.scaffoldId },
      body: { client_id: createRandomUuid(), dismantled_on: toCalendarDate(time) },
    });
  }

  private async reportDefect(
    time: Date,
    inspectionId: string,
    defect: DefectPlan,
    dueOn?: CalendarDate,
  ): Promise<string> {
    const photo = declarePhoto('evidence', time);
    const { id } = await this.getClient('foreman', time).call('createDefect', {
      body: {
        client_id: createRandomUuid(),
        scaffold_id: this.scaffoldId,
        inspection_id: inspectionId,
        description: defect.description,
        color: defect.color,
        due_on: dueOn,
        created_at: time.toISOString(),
        photos: [photo],
      },
    });
    this.defectIds.set(defect, id);
    if (defect.color === 'red') this.blockIds.push(id);
    await this.uploadPicture(time, id, photo.client_id, defect.picture);
    return id;
  }

  // React Native's FormData sends only files, so the bytes pass through the file store.
  private async uploadPicture(
    time: Date,
    defectId: string,
    photoId: string,
    picture: PictureName,
  ): Promise<void> {
    const { files } = this.context;
    await files.writeBytes(UPLOAD_PATH, decodeDataUri(`data:image/jpeg;base64,${pictures[picture]}`));
    const form = new FormData();
    form.append('client_id', photoId);
    form.append('defect_id', defectId);
    await files.appendToForm(form, 'file', UPLOAD_PATH);
    await this.getClient('foreman', time).call('uploadPhoto', { body: form });
    await files.remove(UPLOAD_PATH);
  }

  private isApplicable(sectionKey: string): boolean {
    const isSpecial = ['roof_catch', 'protection_fan', 'mobile'].includes(
      this.plan.fields.scaffold_type ?? '',
    );
    return sectionKey !== 'special_configurations' || isSpecial;
  }

  private describeInspection(
    inspectionId: string,
    time: Date,
  ): Omit<NewInspection, 'kind' | 'answers' | 'result'> {
    const { label, scaffold_class, load_kn_m2 = null, width_class = null } = this.plan.fields;
    return {
      client_id: inspectionId,
      scaffold_id: this.scaffoldId,
      performed_at: time.toISOString(),
      performed_on: toCalendarDate(time),
      scaffold_label: label,
      configuration: { scaffold_class, load_kn_m2, width_class },
    };
  }

  private getClient(person: SamplePerson, time: Date): ApiClient {
    return this.context.clients[person].atTime(time);
  }
}
