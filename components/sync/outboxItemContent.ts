import type { TFunction } from 'i18next';

import type { Mutation } from '@/domain/mutations';
import type { OutboxItem } from '@/domain/outboxItems';
import { formatDate, formatDateTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

import { formatAction } from './outboxTexts';

interface ItemField {
  label: string;
  value: string;
}

export interface ItemSection {
  title: string;
  fields: ItemField[];
}

function toField(label: string, value: string | null | undefined): ItemField[] {
  return value ? [{ label, value }] : [];
}

function listMutationFields(t: TFunction, mutation: Mutation): ItemField[] {
  switch (mutation.kind) {
    case 'create_inspection': {
      const { result, next_deadline, remarks, signature_name, answers } = mutation.body;
      return [
        ...toField(t('sync.field.result'), t(`terms.result.${result}`)),
        ...toField(t('sync.field.nextDeadline'), next_deadline && formatDate(next_deadline)),
        ...toField(t('sync.field.remarks'), remarks),
        ...toField(t('sync.field.signature'), signature_name),
        ...answers.map((answer, index) => ({
          label: `${index + 1}. ${answer.text}`,
          value: t(`terms.answer.${answer.value}`),
        })),
      ];
    }
    case 'create_defect': {
      const { color, description, due_on } = mutation.body;
      return [
        ...toField(t(`terms.defectColor.${color}`), description),
        ...toField(t('sync.field.dueOn'), due_on && formatDate(due_on)),
      ];
    }
    case 'close_defect':
      return toField(t('sync.field.remarks'), mutation.body.closed_remark);
    case 'report_event':
      return [
        ...toField(t('sync.field.date'), formatDate(mutation.body.occurred_on)),
        ...toField(t('sync.field.remarks'), mutation.body.note),
      ];
    case 'dismantle_scaffold':
      return toField(t('sync.field.date'), formatDate(mutation.body.dismantled_on));
    case 'create_scaffold':
    case 'edit_scaffold': {
      const { body } = mutation;
      return [
        ...toField(t('terms.loadClass'), body.scaffold_class?.toString()),
        ...toField(t('terms.widthClass'), body.width_class),
        ...toField(t('terms.erector'), joinDetails(body.erector, body.erector_address, body.erector_phone)),
        ...toField(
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
        ...toField(t('terms.site'), joinDetails(name, address)),
        ...questions.flatMap((question, index) => toField(`${index + 1}.`, question.text)),
      ];
    }
    default:
      return [];
  }
}

/** Reads the item from the outbox alone, since its site may no longer be on the phone. */
export function listItemSections(t: TFunction, { mainEntry, entries }: OutboxItem): ItemSection[] {
  const origin = [
    ...toField(t('terms.site'), mainEntry.siteName),
    ...toField(t('terms.scaffold'), mainEntry.scaffoldLabels.join(', ')),
    ...toField(t('sync.field.savedAt'), formatDateTime(mainEntry.createdAt)),
  ];
  const contents = entries.map(({ mutation }) => ({
    title: formatAction(t, mutation),
    fields: listMutationFields(t, mutation),
  }));
  return [{ title: t('sync.title'), fields: origin }, ...contents].filter(
    (section) => section.fields.length > 0,
  );
}

export function formatSectionsAsText(sections: ItemSection[]): string {
  const formatField = ({ label, value }: ItemField) => `${label}${/[?.]$/.test(label) ? '' : ':'} ${value}`;
  return sections.map(({ title, fields }) => [title, ...fields.map(formatField)].join('\n')).join('\n\n');
}
