import type { TFunction } from 'i18next';

import { PAGE_MARGIN_POINTS, PAGE_SIZE } from '@/constants/paper';
import { brandColors, lightTheme } from '@/constants/theme';
import type { Language } from '@/types/records';

import { css, html, type Html, type HtmlValue } from './html';

export interface PrintDocument {
  html: string;
  fileName: string;
}

/** A document's language is independent of the app's. `t` is fixed to `language`. */
export interface DocumentLocale {
  language: Language;
  t: TFunction;
}

const CSS_PIXELS_PER_POINT = 4 / 3;
const PREVIEW_GUTTER_POINTS = 16;
const VIEWPORT_WIDTH = Math.ceil((PAGE_SIZE.width + 2 * PREVIEW_GUTTER_POINTS) * CSS_PIXELS_PER_POINT);
const MAX_FILE_NAME_PART_LENGTH = 60;
const TRANSLITERATIONS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  Ä: 'Ae',
  Ö: 'Oe',
  Ü: 'Ue',
  ß: 'ss',
};

const { colors, tones } = lightTheme;

// The `page-break-*` names are the ones that every version of WebKit and of Android's WebView reads.
const BASE_STYLES = css`
  @page {
    margin: ${PAGE_MARGIN_POINTS}pt;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    color: ${colors.text};
    font:
      8.5pt/1.3 Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  table {
    width: 100%;
    table-layout: fixed;
    border-collapse: collapse;
  }
  th,
  td {
    text-align: left;
    vertical-align: top;
  }
  tr,
  .unbreakable {
    page-break-inside: avoid;
  }
  .sheet + .sheet {
    page-break-before: always;
  }
  .secondary {
    color: ${colors.textSecondary};
  }
  .brand {
    display: flex;
    flex: none;
    align-items: center;
    font-size: 11pt;
    font-weight: 700;
  }
  .brand svg {
    width: 1.9em;
    height: 1.9em;
    margin-right: 0.5em;
  }
  @media screen {
    body {
      padding-top: ${PREVIEW_GUTTER_POINTS}pt;
      background: ${tones.grey.tint};
    }
    .sheet {
      width: ${PAGE_SIZE.width}pt;
      min-height: ${PAGE_SIZE.height}pt;
      margin: 0 auto ${PREVIEW_GUTTER_POINTS}pt;
      padding: ${PAGE_MARGIN_POINTS}pt;
      background: ${colors.surface};
    }
  }
`;

/** Each of `sheets` starts a new page. */
export function renderDocument(language: Language, title: string, styles: Html, sheets: HtmlValue[]): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${VIEWPORT_WIDTH}" />
        <title>${title}</title>
        <style>
          ${[BASE_STYLES, styles]}
        </style>
      </head>
      <body>
        ${sheets.map((sheet) => html`<div class="sheet">${sheet}</div>`)}
      </body>
    </html>`.markup;
}

export function renderBrand(t: TFunction): Html {
  return html`<div class="brand">
    <svg viewBox="0 0 48 48" fill="none" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true">
      <rect width="48" height="48" rx="12" fill="${brandColors.navy}" />
      <path d="M13 9v30M35 9v30M9.5 15h29M9.5 34h29" stroke="${brandColors.white}" stroke-width="2.6" />
      <path d="M18 24.5l4.5 4.5 8-9" stroke="${brandColors.orange}" stroke-width="3.8" />
    </svg>
    ${t('common.appName')}
  </div>`;
}

function toFileNamePart(text: string): string {
  return text
    .replace(/[äöüÄÖÜß]/g, (letter) => TRANSLITERATIONS[letter] ?? letter)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z0-9]+/gi, '-')
    .slice(0, MAX_FILE_NAME_PART_LENGTH)
    .replace(/^-|-$/g, '');
}

/** Keeps to ASCII letters and digits, which every file system and mail program accepts. */
export function buildFileName(...parts: string[]): string {
  return `${parts.map(toFileNamePart).filter(Boolean).join('_')}.pdf`;
}
