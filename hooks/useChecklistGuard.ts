import { useTranslation } from 'react-i18next';

import { hasNegativeAnswer } from '@/domain/inspectionRules';

import type { Checklist } from './useChecklist';
import { useDiscardGuard } from './useDiscardGuard';

/** Asks before answers are discarded, and says that the defects behind them stay saved. */
export function useChecklistGuard(
  { answers, writer }: Pick<Checklist, 'answers' | 'writer'>,
  onStepBack?: () => void,
): { allowLeave: () => void } {
  const { t } = useTranslation();
  return useDiscardGuard(answers.length > 0, {
    message: hasNegativeAnswer(answers) ? t('inspections.discardWithFindings') : undefined,
    onDiscard: writer.discard,
    onStepBack,
  });
}
