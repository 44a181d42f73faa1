import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { typography } from '@/constants/theme';
import type { Question } from '@/domain/checklists';
import type { Answer, AnswerValue } from '@/types/records';

import { AnswerButtons } from './AnswerButtons';
import { FindingRow } from './FindingRow';

type QuestionCardProps = {
  question: Question;
  number: number;
  answer: Answer | undefined;
  onAnswer: (question: Question, value: AnswerValue) => void;
  registerRow: (questionKey: string, row: View | null) => void;
};

export const QuestionCard = memo(function QuestionCard({
  question,
  number,
  answer,
  onAnswer,
  registerRow,
}: QuestionCardProps) {
  const label = `${number}. ${question.text}`;
  return (
    <View ref={(row) => registerRow(question.key, row)} collapsable={false}>
      <Card style={styles.card}>
        <View style={styles.texts}>
          <Text variant="bodyMedium" style={styles.question}>
            {label}
          </Text>
          {question.hint !== null && (
            <Text variant="caption" color="textSecondary">
              {question.hint}
            </Text>
          )}
        </View>
        <AnswerButtons label={label} value={answer?.value} onChange={(value) => onAnswer(question, value)} />
        {answer?.value === 'no' && <FindingRow link={answer} />}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10 },
  texts: { gap: 2 },
  question: { fontSize: typography.heading.fontSize, lineHeight: typography.heading.lineHeight },
});
