import { confirm, type ConfirmOptions, showToast } from '@/stores/feedbackStore';

import { useErrorAlert } from './useErrorMessage';

type ConfirmedAction = ConfirmOptions & { save: () => Promise<unknown>; successMessage: string };

/** Returns the function that asks, saves and reports the outcome. It resolves to whether `save` succeeded. */
export function useConfirmedAction(): (action: ConfirmedAction) => Promise<boolean> {
  const showError = useErrorAlert();
  return async ({ save, successMessage, ...dialog }) => {
    if (!(await confirm(dialog))) return false;
    try {
      await save();
    } catch (error) {
      showError(error);
      return false;
    }
    showToast(successMessage);
    return true;
  };
}
