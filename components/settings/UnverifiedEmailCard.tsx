import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useServices } from '@/contexts/ServicesContext';
import { useErrorAlert } from '@/hooks/useErrorMessage';
import { useProfile } from '@/hooks/useSnapshot';
import { requestSignInCode } from '@/services/authService';

import { ExplanationItem } from './ExplanationItem';

export function UnverifiedEmailCard({ onCodeSent }: { onCodeSent: () => void }) {
  const { t } = useTranslation();
  const services = useServices();
  const { email } = useProfile();
  const showError = useErrorAlert();
  return (
    <Card>
      <ExplanationItem
        icon="mail-unread-outline"
        tone="yellow"
        title={t('settings.verifyEmail.warningTitle')}
        text={t('settings.verifyEmail.warningText', { email })}
      />
      <Button
        label={t('settings.verifyEmail.open')}
        onPress={() => requestSignInCode(services, email).then(onCodeSent, showError)}
      />
    </Card>
  );
}
