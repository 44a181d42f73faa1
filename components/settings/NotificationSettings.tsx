import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { sizes, spacing } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import { useErrorAlert } from '@/hooks/useErrorMessage';
import { useProfile } from '@/hooks/useSnapshot';
import { editProfile } from '@/services/profileService';
import { useNotificationStore } from '@/stores/notificationStore';
import type { ProfileEdit } from '@/types/records';

const MIN_LEAD_DAYS = 1;
const MAX_LEAD_DAYS = 7;
/** Where a row's text starts, after its icon disc. */
const TEXT_INSET = 62;

export function NotificationSettings() {
  const { t } = useTranslation();
  const account = useAccount();
  const profile = useProfile();
  const showError = useErrorAlert();
  const isDenied = useNotificationStore((state) => state.permission === 'denied');

  function saveChanges(changes: Omit<ProfileEdit, 'client_id'>): void {
    editProfile(account, changes).catch(showError);
  }

  return (
    <>
      <SectionHeader title={t('settings.reminders.title')} />
      {isDenied && <PermissionNotice permission="notifications" />}
      <ListGroup>
        <SwitchRow
          icon="calendar-outline"
          title={t('settings.reminders.weekly')}
          subtitle={t('settings.reminders.weeklyDetail')}
          value={profile.notify_weekly}
          onChange={(isOn) => saveChanges({ notify_weekly: isOn })}
        />
        <View>
          <SwitchRow
            icon="hourglass-outline"
            title={t('settings.reminders.beforeExpiry')}
            value={profile.notify_before_expiry}
            onChange={(isOn) => saveChanges({ notify_before_expiry: isOn })}
          />
          {profile.notify_before_expiry && (
            <View style={styles.lead}>
              <Stepper
                label={t('settings.reminders.leadDays')}
                min={MIN_LEAD_DAYS}
                max={MAX_LEAD_DAYS}
                value={profile.notify_lead_days}
                onChange={(dayCount) => saveChanges({ notify_lead_days: dayCount })}
              />
            </View>
          )}
        </View>
        <SwitchRow
          icon="alarm-outline"
          title={t('settings.reminders.dueDay')}
          value={profile.notify_due}
          onChange={(isOn) => saveChanges({ notify_due: isOn })}
        />
        <SwitchRow
          icon="alert-circle-outline"
          title={t('settings.reminders.overdue')}
          subtitle={t('settings.reminders.overdueDetail')}
          value={profile.notify_overdue}
          onChange={(isOn) => saveChanges({ notify_overdue: isOn })}
        />
      </ListGroup>
      <SectionHeader title={t('settings.mail.title')} />
      <ListGroup>
        <SwitchRow
          icon="mail-outline"
          title={t('settings.mail.block')}
          subtitle={t(
            profile.email_verified ? 'settings.mail.blockDetail' : 'settings.mail.unverifiedDetail',
          )}
          value={profile.notify_block_mail}
          onChange={(isOn) => saveChanges({ notify_block_mail: isOn })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  lead: { paddingLeft: TEXT_INSET, paddingRight: sizes.cardPadding, paddingBottom: spacing.md },
});
