import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowSpinner } from '@/components/ui/RowSpinner';
import { useServices } from '@/contexts/ServicesContext';
import { useAsyncPress } from '@/hooks/useAsyncPress';
import { showConfirmation, showToast } from '@/stores/feedbackStore';

/** Checks never prompt for the location permission, so this row is where a member grants it. */
export function LocationRow() {
  const { t } = useTranslation();
  const { location, systemApps } = useServices();
  const { isPending, handlePress } = useAsyncPress(requestPermission);

  async function requestPermission(): Promise<void> {
    const { status } = await location.requestPosition();
    if (status === 'found') return showToast(t('settings.location.allowed'));
    if (status === 'unavailable') return showToast(t('settings.location.unavailable'), 'info');
    const isConfirmed = await showConfirmation({
      icon: 'location-outline',
      title: t('common.permission.location.title'),
      message: t('common.permission.location.message'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await systemApps.openSettings();
  }

  return (
    <ListRow
      icon="location-outline"
      title={t('settings.location.title')}
      subtitle={t('settings.location.detail')}
      trailing={isPending ? <RowSpinner /> : undefined}
      onPress={handlePress}
    />
  );
}
