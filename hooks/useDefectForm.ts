import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/AccountContext';
import {
  createDefectSchema,
  type DefectValues,
  type DraftPhoto,
  EMPTY_DEFECT,
  getDefectDraftKey,
  type ValidDefect,
} from '@/domain/defectForm';
import { cleanText } from '@/domain/textInput';
import { blockWithoutPhoto, linkOpenDefect, saveNewDefect } from '@/services/findingService';
import { showToast } from '@/stores/feedbackStore';
import type { ScreenProps } from '@/types/navigation';

import { useDiscardGuard } from './useDiscardGuard';
import { useDraftWriter } from './useDraftWriter';
import { useFormChanges } from './useFormChanges';
import { usePhotoPicker } from './usePhotoPicker';
import { useToday } from './useSnapshot';

/** The Defect editor's form, its draft, and the three ways to end it. */
export function useDefectForm(siteId: string, storedDraft: DefectValues | null) {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation<ScreenProps<'DefectEditor'>['navigation']>();
  const { scaffoldId, finding, editedPhoto, isRestored } =
    useRoute<ScreenProps<'DefectEditor'>['route']>().params;
  const target = { siteId, scaffoldId, finding };
  const writer = useDraftWriter(getDefectDraftKey(scaffoldId, finding?.questionKey));
  const form = useForm({
    defaultValues: storedDraft ?? EMPTY_DEFECT,
    resolver: zodResolver(createDefectSchema(useToday())),
  });
  useFormChanges(form.subscribe, writer.write);

  const [description, color, photos] = useWatch({
    control: form.control,
    name: ['description', 'color', 'photos'],
  });
  const hasInput = description !== '' || color !== null || photos.length > 0;
  const { allowLeave } = useDiscardGuard(hasInput, { onDiscard: writer.discard });

  function updatePhotos(update: (current: DraftPhoto[]) => DraftPhoto[]): void {
    form.setValue('photos', update(form.getValues('photos')));
    form.clearErrors('photos');
  }

  const picker = usePhotoPicker({
    kind: 'evidence',
    isRestored,
    onAdd: (photo) => updatePhotos((current) => [...current, photo]),
  });

  const applyEditedPhoto = useEffectEvent((edited: DraftPhoto) => {
    updatePhotos((current) =>
      current.map((photo) => (photo.source.client_id === edited.source.client_id ? edited : photo)),
    );
    navigation.setParams({ editedPhoto: undefined });
  });
  useEffect(() => {
    if (editedPhoto) applyEditedPhoto(editedPhoto);
  }, [editedPhoto]);

  async function saveAndLeave(save: () => Promise<void>, message: string, isBlock: boolean): Promise<void> {
    if (!(await writer.submit(save))) return;
    showToast(message, isBlock ? 'block' : 'success');
    allowLeave();
    navigation.goBack();
  }

  function saveDefect(values: ValidDefect): Promise<void> {
    const isBlock = values.color === 'red';
    const message = t(isBlock ? 'defects.editor.blocked' : 'defects.editor.saved');
    return saveAndLeave(() => saveNewDefect(account, target, values), message, isBlock);
  }

  async function saveBlock(): Promise<void> {
    if (!(await form.trigger('description', { shouldFocus: true }))) return;
    const note = cleanText(form.getValues('description'));
    await saveAndLeave(() => blockWithoutPhoto(account, target, note), t('defects.editor.blocked'), true);
  }

  function saveLink(defectId: string): Promise<void> {
    return saveAndLeave(() => linkOpenDefect(account, target, defectId), t('defects.editor.linked'), false);
  }

  return { form, color, photos, picker, updatePhotos, saveDefect, saveBlock, saveLink };
}
