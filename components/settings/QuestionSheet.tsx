import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { createQuestionFormSchema } from '@/domain/dailyTemplate';
import { MIN_DAILY_QUESTION_COUNT } from '@/domain/limits';
import { confirmDiscard } from '@/hooks/useDiscardGuard';

type QuestionSheetProps = {
  /** Null for a new question. */
  text: string | null;
  otherTexts: string[];
  onSave: (text: string) => void;
  onRemove: () => void;
  onClose: () => void;
};

/** Open while mounted. */
export function QuestionSheet({ text, otherTexts, onSave, onRemove, onClose }: QuestionSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createQuestionFormSchema(otherTexts)),
    defaultValues: { text: text ?? '' },
  });
  const { isDirty } = formState;
  const isNew = text === null;
  const canRemove = otherTexts.length >= MIN_DAILY_QUESTION_COUNT;
  const submit = handleSubmit((fields) => onSave(fields.text));

  async function handleClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard(t))) onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={t(isNew ? 'settings.template.add' : 'settings.template.edit')}
      onClose={() => void handleClose()}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('settings.template.question')}
        hint={t('settings.template.questionHint')}
        multiline
        autoFocus={isNew}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <Button label={t('common.done')} onPress={submit} />
      {!isNew && (
        <Button
          variant="neutral"
          icon="trash-outline"
          label={t('settings.template.remove')}
          disabled={!canRemove}
          onPress={onRemove}
        />
      )}
      {!isNew && !canRemove && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('settings.template.minimumReached', { count: MIN_DAILY_QUESTION_COUNT })}
        </Text>
      )}
    </BottomSheet>
  );
}
