import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { SegmentRow } from '@/components/ui/SegmentRow';
import { SelectField } from '@/components/ui/SelectField';
import {
  convertToKilogramsPerSquareMetre,
  getMaxLoad,
  getMinWidthMetres,
  SCAFFOLD_CLASSES,
  WIDTH_CLASSES,
} from '@/domain/scaffoldClasses';
import { parseLoad, type ScaffoldFormInput, type ScaffoldFormOutput } from '@/domain/scaffoldForm';
import { isSameConfiguration } from '@/domain/scaffoldStatus';
import type { Configuration } from '@/types/records';
import { formatDecimal } from '@/utils/formatText';

type ConfigurationFieldsProps = {
  form: UseFormReturn<ScaffoldFormInput, unknown, ScaffoldFormOutput>;
  /** The configuration that the current release covers, or null without a release. */
  releasedConfiguration: Configuration | null;
};

export function ConfigurationFields({ form, releasedConfiguration }: ConfigurationFieldsProps) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [scaffold_class, loadText, width_class] = useWatch({
    control,
    name: ['scaffold_class', 'load_kn_m2', 'width_class'],
  });
  const maxLoad = scaffold_class === null ? null : getMaxLoad(scaffold_class);
  const endsRelease =
    releasedConfiguration !== null &&
    scaffold_class !== null &&
    !isSameConfiguration(releasedConfiguration, {
      scaffold_class,
      load_kn_m2: parseLoad(loadText),
      width_class,
    });

  const classSegments = SCAFFOLD_CLASSES.map((value) => ({
    value,
    label: String(value),
    detail: String(convertToKilogramsPerSquareMetre(getMaxLoad(value))),
  }));

  function selectClass(selectedClass: number) {
    if (selectedClass === scaffold_class) return;
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('scaffold_class', selectedClass, options);
    setValue('load_kn_m2', formatDecimal(t, getMaxLoad(selectedClass)), options);
  }

  return (
    <>
      <Controller
        control={control}
        name="scaffold_class"
        render={({ field, fieldState }) => (
          <Field
            label={t('terms.loadClass')}
            labelDetail={t('scaffolds.editor.classDetail')}
            error={fieldState.error?.message}
            focusRef={field.ref}
          >
            <SegmentRow
              label={t('terms.loadClass')}
              role="radio"
              segments={classSegments}
              isSelected={(value) => value === field.value}
              onPress={selectClass}
            />
          </Field>
        )}
      />
      {maxLoad !== null && (
        <FormTextField
          control={control}
          name="load_kn_m2"
          label={t('scaffolds.editor.load')}
          hint={t('scaffolds.editor.loadHint', {
            load: formatDecimal(t, maxLoad),
            kilograms: convertToKilogramsPerSquareMetre(maxLoad),
          })}
          icon="barbell-outline"
          suffix="kN/m²"
          inputMode="decimal"
        />
      )}
      <Controller
        control={control}
        name="width_class"
        render={({ field }) => (
          <SelectField
            label={t('terms.widthClass')}
            labelDetail={t('common.optional')}
            icon="resize-outline"
            options={[
              { value: null, label: t('common.notSpecified') },
              ...WIDTH_CLASSES.map((value) => ({
                value,
                label: value,
                description: t('scaffolds.editor.minWidth', {
                  metres: formatDecimal(t, getMinWidthMetres(value)),
                }),
              })),
            ]}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {endsRelease && (
        <Notice
          tone="yellow"
          icon="warning-outline"
          title={t('scaffolds.editor.endsReleaseTitle')}
          message={t('scaffolds.editor.endsReleaseMessage')}
        />
      )}
    </>
  );
}
