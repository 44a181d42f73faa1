import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

type EmptyStateProps = {
  illustration?: IllustrationName;
  title: string;
  message?: string;
  /** The buttons, stacked at full width. */
  children?: ReactNode;
};

export function EmptyState({ illustration = 'scaffold', title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <View style={styles.stack}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.stack}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  stack: { alignSelf: 'stretch', gap: spacing.sm },
});
