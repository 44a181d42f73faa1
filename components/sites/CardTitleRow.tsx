import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chevron } from '@/components/ui/Chevron';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

type CardTitleRowProps = { title: string; subtitle: string | null; leading?: ReactNode };

/** The first row of a card that opens a site or a scaffold. */
export function CardTitleRow({ title, subtitle, leading }: CardTitleRowProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={4}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Chevron />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
});
