import type { DefectColor, InspectionReason, NewScaffold, NewSite } from '@/types/records';

import type pictures from './pictures/pictures.json';
import type { SamplePerson } from './testLogins';

/** Counts working days back from today, which is 0. */
export type DayIndex = number;

export type PictureName = keyof typeof pictures;

/** A defect that the foreman finds in that day's check. */
export interface DefectPlan {
  day: DayIndex;
  questionKey: string;
  description: string;
  color: DefectColor;
  picture: PictureName;
  dueInDays?: number;
  closing?: { day: DayIndex; remark: string; picture?: PictureName };
}

export interface ReleasePlan {
  day: DayIndex;
  reason: InspectionReason;
  conditions?: string;
}

export interface ScaffoldPlan {
  fields: Omit<NewScaffold, 'client_id' | 'site_id' | 'erected_on'>;
  erectedDay: DayIndex;
  /** Oldest first. */
  releases: ReleasePlan[];
  /** Calendar days from today to the last release's deadline. Without it, the default deadline applies. */
  validForDays?: number;
  defects?: DefectPlan[];
  uncheckedDays?: DayIndex[];
  unusedDays?: DayIndex[];
  isSharedWithPainter?: boolean;
  dismantledDay?: DayIndex;
}

export interface SitePlan {
  fields: Omit<NewSite, 'client_id'>;
  owner: SamplePerson;
  invitees: SamplePerson[];
  /** A storm blocks every scaffold that morning; each needs a release on the same day. */
  storm?: { day: DayIndex; note: string };
  scaffolds: ScaffoldPlan[];
}
