import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormHeader } from '@/components/navigation/FormHeader';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { isOnlyNotApplicable } from '@/domain/inspectionRules';
import type { Checklist } from '@/hooks/useChecklist';
import { showAlert } from '@/stores/feedbackStore';
import { playErrorHaptic } from '@/utils/haptics';

type ChecklistPageProps = {
  title: string;
  subtitle: string;
  checklist: Pick<Checklist, 'answers' | 'questions' | 'scroll' | 'showNextOpenQuestion'>;
  /** The footer's button once every question has an answer. */
  action: ComponentProps<typeof Button>;
  children: ReactNode;
};

export function ChecklistPage({ title, subtitle, checklist, action, children }: ChecklistPageProps) {
  const { t } = useTranslation();
  const { answers, questions } = checklist;
  const { scrollViewRef, contentRef } = checklist.scroll;
  const openCount = questions.length - answers.length;

  function completeChecklist() {
    if (!isOnlyNotApplicable(answers)) return action.onPress();
    playErrorHaptic();
    void showAlert({
      title: t('inspections.onlyNotApplicable.title'),
      message: t('inspections.onlyNotApplicable.message'),
    });
  }

  const button =
    openCount > 0 ? (
      <Button
        variant="neutral"
        icon="arrow-down"
        iconPosition="trailing"
        label={t('inspections.questionsLeft', { count: openCount })}
        onPress={() => checklist.showNextOpenQuestion()}
      />
    ) : (
      <Button {...action} onPress={completeChecklist} />
    );

  return (
    <Screen
      scrollRef={scrollViewRef}
      header={
        <FormHeader
          title={title}
          subtitle={subtitle}
          progress={{ value: answers.length, total: questions.length }}
        />
      }
      footer={<Footer primary={button} />}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
