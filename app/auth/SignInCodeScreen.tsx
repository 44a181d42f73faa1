import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { CodeField } from '@/components/auth/CodeField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { useMailedCodeForm } from '@/hooks/useMailedCodeForm';
import { verifySignInCode } from '@/services/authService';
import { getErrorCode } from '@/services/errorCode';
import { enterSession } from '@/stores/sessionStore';
import type { ScreenProps } from '@/types/navigation';

export function SignInCodeScreen({ navigation, route: { params } }: ScreenProps<'SignInCode'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { email, isPasswordReset } = params;
  const { control, submit, isSubmitting, formError, resendCode } = useMailedCodeForm(params, signIn);

  async function signIn({ code }: { code: string }): Promise<void> {
    try {
      await enterSession(services, await verifySignInCode(services, code), { isPasswordReset });
    } catch (error) {
      if (getErrorCode(error) !== 'profile_required') throw error;
      navigation.navigate('ProfileSetup', { code });
    }
  }

  return (
    <AuthLayout
      icon="mail-open-outline"
      title={t(email ? 'auth.code.title' : 'auth.code.linkTitle')}
      subtitle={email ? t('auth.code.subtitle', { email }) : t('auth.code.linkSubtitle')}
      onBack={() => navigation.goBack()}
      notices={isPasswordReset && <Notice icon="lock-open-outline" message={t('auth.code.resetNote')} />}
    >
      <CodeField
        control={control}
        name="code"
        label={t('auth.code.label')}
        hint={t('auth.code.hint')}
        onSubmitEditing={submit}
      />
      {formError && <Notice tone="red" message={formError} />}
      <Button label={t('auth.signIn.submit')} isBusy={isSubmitting} onPress={submit} />
      <Button
        variant="outline"
        icon="refresh"
        label={t(email ? 'auth.code.resend' : 'auth.code.requestNew')}
        onPress={() => (email ? resendCode(email) : navigation.popTo('SignIn'))}
      />
    </AuthLayout>
  );
}
