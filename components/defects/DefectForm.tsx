import { useNavigation } from '@react-navigation/native';
import { type FieldErrors, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormHeader } from '@/components/navigation/FormHeader';
import { PhotoField } from '@/components/photos/PhotoField';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Finding } from '@/domain/checklistDraft';
import type { DefectValues } from '@/domain/defectForm';
import { MAX_DEFECT_PHOTO_COUNT } from '@/domain/limits';
import type { ScaffoldOverview } from '@/domain/overview';
import { useDefectForm } from '@/hooks/useDefectForm';
import { useFormScroll } from '@/hooks/useFormScroll';
import { joinDetails } from '@/utils/formatText';
import { playErrorHaptic } from '@/utils/haptics';

import { DefectFields } from './DefectFields';
import { OpenDefectPicker } from './OpenDefectPicker';

type DefectFormProps = {
  overview: ScaffoldOverview;
  finding: Finding | undefined;
  storedDraft: DefectValues | null;
};

export function DefectForm({ overview: { scaffold, openDefects }, finding, storedDraft }: DefectFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scrollRef, scrollToEnd } = useFormScroll();
  const { form, color, photos, picker, updatePhotos, saveDefect, saveBlock, saveLink } = useDefectForm(
    scaffold.site_id,
    storedDraft,
  );
  const photoError = useFormState({ control: form.control }).errors.photos?.message;
  const isRed = color === 'red';
  const offersBlock =
    isRed && photos.length === 0 && (photoError !== undefined || picker.deniedSource !== null);

  function scrollToPhotos(): void {
    if (!form.getFieldState('description').invalid) scrollToEnd();
  }

  function showErrors(errors: FieldErrors<DefectValues>): void {
    playErrorHaptic();
    if (errors.photos) scrollToPhotos();
  }

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={
        <FormHeader
          title={t('defects.editor.title')}
          subtitle={joinDetails(
            scaffold.label,
            finding && t('defects.editor.question', { number: finding.questionNumber }),
          )}
        />
      }
      footer={
        <Footer
          secondary={
            <Button variant="neutral" label={t('common.cancel')} onPress={() => navigation.goBack()} />
          }
          primary={
            <Button
              variant={isRed ? 'danger' : 'primary'}
              label={t(isRed ? 'defects.editor.saveAndBlock' : 'defects.editor.save')}
              isBusy={picker.isBusy}
              onPress={() => form.handleSubmit(saveDefect, showErrors)()}
            />
          }
        />
      }
    >
      {finding && openDefects.length > 0 && (
        <OpenDefectPicker defects={openDefects} onSelect={(defectId) => void saveLink(defectId)} />
      )}
      <DefectFields form={form} finding={finding} />
      {/* The error, the notice and the block button appear below the viewport. */}
      <View onLayout={() => (offersBlock || picker.deniedSource) && scrollToPhotos()} style={styles.photos}>
        <PhotoField
          label={t('defects.photos.label')}
          photos={photos}
          maxCount={MAX_DEFECT_PHOTO_COUNT}
          picker={picker}
          error={photoError}
          onRemove={(photoId) =>
            updatePhotos((current) => current.filter(({ source }) => source.client_id !== photoId))
          }
          onMarkUp={(photo) => navigation.navigate('PhotoMarkup', { scaffoldId: scaffold.id, photo })}
        />
        {offersBlock && (
          <View style={styles.block}>
            <Button
              variant="outline"
              icon="hand-left"
              label={t('defects.editor.blockWithoutPhoto')}
              onPress={saveBlock}
            />
            <Text variant="caption" color="textSecondary" align="center">
              {t('defects.editor.blockWithoutPhotoHint')}
            </Text>
          </View>
        )}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  photos: { gap: spacing.md },
  block: { gap: spacing.sm },
});
