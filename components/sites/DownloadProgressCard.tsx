import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Shown only while a pull has further pages. */
export function DownloadProgressCard() {
  const { t } = useTranslation();
  const progress = useSyncStatus((status) => status.downloadProgress);
  if (progress === null) return null;
  const percent = Math.round(progress * 100);
  return (
    <Card>
      <Text variant="label">{t('sites.download.progress', { percent })}</Text>
      <ProgressBar value={percent} total={100} label={t('sites.download.loading')} isCountShown={false} />
    </Card>
  );
}
