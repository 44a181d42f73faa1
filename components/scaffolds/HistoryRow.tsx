import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import {
  type Appearance,
  DEFECT_APPEARANCE,
  EVENT_APPEARANCE,
  RESULT_APPEARANCE,
  UNSENT_APPEARANCE,
} from '@/constants/statusAppearance';
import { useToday } from '@/hooks/useSnapshot';
import type { HistoryEntry } from '@/services/historyService';
import type { Inspection } from '@/types/records';
import { formatRelativeDateTime } from '@/utils/formatDate';
import { joinDetails, joinLines } from '@/utils/formatText';
import { hasEqualJson } from '@/utils/structuralEquality';

type Description = Appearance & {
  title: string;
  author: string | null;
  company?: string;
  note: string | null;
};

function formatInspectionTitle(t: TFunction, { kind, result, answers }: Inspection): string {
  if (kind === 'qualified') return t('scaffolds.history.qualified', { result: t(`terms.result.${result}`) });
  const count = answers.filter((answer) => answer.value === 'no').length;
  const outcome = count > 0 ? t('scaffolds.card.defectCount', { count }) : t('terms.result.ok');
  return `${t('terms.inspectionKind.daily')}: ${outcome}`;
}

function describeEntry(t: TFunction, { kind, record }: HistoryEntry): Description {
  switch (kind) {
    case 'inspection':
      return {
        ...RESULT_APPEARANCE[record.result],
        title: formatInspectionTitle(t, record),
        author: record.inspector_name,
        company: record.kind === 'daily' ? record.inspector_company : undefined,
        note: null,
      };
    case 'defect':
      return {
        ...DEFECT_APPEARANCE[record.color],
        title: `${t('terms.defect')}: ${t(`terms.defectColor.${record.color}`)}`,
        author: record.reporter_name,
        note: record.description,
      };
    case 'closing':
      return {
        tone: 'grey',
        icon: 'build',
        title: t('scaffolds.history.closing'),
        author: record.closer_name,
        note: record.description,
      };
    case 'event':
      return {
        ...EVENT_APPEARANCE[record.kind],
        title: t(`terms.eventKind.${record.kind}`),
        author: record.reporter_name,
        note: record.note,
      };
  }
}

/** Each reading of the history creates new entries, so they are compared by value. */
export const HistoryRow = memo(function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { kind, record, occurredAt, syncState } = entry;
  const { author, company, note, ...rowProps } = describeEntry(t, entry);
  // An event has no screen of its own, so its row holds the whole note.
  const hasDetailScreen = kind !== 'event';

  function openDetail() {
    if (kind === 'inspection') navigation.navigate('InspectionDetail', { inspectionId: record.id });
    else navigation.navigate('DefectDetail', { defectId: record.id });
  }

  return (
    <ListRow
      {...rowProps}
      subtitle={joinLines(joinDetails(formatRelativeDateTime(t, occurredAt, today), author), company)}
      onPress={hasDetailScreen ? openDetail : undefined}
    >
      {(note !== null || syncState !== 'synced') && (
        <>
          {note !== null && (
            <Text variant="small" numberOfLines={hasDetailScreen ? 2 : undefined}>
              {note}
            </Text>
          )}
          {syncState !== 'synced' && (
            <Pill label={t(`terms.syncState.${syncState}`)} {...UNSENT_APPEARANCE[syncState]} />
          )}
        </>
      )}
    </ListRow>
  );
}, hasEqualJson);
