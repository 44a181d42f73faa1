import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { OptionGroup } from '@/components/ui/OptionGroup';
import type { Appearance } from '@/constants/statusAppearance';
import { countAnswers } from '@/domain/checklistDraft';
import {
  isResultOffered,
  QUALIFIED_RESULTS,
  type QualifiedResult,
  type ReleaseRestriction,
} from '@/domain/qualifiedInspection';
import type { Answer } from '@/types/records';

type ResultOptionsProps = Pick<FieldProps, 'error' | 'focusRef'> & {
  answers: Answer[];
  restriction: ReleaseRestriction | null;
  value: QualifiedResult | null;
  onChange: (result: QualifiedResult) => void;
};

const OPTION_APPEARANCE: Record<QualifiedResult, Appearance> = {
  released: { tone: 'green', icon: 'shield-checkmark' },
  conditional: { tone: 'yellow', icon: 'alert' },
  not_released: { tone: 'red', icon: 'hand-left' },
};

export function ResultOptions({ answers, restriction, ...fieldProps }: ResultOptionsProps) {
  const { t } = useTranslation();
  const options = QUALIFIED_RESULTS.map((result) => ({
    ...OPTION_APPEARANCE[result],
    value: result,
    title: t(`terms.result.${result}`),
    description: t(`inspections.resultHint.${result}`),
    disabled: !isResultOffered(result, restriction),
  }));
  return (
    <>
      {restriction && (
        <Notice
          tone={restriction === 'no_answer' ? 'yellow' : 'red'}
          message={t(`inspections.restriction.${restriction}`)}
        />
      )}
      <OptionGroup
        {...fieldProps}
        label={t('inspections.qualified.result')}
        labelDetail={t('inspections.answerCounts', countAnswers(answers))}
        options={options}
      />
    </>
  );
}
