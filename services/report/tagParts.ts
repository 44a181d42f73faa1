import type { TFunction } from 'i18next';
import { encode } from 'uqr';

import { buildScaffoldLink } from '@/domain/appLinks';
import type { ScaffoldFields } from '@/domain/overview';
import type { Site } from '@/types/records';
import { joinDetails } from '@/utils/formatText';

import { formatZonedDateTime } from './formatRecord';
import { html, type Html, type HtmlValue, truncateText } from './html';
import { renderBrand } from './printDocument';

export interface TagContext {
  t: TFunction;
  site: Site;
  printedAt: string;
}

/** The standard's quiet zone, in modules. */
const QR_BORDER = 4;
/** Longer names are set in small type, and then cut short, so that a sheet stays one page. */
const MAX_LARGE_LABEL_LENGTH = 28;
const MAX_LARGE_TEXT_LENGTH = 60;
const MAX_LARGE_CONTACT_LENGTH = 90;
const MAX_NAME_LENGTH = 70;

function renderQrCode(text: string, label: string): Html {
  // Level Q stays readable with a quarter of the code soiled.
  const { data, size } = encode(text, { ecc: 'Q', border: QR_BORDER });
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return html`<svg class="qr-code" viewBox="0 0 ${size} ${size}" role="img" aria-label="${label}">
    <path d="${path}" shape-rendering="crispEdges" />
  </svg>`;
}

export function renderNames(names: (string | null)[], maxLargeLength = MAX_LARGE_TEXT_LENGTH): Html {
  const text = joinDetails(...names.map((name) => name && truncateText(name, MAX_NAME_LENGTH)));
  return html`<div class="${text.length > maxLargeLength && 'long'}">${text}</div>`;
}

export function renderTagField(label: string, value: HtmlValue, columnSpan = 1): Html {
  return html`<td colspan="${columnSpan}">
    <div class="label">${label}</div>
    ${value}
  </td>`;
}

/** Without an entry the field stays blank, to be filled in by hand. */
export function renderErector(t: TFunction, scaffold: ScaffoldFields, columnSpan = 1): Html {
  const phone = scaffold.erector_phone && t('tags.sheet.phone', { phone: scaffold.erector_phone });
  const value = html`<b>${renderNames([scaffold.erector])}</b
    >${renderNames([scaffold.erector_address, phone], MAX_LARGE_CONTACT_LENGTH)}`;
  return renderTagField(t('terms.erector'), html`<div class="erector">${value}</div>`, columnSpan);
}

export function renderScaffoldTitle({ t, site }: TagContext, scaffold: ScaffoldFields): Html {
  return html`<div class="title">
    <div>
      <h2>${renderNames([scaffold.label], MAX_LARGE_LABEL_LENGTH)}</h2>
      ${renderNames([site.name, scaffold.location_text])}
    </div>
    ${renderBrand(t)}
  </div>`;
}

/** Sets `content` beside the scaffold's QR code. */
export function renderWithQrCode(
  { t, printedAt }: TagContext,
  scaffold: ScaffoldFields,
  content: HtmlValue,
): Html {
  return html`<div class="bottom">
      <div class="instructions">${content}</div>
      <div class="scan">
        ${renderQrCode(buildScaffoldLink(scaffold.id), t('tags.sheet.qrCode'))}
        <p>${t('tags.sheet.scan')}</p>
      </div>
    </div>
    <p class="footnote">${t('tags.sheet.footnote', { time: formatZonedDateTime(printedAt) })}</p>`;
}
