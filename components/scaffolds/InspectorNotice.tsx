import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useSitePermissions } from '@/hooks/useSnapshot';
import type { Site } from '@/types/records';

/** Tells a member who may not inspect whom to ask, or how to get a qualified person onto the site. */
export function InspectorNotice({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canInspect, canInvite } = useSitePermissions(site);
  if (canInspect) return null;

  const names = site.members.filter(({ role }) => role === 'qualified_person').map(({ name }) => name);
  if (names.length > 0) {
    return (
      <Notice icon="ribbon-outline" message={t('scaffolds.inspector.names', { names: names.join(', ') })} />
    );
  }
  if (!canInvite) return <Notice icon="ribbon-outline" message={t('scaffolds.inspector.askToInvite')} />;
  return (
    <Notice
      tone="accent"
      icon="ribbon-outline"
      message={t('scaffolds.inspector.missing')}
      action={{
        label: t('scaffolds.inspector.invite'),
        onPress: () => navigation.navigate('InviteMember', { siteId: site.id, role: 'qualified_person' }),
      }}
    />
  );
}
