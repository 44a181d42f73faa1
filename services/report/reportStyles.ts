import { brandColors, lightTheme } from '@/constants/theme';

import { css, escapeCssString, type Html } from './html';
import { CARD_STYLES, TABLE_STYLES } from './tableStyles';

const { colors, tones } = lightTheme;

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
