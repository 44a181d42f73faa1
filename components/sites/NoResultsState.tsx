import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoResultsState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="noResults"
      title={t('sites.search.emptyTitle')}
      message={t('sites.search.emptyMessage')}
    />
  );
}
