import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormHeader } from '@/components/navigation/FormHeader';
import { PhotoField } from '@/components/photos/PhotoField';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/contexts/AccountContext';
import { closingSchema, type ClosingValues, EMPTY_CLOSING, getClosingDraftKey } from '@/domain/defectForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDraftWriter } from '@/hooks/useDraftWriter';
import { useFormChanges } from '@/hooks/useFormChanges';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { closeDefect } from '@/services/defectService';
import { showToast } from '@/stores/feedbackStore';
import type { Defect } from '@/types/records';
import { playErrorHaptic } from '@/utils/haptics';

import { DefectPill } from './DefectPill';
import { DefectThumbnail } from './DefectThumbnail';

type ClosingFormProps = {
  defect: Defect;
  scaffoldLabel: string;
  storedDraft: ClosingValues | null;
  isRestored: boolean | undefined;
};

export function ClosingForm({ defect, scaffoldLabel, storedDraft, isRestored }: ClosingFormProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const draftKey = getClosingDraftKey(defect.id);
  const writer = useDraftWriter(draftKey);
  const form = useForm({ defaultValues: storedDraft ?? EMPTY_CLOSING, resolver: zodResolver(closingSchema) });
  useFormChanges(form.subscribe, writer.write);
  const [remark, photos] = useWatch({ control: form.control, name: ['remark', 'photos'] });
  const { allowLeave } = useDiscardGuard(remark !== '' || photos.length > 0, { onDiscard: writer.discard });
  const picker = usePhotoPicker({
    kind: 'proof',
    isRestored,
    onAdd: (photo) => form.setValue('photos', [photo]),
  });
  const { isSubmitting, isSubmitSuccessful } = form.formState;
  const isClosedByOther = defect.status === 'closed' && !isSubmitting && !isSubmitSuccessful;

  async function saveClosing(values: ClosingValues): Promise<void> {
    const closing = { remark: values.remark, proofPhoto: values.photos[0]?.source };
    if (!(await writer.submit(() => closeDefect(account, defect.id, closing, draftKey)))) return;
    showToast(t('defects.closing.saved'));
    allowLeave();
    navigation.goBack();
  }

  return (
    <FormScreen
      header={<FormHeader title={t('defects.closing.title')} subtitle={scaffoldLabel} />}
      footer={
        <Footer
          primary={
            <Button
              icon="checkmark-done"
              label={t('defects.closing.save')}
              isBusy={picker.isBusy}
              onPress={form.handleSubmit(saveClosing, playErrorHaptic)}
            />
          }
        />
      }
    >
      <ListGroup>
        <ListRow leading={<DefectThumbnail defect={defect} size={52} />} title={defect.description}>
          <DefectPill defect={defect} />
        </ListRow>
      </ListGroup>
      {isClosedByOther && (
        <Notice message={t('defects.closing.alreadyClosed', { name: defect.closer_name })} />
      )}
      <FormTextField
        control={form.control}
        name="remark"
        multiline
        label={t('defects.closing.remark')}
        placeholder={t('defects.closing.remarkPlaceholder')}
      />
      <PhotoField
        label={t('defects.closing.proofPhoto')}
        photos={photos}
        maxCount={1}
        picker={picker}
        onRemove={() => form.setValue('photos', [])}
      />
      {defect.color === 'red' && (
        <Notice tone="yellow" icon="ribbon-outline" message={t('defects.closing.staysBlocked')} />
      )}
    </FormScreen>
  );
}
