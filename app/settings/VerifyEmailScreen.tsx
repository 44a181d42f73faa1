import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { CodeField } from '@/components/auth/CodeField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/contexts/AccountContext';
import { useMailedCodeForm } from '@/hooks/useMailedCodeForm';
import { useProfile } from '@/hooks/useSnapshot';
import { verifyEmail } from '@/services/authService';
import { showToast } from '@/stores/feedbackStore';
import type { ScreenProps } from '@/types/navigation';

export function VerifyEmailScreen({ navigation, route: { params } }: ScreenProps<'VerifyEmail'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const { email } = useProfile();
  const { control, submit, isSubmitting, formError, resendCode } = useMailedCodeForm(params, confirmAddress);

  async function confirmAddress(verification: { code: string }): Promise<void> {
    await verifyEmail(account, verification);
    showToast(t('settings.verifyEmail.done'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <AuthLayout
      icon="mail-open-outline"
      title={t('settings.verifyEmail.title')}
      subtitle={t('auth.code.subtitle', { email })}
      onBack={() => navigation.goBack()}
    >
      <CodeField
        control={control}
        name="code"
        label={t('settings.verifyEmail.label')}
        hint={t('auth.code.hint')}
        onSubmitEditing={submit}
      />
      {formError && <Notice tone="red" message={formError} />}
      <Button label={t('settings.verifyEmail.submit')} isBusy={isSubmitting} onPress={submit} />
      <Button
        variant="outline"
        icon="refresh"
        label={t('auth.code.resend')}
        onPress={() => resendCode(email)}
      />
    </AuthLayout>
  );
}
