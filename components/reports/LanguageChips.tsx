import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import type { Language } from '@/types/records';

type LanguageChipsProps = { value: Language; onChange: (language: Language) => void };

const LANGUAGES = ['de', 'en'] as const;

export function LanguageChips({ value, onChange }: LanguageChipsProps) {
  const { t } = useTranslation();
  const options = LANGUAGES.map((language) => ({ value: language, label: t(`terms.language.${language}`) }));
  return (
    <ChipGroup label={t('report.export.language')} options={options} value={value} onChange={onChange} />
  );
}
