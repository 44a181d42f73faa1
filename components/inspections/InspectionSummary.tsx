import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { type Appearance, RESULT_APPEARANCE } from '@/constants/statusAppearance';
import { spacing } from '@/constants/theme';
import { isVoidRelease } from '@/domain/scaffoldStatus';
import type { IconName } from '@/types/icon';
import type { Inspection, Stored } from '@/types/records';
import { formatConfiguration } from '@/utils/formatScaffold';
import { formatDate, formatDateTime } from '@/utils/formatDate';
import { formatCoordinates, joinDetails } from '@/utils/formatText';

type Fact = { icon: IconName; label: string; value: string | null };

const VOID_APPEARANCE: Appearance = { tone: 'grey', icon: 'close' };

export function InspectionSummary({ inspection }: { inspection: Stored<Inspection> }) {
  const { t } = useTranslation();
  const { result, reason, next_deadline, lat, lng } = inspection;
  const isVoid = isVoidRelease(inspection);
  const facts: Fact[] = [
    {
      icon: 'chatbox-outline',
      label: t(result === 'conditional' ? 'inspections.conditions' : 'inspections.remarks'),
      value: inspection.remarks,
    },
    {
      icon: 'person-outline',
      label: t('inspections.detail.inspector'),
      value: joinDetails(inspection.inspector_name, inspection.inspector_company),
    },
    {
      icon: 'calendar-outline',
      label: t('inspections.qualified.deadline'),
      value: next_deadline && formatDate(next_deadline),
    },
    {
      icon: 'flag-outline',
      label: t('inspections.qualified.reason'),
      value: reason && t(`terms.reason.${reason}`),
    },
    {
      icon: 'layers-outline',
      label: t('inspections.detail.configuration'),
      value: formatConfiguration(t, inspection.configuration),
    },
    { icon: 'create-outline', label: t('inspections.detail.signature'), value: inspection.signature_name },
    {
      icon: 'location-outline',
      label: t('inspections.detail.position'),
      value: lat === null || lng === null ? null : formatCoordinates(lat, lng),
    },
  ];

  return (
    <>
      <Card style={styles.card}>
        <IconDisc {...(isVoid ? VOID_APPEARANCE : RESULT_APPEARANCE[result])} size={56} />
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {isVoid ? t('inspections.detail.voidRelease') : t(`terms.result.${result}`)}
          </Text>
          <Text variant="small" color="textSecondary">
            {t('inspections.detail.recordedAt', { time: formatDateTime(inspection.performed_at) })}
          </Text>
        </View>
      </Card>
      <ListGroup>
        {facts.map(
          ({ icon, label, value }) =>
            value && <ListRow key={label} icon={icon} tone="grey" title={value} subtitle={label} />,
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
