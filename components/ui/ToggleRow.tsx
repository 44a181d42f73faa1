import type { ReactNode } from 'react';

import { RowContent, rowStyles, type RowContentProps } from '@/components/ui/RowContent';
import { Touchable } from '@/components/ui/Touchable';
import { playSelectionHaptic } from '@/utils/haptics';

export type ToggleProps = RowContentProps & {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

type ToggleRowProps = ToggleProps & { role: 'checkbox' | 'switch' | 'radio'; indicator: ReactNode };

/** The whole row is the control, so that it can be hit in gloves. */
export function ToggleRow({ role, indicator, value, onChange, disabled, ...contentProps }: ToggleRowProps) {
  function handlePress() {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Touchable
      role={role}
      aria-label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={handlePress}
      style={rowStyles.row}
    >
      <RowContent {...contentProps} />
      {indicator}
    </Touchable>
  );
}
