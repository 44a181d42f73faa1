import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionGroup } from '@/components/ui/OptionGroup';
import { ROLES } from '@/domain/accountForms';
import type { Role } from '@/types/records';

type RoleFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Role>;
};

export function RoleField<Values extends FieldValues, Output>({
  control,
  name,
}: RoleFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <OptionGroup<Role>
      label={t('auth.fields.role')}
      hint={t('auth.qualificationNote')}
      error={fieldState.error?.message}
      focusRef={field.ref}
      options={ROLES.map((role) => ({
        value: role,
        title: t(`terms.role.${role}`),
        description: t(`auth.roleDescription.${role}`),
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
