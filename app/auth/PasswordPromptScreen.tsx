import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/contexts/AccountContext';
import { passwordFormSchema } from '@/domain/accountForms';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useProfile } from '@/hooks/useSnapshot';
import { changePassword } from '@/services/authService';
import { showToast } from '@/stores/feedbackStore';
import { dismissPasswordPrompt, useSessionStore } from '@/stores/sessionStore';

const promptFormSchema = passwordFormSchema.pick({ new_password: true });

/** Comes between a sign-in by code and the tabs. */
export function PasswordPromptScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const { has_password: hasPassword } = useProfile();
  const isDeletionCancelled = useSessionStore(
    (session) => session.phase === 'signed_in' && session.isDeletionCancelled,
  );
  const form = useForm({ resolver: zodResolver(promptFormSchema), defaultValues: { new_password: '' } });
  const { submit, isSubmitting, formError } = useFormSubmit(form, async (fields) => {
    await changePassword(account, fields);
    dismissPasswordPrompt();
    showToast(t('auth.password.saved'));
  });

  return (
    <AuthLayout
      icon="lock-closed-outline"
      title={t('auth.password.title')}
      subtitle={t(hasPassword ? 'auth.password.resetSubtitle' : 'auth.password.missingSubtitle')}
      notices={
        isDeletionCancelled && (
          <Notice
            tone="yellow"
            icon="arrow-undo-outline"
            title={t('auth.deletionCancelled.title')}
            message={t('auth.deletionCancelled.message')}
          />
        )
      }
    >
      <NewPasswordField
        control={form.control}
        name="new_password"
        label={t('auth.fields.newPassword')}
        onSubmitEditing={submit}
      />
      {formError && <Notice tone="red" message={formError} />}
      <Button label={t('auth.password.submit')} isBusy={isSubmitting} onPress={submit} />
      <Button variant="neutral" label={t('auth.password.skip')} onPress={dismissPasswordPrompt} />
    </AuthLayout>
  );
}
