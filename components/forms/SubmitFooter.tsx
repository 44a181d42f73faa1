import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import type { FormSubmit } from '@/hooks/useFormSubmit';

type SubmitFooterProps = { label: string; icon?: IconName; submission: FormSubmit };

/** A form's main button. A failure shows above it, so it is in view at any scroll position. */
export function SubmitFooter({ label, icon, submission }: SubmitFooterProps) {
  const { submit, isSubmitting, formError } = submission;
  return (
    <Footer
      primary={
        <View style={styles.column}>
          {formError && <Notice tone="red" message={formError} />}
          <Button label={label} icon={icon} isBusy={isSubmitting} onPress={submit} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
});
