import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { AuthLink } from '@/components/auth/AuthLink';
import { EMAIL_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from '@/components/auth/inputProps';
import { ProfileFields } from '@/components/auth/ProfileFields';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { registerFormSchema } from '@/domain/accountForms';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { registerAccount } from '@/services/authService';
import { enterSession } from '@/stores/sessionStore';
import type { ScreenProps } from '@/types/navigation';

export function RegisterScreen({ navigation }: ScreenProps<'Register'>) {
  const { t } = useTranslation();
  const services = useServices();
  const form = useForm({
    resolver: zodResolver(registerFormSchema),
    defaultValues: { name: '', company: '', role: undefined, email: '', password: '' },
  });
  const { submit, isSubmitting, formError } = useFormSubmit(
    form,
    async (fields) => enterSession(services, await registerAccount(services, fields)),
    { email_taken: 'email' },
  );
  useDiscardGuard(form.formState.isDirty);

  return (
    <AuthLayout
      icon="person-add-outline"
      title={t('auth.register.title')}
      subtitle={t('auth.register.subtitle')}
      onBack={() => navigation.goBack()}
      footnote={
        <AuthLink
          question={t('auth.register.hasAccount')}
          label={t('auth.signIn.submit')}
          onPress={() => navigation.popTo('SignIn')}
        />
      }
    >
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.fields.email')}
        placeholder={t('auth.fields.emailPlaceholder')}
        autoComplete="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('auth.fields.password')}
        hint={t('auth.fields.passwordHint')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {formError && <Notice tone="red" message={formError} />}
      <Button label={t('auth.register.submit')} isBusy={isSubmitting} onPress={submit} />
    </AuthLayout>
  );
}
