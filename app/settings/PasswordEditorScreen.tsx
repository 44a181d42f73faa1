import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { SubmitFooter } from '@/components/forms/SubmitFooter';
import { FormHeader } from '@/components/navigation/FormHeader';
import { OnlineOnlyNotice } from '@/components/sync/OnlineOnlyNotice';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/contexts/AccountContext';
import { passwordFormSchema } from '@/domain/accountForms';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useProfile } from '@/hooks/useSnapshot';
import { changePassword } from '@/services/authService';
import { showToast } from '@/stores/feedbackStore';
import type { ScreenProps } from '@/types/navigation';

export function PasswordEditorScreen({ navigation }: ScreenProps<'PasswordEditor'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const { email, has_password: hasPassword } = useProfile();
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { current_password: '', new_password: '' },
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async (fields) => {
    await changePassword(account, fields);
    showToast(t('auth.password.saved'));
    allowLeave();
    navigation.goBack();
  });
  const title = t(hasPassword ? 'settings.password.change' : 'settings.password.set');

  return (
    <FormScreen
      header={<FormHeader title={title} subtitle={email} />}
      footer={<SubmitFooter label={t('auth.password.submit')} submission={submission} />}
    >
      {!submission.formError && <OnlineOnlyNotice message={t('settings.password.offline')} />}
      {hasPassword && (
        <FormTextField
          control={form.control}
          name="current_password"
          label={t('settings.password.current')}
          hint={t('settings.password.currentHint')}
          icon="lock-open-outline"
          isPassword
          autoComplete="current-password"
          onNext={() => form.setFocus('new_password')}
        />
      )}
      <NewPasswordField
        control={form.control}
        name="new_password"
        label={t('auth.fields.newPassword')}
        onSubmitEditing={submission.submit}
      />
      <Notice icon="phone-portrait-outline" message={t('settings.password.note')} />
    </FormScreen>
  );
}
