import { useTranslation } from 'react-i18next';

import { MonthView } from '@/components/calendar/MonthView';
import { DetailHeader } from '@/components/navigation/DetailHeader';
import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useScaffold } from '@/hooks/useSnapshot';
import type { ScreenProps } from '@/types/navigation';

export function CheckCalendarScreen({ route }: ScreenProps<'CheckCalendar'>) {
  const { t } = useTranslation();
  const match = useScaffold(route.params.scaffoldId);
  if (!match) return <UnavailableScreen />;

  const { scaffold } = match.overview;
  const { site, isDownloaded } = match.siteOverview;
  return (
    <Screen header={<DetailHeader title={t('calendar.title')} subtitle={scaffold.label} />}>
      {isDownloaded ? <MonthView site={site} scaffold={scaffold} /> : <LoadingState />}
    </Screen>
  );
}
