import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/EmailField';
import { RoleField } from '@/components/auth/RoleField';
import { SubmitFooter } from '@/components/forms/SubmitFooter';
import { FormHeader } from '@/components/navigation/FormHeader';
import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { OnlineOnlyNotice } from '@/components/sync/OnlineOnlyNotice';
import { FormScreen } from '@/components/ui/FormScreen';
import { useAccount } from '@/contexts/AccountContext';
import { invitationFormSchema } from '@/domain/accountForms';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSite } from '@/hooks/useSnapshot';
import { inviteMember } from '@/services/teamService';
import { showToast } from '@/stores/feedbackStore';
import type { ScreenProps } from '@/types/navigation';

export function InviteMemberScreen({ navigation, route }: ScreenProps<'InviteMember'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const { siteId, role = 'foreman' } = route.params;
  const site = useSite(siteId)?.site;
  const form = useForm({
    resolver: zodResolver(invitationFormSchema),
    defaultValues: { email: '', role },
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(
    form,
    async (invitation) => {
      const { joined } = await inviteMember(account, siteId, invitation);
      showToast(t(joined ? 'team.invite.joined' : 'team.invite.sent', { email: invitation.email }));
      allowLeave();
      navigation.goBack();
    },
    { already_member: 'email' },
  );
  if (!site) return <UnavailableScreen />;

  return (
    <FormScreen
      header={<FormHeader title={t('team.invite.title')} subtitle={site.name} />}
      footer={
        <SubmitFooter icon="paper-plane-outline" label={t('team.invite.submit')} submission={submission} />
      }
    >
      {!submission.formError && <OnlineOnlyNotice message={t('team.offline')} />}
      <EmailField
        control={form.control}
        name="email"
        hint={t('team.invite.emailHint')}
        autoComplete="off"
        returnKeyType="done"
      />
      <RoleField control={form.control} name="role" />
    </FormScreen>
  );
}
