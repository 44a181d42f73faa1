import type { TFunction } from 'i18next';

import type { Mutation, OutboxEntry } from '@/domain/mutations';
import { listEntryIds, type OutboxItem } from '@/domain/outboxItems';
import type { CalendarDate } from '@/types/records';
import { formatDate, formatDateTime, formatRelativeDateTime } from '@/utils/formatDate';
import { formatErrorCode, joinDetails } from '@/utils/formatText';

function formatAction(t: TFunction, mutation: Mutation): string {
  if (mutation.kind === 'create_inspection') return t(`terms.inspectionKind.${mutation.body.kind}`);
  if (mutation.kind === 'report_event') return t(`terms.eventKind.${mutation.body.kind}`);
  return t(`sync.action.${mutation.kind}`);
}

export function formatItemTitle(t: TFunction, { mainEntry }: OutboxItem): string {
  const { mutation, scaffoldLabels, siteName } = mainEntry;
  const subject =
    scaffoldLabels.length > 1
      ? t('sync.scaffoldCount', { count: scaffoldLabels.length })
      : (scaffoldLabels[0] ?? siteName);
  return joinDetails(formatAction(t, mutation), subject);
}

export function formatItemSubtitle(t: TFunction, item: OutboxItem, today: CalendarDate): string {
  const { mutation, createdAt } = item.mainEntry;
  const defectCount = mutation.kind === 'create_inspection' ? listEntryIds(item, 'create_defect').length : 0;
  const photoCount = listEntryIds(item, 'upload_photo').length;
  const contents = [
    defectCount > 0 && t('sync.defectCount', { count: defectCount }),
    photoCount > 0 && t('sync.photoCount', { count: photoCount }),
  ];
  return joinDetails(formatRelativeDateTime(t, createdAt, today), contents.filter(Boolean).join(', '));
}

export function formatFailureReason(
  t: TFunction,
  { mutation, errorCode, siteName }: OutboxEntry,
  isMember: boolean,
): string {
  if (siteName !== null && errorCode === 'not_found' && !isMember)
    return t('sync.reason.notMember', { site: siteName });
  if (siteName !== null && errorCode === 'forbidden' && mutation.kind === 'create_inspection')
    return t('sync.reason.notQualified', { site: siteName });
  return formatErrorCode(t, errorCode ?? 'unknown');
}

function formatField(label: string, value: string | null | undefined): string[] {
  return value ? [`${label}: ${value}`] : [];
}

function listMutationLines(t: TFunction, mutation: Mutation): string[] {
  switch (mutation.kind) {
    case 'create_inspection': {
      const { result, next_deadline, remarks, signature_name, answers } = mutation.body;
      return [
        ...formatField(t('sync.field.result'), t(`terms.result.${result}`)),
        ...formatField(t('sync.field.nextDeadline'), next_deadline && formatDate(next_deadline)),
        ...formatField(t('sync.field.remarks'), remarks),
        ...formatField(t('sync.field.signature'), signature_name),
        ...answers.map(
          (answer, index) => `${index + 1}. ${answer.text} ${t(`terms.answer.${answer.value}`)}`,
        ),
      ];
    }
    case 'create_defect': {
      const { color, description, due_on } = mutation.body;
      return [
        ...formatField(t(`terms.defectColor.${color}`), description),
        ...formatField(t('sync.field.dueOn'), due_on && formatDate(due_on)),
      ];
    }
    case 'close_defect':
      return formatField(t('sync.field.remarks'), mutation.body.closed_remark);
    case 'report_event':
      return [
        ...formatField(t('sync.field.date'), formatDate(mutation.body.occurred_on)),
        ...formatField(t('sync.field.remarks'), mutation.body.note),
      ];
    case 'dismantle_scaffold':
      return formatField(t('sync.field.date'), formatDate(mutation.body.dismantled_on));
    case 'create_scaffold':
    case 'edit_scaffold': {
      const { body } = mutation;
      return [
        ...formatField(t('terms.loadClass'), body.scaffold_class?.toString()),
        ...formatField(t('terms.widthClass'), body.width_class),
        ...formatField(
          t('terms.erector'),
          joinDetails(body.erector, body.erector_address, body.erector_phone),
        ),
        ...formatField(
          t('sync.field.remarks'),
          joinDetails(body.label, body.location_text, body.usage_restrictions),
        ),
      ];
    }
    case 'create_site':
    case 'edit_site': {
      const { name, address, ...fields } = mutation.body;
      const questions = 'daily_template' in fields ? (fields.daily_template ?? []) : [];
      return [
        ...formatField(t('terms.site'), joinDetails(name, address)),
        ...questions.flatMap((question) => question.text ?? []),
      ];
    }
    default:
      return [];
  }
}

/** Writes the item out from the outbox alone, since its site may no longer be on the phone. */
export function formatItemText(t: TFunction, { mainEntry, entries }: OutboxItem): string {
  const header = [
    ...formatField(t('terms.site'), mainEntry.siteName),
    ...formatField(t('terms.scaffold'), mainEntry.scaffoldLabels.join(', ')),
    ...formatField(t('sync.field.savedAt'), formatDateTime(mainEntry.createdAt)),
  ];
  const sections = entries
    .filter(({ mutation }) => mutation.kind !== 'upload_photo')
    .map(({ mutation }) => [formatAction(t, mutation), ...listMutationLines(t, mutation)]);
  return [header, ...sections].map((lines) => lines.join('\n')).join('\n\n');
}
