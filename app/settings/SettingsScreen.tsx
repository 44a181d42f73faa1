import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import appConfig from '@/app.json';
import { TabHeader } from '@/components/navigation/TabHeader';
import { DeletionRow } from '@/components/settings/DeletionRow';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { LocationRow } from '@/components/settings/LocationRow';
import { NotificationSettings } from '@/components/settings/NotificationSettings';
import { OpenDeletionCard } from '@/components/settings/OpenDeletionCard';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { UnverifiedEmailCard } from '@/components/settings/UnverifiedEmailCard';
import { Deferred } from '@/components/ui/Deferred';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useSnapshot';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { has_password: hasPassword, deletion_request: deletionRequest } = useProfile();

  return (
    <Screen header={<TabHeader />}>
      <PageTitle title={t('common.tabs.settings')} />
      <ProfileCard onPress={() => navigation.navigate('ProfileEditor')} />
      <UnverifiedEmailCard />
      <NotificationSettings />

      <SectionHeader title={t('settings.sections.app')} />
      <ListGroup>
        <ListRow
          icon="list-outline"
          title={t('settings.template.title')}
          onPress={() => navigation.navigate('TemplateSites')}
        />
        <LocationRow />
        <LanguageRow />
      </ListGroup>

      <Deferred>
        <SectionHeader title={t('settings.sections.account')} />
        <ListGroup>
          <ListRow
            icon="people-outline"
            title={t('team.join.open')}
            onPress={() => navigation.navigate('JoinSite')}
          />
          <ListRow
            icon="lock-closed-outline"
            title={t(hasPassword ? 'settings.password.change' : 'settings.password.set')}
            onPress={() => navigation.navigate('PasswordEditor')}
          />
          <SignOutRow />
        </ListGroup>

        <SectionHeader title={t('settings.sections.privacy')} />
        <ListGroup>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('settings.storedData.title')}
            onPress={() => navigation.navigate('StoredData')}
          />
          {!deletionRequest && <DeletionRow />}
        </ListGroup>
        {deletionRequest && <OpenDeletionCard request={deletionRequest} />}

        <Text variant="caption" color="textSecondary" align="center">
          {t('settings.version', { version: appConfig.expo.version })}
        </Text>
      </Deferred>
    </Screen>
  );
}
