import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { AuthLink } from '@/components/auth/AuthLink';
import { EmailField } from '@/components/auth/EmailField';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { signInFormSchema } from '@/domain/accountForms';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { requestSignInCode, verifyPassword } from '@/services/authService';
import { enterSession } from '@/stores/sessionStore';
import type { ScreenProps } from '@/types/navigation';

import { SignInNotices } from './SignInNotices';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const services = useServices();
  const form = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const { submit, isSubmitting, formError, showError } = useFormSubmit(form, async (credentials) =>
    enterSession(services, await verifyPassword(services, credentials)),
  );

  async function sendLink(isPasswordReset: boolean): Promise<void> {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = signInFormSchema.shape.email.parse(form.getValues('email'));
    await requestSignInCode(services, email);
    navigation.navigate('SignInCode', { email, isPasswordReset });
  }

  return (
    <AuthLayout
      title={t('common.appName')}
      subtitle={t('auth.tagline')}
      notices={<SignInNotices />}
      footnote={
        <AuthLink
          question={t('auth.signIn.noAccount')}
          label={t('auth.register.submit')}
          onPress={() => navigation.navigate('Register')}
        />
      }
    >
      <EmailField
        control={form.control}
        name="email"
        autoComplete="username"
        onNext={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.fields.password')}
        placeholder={t('auth.fields.passwordPlaceholder')}
        icon="lock-closed-outline"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {formError && <Notice tone="red" message={formError} />}
      <Button label={t('auth.signIn.submit')} isBusy={isSubmitting} onPress={submit} />
      <Button
        variant="outline"
        icon="link-outline"
        label={t('auth.signIn.sendLink')}
        onPress={() => sendLink(false).catch(showError)}
      />
      <Button
        variant="text"
        label={t('auth.signIn.forgotPassword')}
        onPress={() => sendLink(true).catch(showError)}
        style={styles.textButton}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  textButton: { marginVertical: -spacing.sm },
});
