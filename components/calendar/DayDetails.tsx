import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { CheckDay } from '@/domain/checkCalendar';
import { formatLongDate, formatTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

import { DayMark } from './DayMark';

const MARK_SIZE = 36;

export function DayDetails({ day }: { day: CheckDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function getExplanation(): string {
    if (day.unusedEvent) return t('calendar.explanation.unused', { name: day.unusedEvent.reporter_name });
    if (day.state === 'missed' || day.state === 'due') return t(`calendar.explanation.${day.state}`);
    if (day.isSiteArchived) return t('calendar.explanation.archived');
    return t(day.isWorkingDay ? 'calendar.explanation.notReleased' : 'calendar.explanation.noWorkingDay');
  }

  return (
    <>
      <SectionHeader title={formatLongDate(t, day.date)} />
      <ListGroup>
        {day.checks.map((check) => (
          <ListRow
            key={check.id}
            leading={<DayMark state={check.result === 'defects' ? 'defect' : 'checked'} size={MARK_SIZE} />}
            title={check.inspector_name}
            subtitle={joinDetails(check.inspector_company, t(`terms.result.${check.result}`))}
            value={formatTime(check.performed_at)}
            onPress={() => navigation.navigate('InspectionDetail', { inspectionId: check.id })}
          />
        ))}
        {day.checks.length === 0 && (
          <ListRow
            leading={<DayMark state={day.state} size={MARK_SIZE} />}
            title={t(`calendar.state.${day.state}`)}
            subtitle={getExplanation()}
          />
        )}
      </ListGroup>
    </>
  );
}
