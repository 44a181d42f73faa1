import { Icon } from '@/components/ui/Icon';
import type { ThemeColor } from '@/constants/theme';

/** Marks a row or card that opens another screen. */
export function Chevron({ color = 'inputBorder' }: { color?: ThemeColor }) {
  return <Icon name="chevron-forward" size={18} color={color} />;
}
