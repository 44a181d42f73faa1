import { lightTheme } from '@/constants/theme';
import type { ScaffoldOverview } from '@/domain/overview';

import { formatStopReason } from './formatRecord';
import { html, type Html } from './html';
import { renderErector, renderScaffoldTitle, renderWithQrCode, type TagContext } from './tagParts';

const PROHIBITION_SIGN = html`<svg class="sign" viewBox="0 0 100 100" aria-hidden="true">
  <circle cx="53" cy="23" r="6" />
  <g fill="none" stroke="black" stroke-linecap="round" stroke-linejoin="round">
    <path d="M51 36l-3 18" stroke-width="11" />
    <path d="M50 33l-12 8-3 11M53 35l6 12 10 4" stroke-width="5" />
    <path d="M49 54l9 11 3 15M47 55l-4 13-9 10" stroke-width="6.5" />
  </g>
  <g fill="none" stroke="${lightTheme.tones.red.solid}">
    <circle cx="50" cy="50" r="45" stroke-width="10" />
    <path d="M19 19l62 62" stroke-width="8" />
  </g>
</svg>`;

export function renderNoEntrySheet(context: TagContext, overview: ScaffoldOverview): Html {
  const { t } = context;
  const { scaffold } = overview;
  const instructions = html`<h3>${formatStopReason(t, overview)}</h3>
    <p>${t('tags.noEntry.instruction')}</p>
    <table>
      <tr>
        ${renderErector(t, scaffold)}
      </tr>
    </table>`;

  return html`<div class="tag no-entry">
    <div class="banner">
      <h1 lang="de">${t('tags.noEntry.title')}</h1>
      <p>${t('tags.noEntry.subtitle')}</p>
    </div>
    ${PROHIBITION_SIGN} ${renderScaffoldTitle(context, scaffold)}
    ${renderWithQrCode(context, scaffold, instructions)}
  </div>`;
}
