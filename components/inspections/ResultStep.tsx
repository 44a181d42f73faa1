import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import type { ScaffoldOverview } from '@/domain/overview';
import type { QualifiedDraft, ResultValues } from '@/domain/qualifiedInspection';
import { isRelease } from '@/domain/scaffoldStatus';
import type { Checklist } from '@/hooks/useChecklist';
import { useFormScroll } from '@/hooks/useFormScroll';
import { type Decision, useResultForm } from '@/hooks/useResultForm';
import { formatDateTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';
import { playErrorHaptic } from '@/utils/haptics';

import { BlockTicks } from './BlockTicks';
import { DeadlineField } from './DeadlineField';
import { ResultOptions } from './ResultOptions';

type ResultStepProps = {
  overview: ScaffoldOverview;
  checklist: Checklist<QualifiedDraft>;
  onSign: (decision: Decision) => Promise<void>;
  /** Notices above the form. */
  children: ReactNode;
};

const FIELD_ORDER = ['tickedBlockIds', 'result', 'deadline', 'remarks', 'signatureName'] as const;

export function ResultStep({ overview, checklist, onSign, children }: ResultStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scrollRef, scrollToEnd } = useFormScroll();
  const { form, restriction, blocks, blockIds, result, reason, deadline, buildDecision } = useResultForm(
    overview,
    checklist,
  );
  const { control } = form;
  const { answers } = checklist;
  const previous = overview.decidingInspection;

  function showErrors(errors: FieldErrors<ResultValues>): void {
    playErrorHaptic();
    const firstInvalidField = FIELD_ORDER.find((name) => errors[name]);
    if (firstInvalidField) form.setFocus(firstInvalidField);
  }

  function areAllBlocksTicked(tickedIds: string[]): boolean {
    return blockIds.every((id) => tickedIds.includes(id));
  }

  function signInspection(): Promise<void> {
    return form.handleSubmit((values) => onSign(buildDecision(values)), showErrors)();
  }

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={
        <Header
          title={t('terms.inspectionKind.qualified')}
          subtitle={joinDetails(overview.scaffold.label, t(`terms.reason.${reason}`))}
          onBack={() => navigation.goBack()}
          progress={{ value: answers.length, total: answers.length }}
        />
      }
      footer={
        <Footer
          primary={
            <Button
              variant={result === 'not_released' ? 'danger' : 'primary'}
              icon={result === 'not_released' ? 'hand-left' : 'ribbon'}
              label={t(`inspections.sign.${result ?? 'undecided'}`)}
              onPress={signInspection}
            />
          }
        />
      }
    >
      {children}
      {previous?.result === 'not_released' && (
        <Notice
          tone="yellow"
          title={t('inspections.qualified.previousRefusal')}
          message={joinDetails(
            formatDateTime(previous.performed_at),
            previous.inspector_name,
            previous.remarks,
          )}
        />
      )}
      {blockIds.length > 0 && (
        <Controller
          control={control}
          name="tickedBlockIds"
          render={({ field, fieldState }) => (
            <BlockTicks
              {...blocks}
              value={field.value}
              onChange={(tickedIds) => {
                field.onChange(tickedIds);
                if (result && areAllBlocksTicked(tickedIds)) scrollToEnd();
              }}
              error={fieldState.error?.message}
              focusRef={field.ref}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="result"
        rules={{ deps: ['tickedBlockIds', 'remarks'] }}
        render={({ field, fieldState }) => (
          <ResultOptions
            answers={answers}
            restriction={restriction}
            value={result}
            onChange={(value) => {
              field.onChange(value);
              if (!isRelease(value) || areAllBlocksTicked(form.getValues('tickedBlockIds'))) scrollToEnd();
              else form.setFocus('tickedBlockIds');
            }}
            error={fieldState.error?.message}
            focusRef={field.ref}
          />
        )}
      />
      {result !== 'not_released' && (
        <Controller
          control={control}
          name="deadline"
          render={({ field, fieldState }) => (
            <DeadlineField
              value={deadline}
              onChange={field.onChange}
              error={fieldState.error?.message}
              focusRef={field.ref}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="remarks"
        multiline
        icon="chatbox-outline"
        label={t(result === 'conditional' ? 'inspections.conditions' : 'inspections.remarks')}
        placeholder={t(`inspections.remarksPlaceholder.${result ?? 'released'}`)}
      />
      <FormTextField
        control={control}
        name="signatureName"
        icon="create-outline"
        label={t('inspections.qualified.signature')}
        hint={t('inspections.qualified.signatureHint')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormScreen>
  );
}
