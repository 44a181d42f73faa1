import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';

type DetailHeaderProps = { title: string; subtitle?: string; onOpenMenu?: () => void };

/** The header of every pushed screen that is not a form. */
export function DetailHeader({ title, subtitle, onOpenMenu }: DetailHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Header
      title={title}
      subtitle={subtitle}
      onBack={() => navigation.goBack()}
      trailing={
        <>
          <SyncBadge />
          {onOpenMenu && (
            <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={onOpenMenu} />
          )}
        </>
      }
    />
  );
}
