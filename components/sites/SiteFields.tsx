import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { FEDERAL_STATES, type SiteFormInput, type SiteFormOutput } from '@/domain/siteForm';
import { compareNames } from '@/domain/textInput';

import { LocationField } from './LocationField';
import { WeekdaysField } from './WeekdaysField';

export function SiteFields({ control }: { control: Control<SiteFormInput, unknown, SiteFormOutput> }) {
  const { t } = useTranslation();
  const stateOptions = FEDERAL_STATES.map((value) => ({
    value,
    label: t(`terms.federalState.${value}`),
  })).sort((left, right) => compareNames(left.label, right.label));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('sites.editor.name')}
        icon="business-outline"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="address"
        label={t('sites.editor.address')}
        labelDetail={t('common.optional')}
        placeholder={t('sites.editor.addressPlaceholder')}
        icon="location-outline"
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="coordinates"
        render={({ field }) => <LocationField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="working_weekdays"
        render={({ field, fieldState }) => (
          <WeekdaysField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            focusRef={field.ref}
          />
        )}
      />
      <Controller
        control={control}
        name="federal_state"
        render={({ field }) => (
          <SelectField
            label={t('sites.editor.federalState')}
            labelDetail={t('common.optional')}
            hint={t('sites.editor.federalStateHint')}
            icon="map-outline"
            options={[{ value: null, label: t('common.notSpecified') }, ...stateOptions]}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
