import Ionicons from '@expo/vector-icons/Ionicons';

import { resolveColor, type ThemeColor } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icon';

export type { IconName };

type IconProps = { name: IconName; size?: number; color?: ThemeColor };

/** Hidden from screen readers: the text or the control around it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={resolveColor(theme, color)} />;
}
