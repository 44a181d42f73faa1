import type { TFunction } from 'i18next';

import type { Tone } from '@/constants/theme';
import type { Answer, SyncState } from '@/types/records';

import { EMPTY_VALUE, formatZonedDateTime } from './formatRecord';
import { html, type Html, type HtmlValue } from './html';
import type { DocumentLocale } from './printDocument';

export interface ReportContext extends DocumentLocale {
  /** Data URIs by photo id. */
  thumbnails: Map<string, string>;
  /** "D3" by defect id, and "E1" by event id, for cross-references. */
  references: Map<string, string>;
}

export interface Column {
  title: HtmlValue;
  /** Columns without one share the remaining width. */
  widthPercent?: number;
  className?: string;
}

const LATE_ARRIVAL_MS = 60 * 60 * 1000;
const DEFAULT_ROWS_PER_TABLE = 10;

function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Keeps each block on one page, and `heading` with the first. WebKit ignores `break-after: avoid`. */
export function renderBlocks(heading: HtmlValue, blocks: HtmlValue[]): Html[] {
  return blocks.map((block, index) => html`<div class="unbreakable">${index === 0 && heading}${block}</div>`);
}

/**
 * Returns short tables for `renderBlocks`, each with the header. WebKit neither repeats a table's header on the
 * next page nor keeps a row in one piece.
 */
export function renderTables(columns: Column[], rows: Html[], rowsPerTable = DEFAULT_ROWS_PER_TABLE): Html[] {
  const headerCells = columns.map(
    ({ title, widthPercent, className }) =>
      html`<th class="${className}" style="width: ${widthPercent ? `${widthPercent}%` : 'auto'}">
        ${title}
      </th>`,
  );
  return splitIntoChunks(rows, rowsPerTable).map(
    (chunk) =>
      html`<table class="records">
        <thead>
          <tr>
            ${headerCells}
          </tr>
        </thead>
        <tbody>
          ${chunk}
        </tbody>
      </table>`,
  );
}

export function renderRow(cells: HtmlValue[]): Html {
  return html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

export function renderField(label: string, value: HtmlValue, columnSpan = 1): Html {
  return html`<td colspan="${columnSpan}">
    <div class="label">${label}</div>
    ${value || EMPTY_VALUE}
  </td>`;
}

export function renderDetail(text: HtmlValue): HtmlValue {
  return text && html`<div class="secondary">${text}</div>`;
}

export function renderBadge(tone: Tone, label: string): Html {
  return html`<span class="badge ${tone}">${label}</span>`;
}

export function renderSyncMark(t: TFunction, syncState: SyncState): HtmlValue {
  return syncState !== 'synced' && html`<div class="mark">${t(`report.mark.${syncState}`)}</div>`;
}

/** Marks a record that the server lacks, or that it received over an hour after `recordedAt`. */
export function renderDeliveryMark(
  t: TFunction,
  record: { sync_state: SyncState; received_at: string },
  recordedAt: string,
): HtmlValue {
  if (record.sync_state !== 'synced') return renderSyncMark(t, record.sync_state);
  const isLate = Date.parse(record.received_at) - Date.parse(recordedAt) > LATE_ARRIVAL_MS;
  return isLate && renderDetail(t('report.mark.late', { time: formatZonedDateTime(record.received_at) }));
}

/** Returns the number of the defect or event that a "no" led to, if the report lists it. */
export function findAnswerReference({ references }: ReportContext, answer: Answer): string | undefined {
  const id = answer.defect_id ?? answer.event_id;
  return id ? references.get(id) : undefined;
}

/** Numbers `items` down the left column, then down the right. */
export function renderNumberedColumns(items: HtmlValue[]): Html {
  const rows = items.map(
    (item, index) => html`<div class="item"><span class="number">${index + 1}</span>${item}</div>`,
  );
  const columns = splitIntoChunks(rows, Math.ceil(rows.length / 2));
  return html`<div class="columns">${columns.map((column) => html`<div>${column}</div>`)}</div>`;
}
