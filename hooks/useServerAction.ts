import { useState } from 'react';

import { confirm, type ConfirmOptions, showToast } from '@/stores/feedbackStore';

import { useErrorAlert } from './useErrorMessage';

export interface ServerAction {
  confirmation?: ConfirmOptions;
  perform(): Promise<void>;
  successMessage: string;
}

/** `runAction` asks, performs, and reports the outcome in a toast or a dialog. It never rejects. */
export function useServerAction(): { isRunning: boolean; runAction(action: ServerAction): Promise<void> } {
  const showErrorAlert = useErrorAlert();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction({ confirmation, perform, successMessage }: ServerAction): Promise<void> {
    if (confirmation && !(await confirm(confirmation))) return;
    setIsRunning(true);
    try {
      await perform();
      showToast(successMessage);
    } catch (error) {
      showErrorAlert(error);
    } finally {
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
