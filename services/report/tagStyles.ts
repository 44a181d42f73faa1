import { lightTheme } from '@/constants/theme';

import { css } from './html';

const { colors, tones } = lightTheme;

// WebKit prints a CSS point 7% larger than Chromium does, so a sheet leaves that much of the page free.
export const TAG_STYLES = css`
  body {
    font-size: 11.5pt;
  }
  h2 {
    font-size: 22pt;
    line-height: 1.15;
  }
  h3 {
    margin-bottom: 4pt;
    font-size: 13pt;
  }
  .long {
    font-size: 8pt;
    line-height: 1.2;
  }
  h2 .long {
    font-size: 12pt;
  }
  .label {
    color: ${colors.textSecondary};
    font-size: 8.5pt;
  }
  .tag {
    display: flex;
    flex-direction: column;
    min-height: 708pt;
    border: 5pt solid;
  }
  .released {
    border-color: ${tones.green.solid};
  }
  .no-entry {
    border-color: ${tones.red.solid};
  }
  .banner {
    padding: 12pt 10pt 15pt;
    color: ${colors.white};
    text-align: center;
  }
  .banner p {
    font-size: 14pt;
    font-weight: 700;
  }
  .released .banner {
    display: flex;
    flex: 1 0 auto;
    flex-direction: column;
    justify-content: center;
    background: ${tones.green.solid};
  }
  .released h1 {
    font-size: 31pt;
    line-height: 1.2;
  }
  .no-entry .banner {
    background: ${tones.red.solid};
  }
  .no-entry h1 {
    font-size: 54pt;
    line-height: 1.1;
  }
  .no-entry .banner p {
    font-size: 19pt;
  }
  .sign {
    display: block;
    width: 250pt;
    height: 250pt;
    margin: auto;
    padding: 12pt;
  }
  .title {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 10pt 14pt;
  }
  .title .brand {
    margin-left: 12pt;
  }
  .no-entry .title {
    margin: 0 14pt;
    padding: 8pt 0;
    border: solid;
    border-width: 0.75pt 0;
  }
  td {
    padding: 5pt 6pt 5pt 14pt;
    border: 0.75pt solid ${colors.inputBorder};
  }
  .released td:first-child {
    border-left: 0;
  }
  .released td:last-child {
    border-right: 0;
  }
  .no-entry table {
    margin-top: 8pt;
  }
  .no-entry td {
    padding: 0;
    border: 0;
  }
  .figure {
    margin-right: 6pt;
    font-size: 26pt;
    font-weight: 700;
    line-height: 1.15;
  }
  .released:not(:has(.long)) td {
    padding-top: 8pt;
    font-size: 12pt;
  }
  .released:not(:has(.long)) .figure {
    font-size: 30pt;
  }
  .erector {
    min-height: 30pt;
  }
  .limits {
    margin: 12pt 14pt 0;
    padding: 7pt 10pt;
    border: 1.5pt solid;
    background: ${tones.yellow.tint};
    font-size: 12pt;
  }
  .limits.none {
    border: 0.75pt solid ${colors.inputBorder};
    background: none;
  }
  .bottom {
    display: flex;
    align-items: center;
    padding: 10pt 6pt 4pt 14pt;
  }
  .released table {
    flex: 1 0 auto;
  }
  .instructions {
    flex: 1;
  }
  ul {
    padding-left: 13pt;
    font-size: 10pt;
    line-height: 1.2;
  }
  li {
    margin-top: 3pt;
  }
  .scan {
    flex: none;
    width: 146pt;
    margin-left: 6pt;
    font-size: 9pt;
    text-align: center;
  }
  .qr-code {
    display: block;
    width: 146pt;
    height: 146pt;
  }
  .footnote {
    padding: 4pt 14pt 8pt;
    color: ${colors.textSecondary};
    font-size: 8pt;
  }
  .annex .title {
    margin-bottom: 12pt;
    padding: 0 0 10pt;
    border-bottom: 1.5pt solid;
  }
  .annex p {
    font-size: 10.5pt;
    margin-top: 10pt;
  }
`;
