import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SelectSheet } from '@/components/ui/SelectSheet';
import { useAccount } from '@/contexts/AccountContext';
import { useErrorAlert } from '@/hooks/useErrorMessage';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { getCurrentLanguage, getDeviceLanguage } from '@/locales/i18n';
import { type LanguageChoice, loadLanguageChoice, saveLanguageChoice } from '@/services/languageService';
import type { Language } from '@/types/records';

/** Each in its own language, so that it can be found from the other. */
const LANGUAGE_NAMES: Record<Language, string> = { de: 'Deutsch', en: 'English' };

export function LanguageRow() {
  const { t } = useTranslation();
  const account = useAccount();
  const showError = useErrorAlert();
  const query = useLocalQuery(loadLanguageChoice);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const choice = query.phase === 'loaded' ? query.data : null;

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('settings.language.title')}
        value={LANGUAGE_NAMES[getCurrentLanguage()]}
        onPress={() => setIsSheetOpen(true)}
      />
      <SelectSheet<LanguageChoice>
        isVisible={isSheetOpen}
        title={t('settings.language.title')}
        options={[
          {
            value: 'device',
            label: t('settings.language.device'),
            description: LANGUAGE_NAMES[getDeviceLanguage()],
          },
          { value: 'de', label: LANGUAGE_NAMES.de },
          { value: 'en', label: LANGUAGE_NAMES.en },
        ]}
        value={choice}
        onChange={(newChoice) => void saveLanguageChoice(account, newChoice).then(query.retry, showError)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
