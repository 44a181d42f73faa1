import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateField } from '@/components/ui/DateField';
import type { CalendarDate } from '@/types/records';

type DateChoiceFieldProps = ComponentProps<typeof DateField> & {
  choices: { value: CalendarDate; label: string }[];
};

/** A date field with the usual dates as chips beneath it. */
export function DateChoiceField({ choices, ...fieldProps }: DateChoiceFieldProps) {
  const { label, value, onChange } = fieldProps;
  return (
    <View>
      <DateField {...fieldProps} />
      <ChipGroup label={label} options={choices} value={value} onChange={onChange} />
    </View>
  );
}
