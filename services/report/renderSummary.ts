import type { TFunction } from 'i18next';

import { getRulesAtEndOfDay, listRuleTransitions, type Transition } from '@/domain/datedChanges';
import { isInRange } from '@/domain/reportRange';
import { countDailyEntries, hasInspections, type ScaffoldReport } from '@/domain/scaffoldReport';
import { isSyncStale } from '@/domain/statusExplanation';
import type { SiteRules } from '@/types/records';
import { formatDate, formatInstantDate, formatWeekday } from '@/utils/formatDate';
import { formatScaffoldPlacement } from '@/utils/formatScaffold';
import { joinDetails } from '@/utils/formatText';

import { EMPTY_VALUE, formatRange, formatZonedDateTime } from './formatRecord';
import { html, type Html, type HtmlValue, truncateText } from './html';
import { renderBrand } from './printDocument';
import { renderDefectColor, renderStatus, renderValidUntil } from './renderStatus';
import { renderTransitionTables } from './renderTransitions';
import type { SiteReport } from './reportData';
import {
  renderBlocks,
  renderDetail,
  renderField,
  renderRow,
  renderSyncMark,
  renderTables,
  type ReportContext,
} from './reportParts';

/** The scaffold's own section has these texts in full. */
const MAX_PLACEMENT_LENGTH = 70;
const MAX_DESCRIPTION_LENGTH = 140;
const NOTE_KEYS = ['basis', 'qualification', 'times', 'missed', 'texts'] as const;

function formatWorkingDays(t: TFunction, rules: SiteRules): string {
  if (rules.archived) return t('report.noWorkingDays');
  const weekdays = rules.working_weekdays.map((weekday) => formatWeekday(t, weekday, 'short')).join(', ');
  const holidays = rules.federal_state
    ? t('report.stateHolidays', { state: t(`terms.federalState.${rules.federal_state}`) })
    : t('report.nationalHolidays');
  return joinDetails(weekdays, holidays);
}

function listRuleChangesInRange({ site, range }: SiteReport): Transition<SiteRules>[] {
  return listRuleTransitions(site).filter((change) => isInRange(change.changed_on, range));
}

function renderWorkingDays(t: TFunction, report: SiteReport): Html {
  const isChanged = listRuleChangesInRange(report).length > 0;
  const rules = getRulesAtEndOfDay(report.site, report.range.from);
  return renderField(
    t(isChanged ? 'report.initialWorkingDays' : 'report.workingDays'),
    formatWorkingDays(t, rules),
    2,
  );
}

function renderRuleChanges({ t }: ReportContext, report: SiteReport): HtmlValue {
  const tables = renderTransitionTables(t, listRuleChangesInRange(report), formatWorkingDays);
  return renderBlocks(html`<h3>${t('report.summary.ruleChanges')}</h3>`, tables);
}

function renderTitleBlock({ t }: ReportContext, report: SiteReport): Html {
  const { site, author, lastSyncedAt } = report;
  return html`<div class="letterhead">
      <div>
        <p class="document-kind">${t('report.documentKind')}</p>
        <h1>${site.name}</h1>
        <p class="address">${site.address}</p>
      </div>
      ${renderBrand(t)}
    </div>
    <table class="fields">
      <tr>
        ${renderField(t('report.period'), html`<b>${formatRange(report.range)}</b>`)}
        ${renderField(t('report.generatedAt'), formatZonedDateTime(report.generatedAt))}
        ${renderField(t('report.generatedBy'), `${author.name}, ${author.company}`)}
      </tr>
      <tr>
        ${renderWorkingDays(t, report)}
        ${renderField(t('report.lastSync'), lastSyncedAt && formatZonedDateTime(lastSyncedAt))}
      </tr>
    </table>`;
}

function renderAlerts({ t }: ReportContext, { site, lastSyncedAt, today, scaffolds }: SiteReport): HtmlValue {
  const messages = [
    isSyncStale(lastSyncedAt, today) && t('report.alert.notSyncedToday'),
    site.archived && t('report.alert.archived'),
    !scaffolds.some(hasInspections) && t('report.noInspections'),
  ];
  return messages.map((message) => message && html`<p class="alert">${message}</p>`);
}

function renderScaffoldRow({ t }: ReportContext, report: ScaffoldReport, index: number): Html {
  const { scaffold } = report.overview;
  const missedCount = countDailyEntries(report, 'missed');
  return html`<tr>
    <td>${index + 1}</td>
    <td>
      <b>${scaffold.label}</b
      >${renderDetail(truncateText(formatScaffoldPlacement(t, scaffold), MAX_PLACEMENT_LENGTH))}
    </td>
    <td>${joinDetails(String(scaffold.scaffold_class), scaffold.width_class)}</td>
    <td>${renderStatus(t, report.overview)}</td>
    <td>${renderValidUntil(t, report.overview)}</td>
    <td class="count">${report.qualifiedInspections.length}</td>
    <td class="count">${countDailyEntries(report, 'check')}</td>
    <td class="count">${missedCount > 0 ? html`<b>${missedCount}</b>` : 0}</td>
  </tr>`;
}

function renderScaffoldTable(context: ReportContext, { scaffolds, today }: SiteReport): HtmlValue {
  const { t } = context;
  const heading = html`<h3>${t('report.summary.scaffolds', { date: formatDate(today) })}</h3>`;
  if (scaffolds.length === 0) return [heading, renderDetail(t('report.summary.noScaffolds'))];
  const columns = [
    { title: t('report.column.number'), widthPercent: 4.5 },
    { title: t('terms.scaffold') },
    { title: t('report.column.class'), widthPercent: 8 },
    { title: t('report.column.status'), widthPercent: 23 },
    { title: t('report.column.validUntil'), widthPercent: 12.5 },
    { title: t('report.column.qualifiedCount'), widthPercent: 9.5, className: 'count' },
    { title: t('report.column.dailyCount'), widthPercent: 9.5, className: 'count' },
    { title: t('report.column.missedCount'), widthPercent: 9.5, className: 'count' },
  ];
  const rows = scaffolds.map((scaffold, index) => renderScaffoldRow(context, scaffold, index));
  return renderBlocks(heading, renderTables(columns, rows));
}

function renderOpenDefects({ t, references }: ReportContext, { scaffolds }: SiteReport): HtmlValue {
  const rows = (['red', 'yellow', 'green'] as const).flatMap((color) =>
    scaffolds.flatMap(({ overview }) =>
      overview.openDefects
        .filter((defect) => defect.color === color)
        .map((defect) =>
          renderRow([
            references.get(defect.id),
            overview.scaffold.label,
            [truncateText(defect.description, MAX_DESCRIPTION_LENGTH), renderSyncMark(t, defect.sync_state)],
            renderDefectColor(t, defect),
            formatInstantDate(defect.created_at),
            defect.due_on ? formatDate(defect.due_on) : EMPTY_VALUE,
          ]),
        ),
    ),
  );
  const heading = html`<h3>${t('report.summary.openDefects')}</h3>`;
  if (rows.length === 0) return renderBlocks(heading, [renderDetail(t('report.summary.noOpenDefects'))]);
  const columns = [
    { title: t('report.column.number'), widthPercent: 7 },
    { title: t('terms.scaffold'), widthPercent: 18 },
    { title: t('terms.defect') },
    { title: t('report.column.rating'), widthPercent: 21 },
    { title: t('report.column.reported'), widthPercent: 11.5 },
    { title: t('report.column.fixBy'), widthPercent: 11.5 },
  ];
  return renderBlocks(heading, renderTables(columns, rows));
}

export function renderSummary(context: ReportContext, report: SiteReport): HtmlValue {
  const { t } = context;
  const notes = NOTE_KEYS.map((key) => html`<li>${t(`report.notes.${key}`)}</li>`);
  return [
    renderTitleBlock(context, report),
    renderAlerts(context, report),
    renderScaffoldTable(context, report),
    renderOpenDefects(context, report),
    renderRuleChanges(context, report),
    renderBlocks(html`<h3>${t('report.notes.title')}</h3>`, [
      html`<ol class="notes">
        ${notes}
      </ol>`,
    ]),
  ];
}
