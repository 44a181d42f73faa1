import type {
  Defect,
  DefectClosing,
  EventReport,
  Inspection,
  NewDefect,
  NewInspection,
  NewScaffold,
  NewSite,
  Photo,
  PhotoDeclaration,
  Profile,
  Scaffold,
  ScaffoldEdit,
  ScaffoldEvent,
  Site,
  SiteEdit,
} from '@/types/records';

import { getInstantDate } from './calendarDate';
import { appendChange, getRuleChanges, getSiteRules, isSameSiteRules } from './datedChanges';
import { getConfiguration, isSameConfiguration } from './scaffoldStatus';

// These functions predict the record that the server stores for a request, so that the phone can show it offline.

export type Author = Pick<Profile, 'id' | 'name' | 'company' | 'role'>;

export const DEFAULT_WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

export function buildSite({ client_id, ...fields }: NewSite, author: Author, createdAt: string): Site {
  return {
    id: client_id,
    address: null,
    lat: null,
    lng: null,
    working_weekdays: DEFAULT_WORKING_WEEKDAYS,
    federal_state: null,
    ...fields,
    daily_template: null,
    owner_id: author.id,
    archived: false,
    archived_at: null,
    rule_changes: [],
    members: [
      {
        user_id: author.id,
        name: author.name,
        company: author.company,
        role: author.role,
        joined_at: createdAt,
      },
    ],
    created_at: createdAt,
  };
}

export function buildScaffold({ client_id, ...fields }: NewScaffold, createdAt: string): Scaffold {
  return {
    id: client_id,
    load_kn_m2: null,
    width_class: null,
    scaffold_type: null,
    location_text: '',
    erector: null,
    erector_address: null,
    erector_phone: null,
    usage_restrictions: null,
    ...fields,
    dismantled_on: null,
    state: 'erected_not_released',
    valid_until: null,
    configuration_changes: [],
    updated_at: createdAt,
  };
}

export function buildInspection(
  request: NewInspection,
  siteId: string,
  author: Author,
  receivedAt: string,
): Inspection {
  const { client_id, previous_inspection_id: _previousId, ...fields } = request;
  return {
    id: client_id,
    site_id: siteId,
    reason: null,
    next_deadline: null,
    remarks: null,
    signature_name: null,
    lat: null,
    lng: null,
    acknowledged_block_ids: [],
    ...fields,
    inspector_id: author.id,
    inspector_name: author.name,
    inspector_company: author.company,
    received_at: receivedAt,
  };
}

function buildPhoto({ client_id, ...fields }: PhotoDeclaration, defectId: string): Photo {
  return {
    id: client_id,
    defect_id: defectId,
    original_photo_id: null,
    ...fields,
    upload_state: 'pending',
    object_key: null,
    sha256: null,
  };
}

export function buildDefect(request: NewDefect, siteId: string, author: Author, receivedAt: string): Defect {
  const { client_id, photos, ...fields } = request;
  return {
    id: client_id,
    site_id: siteId,
    inspection_id: null,
    due_on: null,
    ...fields,
    status: 'open',
    reporter_name: author.name,
    received_at: receivedAt,
    closed_remark: null,
    closer_name: null,
    closed_at: null,
    photos: photos.map((photo) => buildPhoto(photo, client_id)),
  };
}

/** The first closing wins. A later one adds only its proof photo. */
export function applyClosing(defect: Defect, closing: DefectClosing, author: Author): Defect {
  const proof = closing.proof_photo;
  const isNewProof = proof !== undefined && !defect.photos.some((photo) => photo.id === proof.client_id);
  const photos = isNewProof ? [...defect.photos, buildPhoto(proof, defect.id)] : defect.photos;
  if (defect.status === 'closed') return { ...defect, photos };
  return {
    ...defect,
    photos,
    status: 'closed',
    closed_remark: closing.closed_remark,
    closed_at: closing.closed_at,
    closer_name: author.name,
  };
}

export function buildEvents(report: EventReport, author: Author, receivedAt: string): ScaffoldEvent[] {
  return report.targets.map((target) => ({
    id: target.client_id,
    site_id: report.site_id,
    scaffold_id: target.scaffold_id,
    kind: report.kind,
    note: report.note ?? null,
    occurred_on: report.occurred_on,
    reporter_name: author.name,
    reported_at: report.reported_at,
    received_at: receivedAt,
  }));
}

export function applyEdit<Row extends object>(
  record: Row,
  edit: { client_id: string } & Partial<NoInfer<Row>>,
): Row {
  const { client_id: _clientId, ...changes } = edit;
  return { ...record, ...changes };
}

export function applySiteEdit(site: Site, edit: SiteEdit, editedAt: string): Site {
  const { edited_on = getInstantDate(editedAt), ...fields } = edit;
  const edited = applyEdit(site, fields);
  if (isSameSiteRules(site, edited)) return edited;
  return {
    ...edited,
    archived_at: edited.archived ? (site.archived_at ?? editedAt) : null,
    rule_changes: appendChange(getRuleChanges(site), { changed_on: edited_on, previous: getSiteRules(site) }),
  };
}

export function applyScaffoldEdit(scaffold: Scaffold, edit: ScaffoldEdit, editedAt: string): Scaffold {
  const { edited_on = getInstantDate(editedAt), ...fields } = edit;
  const edited = applyEdit(scaffold, fields);
  if (isSameConfiguration(scaffold, edited)) return edited;
  const change = { changed_on: edited_on, previous: getConfiguration(scaffold) };
  return { ...edited, configuration_changes: appendChange(scaffold.configuration_changes ?? [], change) };
}

/** Returns the fields of `values` that differ from `record`, which is all that an edit carries. */
export function pickChangedFields<Values extends object>(
  record: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const field of Object.keys(values) as (keyof Values)[]) {
    if (JSON.stringify(values[field]) !== JSON.stringify(record[field])) changes[field] = values[field];
  }
  return changes;
}
