import type { components } from './api.generated';

export type Schemas = components['schemas'];

export type Answer = Schemas['Answer'];
export type AnswerValue = Schemas['AnswerValue'];
export type Configuration = Schemas['Configuration'];
export type Defect = Schemas['Defect'];
export type DefectClosing = Schemas['DefectClosing'];
export type DefectColor = Schemas['DefectColor'];
export type DeletionRequest = Schemas['DeletionRequest'];
export type Dismantling = Schemas['Dismantling'];
export type EventKind = Schemas['EventKind'];
export type EventReport = Schemas['EventReport'];
export type Inspection = Schemas['Inspection'];
export type InspectionKind = Schemas['InspectionKind'];
export type InspectionResult = Schemas['InspectionResult'];
export type Invitation = Schemas['Invitation'];
export type Language = Schemas['Language'];
export type NewDefect = Schemas['NewDefect'];
export type NewInspection = Schemas['NewInspection'];
export type NewProfile = Schemas['NewProfile'];
export type NewScaffold = Schemas['NewScaffold'];
export type NewSite = Schemas['NewSite'];
export type Photo = Schemas['Photo'];
export type PhotoDeclaration = Schemas['PhotoDeclaration'];
export type PhotoKind = Schemas['PhotoKind'];
export type Profile = Schemas['Profile'];
export type ProfileEdit = Schemas['ProfileEdit'];
export type Role = Schemas['Role'];
export type Scaffold = Schemas['Scaffold'];
export type ScaffoldEdit = Schemas['ScaffoldEdit'];
export type ScaffoldEvent = Schemas['ScaffoldEvent'];
export type ScaffoldState = Schemas['ScaffoldState'];
export type Site = Schemas['Site'];
export type SiteEdit = Schemas['SiteEdit'];
export type SiteMember = Schemas['SiteMember'];
export type SiteRules = Schemas['SiteRules'];
export type SyncPage = Schemas['SyncPage'];
export type TemplateItem = Schemas['TemplateItem'];
export type FederalState = NonNullable<Schemas['FederalState']>;
export type InspectionReason = NonNullable<Schemas['InspectionReason']>;
export type ScaffoldType = NonNullable<Schemas['ScaffoldType']>;
export type WidthClass = NonNullable<Schemas['WidthClass']>;

/** A date without a time zone, as `YYYY-MM-DD`. Such strings sort in calendar order. */
export type CalendarDate = string;

export interface Coordinates {
  lat: number;
  lng: number;
}

export type SyncState = 'pending' | 'synced' | 'failed';

/** A record as the phone shows it: the server's copy with this phone's unsent changes applied. */
export type Stored<Row> = Row & { sync_state: SyncState };
