import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { sizes, spacing, type ThemeColor, type Tone } from '@/constants/theme';

export type RowContentProps = {
  title: string;
  subtitle?: string;
  /** Drawn in a tinted disc of `tone`. */
  icon?: IconName;
  tone?: Tone;
  /** Replaces the disc, such as with an avatar or a thumbnail. */
  leading?: ReactNode;
  titleColor?: ThemeColor;
  /** Shown under the texts, such as a pill. */
  children?: ReactNode;
};

/** The disc and texts that list, switch and checkbox rows share. */
export function RowContent({ title, subtitle, icon, tone, leading, titleColor, children }: RowContentProps) {
  return (
    <>
      {leading ?? (icon && <IconDisc icon={icon} tone={tone} />)}
      <View style={rowStyles.texts}>
        <Text variant="bodyMedium" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={rowStyles.details}>{children}</View> : null}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  details: { marginTop: spacing.xs, gap: spacing.xs },
});
