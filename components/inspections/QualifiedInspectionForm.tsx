import { useNavigation } from '@react-navigation/native';
import { Fragment, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAccountContext } from '@/contexts/AccountContext';
import { listAnswers } from '@/domain/checklistDraft';
import { getQualifiedSections } from '@/domain/checklists';
import { hasOpenRedDefect, type ScaffoldOverview } from '@/domain/overview';
import {
  createQualifiedDraft,
  type QualifiedDraft,
  resumeQualifiedDraft,
  suggestReason,
} from '@/domain/qualifiedInspection';
import { isRelease } from '@/domain/scaffoldStatus';
import { useChecklist } from '@/hooks/useChecklist';
import { useChecklistGuard } from '@/hooks/useChecklistGuard';
import { getCurrentLanguage } from '@/locales/i18n';
import { useRecentPosition } from '@/hooks/useRecentPosition';
import type { Decision } from '@/hooks/useResultForm';
import { useToday } from '@/hooks/useSnapshot';
import { saveQualifiedInspection } from '@/services/inspectionService';
import { showToast } from '@/stores/feedbackStore';
import { findScaffold } from '@/stores/snapshotStore';
import { formatDate } from '@/utils/formatDate';
import { formatConfiguration } from '@/utils/formatScaffold';

import { ChecklistPage } from './ChecklistPage';
import { ConfigurationNotice } from './ConfigurationNotice';
import { QuestionList } from './QuestionList';
import { ReasonField } from './ReasonField';
import { ResultStep } from './ResultStep';
import { SectionBar } from './SectionBar';

type QualifiedInspectionFormProps = { overview: ScaffoldOverview; storedDraft: QualifiedDraft | null };

export function QualifiedInspectionForm({ overview, storedDraft }: QualifiedInspectionFormProps) {
  const { t } = useTranslation();
  const { account, snapshotStore } = useAccountContext();
  const navigation = useNavigation();
  const today = useToday();
  const language = getCurrentLanguage();
  const coordinates = useRecentPosition();
  const { scaffold } = overview;
  const sections = useMemo(() => getQualifiedSections(language), [language]);
  const questions = useMemo(() => sections.flatMap((section) => section.questions), [sections]);
  const checklist = useChecklist('qualified', scaffold.id, questions, () =>
    storedDraft
      ? resumeQualifiedDraft(storedDraft, today)
      : createQualifiedDraft(account.services.createUuid(), today, scaffold),
  );
  const { draft, draftKey, answers, writer } = checklist;
  const [isResultStep, setIsResultStep] = useState(false);
  const { allowLeave } = useChecklistGuard(
    checklist,
    isResultStep ? () => setIsResultStep(false) : undefined,
  );

  /** Reads the status after the save, since a block can arrive between the last render and the tap. */
  function announceOutcome({ result }: Decision): void {
    const { snapshot } = snapshotStore.getState();
    const isReleased = snapshot && findScaffold(snapshot, scaffold.id)?.overview.status === 'released';
    if (isReleased) showToast(t('inspections.qualified.savedReleased'));
    else showToast(t('inspections.qualified.savedUnusable'), isRelease(result) ? 'error' : 'block');
  }

  async function saveInspection(decision: Decision): Promise<void> {
    const inspected = { ...scaffold, ...draft.configuration };
    const input = {
      ...decision,
      id: draft.inspectionId,
      scaffold: inspected,
      answers,
      coordinates,
      performedOn: today,
    };
    if (!(await writer.submit(() => saveQualifiedInspection(account, input, draftKey)))) return;
    announceOutcome(decision);
    allowLeave();
    navigation.goBack();
  }

  const notices = (
    <>
      {draft.startedOn !== today && (
        <Notice
          tone="yellow"
          icon="time-outline"
          message={t('inspections.qualified.oldDraft', { date: formatDate(draft.startedOn) })}
        />
      )}
      <ConfigurationNotice
        inspected={draft.configuration}
        current={scaffold}
        onAccept={(configuration) => void checklist.updateDraft({ configuration })}
      />
    </>
  );

  if (isResultStep) {
    return (
      <ResultStep overview={overview} checklist={checklist} onSign={saveInspection}>
        {notices}
      </ResultStep>
    );
  }
  return (
    <ChecklistPage
      title={t('terms.inspectionKind.qualified')}
      subtitle={scaffold.label}
      checklist={checklist}
      action={{
        label: t('inspections.qualified.toResult'),
        icon: 'arrow-forward',
        iconPosition: 'trailing',
        onPress: () => setIsResultStep(true),
      }}
    >
      {notices}
      {hasOpenRedDefect(overview) && (
        <Notice tone="red" message={t('inspections.restriction.open_red_defect')} />
      )}
      <Notice icon="layers-outline" message={formatConfiguration(t, draft.configuration)} />
      <ReasonField
        value={draft.resultValues.reason ?? suggestReason(overview)}
        onChange={(reason) => void checklist.updateDraft({ resultValues: { ...draft.resultValues, reason } })}
      />
      {sections.map((section) => (
        <Fragment key={section.key}>
          <SectionBar
            title={section.title}
            answerCount={listAnswers(draft.answers, section.questions).length}
            questions={section.questions}
            onAnswerRest={checklist.answerOpenQuestionsWithYes}
          />
          <QuestionList checklist={checklist} questions={section.questions} />
        </Fragment>
      ))}
    </ChecklistPage>
  );
}
