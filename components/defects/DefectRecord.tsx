import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailHeader } from '@/components/navigation/DetailHeader';
import { RecordSyncNotice } from '@/components/sync/RecordSyncNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { DEFECT_APPEARANCE } from '@/constants/statusAppearance';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import { isReadOnlyStatus } from '@/domain/overview';
import { getSitePermissions } from '@/domain/permissions';
import { useScaffold } from '@/hooks/useSnapshot';
import type { Defect, Stored } from '@/types/records';
import { formatDateTime } from '@/utils/formatDate';

import { DefectPhotos } from './DefectPhotos';
import { DefectPill } from './DefectPill';

const LONG_DESCRIPTION_LENGTH = 120;

export function DefectRecord({ defect }: { defect: Stored<Defect> }) {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  // Null for an unsent defect whose site this user has lost.
  const target = useScaffold(defect.scaffold_id);
  const isWritable = target !== null && !isReadOnlyStatus(target.overview.status);
  const isOpen = defect.status === 'open';
  const needsInspection =
    isWritable && !isOpen && target.overview.blockingDefects.some(({ id }) => id === defect.id);
  const canInspect = isWritable && getSitePermissions(target.siteOverview.site, account.id).canInspect;

  function renderAction() {
    if (isWritable && isOpen && defect.sync_state !== 'failed') {
      const openClosing = () => navigation.navigate('DefectClosing', { defectId: defect.id });
      return <Button icon="checkmark-done" label={t('defects.closing.title')} onPress={openClosing} />;
    }
    if (!needsInspection || !canInspect) return null;
    const openInspection = () =>
      navigation.dispatch(StackActions.replace('QualifiedInspection', { scaffoldId: defect.scaffold_id }));
    return <Button icon="ribbon" label={t('terms.inspectionKind.qualified')} onPress={openInspection} />;
  }

  const action = renderAction();
  return (
    <Screen
      header={<DetailHeader title={t('terms.defect')} subtitle={target?.overview.scaffold.label} />}
      footer={action && <Footer primary={action} />}
    >
      <RecordSyncNotice recordId={defect.id} />
      {needsInspection && (
        <Notice
          tone="red"
          icon="hand-left"
          title={t('defects.detail.stillBlocked')}
          message={t('defects.detail.needsInspection')}
        />
      )}
      <Card>
        <View style={styles.pills}>
          <DefectPill defect={defect} />
          {!isOpen && (
            <Pill
              icon={DEFECT_APPEARANCE[defect.color].icon}
              label={t('defects.detail.formerRating', { rating: t(`terms.defectColor.${defect.color}`) })}
            />
          )}
        </View>
        <Text selectable variant={defect.description.length > LONG_DESCRIPTION_LENGTH ? 'body' : 'title'}>
          {defect.description}
        </Text>
      </Card>
      <DefectPhotos defect={defect} />
      <SectionHeader title={t('defects.detail.history')} />
      <ListGroup>
        <ListRow
          icon="megaphone-outline"
          tone="grey"
          title={t('defects.reportedBy', { name: defect.reporter_name })}
          subtitle={formatDateTime(defect.created_at)}
        />
        {defect.closed_at !== null && (
          <ListRow
            icon="hammer-outline"
            tone="grey"
            title={t('defects.closedBy', { name: defect.closer_name })}
            subtitle={formatDateTime(defect.closed_at)}
          >
            <Text selectable>{defect.closed_remark}</Text>
          </ListRow>
        )}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
