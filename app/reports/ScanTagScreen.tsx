import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from '@/components/navigation/DetailHeader';
import { Viewfinder } from '@/components/reports/Viewfinder';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { parseAppLink } from '@/domain/appLinks';
import { useTheme } from '@/hooks/useTheme';
import type { ScreenProps } from '@/types/navigation';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

export function ScanTagScreen({ navigation }: ScreenProps<'ScanTag'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { views } = useServices();
  const [phase, setPhase] = useState<'scanning' | 'foreign_code' | 'denied'>('scanning');

  function handleScan(text: string): void {
    const link = parseAppLink(text);
    if (link?.kind !== 'scaffold') {
      playErrorHaptic();
      setPhase('foreign_code');
      return;
    }
    playSuccessHaptic();
    // The detail screen tells a non-member to ask for an invitation.
    navigation.replace('ScaffoldDetail', { scaffoldId: link.scaffoldId });
  }

  const header = <DetailHeader title={t('tags.scan.title')} />;
  if (phase === 'denied') {
    return (
      <Screen header={header}>
        <PermissionNotice permission="camera" />
        <EmptyState
          illustration="noResults"
          title={t('tags.scan.deniedTitle')}
          message={t('tags.scan.deniedMessage')}
        >
          <Button variant="outline" label={t('common.retry')} onPress={() => setPhase('scanning')} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false} contentStyle={{ backgroundColor: colors.viewerBackground }}>
      <views.QrScanner onScan={handleScan} onPermissionDenied={() => setPhase('denied')} />
      <Viewfinder>
        {phase === 'foreign_code' ? (
          <Notice tone="red" title={t('tags.scan.foreignTitle')} message={t('tags.scan.foreignMessage')} />
        ) : (
          <Notice icon="qr-code-outline" title={t('tags.scan.hint')} message={t('tags.scan.offlineHint')} />
        )}
      </Viewfinder>
    </Screen>
  );
}
