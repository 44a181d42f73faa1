import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipGroup';
import { FormTextField } from '@/components/ui/FormTextField';
import { PageTitle } from '@/components/ui/PageTitle';
import type { ScaffoldFields, ScaffoldOverview } from '@/domain/overview';
import type { ScaffoldFormInput, ScaffoldFormOutput } from '@/domain/scaffoldForm';

type ErectorFieldsProps = {
  form: UseFormReturn<ScaffoldFormInput, unknown, ScaffoldFormOutput>;
  /** The site's scaffolds, whose erectors are suggested. */
  scaffolds: ScaffoldOverview[];
};

const MAX_SUGGESTION_COUNT = 3;

function listSuggestions(scaffolds: ScaffoldOverview[]): [string, ScaffoldFields][] {
  const scaffoldsByErector = new Map<string, ScaffoldFields>();
  for (const { scaffold } of scaffolds) {
    if (scaffold.erector) scaffoldsByErector.set(scaffold.erector, scaffold);
  }
  return [...scaffoldsByErector].slice(-MAX_SUGGESTION_COUNT);
}

export function ErectorFields({ form: { control, setValue }, scaffolds }: ErectorFieldsProps) {
  const { t } = useTranslation();
  const suggestions = useWatch({ control, name: 'erector' }) === '' ? listSuggestions(scaffolds) : [];
  const fieldProps = { control, labelDetail: t('common.optional') };

  function copyErector(source: ScaffoldFields) {
    for (const name of ['erector', 'erector_address', 'erector_phone'] as const) {
      setValue(name, source[name] ?? '', { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <PageTitle variant="title" title={t('terms.erector')} subtitle={t('scaffolds.editor.erectorHint')} />
      {suggestions.length > 0 && (
        <ChipRow label={t('scaffolds.editor.knownErectors')}>
          {suggestions.map(([erector, source]) => (
            <Chip key={erector} label={erector} onPress={() => copyErector(source)} />
          ))}
        </ChipRow>
      )}
      <FormTextField
        {...fieldProps}
        name="erector"
        label={t('scaffolds.editor.erectorCompany')}
        icon="business-outline"
        autoCapitalize="words"
      />
      <FormTextField
        {...fieldProps}
        name="erector_address"
        label={t('scaffolds.editor.erectorAddress')}
        icon="home-outline"
        autoCapitalize="words"
      />
      <FormTextField
        {...fieldProps}
        name="erector_phone"
        label={t('scaffolds.editor.erectorPhone')}
        icon="call-outline"
        inputMode="tel"
      />
    </>
  );
}
