import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { addDays } from '@/domain/calendarDate';
import { getMonthRange } from '@/domain/checkCalendar';
import type { CalendarDate } from '@/types/records';
import { formatMonth } from '@/utils/formatDate';

type MonthSwitcherProps = {
  date: CalendarDate;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  /** Receives the nearest date of the adjacent month. */
  onChange: (date: CalendarDate) => void;
};

export function MonthSwitcher({ date, minimumDate, maximumDate, onChange }: MonthSwitcherProps) {
  const { t } = useTranslation();
  const { from, to } = getMonthRange(date);
  return (
    <View style={styles.row}>
      <IconButton
        variant="fill"
        icon="chevron-back"
        label={t('calendar.previousMonth')}
        disabled={from <= minimumDate}
        onPress={() => onChange(addDays(from, -1))}
      />
      <Text role="heading" aria-live="polite" variant="title" align="center" style={styles.month}>
        {formatMonth(t, date)}
      </Text>
      <IconButton
        variant="fill"
        icon="chevron-forward"
        label={t('calendar.nextMonth')}
        disabled={to >= maximumDate}
        onPress={() => onChange(addDays(to, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  month: { flex: 1 },
});
