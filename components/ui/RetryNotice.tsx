import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

/** A failed read within a screen whose other parts still work. */
export function RetryNotice({ message, onRetry }: { message: string; onRetry: () => void }) {
  const { t } = useTranslation();
  return <Notice tone="red" message={message} action={{ label: t('common.retry'), onPress: onRetry }} />;
}
