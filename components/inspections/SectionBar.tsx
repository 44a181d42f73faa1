import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import type { Question } from '@/domain/checklists';
import { playSelectionHaptic } from '@/utils/haptics';

type SectionBarProps = {
  title: string;
  questions: Question[];
  answerCount: number;
  onAnswerRest: (questions: Question[]) => void;
};

export const SectionBar = memo(function SectionBar({
  title,
  questions,
  answerCount,
  onAnswerRest,
}: SectionBarProps) {
  const { t } = useTranslation();
  const actionLabel = t('inspections.qualified.yesToRest');

  function answerRest(): void {
    playSelectionHaptic();
    onAnswerRest(questions);
  }

  return (
    <View style={styles.bar}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('common.progress', { value: answerCount, total: questions.length })}
        </Text>
      </View>
      <PillButton
        icon="checkmark-done"
        label={actionLabel}
        aria-label={`${actionLabel}: ${title}`}
        disabled={answerCount === questions.length}
        onPress={answerRest}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    paddingLeft: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
