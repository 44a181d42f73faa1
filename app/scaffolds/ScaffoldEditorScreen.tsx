import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { type FieldErrors, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { ConfigurationFields } from '@/components/scaffolds/ConfigurationFields';
import { ErectorFields } from '@/components/scaffolds/ErectorFields';
import { ScaffoldDetailFields } from '@/components/scaffolds/ScaffoldDetailFields';
import { RefusalScreen } from '@/components/sites/RefusalScreen';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { FormScreen, type FormScrollRef } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { useAccount } from '@/contexts/AccountContext';
import { MAX_SCAFFOLD_COUNT } from '@/domain/limits';
import type { ScaffoldOverview, SiteOverview } from '@/domain/overview';
import { pickChangedFields } from '@/domain/recordBuilders';
import {
  getScaffoldFormDefaults,
  type ScaffoldFormInput,
  type ScaffoldFormOutput,
  scaffoldFormSchema,
} from '@/domain/scaffoldForm';
import { isSameConfiguration } from '@/domain/scaffoldStatus';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useErrorAlert } from '@/hooks/useErrorMessage';
import { useScaffold, useSite, useToday } from '@/hooks/useSnapshot';
import { createScaffold, editScaffold } from '@/services/scaffoldService';
import { confirm, showToast } from '@/stores/feedbackStore';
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
    <RefusalScreen
      headerTitle={t('scaffolds.editor.newTitle')}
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
  const showError = useErrorAlert();
  const scrollRef = useRef<FormScrollRef>(null);
  // Changes are measured against the scaffold as it was opened, so that a save keeps what others edit meanwhile.
  const [opened] = useState(overview?.scaffold ?? null);
  const form = useForm({
    resolver: zodResolver(scaffoldFormSchema),
    defaultValues: getScaffoldFormDefaults(opened, today, (load) => formatDecimal(t, load)),
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const releasedConfiguration = overview?.status === 'released' ? opened : null;

  async function confirmConfiguration(values: ScaffoldFormOutput): Promise<boolean> {
    if (releasedConfiguration === null || isSameConfiguration(releasedConfiguration, values)) return true;
    return confirm({
      title: t('scaffolds.editor.endReleaseQuestion'),
      message: t('scaffolds.editor.endsReleaseMessage'),
      confirmLabel: t('scaffolds.editor.endRelease'),
      icon: 'warning',
      isDestructive: true,
    });
  }

  async function saveScaffold(values: ScaffoldFormOutput) {
    if (!(await confirmConfiguration(values))) return;
    try {
      if (opened) await editScaffold(account, opened.id, pickChangedFields(opened, values));
      const createdId = opened ? null : await createScaffold(account, { site_id: site.id, ...values });
      allowLeave();
      showToast(t('scaffolds.editor.saved'));
      navigation.dispatch(
        createdId ? StackActions.replace('ScaffoldDetail', { scaffoldId: createdId }) : StackActions.pop(),
      );
    } catch (error) {
      showError(error);
    }
  }

  // An invalid text field is focused by the form, but the class buttons cannot take the focus.
  function revealClassError(errors: FieldErrors<ScaffoldFormInput>) {
    if (errors.scaffold_class) scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={
        <Header
          title={t(opened ? 'scaffolds.edit' : 'scaffolds.editor.newTitle')}
          subtitle={site.name}
          onClose={() => navigation.goBack()}
        />
      }
      footer={
        <Footer
          primary={
            <Button
              icon="checkmark"
              label={t('scaffolds.editor.save')}
              onPress={() => form.handleSubmit(saveScaffold, revealClassError)()}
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
      <ErectorFields form={form} scaffolds={scaffolds} />
    </FormScreen>
  );
}
