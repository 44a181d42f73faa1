import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { CodeField } from '@/components/auth/CodeField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/contexts/AccountContext';
import { codeFormSchema } from '@/domain/accountForms';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useLinkedCode } from '@/hooks/useLinkedCode';
import { useProfile } from '@/hooks/useSnapshot';
import { requestSignInCode, verifyEmail } from '@/services/authService';
import { showToast } from '@/stores/feedbackStore';
import type { ScreenProps } from '@/types/navigation';

export function VerifyEmailScreen({ navigation, route: { params } }: ScreenProps<'VerifyEmail'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const { email } = useProfile();
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const { submit, isSubmitting, formError, showError } = useFormSubmit(
    form,
    async (verification) => {
      await verifyEmail(account, verification);
      showToast(t('settings.verifyEmail.done'));
      if (navigation.isFocused()) navigation.goBack();
    },
    { invalid_code: 'code' },
  );

  async function resendCode(): Promise<void> {
    await requestSignInCode(account.services, email);
    form.reset();
    showToast(t('auth.code.resent'));
  }

  useLinkedCode(params, (code) => {
    form.setValue('code', code);
    submit();
  });

  return (
    <AuthLayout
      icon="mail-open-outline"
      title={t('settings.verifyEmail.title')}
      subtitle={t('auth.code.subtitle', { email })}
      onBack={() => navigation.goBack()}
    >
      <CodeField
        control={form.control}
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
        onPress={() => resendCode().catch(showError)}
      />
    </AuthLayout>
  );
}
