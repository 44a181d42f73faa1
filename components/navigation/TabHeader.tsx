import { useTranslation } from 'react-i18next';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Header } from '@/components/ui/Header';
import { useSnapshot, useToday } from '@/hooks/useSnapshot';
import { formatLongDate } from '@/utils/formatDate';

export function TabHeader() {
  const { t } = useTranslation();
  const company = useSnapshot((snapshot) => snapshot.profile.company);
  const today = useToday();
  return <Header title={company} subtitle={formatLongDate(t, today)} trailing={<SyncBadge />} />;
}
