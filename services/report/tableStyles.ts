import { lightTheme } from '@/constants/theme';

import { css } from './html';

const { colors, tones } = lightTheme;
const HAIRLINE = `0.5pt solid ${tones.grey.tint}`;
const RULE = `0.5pt solid ${colors.inputBorder}`;

export const TABLE_STYLES = css`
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

export const CARD_STYLES = css`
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
