import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { ANSWER_APPEARANCE } from '@/constants/statusAppearance';
import { sizes, spacing } from '@/constants/theme';
import type { Answer } from '@/types/records';

import { FindingRow } from './FindingRow';

/** The answers of a saved inspection, with the questions as they were asked. */
export function AnswerList({ answers }: { answers: Answer[] }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {answers.map((answer, index) => (
        <View key={answer.key} style={styles.item}>
          <View accessible style={styles.row}>
            <Text variant="small" style={styles.question}>
              {`${index + 1}. ${answer.text}`}
            </Text>
            <Pill {...ANSWER_APPEARANCE[answer.value]} label={t(`terms.answer.${answer.value}`)} />
          </View>
          {(answer.defect_id ?? answer.event_id) && <FindingRow link={answer} />}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  question: { flex: 1 },
});
