import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { Mutation } from '@/domain/mutations';
import { forbidsUse, type OutboxItem } from '@/domain/outboxItems';
import { useToday } from '@/hooks/useSnapshot';

import { formatItemSubtitle, formatItemTitle } from './outboxTexts';

const ICONS: Record<Mutation['kind'], IconName> = {
  edit_profile: 'person-outline',
  create_site: 'business-outline',
  edit_site: 'business-outline',
  create_scaffold: 'grid-outline',
  edit_scaffold: 'grid-outline',
  dismantle_scaffold: 'grid-outline',
  create_inspection: 'checkbox-outline',
  create_defect: 'warning-outline',
  close_defect: 'build-outline',
  report_event: 'flag-outline',
  upload_photo: 'image-outline',
};

type WaitingItemRowProps = { item: OutboxItem; onPress: () => void };

export function WaitingItemRow({ item, onPress }: WaitingItemRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ListRow
      icon={ICONS[item.mainEntry.mutation.kind]}
      tone={item.entries.some((entry) => forbidsUse(entry.mutation)) ? 'red' : 'accent'}
      title={formatItemTitle(t, item)}
      subtitle={formatItemSubtitle(t, item, today)}
      trailing={<Icon name="time-outline" color="textSecondary" />}
      onPress={onPress}
    />
  );
}
