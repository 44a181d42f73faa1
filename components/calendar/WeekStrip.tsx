import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chevron } from '@/components/ui/Chevron';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { getIsoWeekday } from '@/domain/calendarDate';
import type { CheckDay } from '@/domain/checkCalendar';
import type { CalendarDate } from '@/types/records';
import { formatWeekday } from '@/utils/formatDate';

import { DayMark } from './DayMark';

type WeekStripProps = {
  /** The last one is today. */
  dates: CalendarDate[];
  /** Empty while loading. */
  days: CheckDay[];
  onPress: () => void;
};

export function WeekStrip({ dates, days, onPress }: WeekStripProps) {
  const { t } = useTranslation();
  const dayLabels = days
    .filter((day) => day.state !== 'not_required')
    .map(
      (day) => `${formatWeekday(t, getIsoWeekday(day.date), 'long')}: ${t(`calendar.state.${day.state}`)}`,
    );

  return (
    <Touchable
      aria-label={[t('calendar.title'), ...dayLabels].join(', ')}
      onPress={onPress}
      style={styles.strip}
    >
      {dates.map((date, index) => {
        const isToday = index === dates.length - 1;
        return (
          <View key={date} style={styles.day}>
            <DayMark state={days.find((day) => day.date === date)?.state ?? 'not_required'} />
            <Text variant={isToday ? 'captionBold' : 'caption'} color={isToday ? 'text' : 'textSecondary'}>
              {formatWeekday(t, getIsoWeekday(date), 'narrow')}
            </Text>
          </View>
        );
      })}
      <View style={styles.chevron}>
        <Chevron />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  chevron: { paddingTop: 7 },
});
