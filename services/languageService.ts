import { getCurrentLanguage, getDeviceLanguage, i18n } from '@/locales/i18n';
import type { Language } from '@/types/records';

import type { Account } from './account';
import { readValue, writeValue } from './database/keyValueTables';
import { getRecord } from './database/recordTables';
import { editProfile } from './profileService';

const LANGUAGE_KEY = 'language';

export type LanguageChoice = Language | 'device';

export async function loadLanguageChoice(account: Account): Promise<LanguageChoice> {
  const choice = await account.database.read((transaction) =>
    readValue<LanguageChoice>(transaction, 'settings', LANGUAGE_KEY),
  );
  return choice ?? 'device';
}

/** Call it before any text is translated for `account`: by the screens, and by the background task. */
export async function applyStoredLanguage(account: Account): Promise<void> {
  const choice = await loadLanguageChoice(account);
  const language = choice === 'device' ? getDeviceLanguage() : choice;
  if (language !== i18n.language) await i18n.changeLanguage(language);
}

/** The server writes mail in `profile.language`. */
export async function updateMailLanguage(account: Account): Promise<void> {
  const language = getCurrentLanguage();
  const profile = await account.database.read((transaction) =>
    getRecord(transaction, 'profiles', account.id),
  );
  if (profile.language !== language) await editProfile(account, { language });
}

export async function saveLanguageChoice(account: Account, choice: LanguageChoice): Promise<void> {
  await account.database.write((transaction) => writeValue(transaction, 'settings', LANGUAGE_KEY, choice));
  await applyStoredLanguage(account);
  await updateMailLanguage(account);
}
