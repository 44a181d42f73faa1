import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Finding } from '@/domain/checklistDraft';
import type { DraftPhoto } from '@/domain/defectForm';
import type { DateRange } from '@/domain/reportRange';

import type { Language, Role } from './records';

export type TabParamList = {
  Sites: undefined;
  Due: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  // Signed out
  SignIn: undefined;
  Register: undefined;
  /** `code` comes from a sign-in link and is verified at once. */
  SignInCode: { email?: string; code?: string; isPasswordReset?: boolean };
  ProfileSetup: { code: string };

  // Signed in
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Outbox: undefined;

  // Sites and scaffolds
  SiteDetail: { siteId: string };
  SiteEditor: { siteId?: string };
  ScaffoldDetail: { scaffoldId: string };
  ScaffoldEditor: { siteId: string; scaffoldId?: string };
  ReportEvent: { siteId: string; scaffoldId?: string };

  // Inspections
  /** With `roundScaffoldIds`, saving leads to the next of those scaffolds and then to `DailyRoundSummary`. */
  DailyCheck: { scaffoldId: string; roundScaffoldIds?: string[] };
  DailyRoundSummary: { siteId: string; scaffoldIds: string[] };
  QualifiedInspection: { scaffoldId: string };
  InspectionDetail: { inspectionId: string };

  // Defects
  DefectEditor: {
    scaffoldId: string;
    finding?: Finding;
    /** What `PhotoMarkup` returns. */
    editedPhoto?: DraftPhoto;
    /** Set when the app was killed while this screen had the camera open. */
    isRestored?: boolean;
  };
  DefectDetail: { defectId: string };
  DefectClosing: { defectId: string; isRestored?: boolean };
  PhotoViewer: { defectId: string; photoId: string };
  PhotoMarkup: { scaffoldId: string; photo: DraftPhoto };

  // Deadlines
  CheckCalendar: { scaffoldId: string };

  // Documents
  ReportExport: { siteId: string };
  ReportPreview: { siteId: string; range: DateRange; language: Language };
  PrintTags: { siteId: string; scaffoldId?: string };
  ScanTag: undefined;

  // Team and settings
  Team: { siteId: string };
  InviteMember: { siteId: string; role?: Role };
  JoinSite: { code?: string } | undefined;
  ProfileEditor: undefined;
  PasswordEditor: undefined;
  /** `code` comes from a sign-in link and is verified at once. */
  VerifyEmail: { code?: string } | undefined;
  TemplateSites: undefined;
  TemplateEditor: { siteId: string };
  StoredData: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through it
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}
