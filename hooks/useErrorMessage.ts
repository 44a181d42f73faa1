import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/services/errorCode';
import { showAlert } from '@/stores/feedbackStore';
import { formatErrorCode } from '@/utils/formatText';
import { logError } from '@/utils/logError';

/** Returns the function that translates any caught error into a message for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => formatErrorCode(t, getErrorCode(error)), [t]);
}

/** Returns the function that shows a failed action in a dialog. The screen beneath keeps its state. */
export function useErrorAlert(): (error: unknown) => void {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error) => {
      if (getErrorCode(error) === 'unknown') logError(error);
      void showAlert({
        title: t('common.errorTitle'),
        message: getErrorMessage(error),
        icon: 'alert',
        tone: 'red',
      });
    },
    [t, getErrorMessage],
  );
}
