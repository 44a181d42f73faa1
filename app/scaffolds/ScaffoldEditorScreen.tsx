import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/forms/MessageScreen';
import { FormHeader } from '@/components/navigation/FormHeader';
import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { ConfigurationFields } from '@/components/scaffolds/ConfigurationFields';
import { ErectorFields } from '@/components/scaffolds/ErectorFields';
import { ScaffoldDetailFields } from '@/components/scaffolds/ScaffoldDetailFields';
import { Button } from '@/components/ui/Button';
import { Deferred } from '@/components/ui/Deferred';
import { Footer } from '@/components/ui/Footer';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { useAccount } from '@/contexts/AccountContext';
import { MAX_SCAFFOLD_COUNT } from '@/domain/limits';
import type { ScaffoldOverview, SiteOverview } from '@/domain/overview';
import { pickChangedFields } from '@/domain/recordBuilders';
import { getScaffoldFormDefaults, type ScaffoldFormOutput, scaffoldFormSchema } from '@/domain/scaffoldForm';
import { isSameConfiguration } from '@/domain/scaffoldStatus';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useScaffold, useSite, useToday } from '@/hooks/useSnapshot';
import { createScaffold, editScaffold } from '@/services/scaffoldService';
import type { ConfirmOptions } from '@/stores/feedbackStore';
import type { ScreenProps } from '@/types/navigation';
import { formatDecimal } from '@/utils/formatText';

type ScaffoldFormProps = { siteOverview: SiteOverview; overview: ScaffoldOverview | null };

export function ScaffoldEditorScreen({ route }: ScreenProps<'ScaffoldEditor'>) {
  const { t } = useTranslation();
  const { siteId, scaffoldId } = route.params;
  const siteOverview = useSite(siteId);
  const overview = useScaffold(scaffoldId)?.overview ?? null;
  // Decided on opening, so that saving the last permitted scaffold does not replace its own form.
  const [isLimitReached] = useState((siteOverview?.scaffolds.length ?? 0) >= MAX_SCAFFOLD_COUNT);

  if (!siteOverview || (scaffoldId !== undefined && !overview)) return <UnavailableScreen />;
  if (overview || !isLimitReached) return <ScaffoldForm siteOverview={siteOverview} overview={overview} />;
  return (
    <MessageScreen
      screenTitle={t('scaffolds.editor.newTitle')}
      title={t('scaffolds.editor.limitTitle')}
      message={t('errors.scaffold_limit_reached')}
    />
  );
}

function ScaffoldForm({ siteOverview: { site, scaffolds }, overview }: ScaffoldFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const today = useToday();
  const { runAction } = useAction();
  // Changes are measured against the scaffold as it was opened, so that a save keeps what others edit meanwhile.
  const [openedScaffold] = useState(overview?.scaffold ?? null);
  const form = useForm({
    resolver: zodResolver(scaffoldFormSchema),
    defaultValues: getScaffoldFormDefaults(openedScaffold, today, (load) => formatDecimal(t, load)),
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const releasedConfiguration = overview?.status === 'released' ? openedScaffold : null;

  function getConfirmation(values: ScaffoldFormOutput): ConfirmOptions | undefined {
    if (releasedConfiguration === null || isSameConfiguration(releasedConfiguration, values))
      return undefined;
    return {
      title: t('scaffolds.editor.endReleaseQuestion'),
      message: t('scaffolds.editor.endsReleaseMessage'),
      confirmLabel: t('scaffolds.editor.endRelease'),
      icon: 'warning',
      isDestructive: true,
    };
  }

  function saveScaffold(values: ScaffoldFormOutput): Promise<boolean> {
    return runAction({
      confirmation: getConfirmation(values),
      async perform() {
        if (openedScaffold)
          await editScaffold(account, openedScaffold.id, pickChangedFields(openedScaffold, values));
        const createdId = openedScaffold
          ? null
          : await createScaffold(account, { site_id: site.id, ...values });
        allowLeave();
        navigation.dispatch(
          createdId ? StackActions.replace('ScaffoldDetail', { scaffoldId: createdId }) : StackActions.pop(),
        );
      },
      successMessage: t('scaffolds.editor.saved'),
    });
  }

  return (
    <FormScreen
      header={
        <FormHeader
          title={t(openedScaffold ? 'scaffolds.edit' : 'scaffolds.editor.newTitle')}
          subtitle={site.name}
        />
      }
      footer={
        <Footer
          primary={
            <Button
              icon="checkmark"
              label={t('scaffolds.editor.save')}
              onPress={() => form.handleSubmit(saveScaffold)()}
            />
          }
        />
      }
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('scaffolds.editor.label')}
        placeholder={t('scaffolds.editor.labelPlaceholder')}
        icon="pricetag-outline"
      />
      <ConfigurationFields form={form} releasedConfiguration={releasedConfiguration} />
      <ScaffoldDetailFields control={form.control} />
      <Deferred>
        <ErectorFields form={form} scaffolds={scaffolds} />
      </Deferred>
    </FormScreen>
  );
}
