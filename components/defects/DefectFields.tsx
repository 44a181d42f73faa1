import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateChoiceField } from '@/components/forms/DateChoiceField';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipGroup';
import { FormTextField } from '@/components/ui/FormTextField';
import { OptionGroup } from '@/components/ui/OptionGroup';
import { getDefectSuggestions } from '@/constants/defectSuggestions';
import { DEFECT_APPEARANCE } from '@/constants/statusAppearance';
import { addDays } from '@/domain/calendarDate';
import type { Finding } from '@/domain/checklistDraft';
import { appendSuggestion, DEFECT_COLORS, type DefectValues, type ValidDefect } from '@/domain/defectForm';
import { useToday } from '@/hooks/useSnapshot';

type DefectFieldsProps = {
  form: UseFormReturn<DefectValues, unknown, ValidDefect>;
  finding: Finding | undefined;
};

const DUE_DAY_COUNTS = [1, 3, 7, 14];

/** The description with its suggestions, the colour, and the due date of a yellow defect. */
export function DefectFields({ form, finding }: DefectFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { control } = form;
  const color = useWatch({ control, name: 'color' });
  const suggestions = getDefectSuggestions(finding?.questionKey).map((key) =>
    t(`defects.suggestions.${key}`),
  );

  function addSuggestion(suggestion: string): void {
    form.setValue('description', appendSuggestion(form.getValues('description'), suggestion), {
      shouldValidate: true,
    });
  }

  return (
    <>
      <View>
        <FormTextField
          control={control}
          name="description"
          multiline
          label={t('defects.editor.description')}
          placeholder={t('defects.editor.descriptionPlaceholder')}
        />
        <ChipRow label={t('defects.editor.suggestions')}>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => addSuggestion(suggestion)} />
          ))}
        </ChipRow>
      </View>
      <Controller
        control={control}
        name="color"
        rules={{ deps: ['photos', 'dueOn'] }}
        render={({ field, fieldState }) => (
          <OptionGroup
            label={t('defects.editor.color')}
            options={DEFECT_COLORS.map((value) => ({
              ...DEFECT_APPEARANCE[value],
              value,
              title: t(`terms.defectColor.${value}`),
              description: t(`defects.colorHint.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            focusRef={field.ref}
          />
        )}
      />
      {color === 'yellow' && (
        <Controller
          control={control}
          name="dueOn"
          render={({ field, fieldState }) => (
            <DateChoiceField
              label={t('defects.editor.dueOn')}
              minimumDate={today}
              choices={DUE_DAY_COUNTS.map((count) => ({
                value: addDays(today, count),
                label: count === 1 ? t('common.tomorrow') : t('common.dayCount', { count }),
              }))}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
              focusRef={field.ref}
            />
          )}
        />
      )}
    </>
  );
}
