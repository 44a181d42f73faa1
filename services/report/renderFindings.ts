import type { Defect, Photo, ScaffoldEvent, Stored } from '@/types/records';
import { formatDate } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

import { EMPTY_VALUE, formatZonedDateTime } from './formatRecord';
import { html, type Html, type HtmlValue, renderLines } from './html';
import { renderDefectColor } from './renderStatus';
import { renderDeliveryMark, renderDetail, renderRow, renderTables, type ReportContext } from './reportParts';
import { listPrintedPhotos } from './thumbnails';

export function renderEventTables({ t, references }: ReportContext, events: Stored<ScaffoldEvent>[]): Html[] {
  const columns = [
    { title: t('report.column.number'), widthPercent: 7 },
    { title: t('report.column.date'), widthPercent: 12 },
    { title: t('report.column.event'), widthPercent: 20 },
    { title: t('report.remarks') },
    { title: t('report.column.reported'), widthPercent: 24 },
  ];
  const rows = events.map((event) =>
    renderRow([
      references.get(event.id),
      formatDate(event.occurred_on),
      html`<b>${t(`terms.eventKind.${event.kind}`)}</b>`,
      renderLines(event.note ?? EMPTY_VALUE),
      [
        event.reporter_name,
        renderDetail(formatZonedDateTime(event.reported_at)),
        renderDeliveryMark(t, event, event.reported_at),
      ],
    ]),
  );
  return renderTables(columns, rows);
}

function renderPhoto({ t, thumbnails }: ReportContext, photo: Photo): Html {
  const dataUri = thumbnails.get(photo.id);
  const caption = t(`terms.photoKind.${photo.kind}`);
  return html`<figure>
    <div class="frame">
      ${dataUri ? html`<img src="${dataUri}" alt="${caption}" />` : t('report.photoUnavailable')}
    </div>
    <figcaption>${caption}</figcaption>
  </figure>`;
}

function renderClosing({ t }: ReportContext, defect: Defect): HtmlValue {
  if (defect.closed_at === null) return null;
  const closing = joinDetails(formatZonedDateTime(defect.closed_at), defect.closer_name);
  return html`<div class="closing">
    <div class="label">${t('terms.defectStatus.closed')}: ${closing}</div>
    ${renderLines(defect.closed_remark ?? EMPTY_VALUE)}
  </div>`;
}

export function renderDefect(context: ReportContext, defect: Stored<Defect>, scaffoldLabel: string): Html {
  const { t, references } = context;
  const photos = listPrintedPhotos(defect).sort(
    (left, right) => Number(left.kind === 'proof') - Number(right.kind === 'proof'),
  );
  const status = joinDetails(
    t(`terms.defectStatus.${defect.status}`),
    defect.due_on && t('report.defects.deadline', { date: formatDate(defect.due_on) }),
  );
  const report = joinDetails(formatZonedDateTime(defect.created_at), defect.reporter_name);

  return html`<div class="card">
    <div class="card-header">
      <div>
        <b>${references.get(defect.id)} · ${status}</b>
        <span class="secondary">· ${scaffoldLabel}</span>${renderDeliveryMark(t, defect, defect.created_at)}
      </div>
      ${renderDefectColor(t, defect)}
    </div>
    <div class="defect">
      <div class="defect-texts">
        <div class="label">${t('report.column.reported')}: ${report}</div>
        ${renderLines(defect.description)}${renderClosing(context, defect)}
      </div>
      <div class="photos">${photos.map((photo) => renderPhoto(context, photo))}</div>
    </div>
  </div>`;
}
