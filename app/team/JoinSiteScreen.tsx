import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { CodeField } from '@/components/auth/CodeField';
import { OnlineOnlyNotice } from '@/components/sync/OnlineOnlyNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/contexts/AccountContext';
import { codeFormSchema } from '@/domain/accountForms';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useProfile } from '@/hooks/useSnapshot';
import { acceptInvitation } from '@/services/teamService';
import { showToast } from '@/stores/feedbackStore';
import type { ScreenProps } from '@/types/navigation';

/** A link only fills in the code: joining shows the user's name to the team, so it takes a tap. */
export function JoinSiteScreen({ navigation, route }: ScreenProps<'JoinSite'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const { email } = useProfile();
  const linkedCode = route.params?.code;
  const form = useForm({ resolver: zodResolver(codeFormSchema), values: { code: linkedCode ?? '' } });
  const { submit, isSubmitting, formError } = useFormSubmit(
    form,
    async (acceptance) => {
      const siteId = await acceptInvitation(account, acceptance);
      showToast(t('team.join.done'));
      navigation.replace('SiteDetail', { siteId });
    },
    { invalid_code: 'code', invitation_email_mismatch: 'code' },
  );

  return (
    <AuthLayout
      icon="people-outline"
      title={t('team.join.title')}
      subtitle={t(linkedCode ? 'team.join.linkSubtitle' : 'team.join.subtitle', { email })}
      onBack={() => navigation.goBack()}
      notices={!formError && <OnlineOnlyNotice message={t('team.join.offline')} />}
    >
      <CodeField
        control={form.control}
        name="code"
        label={t('team.join.label')}
        hint={t('team.join.hint')}
        onSubmitEditing={submit}
      />
      {formError && <Notice tone="red" message={formError} />}
      <Button label={t('team.join.submit')} isBusy={isSubmitting} onPress={submit} />
    </AuthLayout>
  );
}
