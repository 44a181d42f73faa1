import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/contexts/ServicesContext';
import type { ScaffoldFields } from '@/domain/overview';
import { showAlert } from '@/stores/feedbackStore';
import { logError } from '@/utils/logError';

/** Shows nothing for a scaffold without the erector's phone number. */
export function CallErectorButton({ scaffold }: { scaffold: ScaffoldFields }) {
  const { t } = useTranslation();
  const { systemApps } = useServices();
  const phone = scaffold.erector_phone;
  if (phone === null) return null;

  async function callErector(phoneNumber: string) {
    try {
      await systemApps.callPhoneNumber(phoneNumber);
    } catch (error) {
      logError(error);
      await showAlert({ title: phoneNumber, message: t('scaffolds.callFailed'), icon: 'call-outline' });
    }
  }

  return (
    <Button
      variant="outline"
      icon="call-outline"
      label={t('scaffolds.callErector')}
      onPress={() => callErector(phone)}
    />
  );
}
