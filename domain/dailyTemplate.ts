import { z } from 'zod';

import type { Language, TemplateItem } from '@/types/records';

import { DEFAULT_DAILY_TEMPLATE, getDailyQuestions } from './checklists';
import { requiredNameSchema } from './textInput';

/** `otherTexts` are the template's other questions, which the new text must not repeat. */
export function createQuestionFormSchema(otherTexts: string[]) {
  const isUnique = (text: string) => otherTexts.every((other) => other.toLowerCase() !== text.toLowerCase());
  return z.object({ text: requiredNameSchema.refine(isUnique, 'settings.template.duplicate') });
}

/** Rewords the question with `key`, or appends it. A default question in its default wording stays translatable. */
export function setQuestionText(
  items: TemplateItem[],
  key: string,
  text: string,
  language: Language,
): TemplateItem[] {
  const defaultText = getDailyQuestions(null, language).find((question) => question.key === key)?.text;
  const newItem = { key, text: text === defaultText ? null : text };
  if (!items.some((item) => item.key === key)) return [...items, newItem];
  return items.map((item) => (item.key === key ? newItem : item));
}

export function moveQuestion(items: TemplateItem[], fromIndex: number, toIndex: number): TemplateItem[] {
  const reordered = [...items];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}

export function areTemplatesEqual(first: TemplateItem[], second: TemplateItem[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ key, text }, index) => second[index]?.key === key && second[index].text === text)
  );
}

/** Returns the site's `daily_template`: null for the default, so that the site follows later changes to it. */
export function toStoredTemplate(items: TemplateItem[]): TemplateItem[] | null {
  return areTemplatesEqual(items, DEFAULT_DAILY_TEMPLATE) ? null : items;
}
