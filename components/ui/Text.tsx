import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { resolveColor, typography, type TextVariant, type ThemeColor } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ThemeColor;
  align?: 'left' | 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps) {
  const theme = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[typography[variant], { color: resolveColor(theme, color), textAlign: align }, style]}
    />
  );
}
