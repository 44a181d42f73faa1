import { createInstance } from 'i18next';

import { de } from '@/locales/de';
import { en } from '@/locales/en';
import type { DocumentLocale } from '@/services/report/printDocument';
import type { Language } from '@/types/records';

/** For Node, where the app's own instance cannot ask the device for its language. */
export async function createDocumentLocale(language: Language): Promise<DocumentLocale> {
  const resources = { de: { translation: de }, en: { translation: en } };
  const t = await createInstance().init({ resources, lng: language, interpolation: { escapeValue: false } });
  return { language, t };
}
