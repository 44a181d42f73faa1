import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { PressHandler } from '@/hooks/useAsyncPress';

type ErrorStateProps = { title?: string; message?: string; onRetry?: PressHandler };

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="error"
      title={title ?? t('common.errorTitle')}
      message={message ?? t('errors.unknown')}
    >
      {onRetry && <Button variant="outline" icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}
