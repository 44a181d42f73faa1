import { type Control, Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { Deferred } from '@/components/ui/Deferred';
import { FormTextField } from '@/components/ui/FormTextField';
import { OptionGroup } from '@/components/ui/OptionGroup';
import { EVENT_APPEARANCE } from '@/constants/statusAppearance';
import { BLOCKING_EVENT_KINDS, type EventFormInput, type EventFormOutput } from '@/domain/eventForm';
import type { ScaffoldOverview } from '@/domain/overview';
import { useToday } from '@/hooks/useSnapshot';

import { ScaffoldSelection } from './ScaffoldSelection';

type EventFieldsProps = {
  control: Control<EventFormInput, unknown, EventFormOutput>;
  scaffolds: ScaffoldOverview[];
};

export function EventFields({ control, scaffolds }: EventFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const isNoteRequired = useWatch({ control, name: 'kind' }) === 'manual_block';
  const kindOptions = BLOCKING_EVENT_KINDS.map((value) => ({
    value,
    icon: EVENT_APPEARANCE[value].icon,
    title: t(value === 'manual_block' ? 'events.otherReason' : `terms.eventKind.${value}`),
    description: t(`events.kindHint.${value}`),
  }));

  return (
    <>
      <Controller
        control={control}
        name="kind"
        render={({ field, fieldState }) => (
          <OptionGroup
            label={t('events.kind')}
            options={kindOptions}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            focusRef={field.ref}
          />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('events.note')}
        labelDetail={isNoteRequired ? undefined : t('common.optional')}
        multiline
      />
      <Controller
        control={control}
        name="occurredOn"
        render={({ field }) => (
          <DateField
            label={t('events.date')}
            value={field.value}
            onChange={field.onChange}
            maximumDate={today}
          />
        )}
      />
      <Controller
        control={control}
        name="scaffoldIds"
        render={({ field, fieldState }) => (
          <Deferred>
            <ScaffoldSelection
              scaffolds={scaffolds}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
              focusRef={field.ref}
            />
          </Deferred>
        )}
      />
    </>
  );
}
