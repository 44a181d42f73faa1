import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { Text } from '@/components/ui/Text';
import { spacing, type Tone } from '@/constants/theme';
import { addDays, listDates } from '@/domain/calendarDate';
import { type CheckDay, DAYS_PER_WEEK } from '@/domain/checkCalendar';
import type { ScaffoldOverview } from '@/domain/overview';
import { useCheckCalendar } from '@/hooks/useCheckCalendar';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToday } from '@/hooks/useSnapshot';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Site } from '@/types/records';
import { formatTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

import { WeekStrip } from './WeekStrip';

type DailyCheckCardProps = { overview: ScaffoldOverview; site: Site };

/** A passed check is green only on a scaffold that may be used. */
function getTodayTone({ todayCheck, status }: ScaffoldOverview, day: CheckDay | undefined): Tone {
  if (todayCheck === 'due') return 'accent';
  if (day?.state === 'defect') return 'yellow';
  return day?.state === 'checked' && status === 'released' ? 'green' : 'grey';
}

export function DailyCheckCard({ overview, site }: DailyCheckCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const today = useToday();
  const from = addDays(today, 1 - DAYS_PER_WEEK);
  const query = useCheckCalendar(site, overview.scaffold, from, today);
  // An incomplete download would show days as missed whose checks have not arrived yet.
  const isDownloaded = overview.status !== 'loading';
  const days = query.phase === 'loaded' && isDownloaded ? query.data : [];
  const currentDay = days.find((day) => day.date === today);

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {t('terms.inspectionKind.daily')}
        </Text>
        <Pill
          label={isDownloaded ? t(`calendar.today.${overview.todayCheck}`) : t('common.loading')}
          tone={getTodayTone(overview, currentDay)}
        />
      </View>
      {query.phase === 'failed' ? (
        <RetryNotice message={getErrorMessage(query.error)} onRetry={query.retry} />
      ) : (
        <WeekStrip
          dates={listDates(from, today)}
          days={days}
          onPress={() => navigation.navigate('CheckCalendar', { scaffoldId: overview.scaffold.id })}
        />
      )}
      {currentDay?.checks.map((check) => (
        <View key={check.id} style={styles.check}>
          <Avatar name={check.inspector_name} size={32} />
          <Text variant="small" style={styles.inspector}>
            {joinDetails(check.inspector_name, check.inspector_company)}
          </Text>
          <Text variant="small" color="textSecondary">
            {formatTime(check.performed_at)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  check: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  inspector: { flex: 1 },
}));
