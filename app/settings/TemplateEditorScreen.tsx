import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormHeader } from '@/components/navigation/FormHeader';
import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { QuestionSheet } from '@/components/settings/QuestionSheet';
import { TemplateQuestionRow } from '@/components/settings/TemplateQuestionRow';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { PageTitle } from '@/components/ui/PageTitle';
import { PillButton } from '@/components/ui/PillButton';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/contexts/AccountContext';
import { DEFAULT_DAILY_TEMPLATE, getDailyQuestions } from '@/domain/checklists';
import { areTemplatesEqual, moveQuestion, setQuestionText, toStoredTemplate } from '@/domain/dailyTemplate';
import { MAX_DAILY_QUESTION_COUNT, MIN_DAILY_QUESTION_COUNT } from '@/domain/limits';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useErrorAlert } from '@/hooks/useErrorMessage';
import { useSite, useSitePermissions } from '@/hooks/useSnapshot';
import { getCurrentLanguage } from '@/locales/i18n';
import { editSite } from '@/services/siteService';
import { showConfirmation, showToast } from '@/stores/feedbackStore';
import type { ScreenProps } from '@/types/navigation';
import type { Site, TemplateItem } from '@/types/records';

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>) {
  const site = useSite(route.params.siteId)?.site;
  return site ? <TemplateEditor site={site} /> : <UnavailableScreen />;
}

function TemplateEditor({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const showError = useErrorAlert();
  const isEditable = useSitePermissions(site).canEditSite && !site.archived;
  // Null until the first change, so that another member's edit shows and is not saved over.
  const [draft, setDraft] = useState<TemplateItem[] | null>(null);
  const [editedKey, setEditedKey] = useState<string | null>(null);

  const savedItems = site.daily_template ?? DEFAULT_DAILY_TEMPLATE;
  const items = draft ?? savedItems;
  const hasChanges = !areTemplatesEqual(items, savedItems);
  const { allowLeave } = useDiscardGuard(hasChanges);
  const language = getCurrentLanguage();
  const questions = getDailyQuestions(items, language);

  function finishEditing(newItems: TemplateItem[]): void {
    setDraft(newItems);
    setEditedKey(null);
  }

  async function resetTemplate(): Promise<void> {
    const isConfirmed = await showConfirmation({
      icon: 'refresh',
      title: t('settings.template.resetTitle'),
      message: t('settings.template.resetMessage'),
      confirmLabel: t('settings.template.resetConfirm'),
    });
    if (isConfirmed) setDraft(DEFAULT_DAILY_TEMPLATE);
  }

  async function saveTemplate(): Promise<void> {
    if (hasChanges) {
      await editSite(account, site.id, { daily_template: toStoredTemplate(items) });
      showToast(t('settings.template.saved'));
    }
    allowLeave();
    navigation.goBack();
  }

  const addButton = (
    <PillButton
      icon="add-circle"
      label={t('settings.template.add')}
      disabled={items.length >= MAX_DAILY_QUESTION_COUNT}
      onPress={() => setEditedKey(account.services.createUuid())}
    />
  );
  const saveButton = <Button label={t('common.save')} onPress={() => saveTemplate().catch(showError)} />;
  return (
    <Screen
      header={<FormHeader title={t('settings.template.title')} subtitle={site.name} />}
      footer={isEditable && <Footer primary={saveButton} />}
    >
      <PageTitle
        variant="title"
        title={t('settings.template.questionCount', { count: items.length })}
        subtitle={t('settings.template.range', {
          min: MIN_DAILY_QUESTION_COUNT,
          max: MAX_DAILY_QUESTION_COUNT,
        })}
        action={isEditable && addButton}
      />
      <Notice
        icon={isEditable ? 'create-outline' : 'lock-closed-outline'}
        message={t(isEditable ? 'settings.template.note' : 'settings.template.denied')}
      />
      <ListGroup>
        {questions.map(({ key, text }, index) => (
          <TemplateQuestionRow
            key={key}
            text={text}
            index={index}
            questionCount={items.length}
            isEditable={isEditable}
            onEdit={() => setEditedKey(key)}
            onMove={(toIndex) => setDraft(moveQuestion(items, index, toIndex))}
          />
        ))}
      </ListGroup>
      {isEditable && toStoredTemplate(items) !== null && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('settings.template.reset')}
          onPress={resetTemplate}
        />
      )}
      {editedKey !== null && (
        <QuestionSheet
          text={questions.find(({ key }) => key === editedKey)?.text ?? null}
          otherTexts={questions.filter(({ key }) => key !== editedKey).map(({ text }) => text)}
          onSave={(text) => finishEditing(setQuestionText(items, editedKey, text, language))}
          onRemove={() => finishEditing(items.filter(({ key }) => key !== editedKey))}
          onClose={() => setEditedKey(null)}
        />
      )}
    </Screen>
  );
}
