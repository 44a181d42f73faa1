import type {
  DefectClosing,
  Dismantling,
  EventReport,
  NewDefect,
  NewInspection,
  NewScaffold,
  NewSite,
  ProfileEdit,
  ScaffoldEdit,
  SiteEdit,
} from '@/types/records';

/** One request that the outbox holds until the server has stored it. `body.client_id` identifies it. */
export type Mutation = {
  siteId: string | null;
  /** The record that it creates or changes: the defect for a photo, the report's `client_id` for events. */
  recordId: string;
} & (
  | { kind: 'edit_profile'; body: ProfileEdit }
  | { kind: 'create_site'; body: NewSite }
  | { kind: 'edit_site'; body: SiteEdit }
  | { kind: 'create_scaffold'; body: NewScaffold }
  | { kind: 'edit_scaffold'; body: ScaffoldEdit }
  | { kind: 'dismantle_scaffold'; body: Dismantling }
  | { kind: 'create_inspection'; siteId: string; body: NewInspection }
  | { kind: 'create_defect'; siteId: string; body: NewDefect }
  | { kind: 'close_defect'; body: DefectClosing }
  | { kind: 'report_event'; body: EventReport }
  | { kind: 'upload_photo'; body: { client_id: string; defect_id: string } }
);

export interface OutboxEntry {
  id: string;
  /** Entries of one user action share it, such as a check with its defects and photos. */
  groupId: string;
  mutation: Mutation;
  state: 'pending' | 'failed';
  /** An API error code, or `dependency_failed`, `photo_missing` or `photo_mismatch`. */
  errorCode: string | null;
  /** Copied at save time, since the entry outlives the loss of its site. */
  siteName: string | null;
  scaffoldLabels: string[];
  createdAt: string;
}

export function listScaffoldIds(mutation: Mutation): string[] {
  switch (mutation.kind) {
    case 'create_scaffold':
    case 'edit_scaffold':
    case 'dismantle_scaffold':
      return [mutation.recordId];
    case 'create_inspection':
    case 'create_defect':
      return [mutation.body.scaffold_id];
    case 'report_event':
      return mutation.body.targets.map((target) => target.scaffold_id);
    default:
      return [];
  }
}
