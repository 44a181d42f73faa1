import { useMemo, useRef } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { deleteDraft, saveDraft } from '@/services/draftService';
import { showToast } from '@/stores/feedbackStore';
import { logError } from '@/utils/logError';

import { useErrorAlert, useErrorMessage } from './useErrorMessage';

export interface DraftWriter {
  /** Resolves to false, after telling the user, when the draft could not be stored. */
  write(draft: unknown): Promise<boolean>;
  discard(): void;
  /** Runs the save that replaces the draft, at most once. Resolves to false, after telling the user, when it failed. */
  submit(save: () => Promise<unknown>): Promise<boolean>;
}

export function useDraftWriter(draftKey: string): DraftWriter {
  const account = useAccount();
  const getErrorMessage = useErrorMessage();
  const showError = useErrorAlert();
  // A tap during the save or the closing animation must neither bring the draft back nor save it twice.
  const isClosed = useRef(false);

  return useMemo(
    () => ({
      async write(draft) {
        if (isClosed.current) return false;
        try {
          await saveDraft(account, draftKey, draft);
          return true;
        } catch (error) {
          showToast(getErrorMessage(error), 'error');
          return false;
        }
      },
      discard() {
        isClosed.current = true;
        deleteDraft(account, draftKey).catch(logError);
      },
      async submit(save) {
        if (isClosed.current) return false;
        isClosed.current = true;
        try {
          await save();
          return true;
        } catch (error) {
          isClosed.current = false;
          showError(error);
          return false;
        }
      },
    }),
    [account, draftKey, getErrorMessage, showError],
  );
}
