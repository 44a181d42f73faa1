import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { CheckDay } from '@/domain/checkCalendar';
import { createThemedStyles } from '@/hooks/useTheme';

import { DayMark } from './DayMark';

const COUNTED_STATES = ['checked', 'defect', 'unused', 'missed'] as const;

export function MonthLegend({ days }: { days: CheckDay[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      {COUNTED_STATES.map((state) => (
        <View key={state} style={styles.entry}>
          <DayMark state={state} size={24} />
          <Text variant="small" style={styles.label}>
            {t(`calendar.count.${state}`, { dayCount: days.filter((day) => day.state === state).length })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  entry: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
}));
