import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { RadioMark } from '@/components/ui/RadioMark';
import { ToggleRow } from '@/components/ui/ToggleRow';

export type SelectOption<Value> = { value: Value; label: string; description?: string };

type SelectSheetProps<Value> = {
  isVisible: boolean;
  title: string;
  /** An option with the value `null` lets the user clear an optional choice. */
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
};

export function SelectSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectSheetProps<Value>) {
  function selectValue(selectedValue: Value) {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps} isPadded={false}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ToggleRow
              key={String(option.value)}
              role="radio"
              title={option.label}
              subtitle={option.description}
              value={isSelected}
              onChange={() => selectValue(option.value)}
              indicator={<RadioMark isSelected={isSelected} />}
            />
          );
        })}
      </View>
    </BottomSheet>
  );
}
