import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Field, type FieldBinding } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { STATUS_APPEARANCE } from '@/constants/statusAppearance';
import type { ScaffoldOverview } from '@/domain/overview';
import { formatStatus } from '@/utils/formatScaffold';
import { joinDetails } from '@/utils/formatText';

type ScaffoldSelectionProps = FieldBinding<string[]> & { scaffolds: ScaffoldOverview[] };

const FIRST_PAGE_SIZE = 12;

export function ScaffoldSelection({ scaffolds, value, onChange, ...fieldProps }: ScaffoldSelectionProps) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const allIds = scaffolds.map(({ scaffold }) => scaffold.id);

  return (
    <Field
      {...fieldProps}
      label={t('events.scaffolds')}
      labelDetail={t('common.progress', { value: value.length, total: scaffolds.length })}
    >
      <ListGroup>
        {scaffolds.length > 1 && (
          <CheckboxRow
            title={t('events.allScaffolds')}
            value={value.length >= scaffolds.length}
            onChange={(isSelected) => onChange(isSelected ? allIds : [])}
          />
        )}
        {scaffolds.slice(0, visibleCount).map(({ scaffold, status }) => (
          <CheckboxRow
            key={scaffold.id}
            {...STATUS_APPEARANCE[status]}
            title={scaffold.label}
            subtitle={joinDetails(formatStatus(t, status), scaffold.location_text)}
            value={value.includes(scaffold.id)}
            onChange={(isSelected) =>
              onChange(isSelected ? [...value, scaffold.id] : value.filter((id) => id !== scaffold.id))
            }
          />
        ))}
      </ListGroup>
      {scaffolds.length > visibleCount && (
        <Button
          variant="text"
          label={t('events.showMore')}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </Field>
  );
}
