import checklists from '@/constants/checklists.json';
import type { Language, TemplateItem } from '@/types/records';

export interface Question {
  key: string;
  text: string;
  hint: string | null;
}

export interface QuestionSection {
  key: string;
  title: string;
  questions: Question[];
}

interface DefaultQuestion {
  key: string;
  text: Record<Language, string>;
  hint?: Record<Language, string>;
}

export const DEFAULT_DAILY_TEMPLATE: TemplateItem[] = checklists.daily.map(({ key }) => ({
  key,
  text: null,
}));

function translateQuestion({ key, text, hint }: DefaultQuestion, language: Language): Question {
  return { key, text: text[language], hint: hint?.[language] ?? null };
}

/** `template` is the site's `daily_template`. */
export function getDailyQuestions(template: TemplateItem[] | null, language: Language): Question[] {
  return (template ?? DEFAULT_DAILY_TEMPLATE).map(({ key, text }) => {
    const defaultQuestion = checklists.daily.find((question) => question.key === key);
    if (text === null && defaultQuestion) return translateQuestion(defaultQuestion, language);
    // A default question that only a newer app version knows is still asked, by its key.
    return { key, text: text ?? key, hint: null };
  });
}

export function getQualifiedSections(language: Language): QuestionSection[] {
  return checklists.qualified.map((section) => ({
    key: section.key,
    title: section.title[language],
    questions: section.items.map((question) => translateQuestion(question, language)),
  }));
}

const DEFAULT_QUESTIONS: DefaultQuestion[] = [
  ...checklists.daily,
  ...checklists.qualified.flatMap((section) => section.items),
];

/** Translates a stored question only while it equals a default one word for word, so history is never reworded. */
export function translateStoredQuestion(stored: Pick<Question, 'key' | 'text'>, language: Language): string {
  const question = DEFAULT_QUESTIONS.find(
    ({ key, text }) => key === stored.key && (text.de === stored.text || text.en === stored.text),
  );
  return question?.text[language] ?? stored.text;
}
