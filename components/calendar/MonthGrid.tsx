import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { toLocalDate } from '@/domain/calendarDate';
import { type CheckDay, DAYS_PER_WEEK, splitIntoWeeks } from '@/domain/checkCalendar';
import { createThemedStyles } from '@/hooks/useTheme';
import type { CalendarDate } from '@/types/records';
import { formatLongDate, formatWeekday } from '@/utils/formatDate';

import { DayMark } from './DayMark';

type MonthGridProps = {
  days: CheckDay[];
  today: CalendarDate;
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

const MARK_SIZE = 26;

export function MonthGrid({ days, today, selectedDate, onSelect }: MonthGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderDay({ date, state }: CheckDay) {
    const isFuture = date > today;
    const isSelected = date === selectedDate;
    const dateLabel = formatLongDate(t, date);
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={isFuture ? dateLabel : `${dateLabel}: ${t(`calendar.state.${state}`)}`}
        aria-checked={isSelected}
        disabled={isFuture}
        onPress={() => onSelect(date)}
        style={[styles.cell, styles.day, isSelected && styles.selected]}
      >
        <Text variant={date === today ? 'label' : 'small'} color={date === today ? 'accent' : 'text'}>
          {toLocalDate(date).getDate()}
        </Text>
        {!isFuture && <DayMark state={state} size={MARK_SIZE} />}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('calendar.title')}>
      <View aria-hidden style={styles.week}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
          <Text key={index} variant="captionBold" color="textSecondary" align="center" style={styles.cell}>
            {formatWeekday(t, index + 1, 'narrow')}
          </Text>
        ))}
      </View>
      {splitIntoWeeks(days).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, index) => (day ? renderDay(day) : <View key={index} style={styles.cell} />))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { flexDirection: 'row', paddingBottom: spacing.xs },
  cell: { width: `${100 / DAYS_PER_WEEK}%` },
  day: {
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.input,
    paddingVertical: 3,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.control,
  },
  selected: { borderColor: colors.primary },
}));
