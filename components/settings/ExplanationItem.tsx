import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { spacing, type Tone } from '@/constants/theme';

type ExplanationItemProps = { icon: IconName; tone?: Tone; title: string; text: string };

export function ExplanationItem({ icon, tone, title, text }: ExplanationItemProps) {
  return (
    <View style={styles.item}>
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="bodyBold">{title}</Text>
        <Text variant="small" color="textSecondary">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md, paddingVertical: 2 },
  texts: { flex: 1, gap: 2 },
});
