import { useState } from 'react';

import { type ConfirmOptions, showConfirmation, showToast, type ToastRequest } from '@/stores/feedbackStore';

import { useErrorAlert } from './useErrorMessage';

export interface UserAction {
  confirmation?: ConfirmOptions;
  perform(): Promise<unknown>;
  successMessage: string;
  toastKind?: ToastRequest['kind'];
}

/** `runAction` asks, performs, and reports the outcome in a toast or a dialog. It resolves to whether `perform` succeeded. */
export function useAction(): { isRunning: boolean; runAction(action: UserAction): Promise<boolean> } {
  const showError = useErrorAlert();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction({
    confirmation,
    perform,
    successMessage,
    toastKind,
  }: UserAction): Promise<boolean> {
    if (confirmation && !(await showConfirmation(confirmation))) return false;
    setIsRunning(true);
    try {
      await perform();
      showToast(successMessage, toastKind);
      return true;
    } catch (error) {
      showError(error);
      return false;
    } finally {
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
