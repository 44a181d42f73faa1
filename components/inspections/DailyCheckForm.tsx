import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/contexts/AccountContext';
import { type ChecklistDraft, createChecklistDraft } from '@/domain/checklistDraft';
import { getDailyQuestions } from '@/domain/checklists';
import { useChecklist } from '@/hooks/useChecklist';
import { useChecklistGuard } from '@/hooks/useChecklistGuard';
import { useDailyRound } from '@/hooks/useDailyRound';
import { getCurrentLanguage } from '@/locales/i18n';
import { useRecentPosition } from '@/hooks/useRecentPosition';
import { type EventInput, reportEvent } from '@/services/eventService';
import { saveDailyCheck } from '@/services/inspectionService';
import { showToast } from '@/stores/feedbackStore';
import type { ScaffoldWithSite } from '@/stores/snapshotStore';
import type { CalendarDate } from '@/types/records';
import { formatDate } from '@/utils/formatDate';

import { ChecklistPage } from './ChecklistPage';
import { QuestionList } from './QuestionList';
import { RoundCard } from './RoundCard';

type DailyCheckFormProps = {
  target: ScaffoldWithSite;
  storedDraft: ChecklistDraft | null;
  today: CalendarDate;
  roundScaffoldIds: string[] | undefined;
};

export function DailyCheckForm({ target, storedDraft, today, roundScaffoldIds }: DailyCheckFormProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const language = getCurrentLanguage();
  const coordinates = useRecentPosition();
  const leaveCheck = useDailyRound(target, roundScaffoldIds);
  const { scaffold, status } = target.overview;
  const template = target.siteOverview.site.daily_template;
  const questions = useMemo(() => getDailyQuestions(template, language), [template, language]);
  const checklist = useChecklist('daily', scaffold.id, questions, () =>
    storedDraft?.startedOn === today
      ? storedDraft
      : createChecklistDraft(account.services.createUuid(), today),
  );
  const { draft, draftKey, answers, writer } = checklist;
  const { allowLeave } = useChecklistGuard(checklist);
  const [expiredDraftDate] = useState(
    storedDraft && storedDraft.startedOn !== today ? storedDraft.startedOn : null,
  );
  const isUsable = status === 'released';

  function continueRound(): void {
    allowLeave();
    leaveCheck();
  }

  async function saveCheck(): Promise<void> {
    const input = {
      id: draft.inspectionId,
      scaffold,
      answers,
      coordinates,
      remarks: null,
      performedOn: draft.startedOn,
    };
    if (!(await writer.submit(() => saveDailyCheck(account, input, draftKey)))) return;
    if (isUsable) showToast(t('inspections.daily.saved', { label: scaffold.label }));
    else showToast(t('inspections.daily.savedUnusable', { label: scaffold.label }), 'block');
    continueRound();
  }

  async function markUnused(): Promise<void> {
    const event: EventInput = {
      siteId: scaffold.site_id,
      scaffoldIds: [scaffold.id],
      kind: 'unused_today',
      note: null,
    };
    if (!(await writer.submit(() => reportEvent(account, event)))) return;
    showToast(t('inspections.round.markedUnused', { label: scaffold.label }), 'info');
    continueRound();
  }

  return (
    <ChecklistPage
      title={t('terms.inspectionKind.daily')}
      subtitle={scaffold.label}
      checklist={checklist}
      action={{ label: t('inspections.daily.save'), icon: 'checkmark-circle-outline', onPress: saveCheck }}
    >
      {roundScaffoldIds && (
        <RoundCard
          scaffold={scaffold}
          roundScaffoldIds={roundScaffoldIds}
          onSkip={continueRound}
          onMarkUnused={markUnused}
        />
      )}
      {!isUsable && (
        <Notice
          tone="red"
          icon="hand-left"
          title={t('terms.doNotUse')}
          message={t('inspections.daily.unusable')}
        />
      )}
      {expiredDraftDate && (
        <Notice
          icon="time-outline"
          message={t('inspections.daily.draftExpired', { date: formatDate(expiredDraftDate) })}
        />
      )}
      <QuestionList checklist={checklist} questions={questions} />
    </ChecklistPage>
  );
}
