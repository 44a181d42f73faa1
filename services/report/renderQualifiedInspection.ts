import { RESULT_APPEARANCE } from '@/constants/statusAppearance';
import { translateStoredQuestion } from '@/domain/checklists';
import { isVoidRelease } from '@/domain/scaffoldStatus';
import type { Answer, Inspection, Stored } from '@/types/records';
import { formatDate } from '@/utils/formatDate';
import { formatConfiguration } from '@/utils/formatScaffold';
import { joinDetails } from '@/utils/formatText';

import { formatInspector, formatZonedDateTime } from './formatRecord';
import { html, type Html, renderLines } from './html';
import {
  findAnswerReference,
  renderBadge,
  renderDeliveryMark,
  renderField,
  renderNumberedColumns,
  type ReportContext,
} from './reportParts';

function renderAnswer(context: ReportContext, answer: Answer): Html {
  const value = joinDetails(context.t(`terms.answer.${answer.value}`), findAnswerReference(context, answer));
  return html`<span class="question">${translateStoredQuestion(answer, context.language)}</span>
    <span class="answer ${answer.value}">${value}</span>`;
}

export function renderQualifiedInspection(context: ReportContext, inspection: Stored<Inspection>): Html {
  const { t } = context;
  const { result, reason, remarks, next_deadline, scaffold_label } = inspection;
  const tone = isVoidRelease(inspection) ? 'grey' : RESULT_APPEARANCE[result].tone;
  const scope = joinDetails(
    scaffold_label,
    reason && t(`terms.reason.${reason}`),
    formatConfiguration(t, inspection.configuration),
  );
  const remarksLabel = result === 'conditional' ? t('report.conditions') : t('report.remarks');

  return html`<div class="card">
    <div class="card-header">
      <div>
        <b>${formatZonedDateTime(inspection.performed_at)}</b> <span class="secondary">· ${scope}</span>
        ${renderDeliveryMark(t, inspection, inspection.performed_at)}
      </div>
      ${renderBadge(tone, t(`terms.result.${result}`))}
    </div>
    ${renderNumberedColumns(inspection.answers.map((answer) => renderAnswer(context, answer)))}
    <table class="fields">
      ${
        remarks &&
        html`<tr>
          ${renderField(remarksLabel, renderLines(remarks), 8)}
        </tr>`
      }
      <tr>
        ${renderField(t('report.qualified.nextDeadline'), next_deadline && html`<b>${formatDate(next_deadline)}</b>`, 1)}
        ${renderField(t('terms.role.qualified_person'), formatInspector(inspection), 3)}
        ${renderField(t('report.qualified.typedSignature'), html`<i>${inspection.signature_name}</i>`, 2)}
        ${renderField(t('report.handSignature'), html`<div class="signature-line"></div>`, 2)}
      </tr>
    </table>
  </div>`;
}
