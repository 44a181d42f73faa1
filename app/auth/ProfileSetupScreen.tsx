import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { ProfileFields } from '@/components/auth/ProfileFields';
import { SubmitFooter } from '@/components/forms/SubmitFooter';
import { useServices } from '@/contexts/ServicesContext';
import { profileFormSchema } from '@/domain/accountForms';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { verifySignInCode } from '@/services/authService';
import { enterSession } from '@/stores/sessionStore';
import type { ScreenProps } from '@/types/navigation';

export function ProfileSetupScreen({ navigation, route }: ScreenProps<'ProfileSetup'>) {
  const { t } = useTranslation();
  const services = useServices();
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { name: '', company: '', role: undefined },
  });
  const submission = useFormSubmit(form, async (profile) =>
    enterSession(services, await verifySignInCode(services, route.params.code, profile)),
  );
  useDiscardGuard(form.formState.isDirty);

  return (
    <AuthLayout
      icon="person-outline"
      title={t('auth.profileSetup.title')}
      subtitle={t('errors.profile_required')}
      onBack={() => navigation.goBack()}
      footer={<SubmitFooter label={t('auth.register.submit')} submission={submission} />}
    >
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
    </AuthLayout>
  );
}
