import { useTranslation } from 'react-i18next';

import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Field, type FieldBinding } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { EVENT_APPEARANCE } from '@/constants/statusAppearance';
import type { Defect, ScaffoldEvent } from '@/types/records';
import { formatDate } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

type BlockTicksProps = FieldBinding<string[]> & { events: ScaffoldEvent[]; defects: Defect[] };

export function BlockTicks({ events, defects, value, onChange, ...fieldProps }: BlockTicksProps) {
  const { t } = useTranslation();

  function getToggleProps(blockId: string) {
    return {
      value: value.includes(blockId),
      onChange: (isTicked: boolean) =>
        onChange(isTicked ? [...value, blockId] : value.filter((id) => id !== blockId)),
    };
  }

  return (
    <Field {...fieldProps} label={t('inspections.qualified.ticks')}>
      <ListGroup>
        {events.map((event) => (
          <CheckboxRow
            key={event.id}
            {...EVENT_APPEARANCE[event.kind]}
            title={t(`terms.eventKind.${event.kind}`)}
            subtitle={joinDetails(formatDate(event.occurred_on), event.reporter_name, event.note)}
            {...getToggleProps(event.id)}
          />
        ))}
        {defects.map((defect) => (
          <CheckboxRow
            key={defect.id}
            icon="hammer"
            tone="red"
            title={defect.description}
            subtitle={joinDetails(t('defects.closedBy', { name: defect.closer_name }), defect.closed_remark)}
            {...getToggleProps(defect.id)}
          />
        ))}
      </ListGroup>
    </Field>
  );
}
