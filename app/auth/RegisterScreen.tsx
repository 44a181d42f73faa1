import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { AuthLink } from '@/components/auth/AuthLink';
import { EmailField } from '@/components/auth/EmailField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { ProfileFields } from '@/components/auth/ProfileFields';
import { SubmitFooter } from '@/components/forms/SubmitFooter';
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
  const submission = useFormSubmit(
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
      footer={<SubmitFooter label={t('auth.register.submit')} submission={submission} />}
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
        onNext={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.fields.password')}
        onNext={() => form.setFocus('name')}
      />
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
    </AuthLayout>
  );
}
