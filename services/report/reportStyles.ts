import { brandColors, lightTheme } from '@/constants/theme';

import { css, escapeCssString, type Html } from './html';

const { colors, tones } = lightTheme;
const HAIRLINE = `0.5pt solid ${tones.grey.tint}`;
const RULE = `0.5pt solid ${colors.inputBorder}`;

const TEXT_STYLES = css`
  h1 {
    font-size: 21pt;
    line-height: 1.15;
  }
  h2 {
    margin: 14pt 0 6pt;
    font-size: 14pt;
    line-height: 1.2;
  }
  h3 {
    padding: 13pt 0 1pt;
    font-size: 10pt;
  }
  h2 .number,
  h3 .number {
    margin-right: 7pt;
    color: ${tones.accent.text};
  }
  h3 .secondary,
  th .secondary {
    font-weight: 400;
  }
  .letterhead {
    display: flex;
    align-items: flex-start;
    justify-content: space-between;
    margin-bottom: 12pt;
    padding-bottom: 10pt;
    border-bottom: 1.5pt solid ${brandColors.orange};
  }
  .letterhead .brand {
    margin-left: 16pt;
  }
  .document-kind {
    margin-bottom: 4pt;
    font-weight: 700;
    letter-spacing: 0.8pt;
    text-transform: uppercase;
  }
  .address {
    margin-top: 2pt;
    font-size: 10pt;
  }
  .running-title {
    padding-bottom: 3pt;
    border-bottom: 1pt solid ${brandColors.orange};
    font-size: 7pt;
  }
  .label,
  .zone,
  figcaption {
    color: ${colors.textSecondary};
    font-size: 6.5pt;
  }
  .alert {
    margin-top: 8pt;
    padding: 6pt 8pt;
    border: 1pt solid;
    border-left-width: 4pt;
    font-weight: 700;
  }
  .mark {
    color: ${tones.red.text};
    font-style: italic;
    font-weight: 700;
  }
  .empty {
    margin-top: 5pt;
    font-style: italic;
  }
  .notes {
    padding: 2pt 0 0 11pt;
    color: ${colors.textSecondary};
    font-size: 7.5pt;
  }
  .end {
    padding-top: 10pt;
    color: ${colors.textSecondary};
    font-size: 7pt;
    text-align: center;
  }
`;

// What forbids use is dark and solid, and what allows it is light, so the two differ in black and white.
const BADGE_STYLES = css`
  .badge {
    display: inline-block;
    flex: none;
    padding: 0.5pt 4pt;
    border: 0.75pt solid;
    border-radius: 2pt;
    font-size: 7.5pt;
    font-weight: 700;
  }
  .green {
    color: ${tones.green.text};
  }
  .grey {
    color: ${tones.grey.text};
  }
  .yellow {
    color: ${tones.yellow.text};
    background: ${tones.yellow.tint};
  }
  .red,
  .cell.no,
  .answer.no {
    border-color: ${tones.red.solid};
    color: ${tones.red.onSolid};
    background: ${tones.red.solid};
  }
  .overdue {
    border-color: ${tones.overdue.solid};
    color: ${tones.overdue.onSolid};
    background: ${tones.overdue.solid};
  }
`;

const TABLE_STYLES = css`
  .fields td {
    padding: 2.5pt 5pt 3pt;
    border: ${RULE};
  }
  .records {
    margin-top: 4pt;
  }
  .records th {
    padding: 3pt 4pt;
    border-bottom: 0.75pt solid;
    background: ${colors.fill};
    font-size: 7pt;
    vertical-align: bottom;
  }
  .records td {
    padding: 3.5pt 4pt;
    border-bottom: ${HAIRLINE};
  }
  td .secondary,
  td .mark {
    font-size: 7.5pt;
  }
  .records .count {
    padding-left: 0;
    text-align: right;
  }
  .grid th,
  .grid td {
    padding: 1.2pt 4pt;
    font-size: 7.5pt;
  }
  .grid .cell {
    padding-right: 0;
    padding-left: 0;
    border-left: ${HAIRLINE};
    text-align: center;
  }
  .grid td.cell {
    line-height: 9.5pt;
  }
  .grid .result {
    border-left: ${HAIRLINE};
  }
  .grid .defects,
  .missed {
    color: ${tones.red.text};
    font-weight: 700;
  }
  .missed {
    background: ${tones.red.tint};
  }
  .remark {
    font-style: italic;
  }
`;

const CARD_STYLES = css`
  .card {
    margin-top: 5pt;
    border: ${RULE};
  }
  .card-header {
    display: flex;
    align-items: flex-start;
    justify-content: space-between;
    padding: 3pt 5pt;
    background: ${colors.fill};
  }
  .card-header .badge {
    margin-left: 8pt;
  }
  .card-header .secondary {
    font-size: 7.5pt;
  }
  .card .fields td {
    border-bottom: 0;
    border-right: 0;
  }
  .card .fields td:first-child {
    border-left: 0;
  }
  .columns {
    display: flex;
    justify-content: space-between;
    padding: 2pt 5pt;
    font-size: 7.5pt;
    line-height: 1.2;
  }
  .columns > div {
    width: 48.8%;
  }
  .item {
    display: flex;
    align-items: flex-start;
    padding: 0.3pt 0;
  }
  .item + .item {
    border-top: ${HAIRLINE};
  }
  .item .number {
    flex: none;
    width: 13pt;
    color: ${colors.textSecondary};
  }
  .question {
    flex: 1;
  }
  .answer {
    flex: none;
    padding: 0 2pt;
    font-weight: 700;
  }
  .answer.na {
    color: ${colors.textSecondary};
    font-weight: 400;
  }
  .signature-line {
    height: 14pt;
    border-bottom: 0.5pt dotted;
  }
  .defect {
    display: flex;
    flex-wrap: wrap;
    align-items: flex-start;
    padding: 0 0 3pt 5pt;
  }
  .defect-texts {
    flex: 1 1 auto;
    min-width: 30%;
    padding: 4pt 5pt 2pt 0;
  }
  .closing {
    margin-top: 5pt;
  }
  .photos {
    display: flex;
    flex-wrap: wrap;
  }
  figure {
    margin: 5pt 5pt 0 0;
  }
  .frame {
    display: flex;
    align-items: center;
    justify-content: center;
    width: 112pt;
    height: 84pt;
    color: ${colors.textSecondary};
    background: ${colors.fill};
  }
  .frame img {
    max-width: 112pt;
    max-height: 84pt;
  }
`;

/** Android's WebView prints the page margin boxes from version 131. WebKit ignores them. */
export function buildReportStyles(footerText: string, pageLabel: string): Html {
  const footerFont = `7pt Roboto, Arial, sans-serif`;
  const footerStyles = css`
    @page {
      @bottom-left {
        content: '${escapeCssString(footerText)}';
        color: ${colors.textSecondary};
        font: ${footerFont};
      }
      @bottom-right {
        content: '${escapeCssString(`${pageLabel} `)}' counter(page) ' / ' counter(pages);
        color: ${colors.textSecondary};
        font: ${footerFont};
      }
    }
  `;
  return css`
    ${[footerStyles, TEXT_STYLES, BADGE_STYLES, TABLE_STYLES, CARD_STYLES]}
  `;
}
