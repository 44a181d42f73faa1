import type { TFunction } from 'i18next';

import type { Transition } from '@/domain/datedChanges';
import { formatDate } from '@/utils/formatDate';

import type { Html } from './html';
import { renderRow, renderTables } from './reportParts';

export function renderTransitionTables<Values>(
  t: TFunction,
  transitions: Transition<Values>[],
  formatValues: (t: TFunction, values: Values) => string,
): Html[] {
  const columns = [
    { title: t('report.column.date'), widthPercent: 12 },
    { title: t('report.column.previous'), widthPercent: 44 },
    { title: t('report.column.next') },
  ];
  const rows = transitions.map(({ changed_on, previous, next }) =>
    renderRow([formatDate(changed_on), formatValues(t, previous), formatValues(t, next)]),
  );
  return renderTables(columns, rows);
}
