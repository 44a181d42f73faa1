import type { TFunction } from 'i18next';

import { getPermittedLoad } from '@/domain/scaffoldClasses';
import { hasInspections, type OpeningRelease, type ScaffoldReport } from '@/domain/scaffoldReport';
import { formatDate } from '@/utils/formatDate';
import { formatConfiguration, formatKilograms, formatKilonewtons } from '@/utils/formatScaffold';
import { joinDetails } from '@/utils/formatText';

import { findConditions, formatInspector } from './formatRecord';
import { html, type Html, type HtmlValue, renderLines, truncateText } from './html';
import { renderDailyChecks } from './renderDailyChecks';
import { renderDefect, renderEventTables } from './renderFindings';
import { renderQualifiedInspection } from './renderQualifiedInspection';
import { renderStatus, renderValidUntil } from './renderStatus';
import { renderTransitionTables } from './renderTransitions';
import { renderBlocks, renderDetail, renderField, renderSyncMark, type ReportContext } from './reportParts';

const MAX_REPEATED_LABEL_LENGTH = 30;

function renderOpeningRelease(t: TFunction, release: OpeningRelease | null): HtmlValue {
  if (!release) return t('report.opening.none');
  const { inspection, state } = release;
  const source = t('report.opening.source', {
    date: formatDate(inspection.performed_on),
    inspector: formatInspector(inspection),
  });
  const isConditional = inspection.result === 'conditional' && (state === 'in_force' || state === 'changed');
  return [
    t(`report.opening.${state}`, { date: inspection.next_deadline && formatDate(inspection.next_deadline) }),
    renderDetail(joinDetails(source, formatConfiguration(t, inspection.configuration))),
    isConditional && renderDetail(renderLines(`${t('report.conditions')}: ${inspection.remarks}`)),
    renderSyncMark(t, inspection.sync_state),
  ];
}

function renderScaffoldData(t: TFunction, { overview, openingRelease }: ScaffoldReport): Html {
  const { scaffold } = overview;
  const load = getPermittedLoad(scaffold);
  const loadClass = joinDetails(
    String(scaffold.scaffold_class),
    `${formatKilonewtons(t, load)} (${formatKilograms(load)})`,
  );
  const erector = joinDetails(scaffold.erector, scaffold.erector_address, scaffold.erector_phone);
  const renderWideRow = (label: string, text: string | null) =>
    text &&
    html`<tr>
      ${renderField(label, renderLines(text), 4)}
    </tr>`;

  return html`<table class="fields">
    <tr>
      ${renderField(t('report.scaffold.type'), scaffold.scaffold_type && t(`terms.scaffoldType.${scaffold.scaffold_type}`))}
      ${renderField(t('report.scaffold.location'), scaffold.location_text)}
      ${renderField(t('terms.loadClass'), loadClass)}
      ${renderField(t('terms.widthClass'), scaffold.width_class)}
    </tr>
    <tr>
      ${renderField(t('report.scaffold.erectedOn'), formatDate(scaffold.erected_on))}
      ${renderField(t('terms.erector'), erector, 3)}
    </tr>
    <tr>
      ${renderField(t('report.opening.title'), renderOpeningRelease(t, openingRelease), 2)}
      ${renderField(t('report.scaffold.currentStatus'), renderStatus(t, overview))}
      ${
        scaffold.dismantled_on
          ? renderField(t('report.scaffold.dismantledOn'), formatDate(scaffold.dismantled_on))
          : renderField(t('report.column.validUntil'), renderValidUntil(t, overview))
      }
    </tr>
    ${renderWideRow(t('report.restrictions'), scaffold.usage_restrictions)}
    ${renderWideRow(t('report.scaffold.currentConditions'), findConditions(overview))}
  </table>`;
}

function renderConfigurationChanges(t: TFunction, { configurationChanges }: ScaffoldReport): HtmlValue[] {
  return renderTransitionTables(t, configurationChanges, formatConfiguration).map((table, index) => [
    index === 0 && renderDetail(t('report.scaffold.releaseScope')),
    table,
  ]);
}

export function renderScaffoldSection(
  context: ReportContext,
  report: ScaffoldReport,
  number: number,
  runningTitle: HtmlValue,
): HtmlValue {
  const { t } = context;
  const { scaffold } = report.overview;
  const shortLabel = truncateText(scaffold.label, MAX_REPEATED_LABEL_LENGTH);
  const parts = [
    {
      title: t('report.scaffold.configurationChanges'),
      blocks: renderConfigurationChanges(t, report),
    },
    {
      title: t('report.qualified.title'),
      blocks: report.qualifiedInspections.map((row) => renderQualifiedInspection(context, row)),
    },
    {
      title: t('report.daily.title'),
      blocks: renderDailyChecks(context, report.dailyEntries, shortLabel),
    },
    { title: t('report.events.title'), blocks: renderEventTables(context, report.events) },
    {
      title: t('report.defects.title'),
      blocks: report.defects.map((defect) => renderDefect(context, defect, shortLabel)),
    },
  ].filter(({ blocks }) => blocks.length > 0);

  return [
    html`<div class="unbreakable">
      ${runningTitle}
      <h2><span class="number">${number}</span>${scaffold.label}</h2>
      ${renderSyncMark(t, scaffold.sync_state)} ${renderScaffoldData(t, report)}
      ${!hasInspections(report) && html`<p class="empty">${t('report.noInspections')}</p>`}
    </div>`,
    parts.map(({ title, blocks }, index) =>
      renderBlocks(
        html`<h3>
          <span class="number">${number}.${index + 1}</span>${title}
          <span class="secondary">· ${shortLabel}</span>
        </h3>`,
        blocks,
      ),
    ),
  ];
}
