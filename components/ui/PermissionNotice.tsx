import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';

type Permission = 'camera' | 'gallery' | 'location' | 'notifications';

type PermissionNoticeProps = { permission: Permission };

const ICONS: Record<Permission, IconName> = {
  camera: 'camera-outline',
  gallery: 'images-outline',
  location: 'location-outline',
  notifications: 'notifications-off-outline',
};

/** Explains a denied permission and links to the system settings. */
export function PermissionNotice({ permission }: PermissionNoticeProps) {
  const { t } = useTranslation();
  const { systemApps } = useServices();
  return (
    <Notice
      tone="yellow"
      icon={ICONS[permission]}
      title={t(`common.permission.${permission}.title`)}
      message={t(`common.permission.${permission}.message`)}
      action={{ label: t('common.openSettings'), onPress: () => void systemApps.openSettings() }}
    />
  );
}
