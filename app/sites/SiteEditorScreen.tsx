import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/forms/MessageScreen';
import { FormHeader } from '@/components/navigation/FormHeader';
import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { SiteFields } from '@/components/sites/SiteFields';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { FormScreen } from '@/components/ui/FormScreen';
import { useAccount } from '@/contexts/AccountContext';
import { MAX_SITE_COUNT } from '@/domain/limits';
import { pickChangedFields } from '@/domain/recordBuilders';
import { getSiteFormDefaults, type SiteFormOutput, siteFormSchema } from '@/domain/siteForm';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSite, useSites } from '@/hooks/useSnapshot';
import { createSite, editSite } from '@/services/siteService';
import type { ScreenProps } from '@/types/navigation';
import type { Site } from '@/types/records';

export function SiteEditorScreen({ route }: ScreenProps<'SiteEditor'>) {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const siteOverview = useSite(siteId);
  // Decided on opening, so that saving the last permitted site does not replace its own form.
  const [isLimitReached] = useState(useSites().length >= MAX_SITE_COUNT);

  if (siteId !== undefined)
    return siteOverview ? <SiteForm site={siteOverview.site} /> : <UnavailableScreen />;
  if (!isLimitReached) return <SiteForm site={null} />;
  return (
    <MessageScreen
      screenTitle={t('sites.editor.newTitle')}
      title={t('sites.editor.limitTitle')}
      message={t('errors.site_limit_reached')}
    />
  );
}

function SiteForm({ site }: { site: Site | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { runAction } = useAction();
  // Changes are measured against the site as it was opened, so that a save keeps what others edit meanwhile.
  const [openedSite] = useState(site);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(siteFormSchema),
    defaultValues: getSiteFormDefaults(openedSite),
  });
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  function saveSite(values: SiteFormOutput): Promise<boolean> {
    return runAction({
      async perform() {
        if (openedSite) await editSite(account, openedSite.id, pickChangedFields(openedSite, values));
        const createdId = openedSite ? null : await createSite(account, values);
        allowLeave();
        navigation.dispatch(
          createdId ? StackActions.replace('SiteDetail', { siteId: createdId }) : StackActions.pop(),
        );
      },
      successMessage: t('sites.editor.saved'),
    });
  }

  return (
    <FormScreen
      header={<FormHeader title={t(site ? 'sites.edit' : 'sites.editor.newTitle')} subtitle={site?.name} />}
      footer={
        <Footer
          primary={
            <Button
              icon="checkmark"
              label={t('sites.editor.save')}
              onPress={() => handleSubmit(saveSite)()}
            />
          }
        />
      }
    >
      <SiteFields control={control} />
    </FormScreen>
  );
}
