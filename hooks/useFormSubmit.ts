import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/services/api/apiError';
import { getErrorCode } from '@/services/errorCode';
import { logError } from '@/utils/logError';

import { useAsyncPress } from './useAsyncPress';
import { useErrorMessage } from './useErrorMessage';

export interface FormSubmit {
  /** Ignores a call while an earlier one is under way, so the button and the return key can share it. */
  submit(): void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  formError: string | undefined;
  showError(error: unknown): void;
}

/** Validates, calls `save`, and shows a failure at the field that the server or `fieldByErrorCode` names. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<void>,
  fieldByErrorCode: Record<string, FieldPath<Values>> = {},
): FormSubmit {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  function showError(error: unknown): void {
    const code = getErrorCode(error);
    if (code === 'unknown') logError(error);
    const fieldErrors = error instanceof ApiError ? Object.entries(error.fieldErrors) : [];
    const [name, reason] = fieldErrors.find(([path]) => path in form.getValues()) ?? [];
    if (name && !fieldByErrorCode[code]) {
      const message = t(`validation.${reason}`, { defaultValue: t('validation.invalid') });
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
      return;
    }
    form.setError(
      fieldByErrorCode[code] ?? 'root',
      { message: getErrorMessage(error) },
      { shouldFocus: true },
    );
  }

  const { isPending, handlePress } = useAsyncPress(() => form.handleSubmit(save)().catch(showError));
  return {
    submit: handlePress,
    isSubmitting: isPending,
    formError: form.formState.errors.root?.message,
    showError,
  };
}
