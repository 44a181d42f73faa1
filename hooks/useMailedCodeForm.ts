import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { codeFormSchema } from '@/domain/accountForms';
import { requestSignInCode } from '@/services/authService';
import { showToast } from '@/stores/feedbackStore';

import { useFormSubmit } from './useFormSubmit';

/** The form for a mailed sign-in code. A code in the route's `params` comes from a link, and is submitted at once. */
export function useMailedCodeForm(
  params: { code?: string } | undefined,
  redeemCode: (values: { code: string }) => Promise<void>,
) {
  const { t } = useTranslation();
  const services = useServices();
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const { submit, isSubmitting, formError, showError } = useFormSubmit(form, redeemCode, {
    invalid_code: 'code',
  });

  const submitLinkedCode = useEffectEvent((code: string) => {
    form.setValue('code', code);
    submit();
  });
  // Each opened link gives new `params`, so the same link can be tried again after a network error.
  useEffect(() => {
    if (params?.code) submitLinkedCode(params.code);
  }, [params]);

  async function resendCode(email: string): Promise<void> {
    try {
      await requestSignInCode(services, email);
      form.reset();
      showToast(t('auth.code.resent'));
    } catch (error) {
      showError(error);
    }
  }

  return { control: form.control, submit, isSubmitting, formError, resendCode };
}
