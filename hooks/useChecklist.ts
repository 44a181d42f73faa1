import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import {
  type ChecklistDraft,
  clearAnswer,
  findAnswer,
  findNextOpenQuestion,
  getChecklistDraftKey,
  listAnswers,
  mergeFindings,
  setAnswers,
} from '@/domain/checklistDraft';
import type { Question } from '@/domain/checklists';
import { readDraft } from '@/services/draftService';
import { showToast } from '@/stores/feedbackStore';
import type { Answer, AnswerValue, InspectionKind } from '@/types/records';

import { type DraftWriter, useDraftWriter } from './useDraftWriter';
import { useErrorAlert } from './useErrorMessage';
import { type QuestionScroll, useQuestionScroll } from './useQuestionScroll';

export interface Checklist<Draft extends ChecklistDraft = ChecklistDraft> {
  draft: Draft;
  draftKey: string;
  writer: DraftWriter;
  scroll: QuestionScroll;
  questions: Question[];
  /** In the order of `questions`, without the open ones. */
  answers: Answer[];
  updateDraft(changes: Partial<Draft>): Promise<boolean>;
  /** Keeps its identity, so that a tap renders one row. "No" opens the Defect editor. */
  answerQuestion(question: Question, value: AnswerValue): void;
  answerOpenQuestionsWithYes(questions: Question[]): void;
  showNextOpenQuestion(afterKey?: string): void;
}

/** The answers of a checklist, stored as a draft after every change. `questions` must keep its identity. */
export function useChecklist<Draft extends ChecklistDraft>(
  kind: InspectionKind,
  scaffoldId: string,
  questions: Question[],
  createInitialDraft: () => Draft,
): Checklist<Draft> {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const showError = useErrorAlert();
  const scroll = useQuestionScroll();
  const draftKey = getChecklistDraftKey(kind, scaffoldId);
  const writer = useDraftWriter(draftKey);
  const [store] = useState(() => createStore<Draft>(createInitialDraft));
  const draft = useStore(store);
  const editorQuestionKey = useRef<string>(undefined);

  const updateDraft = useCallback(
    (changes: Partial<Draft> | Partial<ChecklistDraft>) => {
      store.setState((current) => ({ ...current, ...changes }));
      return writer.write(store.getState());
    },
    [store, writer],
  );

  const showNextOpenQuestion = useCallback(
    (afterKey?: string) => {
      const question = findNextOpenQuestion(store.getState().answers, questions, afterKey);
      if (question) void scroll.scrollToQuestion(question.key);
    },
    [store, questions, scroll],
  );

  const answerQuestion = useCallback(
    (question: Question, value: AnswerValue) => {
      const { answers, inspectionId } = store.getState();
      const wasNo = findAnswer(answers, question)?.value === 'no';
      if (value !== 'no') {
        void updateDraft({ answers: setAnswers(answers, [question], value) });
        if (wasNo) showToast(t('inspections.findingKept'), 'info');
        return showNextOpenQuestion(question.key);
      }
      if (wasNo) return;
      editorQuestionKey.current = question.key;
      const finding = {
        kind,
        inspectionId,
        questionKey: question.key,
        questionText: question.text,
        questionNumber: questions.indexOf(question) + 1,
      };
      // The editor writes its outcome into the stored draft, so that draft has to exist first.
      void updateDraft({ answers: clearAnswer(answers, question.key) }).then(
        (isStored) => isStored && navigation.navigate('DefectEditor', { scaffoldId, finding }),
      );
    },
    [store, updateDraft, showNextOpenQuestion, t, kind, questions, navigation, scaffoldId],
  );

  const loadEditorOutcome = useCallback(async () => {
    const stored = await readDraft<ChecklistDraft>(account, draftKey);
    if (stored?.inspectionId !== store.getState().inspectionId) return;
    store.setState((current) => mergeFindings(current, stored));
    const questionKey = editorQuestionKey.current;
    editorQuestionKey.current = undefined;
    if (questionKey && questionKey in stored.answers) showNextOpenQuestion(questionKey);
  }, [account, draftKey, store, showNextOpenQuestion]);
  useFocusEffect(
    useCallback(() => void loadEditorOutcome().catch(showError), [loadEditorOutcome, showError]),
  );

  const answerOpenQuestionsWithYes = useCallback(
    (sectionQuestions: Question[]) => {
      const { answers } = store.getState();
      const openQuestions = sectionQuestions.filter((question) => !findAnswer(answers, question));
      void updateDraft({ answers: setAnswers(answers, openQuestions, 'yes') });
      showNextOpenQuestion(sectionQuestions.at(-1)?.key);
    },
    [store, updateDraft, showNextOpenQuestion],
  );

  return {
    draft,
    draftKey,
    writer,
    scroll,
    questions,
    answers: listAnswers(draft.answers, questions),
    updateDraft,
    answerQuestion,
    answerOpenQuestionsWithYes,
    showNextOpenQuestion,
  };
}
