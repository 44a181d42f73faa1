import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { AuthLink } from '@/components/auth/AuthLink';
import { EmailField } from '@/components/auth/EmailField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { ProfileFields } from '@/components/auth/ProfileFields';
import { Button } from '@/components/ui/Button';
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
    defaultValues: { email: '', password: '', name: '', company: '', role: undefined },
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
      <EmailField
        control={form.control}
        name="email"
        autoComplete="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.fields.password')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      {formError && <Notice tone="red" message={formError} />}
      <Button label={t('auth.register.submit')} isBusy={isSubmitting} onPress={submit} />
    </AuthLayout>
  );
}
