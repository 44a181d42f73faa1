import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { SCAFFOLD_TYPES } from '@/domain/scaffoldClasses';
import type { ScaffoldFormInput, ScaffoldFormOutput } from '@/domain/scaffoldForm';
import { useToday } from '@/hooks/useSnapshot';

type ScaffoldDetailFieldsProps = { control: Control<ScaffoldFormInput, unknown, ScaffoldFormOutput> };

export function ScaffoldDetailFields({ control }: ScaffoldDetailFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const optional = t('common.optional');
  return (
    <>
      <Controller
        control={control}
        name="scaffold_type"
        render={({ field }) => (
          <SelectField
            label={t('scaffolds.editor.type')}
            labelDetail={optional}
            icon="grid-outline"
            options={[
              { value: null, label: t('common.notSpecified') },
              ...SCAFFOLD_TYPES.map((value) => ({ value, label: t(`terms.scaffoldType.${value}`) })),
            ]}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="location_text"
        label={t('scaffolds.editor.location')}
        labelDetail={optional}
        placeholder={t('scaffolds.editor.locationPlaceholder')}
        icon="location-outline"
      />
      <Controller
        control={control}
        name="erected_on"
        render={({ field }) => (
          <DateField
            label={t('scaffolds.editor.erectedOn')}
            value={field.value}
            onChange={field.onChange}
            maximumDate={today}
          />
        )}
      />
      <FormTextField
        control={control}
        name="usage_restrictions"
        label={t('scaffolds.editor.restrictions')}
        labelDetail={optional}
        hint={t('scaffolds.editor.restrictionsHint')}
        multiline
      />
    </>
  );
}
