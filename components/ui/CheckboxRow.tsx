import { Icon } from '@/components/ui/Icon';
import { ToggleRow, type ToggleProps } from '@/components/ui/ToggleRow';

export function CheckboxRow(props: ToggleProps) {
  const indicator = (
    <Icon
      name={props.value ? 'checkbox' : 'square-outline'}
      size={28}
      color={props.value ? 'accent' : 'inputBorder'}
    />
  );
  return <ToggleRow {...props} role="checkbox" indicator={indicator} />;
}
