import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';

import { getInstantDate, toLocalDate } from '@/domain/calendarDate';
import { translateStoredQuestion } from '@/domain/checklists';
import type { DailyEntry } from '@/domain/scaffoldReport';
import type { AnswerValue, CalendarDate, Inspection, Stored } from '@/types/records';
import { formatDateTime, formatShortDate, formatTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

import { formatInspector, formatUtcOffset } from './formatRecord';
import { html, type Html, type HtmlValue, renderLines } from './html';
import {
  findAnswerReference,
  renderDeliveryMark,
  renderNumberedColumns,
  renderTables,
  type ReportContext,
} from './reportParts';

/** Consecutive entries whose checks asked the same questions. */
interface Series {
  questions: string[];
  entries: DailyEntry[];
}

const ANSWER_SYMBOLS: Record<AnswerValue, string> = { yes: '✓', no: '✗', na: '–' };
const ANSWER_WIDTH_PERCENT = 2.9;
const MAX_ROWS_PER_TABLE = 14;
/** Date, time, inspector and result. */
const FIXED_COLUMN_COUNT = 4;

function splitIntoSeries({ language }: ReportContext, entries: DailyEntry[]): Series[] {
  let current: Series = { questions: [], entries: [] };
  const series = [current];
  for (const entry of entries) {
    if (entry.kind === 'check') {
      const questions = entry.check.answers.map((answer) => translateStoredQuestion(answer, language));
      if (current.questions.length > 0 && questions.join('\n') !== current.questions.join('\n')) {
        current = { questions, entries: [] };
        series.push(current);
      }
      current.questions = questions;
    }
    current.entries.push(entry);
  }
  return series;
}

function groupByWeek({ t }: ReportContext, entries: DailyEntry[]): Map<string, DailyEntry[]> {
  const weeks = new Map<string, DailyEntry[]>();
  for (const entry of entries) {
    const date = toLocalDate(entry.date);
    const title = t('report.daily.week', { week: getISOWeek(date), year: getISOWeekYear(date) });
    weeks.set(title, [...(weeks.get(title) ?? []), entry]);
  }
  return weeks;
}

/** A corrected clock or another time zone can put `instant` on another date than its row's. */
function renderTimeCell(instant: string, date: CalendarDate): Html {
  const time = getInstantDate(instant) === date ? formatTime(instant) : formatDateTime(instant);
  return html`<td>${time} <span class="zone">${formatUtcOffset(instant)}</span></td>`;
}

function renderCheckCells(context: ReportContext, check: Stored<Inspection>): HtmlValue {
  const { t } = context;
  const references = new Set(check.answers.map((answer) => findAnswerReference(context, answer)));
  const result = joinDetails(t(check.result === 'ok' ? 'terms.result.ok' : 'terms.defect'), ...references);
  return [
    renderTimeCell(check.performed_at, check.performed_on),
    html`<td>${formatInspector(check)}${renderDeliveryMark(t, check, check.performed_at)}</td>`,
    check.answers.map(({ value }) => html`<td class="cell ${value}">${ANSWER_SYMBOLS[value]}</td>`),
    html`<td class="result ${check.result}">${result}</td>`,
  ];
}

function renderEntry(context: ReportContext, entry: DailyEntry, questionCount: number): Html {
  const { t } = context;
  const dateCell = html`<td>${formatShortDate(t, entry.date)}</td>`;
  const columnCount = FIXED_COLUMN_COUNT + questionCount;
  if (entry.kind === 'missed') {
    return html`<tr class="missed">
      ${dateCell}
      <td colspan="${columnCount - 1}">${t('report.daily.missed')}</td>
    </tr>`;
  }
  if (entry.kind === 'unused') {
    const { event } = entry;
    return html`<tr>
      ${dateCell}${renderTimeCell(event.reported_at, entry.date)}
      <td>${event.reporter_name}${renderDeliveryMark(t, event, event.reported_at)}</td>
      <td colspan="${questionCount + 1}" class="secondary">
        ${joinDetails(t('report.daily.unused'), event.note)}
      </td>
    </tr>`;
  }
  const { remarks } = entry.check;
  return html`<tr>
      ${dateCell}${renderCheckCells(context, entry.check)}
    </tr>
    ${
      remarks &&
      html`<tr class="remark">
        <td></td>
        <td colspan="${columnCount - 1}">${t('report.remarks')}: ${renderLines(remarks)}</td>
      </tr>`
    }`;
}

function renderLegend({ t }: ReportContext, questions: string[], isChanged: boolean): HtmlValue {
  if (questions.length === 0) return null;
  const symbols = (['yes', 'no', 'na'] as const).map(
    (value) => `${ANSWER_SYMBOLS[value]} ${t(`terms.answer.${value}`)}`,
  );
  return html`<div class="card">
    <div class="card-header">
      <b>${t(isChanged ? 'report.daily.changedQuestions' : 'report.daily.questions')}</b>
      <span class="secondary">${joinDetails(...symbols)}</span>
    </div>
    ${renderNumberedColumns(questions.map((question) => html`<span class="question">${question}</span>`))}
  </div>`;
}

function renderSeries(
  context: ReportContext,
  { questions, entries }: Series,
  isChanged: boolean,
  scaffoldLabel: string,
): Html[] {
  const { t } = context;
  const tables = [...groupByWeek(context, entries)].flatMap(([weekTitle, weekEntries]) => {
    const columns = [
      { title: weekTitle, widthPercent: 12.5 },
      { title: t('report.column.time'), widthPercent: 11 },
      {
        title: [t('report.column.inspector'), html` <span class="secondary">· ${scaffoldLabel}</span>`],
      },
      ...questions.map((_, index) => ({
        title: index + 1,
        widthPercent: ANSWER_WIDTH_PERCENT,
        className: 'cell',
      })),
      { title: t('report.column.result'), widthPercent: 13, className: 'result' },
    ];
    const rows = weekEntries.map((entry) => renderEntry(context, entry, questions.length));
    return renderTables(columns, rows, MAX_ROWS_PER_TABLE);
  });
  return tables.map(
    (table, index) =>
      html`${index === 0 && renderLegend(context, questions, isChanged)}
        <div class="grid">${table}</div>`,
  );
}

/**
 * Returns one block per calendar week. A change of the questions starts a new list of them.
 * Each block names the scaffold, since it may open a page.
 */
export function renderDailyChecks(
  context: ReportContext,
  entries: DailyEntry[],
  scaffoldLabel: string,
): Html[] {
  return splitIntoSeries(context, entries).flatMap((series, index) =>
    renderSeries(context, series, index > 0, scaffoldLabel),
  );
}
