import type { TFunction } from 'i18next';

import type { ScaffoldFields, ScaffoldOverview } from '@/domain/overview';
import { getPermittedLoad } from '@/domain/scaffoldClasses';
import { formatDate } from '@/utils/formatDate';
import { formatKilograms, formatKilonewtons } from '@/utils/formatScaffold';

import { EMPTY_VALUE, findConditions } from './formatRecord';
import { html, type Html, type HtmlValue, renderLines } from './html';
import {
  renderErector,
  renderNames,
  renderScaffoldTitle,
  renderTagField,
  renderWithQrCode,
  type TagContext,
} from './tagParts';

interface Limit {
  label: string;
  text: string;
}

const WARNING_KEYS = [
  'check',
  'changes',
  'access',
  'hatches',
  'load',
  'throwing',
  'weather',
  'defects',
] as const;

/** What the box for conditions and restrictions holds, at a width that allows for wide letters. */
const MAX_LIMIT_LINE_COUNT = 4;
const CHARACTERS_PER_LINE = 60;

function listLimits(t: TFunction, overview: ScaffoldOverview): Limit[] {
  return [
    { label: t('report.conditions'), text: findConditions(overview) },
    { label: t('report.restrictions'), text: overview.scaffold.usage_restrictions },
  ].filter((limit): limit is Limit => Boolean(limit.text));
}

function countLines(limits: Limit[]): number {
  return limits
    .flatMap(({ label, text }) => `${label}: ${text}`.split(/\n+/))
    .reduce((count, line) => count + Math.ceil(line.length / CHARACTERS_PER_LINE), 0);
}

function renderLimits(limits: Limit[]): Html[] {
  return limits.map(({ label, text }) => html`<p><b>${label}:</b> ${renderLines(text)}</p>`);
}

function renderClassRow(t: TFunction, scaffold: ScaffoldFields): Html {
  const load = getPermittedLoad(scaffold);
  return html`<tr>
    ${renderTagField(t('terms.loadClass'), html`<div class="figure">${scaffold.scaffold_class}</div>`)}
    ${renderTagField(
      t('tags.sheet.maxLoad'),
      html`<span class="figure">${formatKilograms(load)}</span> <b>${formatKilonewtons(t, load)}</b>`,
      2,
    )}
    ${renderTagField(t('terms.widthClass'), html`<div class="figure">${scaffold.width_class ?? EMPTY_VALUE}</div>`)}
  </tr>`;
}

function renderTag(context: TagContext, overview: ScaffoldOverview, limits: HtmlValue): Html {
  const { t } = context;
  const { scaffold, decidingInspection: inspection, validUntil } = overview;
  if (!inspection || !validUntil)
    throw new Error(`released scaffold ${scaffold.id} has no deciding inspection`);
  const type = scaffold.scaffold_type ? t(`terms.scaffoldType.${scaffold.scaffold_type}`) : EMPTY_VALUE;
  const warnings = html`<h3>${t('tags.sheet.warningsTitle')}</h3>
    <ul>
      ${WARNING_KEYS.map((key) => html`<li>${t(`tags.sheet.warnings.${key}`)}</li>`)}
    </ul>`;

  return html`<div class="tag released">
    <div class="banner">
      <p>
        ${t(inspection.result === 'conditional' ? 'tags.sheet.conditionalRelease' : 'tags.sheet.release')}
      </p>
      <h1>${t('terms.releasedUntil', { date: formatDate(validUntil) })}</h1>
    </div>
    ${renderScaffoldTitle(context, scaffold)}
    <table>
      ${renderClassRow(t, scaffold)}
      <tr>
        ${renderTagField(t('report.scaffold.type'), html`<b>${type}</b>`)}${renderErector(t, scaffold, 3)}
      </tr>
      <tr>
        ${renderTagField(t('tags.sheet.inspectedOn'), html`<b>${formatDate(inspection.performed_on)}</b>`)}
        ${renderTagField(t('terms.role.qualified_person'), renderNames([inspection.inspector_name, inspection.inspector_company]), 2)}
        ${renderTagField(t('report.handSignature'), null)}
      </tr>
    </table>
    ${limits} ${renderWithQrCode(context, scaffold, warnings)}
  </div>`;
}

/** Returns the tag, and a second sheet when its conditions and restrictions do not fit. They are never cut short. */
export function renderTagSheets(context: TagContext, overview: ScaffoldOverview): Html[] {
  const { t } = context;
  const limits = listLimits(t, overview);
  if (limits.length === 0) {
    return [renderTag(context, overview, html`<div class="limits none">${t('tags.sheet.noLimits')}</div>`)];
  }
  if (countLines(limits) <= MAX_LIMIT_LINE_COUNT) {
    return [renderTag(context, overview, html`<div class="limits">${renderLimits(limits)}</div>`)];
  }
  return [
    renderTag(context, overview, html`<div class="limits"><b>${t('tags.sheet.seeAnnex')}</b></div>`),
    html`<div class="annex">
      ${renderScaffoldTitle(context, overview.scaffold)}
      <h3>${t('tags.sheet.annexTitle')}</h3>
      ${renderLimits(limits)}
    </div>`,
  ];
}
