import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DefectThumbnail } from '@/components/defects/DefectThumbnail';
import { Chevron } from '@/components/ui/Chevron';
import { FieldError } from '@/components/ui/FieldError';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { EVENT_APPEARANCE } from '@/constants/statusAppearance';
import { radius, sizes, spacing, type Tone } from '@/constants/theme';
import type { FindingLink } from '@/domain/checklistDraft';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useTheme } from '@/hooks/useTheme';
import type { Account } from '@/services/account';
import { findLinkedRecords } from '@/services/findingService';

const LEADING_SIZE = 40;

function FindingTexts({ title, detail, tone }: { title: string | null; detail: string; tone: Tone }) {
  return (
    <View style={styles.texts}>
      <Text variant="smallMedium" color={tone} numberOfLines={3}>
        {title}
      </Text>
      <Text variant="caption" color={tone}>
        {detail}
      </Text>
    </View>
  );
}

/** The defect or block behind a "no". */
export function FindingRow({ link: { defect_id, event_id } }: { link: FindingLink }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const query = useLocalQuery(
    useCallback(
      (account: Account) => findLinkedRecords(account, { defect_id, event_id }),
      [defect_id, event_id],
    ),
  );

  if (query.phase === 'loading') return <View style={styles.row} />;
  if (query.phase === 'failed') return <FieldError error={getErrorMessage(query.error)} />;
  const { defect, event } = query.data;
  if (defect) {
    const isOpen = defect.status === 'open';
    const tone = isOpen ? defect.color : 'grey';
    const detail = isOpen ? t(`terms.defectColor.${defect.color}`) : t('terms.defectStatus.closed');
    return (
      <Touchable
        onPress={() => navigation.navigate('DefectDetail', { defectId: defect.id })}
        style={[styles.row, { backgroundColor: tones[tone].tint }]}
      >
        <DefectThumbnail defect={defect} size={LEADING_SIZE} />
        <FindingTexts title={defect.description} detail={detail} tone={tone} />
        <Chevron color={tone} />
      </Touchable>
    );
  }
  if (event) {
    return (
      <View style={[styles.row, { backgroundColor: tones.red.tint }]}>
        <IconDisc {...EVENT_APPEARANCE[event.kind]} variant="solid" size={LEADING_SIZE} />
        <FindingTexts title={event.note} detail={t('defects.blockedWithoutPhoto')} tone="red" />
      </View>
    );
  }
  return (
    <Text variant="caption" color="textSecondary">
      {t('inspections.findingMissing')}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.button,
    padding: 6,
    paddingRight: spacing.md,
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
});
