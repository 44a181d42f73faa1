import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import type { ProfileForm } from '@/domain/accountForms';

import { RoleField } from './RoleField';

/** Needs a `FormProvider` whose form has the fields of `ProfileForm`. */
export function ProfileFields() {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ProfileForm>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('auth.fields.name')}
        hint={t('auth.fields.nameHint')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => setFocus('company')}
      />
      <FormTextField
        control={control}
        name="company"
        label={t('auth.fields.company')}
        icon="business-outline"
        autoComplete="organization"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <RoleField control={control} name="role" />
    </>
  );
}
