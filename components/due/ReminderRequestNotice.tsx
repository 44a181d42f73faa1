import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { listDeadlines } from '@/domain/reminderPlan';
import { useErrorAlert } from '@/hooks/useErrorMessage';
import { useSites, useToday } from '@/hooks/useSnapshot';
import { requestNotificationPermission, useNotificationStore } from '@/stores/notificationStore';

/** Explains reminders once there is a deadline, and only then lets the system ask for permission. */
export function ReminderRequestNotice() {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const showError = useErrorAlert();
  const sites = useSites();
  const today = useToday();
  const isUndetermined = useNotificationStore((state) => state.permission === 'undetermined');
  const isVisible = useMemo(
    () => isUndetermined && listDeadlines(sites, today).length > 0,
    [isUndetermined, sites, today],
  );

  if (!isVisible) return null;
  return (
    <Notice
      tone="accent"
      icon="notifications-outline"
      title={t('reminders.request.title')}
      message={t('reminders.request.message')}
      action={{
        label: t('reminders.request.action'),
        onPress: () => void requestNotificationPermission(notifier).catch(showError),
      }}
    />
  );
}
