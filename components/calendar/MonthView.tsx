import { useState } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { spacing } from '@/constants/theme';
import { getMonthRange } from '@/domain/checkCalendar';
import type { ScaffoldFields } from '@/domain/overview';
import { useCheckCalendar } from '@/hooks/useCheckCalendar';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToday } from '@/hooks/useSnapshot';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Site } from '@/types/records';

import { DayDetails } from './DayDetails';
import { MonthGrid } from './MonthGrid';
import { MonthLegend } from './MonthLegend';
import { MonthSwitcher } from './MonthSwitcher';

type MonthViewProps = { site: Site; scaffold: ScaffoldFields };

export function MonthView({ site, scaffold }: MonthViewProps) {
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const today = useToday();
  const lastDate = scaffold.dismantled_on ?? today;
  const [selectedDate, setSelectedDate] = useState(lastDate);
  const { from, to } = getMonthRange(selectedDate);
  const query = useCheckCalendar(site, scaffold, from, to);

  if (query.phase === 'loading') return <LoadingState />;
  if (query.phase === 'failed')
    return <ErrorState message={getErrorMessage(query.error)} onRetry={query.retry} />;

  const selectedDay = query.data.find((day) => day.date === selectedDate);
  return (
    <>
      <View style={styles.panel}>
        <MonthSwitcher
          date={selectedDate}
          minimumDate={scaffold.erected_on}
          maximumDate={lastDate}
          onChange={setSelectedDate}
        />
        <MonthGrid days={query.data} today={today} selectedDate={selectedDate} onSelect={setSelectedDate} />
        <MonthLegend days={query.data} />
      </View>
      {selectedDay && <DayDetails day={selectedDay} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Seven touch targets of 48 points fit a 360-point screen only without the page margins.
  panel: {
    gap: spacing.md,
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
