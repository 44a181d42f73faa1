import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { getQualifiedSections } from '@/domain/checklists';
import { type RecordTable, selectRecords } from '@/services/database/recordTables';

import { fillFields, pressControl } from './formActions';
import type { TestDevice } from './renderApp';
import { openScaffoldDetail, type ScaffoldDevice } from './siteScreens';
import { restartApp } from './testPhone';

/** Starts the app on Scaffold detail and presses the button `buttonName`. */
export async function openFromScaffold(phone: ScaffoldDevice, buttonName: string | RegExp): Promise<void> {
  await openScaffoldDetail(phone);
  const [firstButton] = await screen.findAllByRole('button', { name: buttonName });
  if (!firstButton) throw new Error(`Scaffold detail has no button named ${buttonName}`);
  await fireEventAsync.press(firstButton);
}

/** Ends the app without notice. Only what is on the phone's disk remains. */
export async function killApp(phone: TestDevice): Promise<void> {
  screen.unmount();
  await restartApp(phone);
}

export async function findAnswerButton(questionNumber: number, answer: string) {
  const group = await screen.findByLabelText(new RegExp(`^${questionNumber}\\. `));
  return within(group).getByRole('radio', { name: answer });
}

export async function answerQuestions(
  firstNumber: number,
  lastNumber: number,
  answer: string,
): Promise<void> {
  for (let number = firstNumber; number <= lastNumber; number += 1) {
    await fireEventAsync.press(await findAnswerButton(number, answer));
  }
}

export async function answerRestAndContinue(): Promise<void> {
  for (const { title } of getQualifiedSections('en')) {
    await fireEventAsync.press(await screen.findByLabelText(`Yes to the rest: ${title}`));
  }
  await fireEventAsync.press(await screen.findByLabelText('Continue to result'));
}

export async function describeDefect(description: string, rating: string): Promise<void> {
  await fillFields({ 'What is wrong?': description });
  await pressControl(rating, 'radio');
}

/** Oldest first. */
export function listRecords<Table extends Extract<RecordTable, 'inspections' | 'defects' | 'events'>>(
  { account }: TestDevice,
  table: Table,
) {
  return account.database.read((transaction) => selectRecords(transaction, table, 'ORDER BY occurred_at'));
}
