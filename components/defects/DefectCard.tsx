import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { UNSENT_APPEARANCE } from '@/constants/statusAppearance';
import { spacing } from '@/constants/theme';
import type { Defect, Stored } from '@/types/records';

import { DefectPill } from './DefectPill';
import { DefectThumbnail } from './DefectThumbnail';

export function DefectCard({ defect }: { defect: Stored<Defect> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('DefectDetail', { defectId: defect.id })} style={styles.card}>
      <DefectThumbnail defect={defect} size={60} />
      <View style={styles.texts}>
        <Text variant="bodyMedium" numberOfLines={2}>
          {defect.description}
        </Text>
        <View style={styles.pills}>
          <DefectPill defect={defect} />
          {defect.sync_state === 'failed' && (
            <Pill {...UNSENT_APPEARANCE.failed} label={t('terms.syncState.failed')} />
          )}
        </View>
      </View>
      <Chevron />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  texts: { flex: 1, gap: spacing.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
