import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radius, spacing, type Tone } from '@/constants/theme';
import type { DueItem } from '@/domain/dueItems';
import { DUE_PERIODS, type DuePeriod } from '@/domain/dueSections';
import { useTheme } from '@/hooks/useTheme';

const TONES: Record<DuePeriod, Tone> = { overdue: 'overdue', today: 'accent', upcoming: 'grey' };

export function DueCounts({ itemsByPeriod }: { itemsByPeriod: Record<DuePeriod, DueItem[]> }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <View style={styles.row}>
      {DUE_PERIODS.map((period) => {
        const itemCount = itemsByPeriod[period].length;
        const tone = itemCount === 0 ? 'grey' : TONES[period];
        return (
          <View
            key={period}
            accessible
            style={[
              styles.tile,
              period === 'upcoming' && styles.upcomingTile,
              { backgroundColor: tones[tone].tint },
            ]}
          >
            <Text variant="pageTitle" color={tone}>
              {itemCount}
            </Text>
            <Text variant="captionBold" color={tone}>
              {t(`due.period.${period}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    padding: 10,
    borderRadius: radius.card,
  },
  // The other labels are single words, which shrinking would break.
  upcomingTile: { flexShrink: 1 },
});
