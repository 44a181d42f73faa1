import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/auth/ProfileFields';
import { SubmitFooter } from '@/components/forms/SubmitFooter';
import { FormHeader } from '@/components/navigation/FormHeader';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/contexts/AccountContext';
import { profileFormSchema } from '@/domain/accountForms';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useProfile } from '@/hooks/useSnapshot';
import { editProfile } from '@/services/profileService';
import { showToast } from '@/stores/feedbackStore';
import type { ScreenProps } from '@/types/navigation';

export function ProfileEditorScreen({ navigation }: ScreenProps<'ProfileEditor'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const { name, company, role, email } = useProfile();
  const form = useForm({ resolver: zodResolver(profileFormSchema), defaultValues: { name, company, role } });
  const { isDirty, dirtyFields } = form.formState;
  const { allowLeave } = useDiscardGuard(isDirty);
  const submission = useFormSubmit(form, async (fields) => {
    if (isDirty) {
      await editProfile(account, {
        ...(dirtyFields.name && { name: fields.name }),
        ...(dirtyFields.company && { company: fields.company }),
        ...(dirtyFields.role && { role: fields.role }),
      });
      showToast(t('settings.profile.saved'));
    }
    allowLeave();
    navigation.goBack();
  });

  return (
    <FormScreen
      header={<FormHeader title={t('settings.profile.title')} subtitle={email} />}
      footer={<SubmitFooter label={t('common.save')} submission={submission} />}
    >
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      <Notice message={t('settings.profile.note')} />
    </FormScreen>
  );
}
