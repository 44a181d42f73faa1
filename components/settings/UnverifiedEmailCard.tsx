import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useServices } from '@/contexts/ServicesContext';
import { useErrorAlert } from '@/hooks/useErrorMessage';
import { useProfile } from '@/hooks/useSnapshot';
import { requestSignInCode } from '@/services/authService';

import { ExplanationItem } from './ExplanationItem';

/** Renders nothing once the address is verified. */
export function UnverifiedEmailCard() {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const { email, email_verified: isEmailVerified } = useProfile();
  const showError = useErrorAlert();
  if (isEmailVerified) return null;

  async function requestCode(): Promise<void> {
    await requestSignInCode(services, email);
    navigation.navigate('VerifyEmail');
  }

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
        variant="outline"
        onPress={() => requestCode().catch(showError)}
      />
    </Card>
  );
}
