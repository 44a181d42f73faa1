import { StackActions } from '@react-navigation/native';

import { DefectClosingScreen } from '@/app/defects/DefectClosingScreen';
import { DefectDetailScreen } from '@/app/defects/DefectDetailScreen';
import { DefectEditorScreen } from '@/app/defects/DefectEditorScreen';
import { PhotoMarkupScreen } from '@/app/defects/PhotoMarkupScreen';
import { PhotoViewerScreen } from '@/app/defects/PhotoViewerScreen';
import { CheckCalendarScreen } from '@/app/due/CheckCalendarScreen';
import { DailyCheckScreen } from '@/app/inspections/DailyCheckScreen';
import { DailyRoundSummaryScreen } from '@/app/inspections/DailyRoundSummaryScreen';
import { InspectionDetailScreen } from '@/app/inspections/InspectionDetailScreen';
import { QualifiedInspectionScreen } from '@/app/inspections/QualifiedInspectionScreen';
import { PrintTagsScreen } from '@/app/reports/PrintTagsScreen';
import { ReportExportScreen } from '@/app/reports/ReportExportScreen';
import { ReportPreviewScreen } from '@/app/reports/ReportPreviewScreen';
import { ScanTagScreen } from '@/app/reports/ScanTagScreen';
import { ScaffoldDetailScreen } from '@/app/scaffolds/ScaffoldDetailScreen';
import { ScaffoldEditorScreen } from '@/app/scaffolds/ScaffoldEditorScreen';
import { PasswordEditorScreen } from '@/app/settings/PasswordEditorScreen';
import { ProfileEditorScreen } from '@/app/settings/ProfileEditorScreen';
import { StoredDataScreen } from '@/app/settings/StoredDataScreen';
import { TemplateEditorScreen } from '@/app/settings/TemplateEditorScreen';
import { TemplateSitesScreen } from '@/app/settings/TemplateSitesScreen';
import { VerifyEmailScreen } from '@/app/settings/VerifyEmailScreen';
import { ReportEventScreen } from '@/app/sites/ReportEventScreen';
import { SiteDetailScreen } from '@/app/sites/SiteDetailScreen';
import { SiteEditorScreen } from '@/app/sites/SiteEditorScreen';
import { OutboxScreen } from '@/app/sync/OutboxScreen';
import { InviteMemberScreen } from '@/app/team/InviteMemberScreen';
import { JoinSiteScreen } from '@/app/team/JoinSiteScreen';
import { TeamScreen } from '@/app/team/TeamScreen';
import { useSnapshot } from '@/hooks/useSnapshot';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/stores/feedbackStore';

import { InterruptedPickRestorer } from './InterruptedPickRestorer';
import { type LinkOpener, NavigationRoot, Stack } from './NavigationRoot';
import { TabNavigator } from './TabNavigator';

const openLink: LinkOpener = (navigation, link) => {
  switch (link.kind) {
    case 'scaffold':
      navigation.dispatch(StackActions.push('ScaffoldDetail', { scaffoldId: link.scaffoldId }));
      break;
    case 'due':
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Due' }));
      break;
    case 'invitation':
      navigation.navigate('JoinSite', { code: link.code });
      break;
    case 'sign_in':
      showToast(i18n.t('sync.alreadySignedIn'), 'info');
  }
  return true;
};

const openLinkWhileUnverified: LinkOpener = (navigation, link) => {
  if (link.kind !== 'sign_in') return openLink(navigation, link);
  navigation.navigate('VerifyEmail', { code: link.code });
  return true;
};

export function SignedInNavigator() {
  const isEmailVerified = useSnapshot(({ profile }) => profile.email_verified);
  return (
    <NavigationRoot openLink={isEmailVerified ? openLink : openLinkWhileUnverified}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Outbox" component={OutboxScreen} />

        {/* Sites and scaffolds */}
        <Stack.Screen name="SiteDetail" component={SiteDetailScreen} />
        <Stack.Screen name="SiteEditor" component={SiteEditorScreen} />
        <Stack.Screen name="ScaffoldDetail" component={ScaffoldDetailScreen} />
        <Stack.Screen name="ScaffoldEditor" component={ScaffoldEditorScreen} />
        <Stack.Screen name="ReportEvent" component={ReportEventScreen} />

        {/* Inspections */}
        <Stack.Screen name="DailyCheck" component={DailyCheckScreen} />
        <Stack.Screen name="DailyRoundSummary" component={DailyRoundSummaryScreen} />
        <Stack.Screen name="InspectionDetail" component={InspectionDetailScreen} />
        <Stack.Screen name="QualifiedInspection" component={QualifiedInspectionScreen} />

        {/* Defects */}
        <Stack.Screen name="DefectClosing" component={DefectClosingScreen} />
        <Stack.Screen name="DefectDetail" component={DefectDetailScreen} />
        <Stack.Screen name="DefectEditor" component={DefectEditorScreen} />
        {/* The iOS back swipe would compete with drawing and panning. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="PhotoMarkup" component={PhotoMarkupScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        </Stack.Group>

        {/* Deadlines */}
        <Stack.Screen name="CheckCalendar" component={CheckCalendarScreen} />

        {/* Documents */}
        <Stack.Screen name="ReportExport" component={ReportExportScreen} />
        <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
        <Stack.Screen name="PrintTags" component={PrintTagsScreen} />
        <Stack.Screen name="ScanTag" component={ScanTagScreen} />

        {/* Team and settings */}
        <Stack.Screen name="Team" component={TeamScreen} />
        <Stack.Screen name="JoinSite" component={JoinSiteScreen} />
        <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
        <Stack.Screen name="PasswordEditor" component={PasswordEditorScreen} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Stack.Screen name="StoredData" component={StoredDataScreen} />
        <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
        <Stack.Screen name="TemplateSites" component={TemplateSitesScreen} />
        <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
      </Stack.Navigator>
      <InterruptedPickRestorer />
    </NavigationRoot>
  );
}
