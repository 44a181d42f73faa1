import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

type PageTitleProps = {
  title: string;
  subtitle?: string;
  /** Usually a `PillButton`. It moves under the title when both do not fit. */
  action?: ReactNode;
  /** `title` is the smaller size, for a part of a page. */
  variant?: 'pageTitle' | 'title';
};

export function PageTitle({ title, subtitle, action, variant = 'pageTitle' }: PageTitleProps) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text role="heading" variant={variant}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  texts: { flexShrink: 1, gap: 2 },
});
