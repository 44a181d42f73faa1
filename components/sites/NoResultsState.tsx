import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoResultsState({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="noResults"
      title={t('sites.search.emptyTitle')}
      message={t('sites.search.emptyMessage')}
    >
      <Button variant="outline" label={t('sites.search.showAll')} onPress={onClear} />
    </EmptyState>
  );
}
